import type { ChartPoint, FocusItem } from '@/generated';
import { formatCount, formatNumber, formatSigned } from '@/lib/number-format';
import type { TimeFormat } from '@/lib/time-format';

import { isStep } from './chart-geometry';

export const EXPIRY_STEP_TITLE = 'Older news left the 24-hour window.';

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
  const cause = isStep(point) ? `. ${point.headlineTitle ?? EXPIRY_STEP_TITLE}` : '';
  return `${timeFormat.formatRecentTime(point.time)}, ${values}${cause}`;
}
