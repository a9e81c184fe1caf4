import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getFocusOptions } from '@/generated/@tanstack/react-query.gen';
import { useSocketEvent } from '@/api/socket';
import { useBatchedCallback } from '@/lib/use-batched-callback';

/** The four-hour comparison moves with the clock, without a socket event. */
const REFETCH_INTERVAL_MS = 60_000;
/** One headline changes several markets at once, and their events share a refetch. */
const EVENT_BATCH_DELAY_MS = 50;

/** The markets in focus, kept current while the tab is shown and refetched on return to it. */
export function useFocus() {
  const isShown = useIsFocused();
  const query = useQuery({
    ...getFocusOptions(),
    enabled: isShown,
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  const batchRefetch = useBatchedCallback(query.refetch, EVENT_BATCH_DELAY_MS);
  const scheduleRefetch = () => isShown && batchRefetch();
  useSocketEvent('state', scheduleRefetch);
  useSocketEvent('board', scheduleRefetch);
  return query;
}
