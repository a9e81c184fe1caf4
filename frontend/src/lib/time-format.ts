import { differenceInCalendarDays, format } from 'date-fns';

import type { TimeZoneChoice } from '@/generated';

import { convertToEasternClock } from './eastern-time';

/** An ISO string, epoch milliseconds or a Date. */
type Instant = string | number | Date;

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Tomorrow',
  0: 'Today',
  1: 'Yesterday',
};

/** Returns formatters for `timeZone`, with relative days counted from `now`. */
export function createTimeFormat(timeZone: TimeZoneChoice, now: Instant) {
  const convertToClock = (instant: Instant) =>
    timeZone === 'ET' ? convertToEasternClock(new Date(instant)) : new Date(instant);
  const zoneSuffix = timeZone === 'ET' ? ' ET' : '';

  const formatPattern = (instant: Instant, pattern: string) =>
    format(convertToClock(instant), pattern);
  const countDaysAgo = (instant: Instant) =>
    differenceInCalendarDays(convertToClock(now), convertToClock(instant));
  const formatClock = (instant: Instant) => formatPattern(instant, 'HH:mm');
  const formatTime = (instant: Instant) => `${formatClock(instant)}${zoneSuffix}`;
  const formatDate = (instant: Instant) => {
    const isCurrentYear = formatPattern(instant, 'yyyy') === formatPattern(now, 'yyyy');
    return formatPattern(instant, isCurrentYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
  };
  const formatDateTime = (instant: Instant) =>
    `${RELATIVE_DAY_NAMES[countDaysAgo(instant)] ?? formatDate(instant)} ${formatTime(instant)}`;

  return {
    timeZone,
    /** Any date-fns pattern, in `timeZone`. */
    formatPattern,
    /** "08:31" */
    formatClock,
    /** "08:31 ET", or "08:31" in local time. */
    formatTime,
    /** "Tue 12 Jan", with the year when it is not the current one. */
    formatDate,
    /** "Today 08:31 ET", "Yesterday 08:31 ET" or "Fri 8 Jan 08:31 ET". */
    formatDateTime,
    /** "08:31 ET" today, otherwise as `formatDateTime`. */
    formatRecentTime: (instant: Instant) =>
      countDaysAgo(instant) === 0 ? formatTime(instant) : formatDateTime(instant),
    /** "08:31" today, otherwise "Fri 08:31". */
    formatShortTime: (instant: Instant) =>
      formatPattern(instant, countDaysAgo(instant) === 0 ? 'HH:mm' : 'EEE HH:mm'),
    /** "Sunday 17:00 ET" */
    formatWeekdayTime: (instant: Instant) =>
      `${formatPattern(instant, 'EEEE')} ${formatTime(instant)}`,
    /** "Today · Tue 12 Jan" or "Fri 8 Jan". Unique per day, so it also groups lists. */
    formatDayLabel: (instant: Instant) =>
      [RELATIVE_DAY_NAMES[countDaysAgo(instant)], formatDate(instant)].filter(Boolean).join(' · '),
  };
}

export type TimeFormat = ReturnType<typeof createTimeFormat>;
