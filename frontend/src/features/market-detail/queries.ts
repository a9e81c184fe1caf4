import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { FrameName } from '@/generated';
import { getMarketDetailOptions } from '@/generated/@tanstack/react-query.gen';
import { useMarketSubscription, useSocketEvent } from '@/api/socket';
import { useBoard } from '@/features/board';
import { useServerDeadline } from '@/lib/server-clock';

/** Headlines leave the short frames without a socket event. */
const FRAME_REFETCH_INTERVAL_MS = 60_000;

/** A market's detail, refetched when its state or price changes and when its read unlocks. */
export function useMarketDetail(symbol: string, frame: FrameName) {
  const query = useQuery({
    ...getMarketDetailOptions({ path: { symbol }, query: { frame } }),
    // Events are missed while the screen is closed, so cached data always refetches.
    staleTime: 0,
    placeholderData: keepPreviousData,
    refetchInterval: FRAME_REFETCH_INTERVAL_MS,
  });
  // A link may carry a broker's spelling, while events carry the canonical symbol.
  const canonicalSymbol = query.data?.market.symbol;
  const refetchMarket = (eventSymbol: string) => {
    if (eventSymbol === canonicalSymbol) void query.refetch();
  };
  useMarketSubscription(...(canonicalSymbol ? [canonicalSymbol] : []));
  useSocketEvent('state', ({ row }) => refetchMarket(row.symbol));
  useSocketEvent('price', ({ row }) => refetchMarket(row.symbol));

  const read = query.data?.strongRead;
  useServerDeadline(read?.isLocked ? read.unlocksAt : null, query.refetch);
  return query;
}

export function useBoardEntry(symbol: string) {
  const board = useBoard().data;
  return { board, entry: board?.entries.find((entry) => entry.symbol === symbol) };
}
