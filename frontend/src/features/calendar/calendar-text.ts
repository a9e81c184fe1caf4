import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import type { CalendarItem } from '@/generated';
import type { TimeFormat } from '@/lib/time-format';

const MAX_COUNTDOWN_HOURS = 12;

export function isUpcoming(item: CalendarItem, now: number): boolean {
  return Date.parse(item.scheduledAt) > now;
}

/** "in 12 min" or "in 2 h 5 min"; undefined for a time that is past or far away. */
export function formatCountdown(scheduledAt: string, now: number): string | undefined {
  const minuteCount = Math.ceil((Date.parse(scheduledAt) - now) / millisecondsInMinute);
  if (minuteCount <= 0 || minuteCount > MAX_COUNTDOWN_HOURS * minutesInHour) return undefined;
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  return ['in', hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** The weekday of `scheduledAt`, such as "Wed"; undefined when that is today. */
export function formatOtherWeekday(
  scheduledAt: string,
  now: number,
  { formatDate, formatPattern }: TimeFormat,
): string | undefined {
  return formatDate(scheduledAt) === formatDate(now)
    ? undefined
    : formatPattern(scheduledAt, 'EEE');
}

export function formatFigure(figure: string): string {
  return figure.replace(/-(?=\D?\d)/, '−');
}

/** "Forecast 3.1% · last 3.3%", without the figures that are missing. */
export function formatExpectation({ forecast, previous }: CalendarItem): string {
  return [
    forecast && `Forecast ${formatFigure(forecast)}`,
    previous && `${forecast ? 'last' : 'Last'} ${formatFigure(previous)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
