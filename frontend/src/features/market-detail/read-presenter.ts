import { millisecondsInDay } from 'date-fns/constants';

import type { MarketRow, TriggerType, VisibleRead } from '@/generated';
import { formatNumber } from '@/lib/number-format';

const STRETCHED_PCT = 75;
const NO_CHASE_PCT = 100;

const CHASE_EXPLANATIONS = {
  stretched: { minUsedPct: STRETCHED_PCT, extent: 'most of the move' },
  no_chase: { minUsedPct: NO_CHASE_PCT, extent: 'the whole move' },
};

export const TRIGGER_EXPLANATIONS: Record<TriggerType, string | null> = {
  headline: null,
  expiry: 'Posted when older news left the 24-hour window.',
  correction: 'Posted when an earlier headline was corrected or withdrawn.',
};

/** A strong read's title can be up to 24 hours older than the read. */
export const LEAD_EVENT_CAPTION = 'The heaviest event on this side:';

/** A read is current for 24 hours, and for as long as the weekend pause keeps its move. */
export function isReadCurrent(read: VisibleRead, now: number): boolean {
  return read.changePct !== null || now - Date.parse(read.postedAt) <= millisecondsInDay;
}

/** "47% of the 0.90% implied move", or why the read has no such figure. */
export function describeImpliedMove(read: VisibleRead): string {
  const { impliedMoveUsedPct: usedPct } = read;
  const target = `${formatNumber(read.targetMovePct, 2)}%`;
  if (read.priceAtRead === null) return `Implies a ${target} move. No price at posting yet.`;
  if (usedPct === null) return 'Over 24 hours old, so its move is no longer tracked.';
  return usedPct < 0
    ? `Against the ${target} implied move`
    : `${formatNumber(usedPct)}% of the ${target} implied move`;
}

export function explainChaseStatus(read: VisibleRead): string | null {
  if (!read.chaseStatus) return null;
  const { minUsedPct, extent } = CHASE_EXPLANATIONS[read.chaseStatus];
  // A repeat takes the status of an earlier read when that one has used more of its move.
  const isOwnStatus = (read.impliedMoveUsedPct ?? 0) >= minUsedPct;
  return `Price has already made ${extent} ${isOwnStatus ? 'this read implies' : 'an earlier read implied'}.`;
}

export function listReadCaveats(read: VisibleRead, market: MarketRow): string[] {
  return [
    read.isThin && 'Rests on little news.',
    read.isRepeat && 'Repeats the previous read.',
    market.isPriceStale && read.changePct !== null && 'Measured on a delayed price.',
  ].filter((caveat) => caveat !== false);
}
