/** The server's driver labels are written to fit mid-sentence: "the dollar" becomes "The dollar". */
export function capitalizeLabel(label: string): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}
