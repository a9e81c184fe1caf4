import { router } from 'expo-router';

import type { Watchlist } from '@/generated';
import { useIsPro } from '@/hooks/me';
import { Banner, Button, ListCard, LockCard, SectionLabel, showToast } from '@/components/ui';
import { usePinMarkets, type BoardView } from '@/features/board';
import { formatCount } from '@/lib/number-format';
import { useProLimit } from '@/hooks/plans';

import { ImportFrame } from './import-frame';
import { MatchRow } from './match-row';
import { useImportSelection } from './use-import-selection';
import { NotCoveredSection, WatchlistSummary } from './watchlist-summary';

type WatchlistPreviewProps = { watchlist: Watchlist; board: BoardView };

export function WatchlistPreview({ watchlist, board }: WatchlistPreviewProps) {
  const { matches } = watchlist;
  const { pinnedSymbols, selectedSymbols, toggleSymbol, overflowCount } = useImportSelection(
    matches,
    board,
  );
  const hasSelection = selectedSymbols.length > 0;
  const pinMarkets = usePinMarkets();

  function pinSelection() {
    const markets = matches.map(({ market }) => market);
    pinMarkets(markets.filter(({ symbol }) => selectedSymbols.includes(symbol)));
    showToast({ message: `${formatCount(selectedSymbols.length, 'market')} pinned.` });
    router.dismissTo('/');
  }

  const pinButton = (
    <Button
      icon="pin"
      label={`Pin ${formatCount(selectedSymbols.length, 'market')}`}
      onPress={pinSelection}
    />
  );
  return (
    <ImportFrame hasWatchlist primaryAction={hasSelection ? pinButton : undefined}>
      <WatchlistSummary watchlist={watchlist} />
      {overflowCount > 0 && <OverflowBanner overflowCount={overflowCount} />}
      {matches.length === 0 ? (
        <Banner
          icon="info"
          title="No covered markets in this file"
          message="Heft covers major currency pairs, gold, silver, oil, Bitcoin, indices and large US stocks."
          className="mt-3"
        />
      ) : (
        <>
          <SectionLabel>Matched</SectionLabel>
          <ListCard>
            {matches.map((match) => (
              <MatchRow
                key={match.market.symbol}
                match={match}
                isPinned={pinnedSymbols.has(match.market.symbol)}
                isSelected={selectedSymbols.includes(match.market.symbol)}
                onToggle={() => toggleSymbol(match.market.symbol)}
              />
            ))}
          </ListCard>
        </>
      )}
      <NotCoveredSection watchlist={watchlist} />
    </ImportFrame>
  );
}

function OverflowBanner({ overflowCount }: { overflowCount: number }) {
  const isPro = useIsPro();
  const proLimit = useProLimit('boardLimit');
  const title = `No room for ${formatCount(overflowCount, 'market')}`;
  const bannerProps = { title, className: 'mt-3' };
  if (isPro) {
    return <Banner {...bannerProps} message="This list stays here, so you can pin them later." />;
  }
  return (
    <LockCard
      {...bannerProps}
      hasIcon={false}
      message={`Pro holds ${proLimit}. This list stays here for later.`}
    />
  );
}
