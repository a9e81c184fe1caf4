import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { listBlocks, type ListBlocksData } from '@/generated';
import {
  getScaleOptions,
  listBlocksInfiniteQueryKey,
  selectWeighInMarketsMutation,
} from '@/generated/@tanstack/react-query.gen';
import { useSocketEvent } from '@/api/socket';
import { storeBoard } from '@/features/board';
import { CURSOR_PAGING, usePaging } from '@/lib/use-paging';

export type BlockFilter = Omit<NonNullable<ListBlocksData['query']>, 'cursor'>;

/** A market's scale, refetched when its state changes. */
export function useScale(symbol: string) {
  // Events are missed while another market is shown, so a cached scale always refetches.
  const query = useQuery({ ...getScaleOptions({ path: { symbol } }), staleTime: 0 });
  useSocketEvent('state', ({ row }) => {
    // A link may carry a broker's spelling, while events carry the canonical symbol.
    if (row.symbol === (query.data?.symbol ?? symbol)) void query.refetch();
  });
  return query;
}

/** The blocks of the canonical `symbol` that match `filter`, refetched when its state changes. */
export function useBlockPages(symbol: string, filter: BlockFilter) {
  const queryKey = listBlocksInfiniteQueryKey({ path: { symbol }, query: filter });
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey,
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...filter, cursor: pageParam || undefined };
      return (await listBlocks({ path: { symbol }, query, signal, throwOnError: true })).data;
    },
    staleTime: 0,
  });
  useSocketEvent('state', ({ row }) => {
    if (row.symbol === symbol) void query.refetch();
  });
  return { query, paging: usePaging(query, queryKey) };
}

/** Replaces the Weigh-In markets: `mutate({ body: { symbols } })`. */
export function useSelectWeighInMarkets() {
  const queryClient = useQueryClient();
  return useMutation({
    ...selectWeighInMarketsMutation(),
    onSuccess: (board) => storeBoard(queryClient, board),
  });
}
