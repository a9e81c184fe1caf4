import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { getTimeline, type TimelinePage } from '@/generated';
import { getReadOptions, getTimelineInfiniteQueryKey } from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { useMarketSubscription, useSocketEvent } from '@/api/socket';
import { useServerDeadline } from '@/lib/server-clock';
import { useBatchedCallback } from '@/lib/use-batched-callback';
import { CURSOR_PAGING, RETAINED_PAGE_COUNT, usePaging } from '@/lib/use-paging';

import { buildEntries } from './entries';
import {
  findNextUnlockTime,
  listUnloadedArrivals,
  mergeArrivals,
  type TimelineFilter,
  type TimelineRead,
} from './live-reads';

const REFETCH_INTERVAL_MS = 60_000;
/** A socket event carries neither an event's publishers nor the price move of older reads. */
const EVENT_REFETCH_DELAY_MS = 1_000;

/** A page that an earlier release saved on the device has only the required fields. */
type SavedPage = Partial<TimelinePage> & Pick<TimelinePage, 'items' | 'results'>;

/** The rows that match `filter`: the loaded pages, merged with the socket's reads. */
export function useTimeline(filter: TimelineFilter) {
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
  const pages: SavedPage[] | undefined = query.data?.pages;
  const symbols = pages?.[0].symbols ?? [];
  useMarketSubscription(...symbols);

  const invalidateTimelines = () =>
    void queryClient.invalidateQueries({ queryKey: getTimelineInfiniteQueryKey() });
  const scheduleRefetch = useBatchedCallback(invalidateTimelines, EVENT_REFETCH_DELAY_MS);
  const handleMarketChange = (symbol: string) => {
    const isDeep = (pages?.length ?? 0) > RETAINED_PAGE_COUNT;
    if (symbols.includes(symbol) && !(isDeep && isFocused)) scheduleRefetch();
  };
  // Kept beside the cache, where a page fetch in flight would overwrite them.
  const [arrivals, setArrivals] = useState<TimelineRead[]>([]);
  useSocketEvent('read', ({ read }) => {
    if (!isFocused || !pages) return invalidateTimelines();
    if (!symbols.includes(read.symbol)) return;
    const loadedReads = pages.flatMap((page) => page.items);
    setArrivals((current) => [...listUnloadedArrivals(loadedReads, current), read]);
    handleMarketChange(read.symbol);
  });
  useSocketEvent('state', ({ row }) => handleMarketChange(row.symbol));
  useSocketEvent('price', ({ row }) => handleMarketChange(row.symbol));
  useSocketEvent('board', invalidateTimelines);

  const { hasNextPage } = query;
  const { kind } = filter;
  const { nextUnlockTime, ...content } = useMemo(
    () => mergePages(pages ?? [], { arrivals, hasNextPage, kind }),
    [pages, arrivals, hasNextPage, kind],
  );
  useServerDeadline(nextUnlockTime, invalidateTimelines);

  return { query, ...content, paging: usePaging(query, queryKey) };
}

type MergeOptions = Omit<Parameters<typeof mergeArrivals>[0], 'loadedReads'>;

function mergePages(pages: SavedPage[], { arrivals, hasNextPage, kind }: MergeOptions) {
  const firstPage = pages.at(0);
  const reads = mergeArrivals({
    loadedReads: pages.flatMap((page) => page.items),
    arrivals: arrivals.filter(({ symbol }) => firstPage?.symbols?.includes(symbol)),
    hasNextPage,
    kind,
  });
  return {
    entries: buildEntries({
      reads,
      events: pages.flatMap((page) => page.events ?? []),
      kind,
      strongReadDelayMs: (firstPage?.strongReadDelaySeconds ?? 0) * millisecondsInSecond,
    }),
    results: new Map(pages.flatMap((page) => Object.entries(page.results))),
    nextUnlockTime: findNextUnlockTime(reads),
  };
}

/** One read, refetched when it unlocks and when its market's price or reads change. */
export function useRead(readId: string) {
  const query = useQuery(getReadOptions({ path: { read_id: readId } }));
  const { data: read, refetch } = query;
  const refetchForMarket = (symbol: string) => {
    if (symbol === read?.symbol) void refetch();
  };
  useMarketSubscription(...(read ? [read.symbol] : []));
  useServerDeadline(read?.isLocked ? read.unlocksAt : null, refetch);
  useSocketEvent('read', (event) => refetchForMarket(event.read.symbol));
  useSocketEvent('state', (event) => refetchForMarket(event.row.symbol));
  useSocketEvent('price', (event) => refetchForMarket(event.row.symbol));
  return query;
}
