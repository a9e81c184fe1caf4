import {
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** A refetch requests every loaded page in turn, so only this many are kept at a list's top. */
export const RETAINED_PAGE_COUNT = 2;

/** Spread into the infinite query options of a route that pages with `?cursor=`. */
export const CURSOR_PAGING = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function takeFirstPages<Page>(data: InfiniteData<Page>, pageCount: number) {
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}

/** Returns what a list needs to load and release the pages of `query`. */
export function usePaging(
  query: UseInfiniteQueryResult<InfiniteData<unknown>>,
  queryKey: QueryKey,
) {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, hasNextPage, isFetchNextPageError, isPaused, fetchNextPage } = query;
  return {
    hasNextPage,
    isOffline: isPaused,
    hasFailed: isFetchNextPageError,
    loadNextPage: async () => {
      if (!hasNextPage) return;
      // While a refetch is running, the first call only waits for it.
      const pageCount = data?.pages.length;
      const result = await fetchNextPage({ cancelRefetch: false });
      if (result.isSuccess && result.data.pages.length === pageCount) {
        await fetchNextPage({ cancelRefetch: false });
      }
    },
    releaseDeepPages: () => {
      if (!data || data.pages.length <= RETAINED_PAGE_COUNT) return;
      queryClient.setQueryData(queryKey, takeFirstPages(data, RETAINED_PAGE_COUNT), {
        updatedAt: dataUpdatedAt,
      });
    },
  };
}

export type Paging = ReturnType<typeof usePaging>;
