import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { resolveMarketOptions } from '@/generated/@tanstack/react-query.gen';
import { getErrorCode } from '@/api/api-error';
import {
  Button,
  EmptyState,
  ErrorState,
  QueryView,
  showErrorToast,
  SkeletonGroup,
} from '@/components/ui';
import { usePinMarket, type BoardView } from '@/features/board';
import { useCatalog } from '@/features/search/queries';
import { openPaywall } from '@/lib/navigation';
import { useProLimit } from '@/hooks/plans';
import { useIsOnline } from '@/lib/use-is-online';

import { useSelectWeighInMarkets } from './queries';
import { ScaleSkeleton } from './scale-panel';

type OfferProps = { symbol: string; board: BoardView };
type SelectionOfferProps = OfferProps & {
  /** The market left Weigh-In while it was shown, so it must not rejoin by itself. */
  wasRemoved: boolean;
  onEdit: () => void;
};

/** Stands in for the scale of a market that is not among the user's Weigh-In markets. */
export function SelectionOffer({ symbol, board, wasRemoved, onEdit }: SelectionOfferProps) {
  const status = board.entries.find((entry) => entry.symbol === symbol)?.status;
  if (status === undefined) return <PinOffer symbol={symbol} />;
  if (status === 'pending') return <PendingPin symbol={symbol} />;
  if (status === 'frozen') return <FrozenNotice symbol={symbol} board={board} />;
  if (board.weighInSymbols.length < board.weighInLimit) {
    if (wasRemoved) return <RemovalNotice symbol={symbol} onEdit={onEdit} />;
    return <AutomaticSelection symbols={[...board.weighInSymbols, symbol]} />;
  }
  if (board.weighInLimit === 1) return <SwapOffer symbol={symbol} board={board} />;
  return (
    <EmptyState
      icon="swap"
      title="Weigh-In is full"
      message={`It holds ${board.weighInLimit} markets. Replace one to weigh ${symbol}.`}
    >
      <Button label="Choose markets" onPress={onEdit} />
    </EmptyState>
  );
}

function LoadingScale() {
  return (
    <SkeletonGroup>
      <ScaleSkeleton />
    </SkeletonGroup>
  );
}

function UpgradeButton() {
  return <Button variant="pro" label="Upgrade" onPress={openPaywall} />;
}

function PinOffer({ symbol }: { symbol: string }) {
  const catalog = useCatalog();
  const pinMarket = usePinMarket();
  const market = catalog.data?.find((item) => item.symbol === symbol);
  if (!catalog.data) {
    return (
      <QueryView query={catalog} skeleton={<ScaleSkeleton />}>
        {() => null}
      </QueryView>
    );
  }
  if (!market) return <SymbolResolution />;
  return (
    <EmptyState
      icon="pin"
      title={`Pin ${symbol} to weigh it`}
      message="Weigh-In shows the markets on your board."
    >
      <Button label="Pin to board" onPress={() => pinMarket(market)} />
    </EmptyState>
  );
}

/** Replaces a broker's spelling in the route, such as XAUUSDm, with the canonical symbol. */
function SymbolResolution() {
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  const query = useQuery(resolveMarketOptions({ query: { q: symbol } }));
  const canonicalSymbol = query.data?.canonicalSymbol;
  useEffect(() => {
    if (canonicalSymbol) router.setParams({ symbol: canonicalSymbol });
  }, [canonicalSymbol]);

  if (getErrorCode(query.error) === 'market_not_covered') {
    return (
      <EmptyState icon="search" title="Not covered yet." message="Heft has no market by that name.">
        <Button label="Search markets" onPress={() => router.push('/search')} />
      </EmptyState>
    );
  }
  return (
    <QueryView query={query} skeleton={<ScaleSkeleton />}>
      {() => <LoadingScale />}
    </QueryView>
  );
}

function RemovalNotice({ symbol, onEdit }: Pick<SelectionOfferProps, 'symbol' | 'onEdit'>) {
  return (
    <EmptyState
      icon="scale"
      tone="muted"
      title={`${symbol} was removed from Weigh-In`}
      message="It is still on your board."
    >
      <Button variant="secondary" label="Choose markets" onPress={onEdit} />
    </EmptyState>
  );
}

function PendingPin({ symbol }: { symbol: string }) {
  const isOnline = useIsOnline();
  if (isOnline) return <LoadingScale />;
  return (
    <EmptyState
      icon="offline"
      tone="warning"
      title="You're offline"
      message={`${symbol} joins your board as soon as you're back online.`}
    />
  );
}

function FrozenNotice({ symbol, board }: OfferProps) {
  return (
    <EmptyState
      icon="lock"
      tone="pro"
      title={`${symbol} is frozen`}
      message={`Free keeps your first ${board.boardLimit} markets live. Remove one of them or upgrade to weigh this one.`}
    >
      <UpgradeButton />
    </EmptyState>
  );
}

function AutomaticSelection({ symbols }: { symbols: string[] }) {
  const { mutate, isIdle, error, reset } = useSelectWeighInMarkets();
  useEffect(() => {
    if (isIdle) mutate({ body: { symbols } });
  }, [isIdle, mutate, symbols]);
  return error ? <ErrorState error={error} onRetry={reset} /> : <LoadingScale />;
}

function SwapOffer({ symbol, board }: OfferProps) {
  const proLimit = useProLimit('weighInLimit');
  const selectMarkets = useSelectWeighInMarkets();
  const swapMarket = () =>
    selectMarkets.mutate(
      { body: { symbols: [symbol] } },
      { onError: (error) => showErrorToast(error, swapMarket) },
    );
  return (
    <EmptyState
      icon="lock"
      tone="pro"
      title="Free weighs one market at a time"
      message={`You're weighing ${board.weighInSymbols[0]}. Swap as often as you like, or weigh ${proLimit} with Pro.`}
    >
      <Button
        icon="swap"
        label={`Swap to ${symbol}`}
        isLoading={selectMarkets.isPending}
        onPress={swapMarket}
      />
      <UpgradeButton />
    </EmptyState>
  );
}
