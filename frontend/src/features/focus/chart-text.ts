import type { ChartPoint, FocusItem } from '@/generated';
import { formatCount, formatNumber, formatSigned } from '@/lib/number-format';
import type { TimeFormat } from '@/lib/time-format';

import { isStep } from './chart-geometry';

export function describeStepCause({ isCorrection, headlineTitle }: ChartPoint): string {
  if (isCorrection) return 'A report was corrected or withdrawn.';
  return headlineTitle ?? 'Older news left the 24-hour window.';
}

/** "Net +52 · 2,684.10" */
export function formatPointValues(point: ChartPoint, pricePrecision: number): string {
  const net = `Net ${formatSigned(point.netWeight)}`;
  return point.price === null ? net : `${net} · ${formatNumber(point.price, pricePrecision)}`;
}

/** The chart as one sentence for screen readers. */
export function describeChart({ symbol, chart }: FocusItem, timeFormat: TimeFormat): string {
  const nets = chart.points.map((point) => point.netWeight);
  return [
    `${symbol} net weight since ${timeFormat.formatRecentTime(chart.startsAt)}:`,
    `from ${formatSigned(nets[0])} to ${formatSigned(nets[nets.length - 1])}`,
    `in ${formatCount(chart.points.filter(isStep).length, 'step')},`,
    `low ${formatSigned(Math.min(...nets))}, high ${formatSigned(Math.max(...nets))}`,
  ].join(' ');
}

export function describePoint(point: ChartPoint, item: FocusItem, timeFormat: TimeFormat): string {
  const values = formatPointValues(point, item.pricePrecision);
  const cause = isStep(point) ? `. ${describeStepCause(point)}` : '';
  return `${timeFormat.formatRecentTime(point.time)}, ${values}${cause}`;
}

/** "+61 pts" or "−1 pt" */
export function formatPoints(netChange: number): string {
  return `${formatSigned(netChange)} ${Math.abs(netChange) === 1 ? 'pt' : 'pts'}`;
}
