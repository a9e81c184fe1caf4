import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { listMarketsOptions, searchCatalogOptions } from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';

/** The catalog changes only with a server release. */
const CATALOG_STALE_TIME_MS = millisecondsInHour;

/** Every covered market, kept on the device for offline use. */
export function useCatalog() {
  return useQuery({
    ...listMarketsOptions(),
    ...PERSISTED_QUERY,
    staleTime: CATALOG_STALE_TIME_MS,
    select: ({ items }) => items,
  });
}

/** The server's ranked matches. The previous matches stay until those for `text` arrive. */
export function useMarketSearch(text: string) {
  return useQuery({
    ...searchCatalogOptions({ query: { q: text } }),
    staleTime: CATALOG_STALE_TIME_MS,
    placeholderData: keepPreviousData,
    select: ({ items }) => items,
  });
}
