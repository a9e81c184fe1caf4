import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { ChartRange, FrameName } from '@/generated';
import {
  getMarketChartOptions,
  getMarketDetailOptions,
} from '@/generated/@tanstack/react-query.gen';
import { useMarketSubscription, useSocketEvent } from '@/api/socket';
import { useBoard } from '@/features/board';
import { useServerDeadline } from '@/lib/server-clock';

const LIVE_QUERY = {
  // Events are missed while the screen is closed, so cached data always refetches.
  staleTime: 0,
  // Headlines leave the short frames, and the chart advances, without a socket event.
  refetchInterval: 60_000,
};

function useRefetchOnMarketEvent(symbol: string | undefined, refetch: () => unknown): void {
  const refetchMarket = (eventSymbol: string) => {
    if (eventSymbol === symbol) void refetch();
  };
  useSocketEvent('state', ({ row }) => refetchMarket(row.symbol));
  useSocketEvent('price', ({ row }) => refetchMarket(row.symbol));
}

/** A market's detail, refetched when its state or price changes and when its read unlocks. */
export function useMarketDetail(symbol: string) {
  const query = useQuery({
    ...getMarketDetailOptions({ path: { symbol } }),
    ...LIVE_QUERY,
  });
  // A link may carry a broker's spelling, while events carry the canonical symbol.
  const canonicalSymbol = query.data?.market.symbol;
  useMarketSubscription(...(canonicalSymbol ? [canonicalSymbol] : []));
  useRefetchOnMarketEvent(canonicalSymbol, query.refetch);

  const read = query.data?.strongRead;
  useServerDeadline(read?.isLocked ? read.unlocksAt : null, query.refetch);
  return query;
}

/** The free plan's choice of frame. It is a query of its own, so its failure leaves the screen. */
export function useFrame(symbol: string, name: FrameName) {
  const query = useQuery({
    ...getMarketDetailOptions({ path: { symbol }, query: { frame: name } }),
    ...LIVE_QUERY,
    select: ({ frames }) => frames.find((frame) => frame.name === name),
  });
  useRefetchOnMarketEvent(symbol, query.refetch);
  return query;
}

/** The previous range's chart stays until that of `range` arrives. */
export function useMarketChart(symbol: string, range: ChartRange) {
  const query = useQuery({
    ...getMarketChartOptions({ path: { symbol }, query: { range } }),
    ...LIVE_QUERY,
    placeholderData: keepPreviousData,
  });
  useRefetchOnMarketEvent(symbol, query.refetch);
  return query;
}

export function useBoardEntry(symbol: string) {
  const board = useBoard().data;
  return { board, entry: board?.entries.find((entry) => entry.symbol === symbol) };
}
