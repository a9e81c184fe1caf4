/** "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}
