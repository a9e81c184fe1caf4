import { format, isSameYear, parseISO } from 'date-fns';

import type { ChartBucket, DeskSummary, GradedRead, RecordStats } from '@/generated';
import {
  formatCount,
  formatNumber,
  formatShare,
  formatSignedPercent,
  MISSING_VALUE,
} from '@/lib/number-format';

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

export function formatRate(rate: number | null): string {
  return rate === null ? MISSING_VALUE : formatShare(rate);
}

/** "48–63%" */
export function formatInterval(interval: RecordStats['interval']): string {
  if (!interval) return MISSING_VALUE;
  return `${formatNumber(interval.low * 100)}–${formatShare(interval.high)}`;
}

/** Adds a digit at ±0.10%, where two digits would make a hit or a miss look like a flat. */
export function formatMove(movePct: number): string {
  const isAtFlatBoundary = formatNumber(Math.abs(movePct), 2) === '0.10';
  return formatSignedPercent(movePct, isAtFlatBoundary ? 3 : 2);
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
      return 'The likely range is below 50%: most reads missed.';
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
