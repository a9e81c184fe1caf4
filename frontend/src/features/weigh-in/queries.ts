import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getScaleOptions,
  selectWeighInMarketsMutation,
} from '@/generated/@tanstack/react-query.gen';
import { useSocketEvent } from '@/api/socket';
import { storeBoard } from '@/features/board';

/** A market's scale, refetched when its state changes. */
export function useScale(symbol: string) {
  const queryClient = useQueryClient();
  const options = getScaleOptions({ path: { symbol } });
  useSocketEvent('state', ({ row }) => {
    if (row.symbol === symbol) void queryClient.invalidateQueries(options);
  });
  // Events are missed while another market is shown, so a cached scale always refetches.
  return useQuery({ ...options, staleTime: 0 });
}

/** Replaces the Weigh-In markets: `mutate({ body: { symbols } })`. */
export function useSelectWeighInMarkets() {
  const queryClient = useQueryClient();
  return useMutation({
    ...selectWeighInMarketsMutation(),
    onSuccess: (board) => storeBoard(queryClient, board),
  });
}
