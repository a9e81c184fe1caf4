import { millisecondsInHour } from 'date-fns/constants';

import { getPlansOptions } from '@/generated/@tanstack/react-query.gen';

import { PERSISTED_QUERY } from './query-cache';

export const plansQueryOptions = {
  ...getPlansOptions(),
  ...PERSISTED_QUERY,
  // The limits change only with a server release.
  staleTime: millisecondsInHour,
};
