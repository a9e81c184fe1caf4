import type { MarketRow, VisibleRead } from '@/generated';
import { LEAN_STYLES } from '@/components/ui';
import { formatList } from '@/lib/list-format';
import { formatCount, formatSignedPercent } from '@/lib/number-format';

export const KIND_LABELS = { strong: 'Strong read', story: 'Story' };

const TRIGGER_NOTES = {
  headline: false,
  expiry: 'Posted as older news expired',
  correction: 'Posted after a report was corrected or withdrawn',
} as const;

/** "Strong read · Bullish 52" */
export function describeRead({ kind, direction, strength }: VisibleRead): string {
  return `${KIND_LABELS[kind]} · ${LEAN_STYLES[direction].label} ${strength}`;
}

/** Returns what qualifies a strong read. */
export function listReadNotes(read: VisibleRead): string[] {
  if (read.kind === 'story') return [];
  return [
    TRIGGER_NOTES[read.triggerType],
    read.isLeadWithdrawn && 'Its lead report was corrected or withdrawn',
    read.isThin && 'On little news',
    read.isRepeat && 'Repeat',
  ].filter((note) => typeof note === 'string');
}

/** "3 strong reads as older news expired and 1 repeat" */
export function describeFold(reads: VisibleRead[]): string {
  const expiryCount = reads.filter(({ triggerType }) => triggerType === 'expiry').length;
  const repeatCount = reads.length - expiryCount;
  return formatList(
    [
      expiryCount > 0 && `${formatCount(expiryCount, 'strong read')} as older news expired`,
      repeatCount > 0 && formatCount(repeatCount, expiryCount ? 'repeat' : 'repeated strong read'),
    ].filter((phrase) => phrase !== false),
  );
}

export function isBoardRead(read: VisibleRead, market: MarketRow | undefined): market is MarketRow {
  return market?.sinceRead?.id === read.id;
}

/** Returns the move and badge of a current `read`. The Board's live row wins for its own read. */
export function getLiveFigures(read: VisibleRead, market: MarketRow | undefined) {
  if (read.supersededAt !== null) return { changePct: null, chaseStatus: null };
  const isPriceStale = market?.isPriceStale;
  const { changePct, chaseStatus } = isBoardRead(read, market) ? market : read;
  return { changePct, chaseStatus: isPriceStale ? null : chaseStatus };
}

/** "+0.21% since read", followed by "price delayed" while the market's price is stale. */
export function describeChange(
  changePct: number | null,
  caption: string,
  market: MarketRow | undefined,
): string | undefined {
  if (changePct === null) return undefined;
  const change = `${formatSignedPercent(changePct)} ${caption}`;
  return market?.isPriceStale ? `${change} · price delayed` : change;
}
