import { EmptyState, ListCard, ListRow, SectionLabel, Text } from '@/components/ui';

/** Explains where a watchlist file comes from, before the first upload. */
export function ImportGuide() {
  return (
    <>
      <EmptyState
        icon="upload"
        title="Bring your watchlist"
        message="Choose a file and see which markets Heft covers. Nothing is pinned until you confirm."
      />
      <SectionLabel>Files that work</SectionLabel>
      <ListCard>
        <ListRow title="TradingView" subtitle="Export the list from the watchlist menu (.txt)" />
        <ListRow title="MetaTrader" subtitle="In Market Watch, choose Sets, then Save As (.set)" />
        <ListRow title="Spreadsheet" subtitle="Save as CSV, with a Symbol or Ticker column" />
      </ListCard>
      <Text variant="secondary" className="mx-1 mt-3">
        Up to 256 KB. Heft keeps only the file’s name and symbols.
      </Text>
    </>
  );
}
