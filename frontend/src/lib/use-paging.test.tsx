import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider, useInfiniteQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createQueryClient, openPersistedCache, PERSISTED_QUERY } from '@/api/query-cache';
import { advanceTime } from '@tests/timers';

import { CURSOR_PAGING, usePaging } from './use-paging';

const QUERY_KEY = ['pages'];

/** Renders an endless list with `pageCount` pages loaded. */
async function renderPages(pageCount) {
  jest.useFakeTimers();
  const queryClient = createQueryClient();
  await openPersistedCache(queryClient, 'owner');
  const { result } = renderHook(
    () => {
      const query = useInfiniteQuery({
        ...CURSOR_PAGING,
        ...PERSISTED_QUERY,
        queryKey: QUERY_KEY,
        queryFn: async ({ pageParam }) => ({ nextCursor: `${pageParam}x` }),
      });
      return { query, pageCount: query.data?.pages.length, paging: usePaging(query, QUERY_KEY) };
    },
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
  await advanceTime(10);
  for (let index = 1; index < pageCount; index += 1) {
    await act(result.current.paging.loadNextPage);
    await advanceTime(10);
  }
  expect(result.current.pageCount).toBe(pageCount);
  return result;
}

test('the next page loads even when it is requested during a refetch', async () => {
  const result = await renderPages(2);

  await act(() =>
    Promise.all([result.current.query.refetch(), result.current.paging.loadNextPage()]),
  );

  await waitFor(() => expect(result.current.pageCount).toBe(3));
});

test('releasing deep pages keeps the first two', async () => {
  const result = await renderPages(4);

  act(result.current.paging.releaseDeepPages);

  await waitFor(() => expect(result.current.pageCount).toBe(2));
});

test('only the first two pages are saved on the device', async () => {
  await renderPages(4);

  await advanceTime(2000);

  const { clientState } = JSON.parse(await AsyncStorage.getItem('heft.queries.owner'));
  expect(clientState.queries[0].state.data.pages).toHaveLength(2);
});
