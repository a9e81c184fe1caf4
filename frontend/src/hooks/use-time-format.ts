import { useMe } from '@/hooks/me';

import { useServerNow } from '@/lib/server-clock';
import { createTimeFormat, type TimeFormat } from '@/lib/time-format';

/** Returns time formatters in the account's time zone. Visitors get Eastern time. */
export function useTimeFormat(): TimeFormat {
  const timeZone = useMe().data?.timeZone ?? 'ET';
  return createTimeFormat(timeZone, useServerNow());
}
