import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listBriefs } from '@/generated';
import { getBriefOptions, listBriefsInfiniteQueryKey } from '@/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING, usePaging } from '@/lib/use-paging';

/** No socket event announces a brief. */
const LIST_REFETCH_INTERVAL_MS = 60_000;

export function useBriefList() {
  const queryKey = listBriefsInfiniteQueryKey();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listBriefs({ query: { cursor }, signal, throwOnError: true })).data,
    ...CURSOR_PAGING,
    refetchInterval: LIST_REFETCH_INTERVAL_MS,
  });
  return { query, paging: usePaging(query, queryKey) };
}

export function useBrief(briefId: string) {
  return useQuery(getBriefOptions({ path: { brief_id: briefId } }));
}
