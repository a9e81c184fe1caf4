import { router } from 'expo-router';

import type { Watchlist } from '@/generated';
import { useIsPro } from '@/hooks/me';
import {
  Banner,
  Button,
  ListCard,
  LockCard,
  SectionLabel,
  showErrorToast,
  showToast,
} from '@/components/ui';
import { type BoardView } from '@/features/board';
import { playHaptic } from '@/lib/haptics';
import { formatCount } from '@/lib/number-format';
import { PRO_BOARD_LIMIT } from '@/lib/plan-limits';

import { ImportFrame } from './import-frame';
import { MatchRow } from './match-row';
import { usePinWatchlistMarkets } from './queries';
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
  const pinMarkets = usePinWatchlistMarkets();

  function pinSelection() {
    pinMarkets.mutate(
      { body: { symbols: selectedSymbols } },
      {
        onSuccess: ({ unpinnedSymbols }) => {
          const pinnedCount = selectedSymbols.length - unpinnedSymbols.length;
          const overflowNote = unpinnedSymbols.length > 0 ? ' Your board is full.' : '';
          playHaptic('success');
          showToast({ message: `${formatCount(pinnedCount, 'market')} pinned.${overflowNote}` });
          router.dismissTo('/');
        },
        onError: (error) => showErrorToast(error),
      },
    );
  }

  const pinButton = (
    <Button
      icon="pin"
      label={`Pin ${formatCount(selectedSymbols.length, 'market')}`}
      isLoading={pinMarkets.isPending}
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
  const title = `No room for ${formatCount(overflowCount, 'market')}`;
  const bannerProps = { title, className: 'mt-3' };
  if (isPro) {
    return <Banner {...bannerProps} message="This list stays here, so you can pin them later." />;
  }
  return (
    <LockCard
      {...bannerProps}
      hasIcon={false}
      message={`Pro holds ${PRO_BOARD_LIMIT}. This list stays here for later.`}
    />
  );
}
