import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { MarketSummary } from '@/generated';
import { ListCell, RecycledCell, SectionLabel } from '@/components/ui';
import { useBoard } from '@/features/board';
import { layout } from '@/theme/tokens';

import { MarketResultRow } from './market-result-row';

type MarketListProps = {
  sections: { title: string; markets: MarketSummary[] }[];
  header?: ReactElement;
  /** Shown when no section has a market. */
  empty?: ReactElement;
};

export function MarketList({ sections, header, empty }: MarketListProps) {
  const pinnedSymbols = new Set(useBoard().data?.entries.map(({ symbol }) => symbol));
  const items = sections.flatMap(({ title, markets }) =>
    markets.map((market, index) => ({
      title,
      market,
      isPinned: pinnedSymbols.has(market.symbol),
      isFirst: index === 0,
      isLast: index === markets.length - 1,
    })),
  );

  return (
    <FlashList
      CellRendererComponent={RecycledCell}
      data={items}
      keyExtractor={({ market }) => market.symbol}
      getItemType={({ isFirst }) => (isFirst ? 'titled' : 'plain')}
      renderItem={({ item: { title, market, isPinned, isFirst, isLast } }) => (
        <>
          {isFirst && <SectionLabel>{title}</SectionLabel>}
          <ListCell isFirst={isFirst} isLast={isLast}>
            <MarketResultRow market={market} isPinned={isPinned} />
          </ListCell>
        </>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      // The default follows the previous first row, which would scroll a new best match out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: layout.gutter }}
    />
  );
}
