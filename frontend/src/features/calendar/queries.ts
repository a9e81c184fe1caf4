import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Impact } from '@/generated';
import { getCalendarOptions, getNextReleasesOptions } from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { boardQueryOptions } from '@/features/board';
import { useServerDeadline } from '@/lib/server-clock';

/** No socket event announces an actual figure or a new time. */
const CALENDAR_REFETCH_INTERVAL_MS = 60_000;
const NEXT_RELEASES_REFETCH_INTERVAL_MS = 300_000;

/** The entries of at least `impact` for `symbol`, or for the board. */
export function useCalendar(impact: Impact, symbol?: string) {
  return useQuery({
    ...getCalendarOptions({ query: { impact, symbol } }),
    // The complete list can be too large for the device's storage.
    ...(impact !== 'low' && !symbol && PERSISTED_QUERY),
    refetchInterval: CALENDAR_REFETCH_INTERVAL_MS,
  });
}

/** The next high-impact releases for `symbol`, or for the board. */
export function useNextReleases(symbol?: string) {
  const query = useQuery({
    ...getNextReleasesOptions({ query: { symbol } }),
    ...(!symbol && PERSISTED_QUERY),
    refetchInterval: NEXT_RELEASES_REFETCH_INTERVAL_MS,
  });
  useServerDeadline(query.data?.items[0]?.scheduledAt, query.refetch);
  return query;
}

/** Calls `refetch` when the server confirms a pin or a removal. */
export function useRefetchOnBoardChange(refetch: () => unknown): void {
  const { data: symbols } = useQuery({
    ...boardQueryOptions,
    select: (board) => board.entries.map((entry) => entry.symbol).join(),
  });
  const previousSymbols = useRef(symbols);
  useEffect(() => {
    if (previousSymbols.current !== undefined && previousSymbols.current !== symbols) refetch();
    previousSymbols.current = symbols;
  }, [symbols, refetch]);
}
