import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Desk, GradeResult, Period } from '@/api/generated';
import {
  getDeskRecordInfiniteOptions,
  getGradeEvidenceOptions,
  getRecordOverviewOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { CURSOR_PAGING, usePaging } from '@/lib/use-paging';

export type RecordFilter = { period: Period; result?: GradeResult; symbol?: string };

export function useRecordOverview() {
  return useQuery({ ...getRecordOverviewOptions(), ...PERSISTED_QUERY });
}

/** The desk's figures and graded reads. Only the unfiltered lists are kept for offline use. */
export function useDeskRecord(desk: Desk, filter: RecordFilter) {
  const options = getDeskRecordInfiniteOptions({ path: { desk }, query: filter });
  const isFiltered = Boolean(filter.result ?? filter.symbol);
  const query = useInfiniteQuery({
    ...options,
    ...CURSOR_PAGING,
    ...(!isFiltered && PERSISTED_QUERY),
  });
  return { query, paging: usePaging(query, options.queryKey) };
}

export function useGradeEvidence(readId: string) {
  // A grade never changes.
  return useQuery({
    ...getGradeEvidenceOptions({ path: { read_id: readId } }),
    staleTime: Infinity,
  });
}
