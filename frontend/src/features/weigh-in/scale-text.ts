import type { LeanBasis, Scale, ScaleBlock, ScaleGroup } from '@/generated';
import { LEAN_STYLES } from '@/components/ui';
import { formatCount, formatSigned } from '@/lib/number-format';
import { capitalizeLabel } from '@/lib/text-format';
import type { TimeFormat } from '@/lib/time-format';

const getLowerCaseLabel = (lean: keyof typeof LEAN_STYLES) => LEAN_STYLES[lean].label.toLowerCase();

/** The server rounds shares so that they add up. One that it rounded to zero is "<1%". */
export function formatSharePct(sharePct: number): string {
  return sharePct === 0 ? '<1%' : `${sharePct}%`;
}

export function describeBlockSource(block: ScaleBlock, timeFormat: TimeFormat): string {
  const parts = [block.source, timeFormat.formatRecentTime(block.publishedAt)];
  if (block.sourceCount > 1) parts.push(formatCount(block.sourceCount, 'source'));
  return parts.join(' · ');
}

export function describeBlock({ direction, sharePct, title }: ScaleBlock): string {
  return `${LEAN_STYLES[direction].label}, ${formatSharePct(sharePct)} of the weight: ${title}`;
}

export function countHeadlines(groups: ScaleGroup[]): number {
  return groups.reduce((sum, { headlineCount }) => sum + headlineCount, 0);
}

/** The label of one driver, or of several light ones. `groups` holds at least one, heaviest first. */
export function summarizeGroups(groups: ScaleGroup[]) {
  const labels = groups.map(({ driverLabel }) => driverLabel);
  const isSingle = groups.length === 1;
  return {
    name: isSingle ? capitalizeLabel(labels[0]) : `${groups.length} smaller drivers`,
    share: formatSharePct(groups.reduce((sum, { sharePct }) => sum + sharePct, 0)),
    headlineCount: countHeadlines(groups),
    leadTitle: isSingle ? groups[0].leadTitle : capitalizeLabel(labels.join(', ')),
  };
}

/** The whole scale in one screen-reader announcement. */
export function describeScale(scale: Scale): string {
  return (
    `${scale.name}: ${LEAN_STYLES[scale.lean].label}, net weight ${formatSigned(scale.netWeight)}, ` +
    `from ${formatCount(scale.headlineCount, 'headline')}. ` +
    `${scale.bullPct}% bullish, ${scale.bearPct}% bearish, ${scale.neutralPct}% neutral.`
  );
}

function describeBasis({ lean }: Scale, basis: LeanBasis): string {
  const { driverLabel, headlineCount, leanWithout } = basis;
  const isSingle = headlineCount === 1;
  const subject = driverLabel ?? (isSingle ? 'one headline' : 'one event');
  const holder = lean === 'mixed' ? `The ${getLowerCaseLabel(basis.direction)} side` : 'The lean';
  if (leanWithout === 'quiet') return `${holder} rests entirely on ${subject}.`;

  const headlines = isSingle ? 'that headline' : `those ${formatCount(headlineCount, 'headline')}`;
  const outcome = leanWithout === lean ? 'still' : 'which is';
  return (
    `${holder} rests most on ${subject}, with ${formatSharePct(basis.sharePct)} of the weight. ` +
    `Without ${headlines} the net would be ${formatSigned(basis.netWeightWithout)}, ` +
    `${outcome} ${getLowerCaseLabel(leanWithout)}.`
  );
}

function describeExpiry({ lean, heaviestExpiry }: Scale, timeFormat: TimeFormat): string | null {
  if (!heaviestExpiry || heaviestExpiry.resultingLean === lean) return null;
  return (
    `The heaviest block leaves ${timeFormat.formatWeekdayTime(heaviestExpiry.leavesAt)}; ` +
    `with no new headlines the lean would then be ${getLowerCaseLabel(heaviestExpiry.resultingLean)}.`
  );
}

/** Says what the lean rests on, and when expiry would change it. Empty while the market is quiet. */
export function explainLean(scale: Scale, timeFormat: TimeFormat): string {
  return [scale.basis && describeBasis(scale, scale.basis), describeExpiry(scale, timeFormat)]
    .filter(Boolean)
    .join(' ');
}
