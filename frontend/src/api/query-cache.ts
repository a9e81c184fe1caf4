import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';

import { RETAINED_PAGE_COUNT, takeFirstPages } from '@/lib/use-paging';

import { isTransientError } from './api-error';

/** Change it when the shape of a persisted response changes, to discard older caches. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = 14 * millisecondsInDay;
const DEFAULT_STALE_TIME_MS = 15_000;

/** Spread into a query's options to keep its data on the device for offline use. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: CACHE_MAX_AGE_MS };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: DEFAULT_STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // An offline mutation fails with a message; the default would pause it without one.
      mutations: { networkMode: 'always' },
    },
  });
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

// Android's AsyncStorage cannot read a value over 2 MB, which a deeply scrolled list would exceed.
function dropDeepPages(data: unknown): unknown {
  return isInfiniteData(data) ? takeFirstPages(data, RETAINED_PAGE_COUNT) : data;
}

// The default keeps successful queries only, which would drop saved data after a failed refetch.
function isPersistable(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/**
 * Loads the cache stored for `ownerId` into `queryClient` and keeps storing it.
 * Returns a function that stops storing, then erases both the client's data and the stored copy.
 */
export async function openPersistedCache(
  queryClient: QueryClient,
  ownerId: string,
): Promise<() => Promise<void>> {
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: `heft.queries.${ownerId}`,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // The persister throttles writes, so one can arrive after the cache is erased.
      setItem: (key, value) => isOpen && AsyncStorage.setItem(key, value),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  await persistQueryClientRestore({
    ...options,
    maxAge: CACHE_MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY } },
  }).catch(() => {
    // The library has discarded the unreadable cache; the queries refetch.
  });
  // Restored data is shown at once, and refetched even when it is younger than `staleTime`.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: isPersistable,
      shouldDehydrateMutation: () => false,
      serializeData: dropDeepPages,
    },
  });

  return async () => {
    isOpen = false;
    unsubscribe();
    queryClient.clear();
    await persister.removeClient();
  };
}
