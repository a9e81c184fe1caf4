import type { GradeEvidence } from '@/generated';
import { LEAN_STYLES } from '@/components/ui';
import { formatNumber } from '@/lib/number-format';

const OUTCOMES = { hit: 'moved with it', miss: 'moved against it' };

export function describeOutcome({ direction, result, flatMovePct }: GradeEvidence): string {
  const lean = LEAN_STYLES[direction].label.toLowerCase();
  const outcome =
    result === 'flat'
      ? `was within ${flatMovePct}% of where it started`
      : `had ${OUTCOMES[result]}`;
  return `The news leaned ${lean}. 24 hours later the price ${outcome}.`;
}

function formatSplit(ratio: number): string {
  const formatTerm = (term: number) => formatNumber(term, Number.isInteger(term) ? 0 : 2);
  return ratio > 1 ? `${formatTerm(ratio)}-for-1` : `1-for-${formatTerm(1 / ratio)}`;
}

/** Returns the circumstances that bear on how to read the grade. */
export function listCaveats(evidence: GradeEvidence): string[] {
  const { start, end, splitRatio, isRepeat, isThin, triggerType } = evidence;
  const adjustment =
    evidence.market.desk === 'stocks'
      ? `a ${formatSplit(splitRatio)} split`
      : 'a roll to the next futures contract';
  return [
    start.wasMarketClosed && 'The market was closed at posting, so its last price was used.',
    end.wasMarketClosed && 'The market was closed at 24 hours, so its last price was used.',
    splitRatio !== 1 && `The move and the chart are adjusted for ${adjustment}.`,
    isRepeat && 'This read repeated one from the previous 24 hours.',
    isThin && 'This read rested on little news.',
    triggerType === 'expiry' && 'This read posted because older news left the 24-hour window.',
    triggerType === 'correction' && 'This read posted because a report was corrected or withdrawn.',
    evidence.isLeadWithdrawn && 'The report that led this read was later corrected or withdrawn.',
  ].filter((caveat) => caveat !== false);
}
