import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getDeskRecord, type Desk, type GradeResult, type Period } from '@/generated';
import {
  getDeskRecordInfiniteQueryKey,
  getGradeEvidenceOptions,
  getRecordOverviewOptions,
} from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { CURSOR_PAGING, usePaging } from '@/lib/use-paging';

export type RecordFilter = { period: Period; result?: GradeResult; symbol?: string };

/** Tabs stay mounted, so a stale overview is refetched on each return to its tab. */
export function useRecordOverview() {
  const isFocused = useIsFocused();
  return useQuery({
    ...getRecordOverviewOptions(),
    ...PERSISTED_QUERY,
    // The first load does not wait for a visit, so that the record is saved for offline use.
    enabled: ({ state }) => isFocused || state.data === undefined,
  });
}

/** The desk's figures and graded reads. Only the unfiltered lists are kept for offline use. */
export function useDeskRecord(desk: Desk, filter: RecordFilter) {
  const queryKey = getDeskRecordInfiniteQueryKey({ path: { desk }, query: filter });
  const isFiltered = Boolean(filter.result ?? filter.symbol);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const options = { path: { desk }, query: { ...filter, cursor }, signal };
      return (await getDeskRecord({ ...options, throwOnError: true })).data;
    },
    ...CURSOR_PAGING,
    ...(!isFiltered && PERSISTED_QUERY),
  });
  return { query, paging: usePaging(query, queryKey) };
}

export function useGradeEvidence(readId: string) {
  // A grade never changes.
  return useQuery({
    ...getGradeEvidenceOptions({ path: { read_id: readId } }),
    staleTime: Infinity,
  });
}
