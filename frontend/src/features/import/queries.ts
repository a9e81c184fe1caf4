import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteWatchlistMutation,
  getWatchlistOptions,
} from '@/generated/@tanstack/react-query.gen';

import { pickAndUploadFile } from './upload-file';

const watchlistQueryOptions = getWatchlistOptions();

/** The user's last upload. */
export function useWatchlist() {
  return useQuery(watchlistQueryOptions);
}

/** Opens the system file picker and uploads the chosen file. */
export function useUploadWatchlist() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: pickAndUploadFile,
    onSuccess: async (response) => {
      if (!response) return;
      await queryClient.cancelQueries(watchlistQueryOptions);
      queryClient.setQueryData(watchlistQueryOptions.queryKey, response);
    },
  });
}

export function useDeleteWatchlist() {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteWatchlistMutation(),
    onSuccess: () => queryClient.setQueryData(watchlistQueryOptions.queryKey, { watchlist: null }),
  });
}
