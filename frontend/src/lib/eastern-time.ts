/**
 * US Eastern time without `Intl`. On Hermes, @date-fns/tz needs a set of `Intl` polyfills and
 * otherwise returns invalid dates; this one zone needs only its daylight saving rule.
 */
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInHour } from 'date-fns/constants';

const STANDARD_OFFSET_HOURS = -5;
const DAYLIGHT_OFFSET_HOURS = -4;
const MARCH = 2;
const NOVEMBER = 10;
const TRANSITION_HOUR = 2;

/** Returns the epoch milliseconds of 02:00 at `offsetHours` on the month's `ordinal`th Sunday. */
function findTransition(year: number, month: number, ordinal: number, offsetHours: number): number {
  const daysToSunday = (7 - new Date(Date.UTC(year, month, 1)).getUTCDay()) % 7;
  const day = 1 + daysToSunday + 7 * (ordinal - 1);
  return Date.UTC(year, month, day, TRANSITION_HOUR - offsetHours);
}

function getOffsetHours(date: Date): number {
  const year = date.getUTCFullYear();
  const isDaylightTime =
    date.getTime() >= findTransition(year, MARCH, 2, STANDARD_OFFSET_HOURS) &&
    date.getTime() < findTransition(year, NOVEMBER, 1, DAYLIGHT_OFFSET_HOURS);
  return isDaylightTime ? DAYLIGHT_OFFSET_HOURS : STANDARD_OFFSET_HOURS;
}

/** Returns a date for formatting only: its fields show New York's clock at `date`. */
export function convertToEasternClock(date: Date): Date {
  return new UTCDateMini(date.getTime() + getOffsetHours(date) * millisecondsInHour);
}
