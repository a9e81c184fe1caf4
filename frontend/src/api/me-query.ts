import { getMeOptions } from '@/generated/@tanstack/react-query.gen';

import { PERSISTED_QUERY } from './query-cache';

export const meQueryOptions = { ...getMeOptions(), ...PERSISTED_QUERY };
