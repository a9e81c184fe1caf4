/** A board saved by an earlier release lacks the day change, sparkline, event and read fields. */

import type { Direction, MarketRow } from '@/generated';
import { CHASE_BADGES, getSignTone, LEAN_STYLES } from '@/components/ui';
import { formatNumber, formatSignedPercent } from '@/lib/number-format';
import type { TimeFormat } from '@/lib/time-format';
import type { Tone } from '@/theme/tokens';

import type { ActiveEntry } from './board-view';

type RowBadge = { label: string; tone: Tone };

const NEWS_GAPS = {
  delayed: {
    label: 'News delayed',
    message: 'Recent headlines may be missing.',
    icon: 'clock',
    tone: 'warning',
  },
  unavailable: {
    label: 'No news source',
    message: 'No working source reports on this market.',
    icon: 'offline',
    tone: 'muted',
  },
} as const;

type NewsStatus = Pick<MarketRow, 'lean' | 'isPaused' | 'isNewsDelayed' | 'isNewsUnavailable'>;

/** Returns why a market without news must not be called "Quiet", if there is such a reason. */
export function findNewsGap({ lean, isPaused, isNewsDelayed, isNewsUnavailable }: NewsStatus) {
  if (lean !== 'quiet' || isPaused) return null;
  if (isNewsDelayed) return NEWS_GAPS.delayed;
  return isNewsUnavailable ? NEWS_GAPS.unavailable : null;
}

export function opposesLean(direction: Direction, { lean }: MarketRow): boolean {
  return (
    (lean === 'bullish' && direction === 'bear') || (lean === 'bearish' && direction === 'bull')
  );
}

/** What a row without a leading event says in its place. */
export function describeMissingEvent(entry: MarketRow): string | null {
  // The window's headlines all report events that began before it.
  if (entry.headlineCount > 0)
    return entry.leadEvent === null ? 'Only follow-ups to earlier news.' : null;
  const period = entry.isPaused ? 'on Friday' : 'in the last 24 hours';
  return findNewsGap(entry)?.message ?? `No headlines ${period}.`;
}

/** "+0.21% since 08:15 read". A read that opposes the lean is named by its direction. */
export function describeSinceRead(
  entry: MarketRow,
  { formatShortTime }: TimeFormat,
): string | null {
  const { changePct, sinceRead } = entry;
  if (changePct === null) return null;
  return [
    `${formatSignedPercent(changePct)} since`,
    sinceRead && formatShortTime(sinceRead.postedAt),
    sinceRead &&
      opposesLean(sinceRead.direction, entry) &&
      LEAN_STYLES[sinceRead.direction].label.toLowerCase(),
    'read',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The day change's color. A paused market and a change that displays as 0.00% have none. */
export function getDayTone({ dayChangePct, isPaused }: MarketRow): Tone {
  return isPaused ? 'muted' : getSignTone(Number((dayChangePct ?? 0).toFixed(2)));
}

/** Socket rows carry no sparkline, so the live price replaces its last value. */
export function listSparklinePrices({ sparkline = [], price }: ActiveEntry): number[] {
  return price === null ? [] : [...sparkline.slice(0, -1), price];
}

export function listRowBadges(entry: MarketRow): RowBadge[] {
  if (entry.isPaused) return [{ label: 'Paused', tone: 'muted' }];
  const badges: RowBadge[] = [];
  if (entry.chaseStatus) badges.push(CHASE_BADGES[entry.chaseStatus]);
  if (entry.isThin) badges.push({ label: 'Little news', tone: 'muted' });
  if (entry.isNewsDelayed && !findNewsGap(entry)) badges.push(NEWS_GAPS.delayed);
  if (entry.isPriceStale) badges.push({ label: 'Price delayed', tone: 'warning' });
  if (entry.isMarketClosed) badges.push({ label: 'Closed', tone: 'muted' });
  return badges;
}

/** Returns the row as one phrase for screen readers. */
export function describeRow(entry: MarketRow, timeFormat: TimeFormat): string {
  const { price, dayChangePct, leadEvent } = entry;
  return [
    entry.symbol,
    entry.name,
    findNewsGap(entry)?.label ?? `${LEAN_STYLES[entry.lean].label}, strength ${entry.strength}`,
    price === null ? 'no price' : `price ${formatNumber(price, entry.pricePrecision)}`,
    typeof dayChangePct === 'number' && `${formatSignedPercent(dayChangePct)} on the day`,
    describeSinceRead(entry, timeFormat),
    ...listRowBadges(entry).map(({ label }) => label),
    leadEvent && `${leadEvent.isMajor ? 'Major event: ' : ''}${leadEvent.title}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the opening time that all of `entries` share, or null when one is open or they differ. */
export function findSharedOpeningTime(entries: ActiveEntry[]): string | null {
  const openingTimes = new Set(
    entries.map((entry) => (entry.isMarketClosed && !entry.isPaused ? entry.opensAt : null)),
  );
  return openingTimes.size === 1 ? [...openingTimes][0] : null;
}
