import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  getBriefOptions,
  listBriefsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, usePaging } from '@/lib/use-paging';

/** No socket event announces a brief. */
const LIST_REFETCH_INTERVAL_MS = 60_000;

export function useBriefList() {
  const options = listBriefsInfiniteOptions();
  const query = useInfiniteQuery({
    ...options,
    ...CURSOR_PAGING,
    refetchInterval: LIST_REFETCH_INTERVAL_MS,
  });
  return { query, paging: usePaging(query, options.queryKey) };
}

export function useBrief(briefId: string) {
  return useQuery(getBriefOptions({ path: { brief_id: briefId } }));
}
