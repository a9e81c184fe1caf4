import { format, isSameYear, parseISO } from 'date-fns';

import type { ChartBucket, DeskSummary, GradedRead, RecordStats } from '@/generated';
import { formatCount, formatNumber, formatSignedPercent, MISSING_VALUE } from '@/lib/number-format';

export const RESULT_STYLES = {
  hit: { label: 'Hit', icon: 'check', tone: 'bull' },
  miss: { label: 'Miss', icon: 'close', tone: 'bear' },
  flat: { label: 'Flat', icon: 'quiet', tone: 'muted' },
} as const;

export const VERDICT_STYLES = {
  too_few: { label: 'Too few to judge', tone: 'warning' },
  above_chance: { label: 'Above a coin toss', tone: 'bull' },
  within_chance: { label: 'In line with a coin toss', tone: 'muted' },
  below_chance: { label: 'Below a coin toss', tone: 'bear' },
} as const;

type ResultCounts = Pick<RecordStats, 'hitCount' | 'missCount' | 'flatCount'>;

export function countGrades({ hitCount, missCount, flatCount }: ResultCounts): number {
  return hitCount + missCount + flatCount;
}

/** A move of this size or less, either way, is flat. */
const FLAT_BOUNDARIES = [-0.1, 0.1];
/** No hits, a coin toss and no misses. */
const RATE_BOUNDARIES = [0, 50, 100];
const MAX_FRACTION_DIGITS = 12;

/** Returns the fewest digits, from `minDigits`, that do not round `value` onto a boundary. */
function countFractionDigits(value: number, boundaries: number[], minDigits: number): number {
  const isRoundedOntoBoundary = (digits: number) =>
    boundaries.some(
      (boundary) =>
        value !== boundary && formatNumber(value, digits) === formatNumber(boundary, digits),
    );
  let digits = minDigits;
  while (digits < MAX_FRACTION_DIGITS && isRoundedOntoBoundary(digits)) digits += 1;
  return digits;
}

function formatPercentage(rate: number): string {
  return formatNumber(rate * 100, countFractionDigits(rate * 100, RATE_BOUNDARIES, 0));
}

export function formatRate(rate: number | null): string {
  return rate === null ? MISSING_VALUE : `${formatPercentage(rate)}%`;
}

/** "48–63%", or "50.2–63%" where "50" would contradict the verdict. */
export function formatInterval(interval: RecordStats['interval']): string {
  if (!interval) return MISSING_VALUE;
  return `${formatPercentage(interval.low)}–${formatRate(interval.high)}`;
}

/** "+0.92%", or "+0.1004%" where "+0.10%" would make a hit or a miss look like a flat. */
export function formatMove(movePct: number): string {
  return formatSignedPercent(movePct, countFractionDigits(movePct, FLAT_BOUNDARIES, 2));
}

export function formatResultCounts({ hitCount, missCount, flatCount }: ResultCounts) {
  return {
    hits: formatCount(hitCount, 'hit'),
    misses: formatCount(missCount, 'miss', 'misses'),
    flats: `${formatNumber(flatCount)} flat`,
  };
}

/** "9 hits · 7 misses · 1 flat" */
export function describeResultCounts(counts: ResultCounts): string {
  return Object.values(formatResultCounts(counts)).join(' · ');
}

/** "Hit rate · 36 of 83, flats left out" */
export function describeRateBasis({ hitCount, missCount, flatCount }: ResultCounts): string {
  const judgedCount = hitCount + missCount;
  if (judgedCount === 0) return 'Hit rate';
  const flatNote = flatCount > 0 ? ', flats left out' : '';
  return `Hit rate · ${formatNumber(hitCount)} of ${formatNumber(judgedCount)}${flatNote}`;
}

export function describeVerdict(summary: DeskSummary): string {
  const { verdict, hitCount, missCount, minJudgedCount } = summary;
  switch (verdict) {
    case 'too_few':
      return `${hitCount + missCount} of the ${minJudgedCount} hits and misses needed.`;
    case 'above_chance':
      return 'The likely range is above 50%. That is no promise.';
    case 'within_chance':
      return 'The likely range includes 50%, so it could be chance.';
    case 'below_chance':
      return 'The likely range is below 50%: misses outnumber hits.';
  }
}

/** Formats a New York calendar day, with its year when `referenceDay` is in another. */
export function formatRecordDay(day: string, referenceDay = day): string {
  const date = parseISO(day);
  return format(date, isSameYear(date, parseISO(referenceDay)) ? 'd MMM' : 'd MMM yyyy');
}

/** "11 Jan" or "9 Jan – 11 Jan" */
export function formatBucketDays({ firstDay, lastDay }: ChartBucket): string {
  return [...new Set([firstDay, lastDay])].map((day) => formatRecordDay(day)).join(' – ');
}

export function listReadMarks({ wasMarketClosed, isRepeat }: GradedRead): string[] {
  return [...(wasMarketClosed ? ['Market closed'] : []), ...(isRepeat ? ['Repeat'] : [])];
}
