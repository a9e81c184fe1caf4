import type { Scale, ScaleBlock } from '@/generated';
import { LEAN_STYLES } from '@/components/ui';
import { formatCount, formatNumber, formatShare, formatSigned } from '@/lib/number-format';
import type { TimeFormat } from '@/lib/time-format';

const MIN_WHOLE_PERCENT_SHARE = 0.01;

const getLowerCaseLabel = (lean: keyof typeof LEAN_STYLES) => LEAN_STYLES[lean].label.toLowerCase();

/** "31%", or "0.4%" for a share under 1%. */
export function formatBlockShare(share: number): string {
  return share < MIN_WHOLE_PERCENT_SHARE ? `${formatNumber(share * 100, 1)}%` : formatShare(share);
}

export function describeBlockSource(block: ScaleBlock, timeFormat: TimeFormat): string {
  const parts = [block.source, timeFormat.formatRecentTime(block.publishedAt)];
  if (block.sourceCount > 1) parts.push(formatCount(block.sourceCount, 'source'));
  return parts.join(' · ');
}

export function describeBlock({ direction, weightShare, title }: ScaleBlock): string {
  return `${LEAN_STYLES[direction].label}, ${formatBlockShare(weightShare)} of the weight: ${title}`;
}

/** The whole scale in one screen-reader announcement. */
export function describeScale(scale: Scale): string {
  return (
    `${scale.name}: ${LEAN_STYLES[scale.lean].label}, net weight ${formatSigned(scale.netWeight)}, ` +
    `from ${formatCount(scale.blocks.length, 'headline')}. ` +
    `${formatShare(scale.bullShare)} bullish, ${formatShare(scale.bearShare)} bearish, ` +
    `${formatShare(scale.neutralShare)} neutral.`
  );
}

/** Says what would change the lean. It is empty while the market is quiet or paused. */
export function describeOutlook(scale: Scale, timeFormat: TimeFormat): string {
  const { tippingPoint, heaviestExpiry } = scale;
  if (!tippingPoint || !heaviestExpiry) return '';
  const tipping =
    `${formatNumber(tippingPoint.weight)} more ${getLowerCaseLabel(tippingPoint.direction)} weight ` +
    `would turn this ${getLowerCaseLabel(tippingPoint.resultingLean)}; ` +
    `the whole scale holds ${formatNumber(scale.totalWeight)}.`;
  const expiry = `The heaviest block leaves ${timeFormat.formatWeekdayTime(heaviestExpiry.leavesAt)}`;
  const consequence =
    heaviestExpiry.resultingLean === scale.lean
      ? ''
      : `; with no new headlines it would then be ${getLowerCaseLabel(heaviestExpiry.resultingLean)}`;
  return `${tipping} ${expiry}${consequence}.`;
}
