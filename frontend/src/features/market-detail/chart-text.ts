import type { ChartRange, MarketChart, MarketChartPoint } from '@/generated';
import { formatCount, formatNumber, formatSigned } from '@/lib/number-format';
import type { TimeFormat } from '@/lib/time-format';

import { findPriceAt, listPrices } from './chart-geometry';

export const RANGE_LABELS: Record<ChartRange, string> = {
  '1d': '1 day',
  '1w': '1 week',
  '1m': '1 month',
};

const TICK_PATTERNS: Record<ChartRange, string> = { '1d': 'HH:mm', '1w': 'EEE d', '1m': 'd MMM' };

/** Labels evenly spaced points. On a day's chart, the first label of each date names its weekday. */
export function listTickLabels(
  { range, points }: MarketChart,
  tickCount: number,
  { formatPattern }: TimeFormat,
): string[] {
  const times = Array.from(
    { length: tickCount },
    (_, index) => points[Math.round((index * (points.length - 1)) / (tickCount - 1))].time,
  );
  const weekdays = times.map((time) => formatPattern(time, 'EEE'));
  return times.map((time, index) => {
    const label = formatPattern(time, TICK_PATTERNS[range]);
    const isNewDate = range === '1d' && weekdays[index] !== weekdays[index - 1];
    return isNewDate ? `${weekdays[index]} ${label}` : label;
  });
}

/** "Range 1.0650 to 1.0721", of the charted prices. */
export function describePriceRange(points: MarketChartPoint[], precision: number): string {
  const prices = listPrices(points);
  if (prices.length === 0) return 'No prices in this period';
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  if (low === high) return `Unchanged at ${formatNumber(low, precision)}`;
  return `Range ${formatNumber(low, precision)} to ${formatNumber(high, precision)}`;
}

/** "Today 08:15 ET · 1.0714 · Net +34" */
export function describePoint(
  points: MarketChartPoint[],
  index: number,
  precision: number,
  { formatDateTime }: TimeFormat,
): string {
  const { time, netWeight } = points[index];
  const price = findPriceAt(points, index);
  return [
    formatDateTime(time),
    price === null ? 'No price' : formatNumber(price, precision),
    `Net ${formatSigned(netWeight)}`,
  ].join(' · ');
}

/** The whole chart in one screen-reader announcement. */
export function describeChart(chart: MarketChart, precision: number, markerCount: number): string {
  const { points } = chart;
  const prices = listPrices(points).map((price) => formatNumber(price, precision));
  const nets = points.map(({ netWeight }) => formatSigned(netWeight));
  return [
    `${chart.symbol} chart, ${RANGE_LABELS[chart.range]}`,
    prices.length > 0 && `Price from ${prices[0]} to ${prices.at(-1)}`,
    describePriceRange(points, precision),
    `Net weight from ${nets[0]} to ${nets.at(-1)}`,
    `${formatCount(markerCount, 'event')} marked.`,
  ]
    .filter(Boolean)
    .join('. ');
}
