import type { MarketRow } from '@/generated';
import { CHASE_BADGES, LEAN_STYLES } from '@/components/ui';
import { formatSignedPercent } from '@/lib/number-format';
import type { Tone } from '@/theme/tokens';

import type { ActiveEntry } from './board-view';

type RowBadge = { label: string; tone: Tone };

/** Returns true when a stalled source may be why the market has no news, so it is not "Quiet". */
export function isLeanUnknown(entry: MarketRow): boolean {
  return entry.isNewsDelayed && !entry.isPaused && entry.lean === 'quiet';
}

export function restsOnLittleNews(entry: ActiveEntry): boolean {
  return entry.isThin && entry.lean !== 'quiet';
}

export function getChangeCaption(entry: ActiveEntry): string {
  return entry.isPriceStale && entry.changePct !== null ? 'price delayed' : 'since read';
}

export function listRowBadges(entry: ActiveEntry): RowBadge[] {
  if (entry.isPaused) return [{ label: 'Paused', tone: 'muted' }];
  const badges: RowBadge[] = [];
  if (entry.chaseStatus) badges.push(CHASE_BADGES[entry.chaseStatus]);
  if (entry.isNewsDelayed && !isLeanUnknown(entry))
    badges.push({ label: 'Delayed', tone: 'warning' });
  if (entry.isMarketClosed) badges.push({ label: 'Closed', tone: 'muted' });
  return badges;
}

/** Returns the row as one phrase for screen readers. */
export function describeRow(entry: ActiveEntry): string {
  return [
    entry.symbol,
    entry.name,
    isLeanUnknown(entry)
      ? 'News delayed'
      : `${LEAN_STYLES[entry.lean].label}, strength ${entry.strength}`,
    restsOnLittleNews(entry) && 'on little news',
    entry.changePct !== null &&
      `${formatSignedPercent(entry.changePct)} ${getChangeCaption(entry)}`,
    ...listRowBadges(entry).map(({ label }) => label),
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
