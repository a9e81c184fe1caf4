import { useMe } from '@/api/me';

import { useServerNow } from './server-clock';
import { createTimeFormat, type TimeFormat } from './time-format';

/** Returns time formatters in the account's time zone. Visitors get Eastern time. */
export function useTimeFormat(): TimeFormat {
  const timeZone = useMe().data?.timeZone ?? 'ET';
  return createTimeFormat(timeZone, useServerNow());
}
