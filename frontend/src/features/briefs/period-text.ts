import type { BriefListItem } from '@/generated';
import type { TimeFormat } from '@/lib/time-format';

/** "08:00–12:00 ET" */
export function formatPeriod(
  { startsAt, endsAt }: Pick<BriefListItem, 'startsAt' | 'endsAt'>,
  { formatClock, formatTime }: TimeFormat,
): string {
  return `${formatClock(startsAt)}–${formatTime(endsAt)}`;
}
