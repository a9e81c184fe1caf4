import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { getTimeline } from '@/generated';
import { getReadOptions, getTimelineInfiniteQueryKey } from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { useSocketEvent } from '@/api/socket';
import { useServerDeadline } from '@/lib/server-clock';
import { CURSOR_PAGING, RETAINED_PAGE_COUNT, usePaging } from '@/lib/use-paging';

import {
  findNextUnlockTime,
  listUnloadedArrivals,
  mergeArrivals,
  type TimelineFilter,
  type TimelineRead,
} from './live-reads';

/** Prices move every "since read" figure, and no event carries them for each read. */
const REFETCH_INTERVAL_MS = 60_000;

/** The reads of `symbols` that match `filter`: the loaded pages, merged with the socket's reads. */
export function useTimeline(filter: TimelineFilter, symbols: string[]) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryKey = getTimelineInfiniteQueryKey({ query: filter });
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await getTimeline({ query: { ...filter, cursor }, signal, throwOnError: true })).data,
    ...CURSOR_PAGING,
    ...(!filter.symbol && PERSISTED_QUERY),
    enabled: isFocused,
    refetchInterval: ({ state }) =>
      (state.data?.pages.length ?? 0) <= RETAINED_PAGE_COUNT && REFETCH_INTERVAL_MS,
  });
  const pages = query.data?.pages ?? [];
  const loadedReads = pages.flatMap((page) => page.items);

  // Kept beside the cache, where a page fetch in flight would overwrite them.
  const [arrivals, setArrivals] = useState<TimelineRead[]>([]);
  const invalidateTimelines = () =>
    void queryClient.invalidateQueries({ queryKey: getTimelineInfiniteQueryKey() });
  useSocketEvent('read', ({ read }) => {
    if (!isFocused || filter.kind === 'superseded') return invalidateTimelines();
    setArrivals((current) => [...listUnloadedArrivals(loadedReads, current), read]);
  });
  useSocketEvent('board', invalidateTimelines);

  const reads = query.data
    ? mergeArrivals({
        loadedReads,
        hasNextPage: query.hasNextPage,
        arrivals: arrivals.filter(({ symbol }) => symbols.includes(symbol)),
        kind: filter.kind,
      })
    : [];
  useServerDeadline(findNextUnlockTime(reads), invalidateTimelines);

  return {
    query,
    reads,
    results: new Map(pages.flatMap((page) => Object.entries(page.results))),
    paging: usePaging(query, queryKey),
  };
}

/** One read, refetched when it unlocks and when its market's price or reads change. */
export function useRead(readId: string) {
  const query = useQuery(getReadOptions({ path: { read_id: readId } }));
  const { data: read, refetch } = query;
  const refetchForMarket = (symbol: string) => {
    if (symbol === read?.symbol) void refetch();
  };
  useServerDeadline(read?.isLocked ? read.unlocksAt : null, refetch);
  useSocketEvent('read', (event) => refetchForMarket(event.read.symbol));
  useSocketEvent('price', (event) => refetchForMarket(event.row.symbol));
  return query;
}
