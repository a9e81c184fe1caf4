import type { MarketChart, MarketChartPoint, PricedEvent } from '@/generated';
import { createVerticalScale, type PlotPoint } from '@/lib/chart-paths';

export const PRICE_HEIGHT = 150;
/** Without prices, the upper plot holds only a row of markers. */
const MARKER_ROW_HEIGHT = 44;
const NET_CAPTION_HEIGHT = 12;
export const NET_HEIGHT = 44;
const PRICE_INSET = 12;
/** Keeps a marker at either end inside the plot. */
const SIDE_INSET = 7;
const NET_BAR_PITCH = 8;
const MAX_MARKER_COUNT = 7;
const MIN_MARKER_DISTANCE = 32;
/** A cursor this close to a marker selects its event. */
const MARKER_SNAP_DISTANCE = 16;

export type Marker = PlotPoint & { event: PricedEvent };
export type NetBar = { x: number; width: number; netWeight: number };
export type ChartGeometry = ReturnType<typeof calculateGeometry>;

export function listPrices(points: MarketChartPoint[]): number[] {
  return points.flatMap(({ price }) => price ?? []);
}

/** Returns the price in force at the point `index`. */
export function findPriceAt(points: MarketChartPoint[], index: number): number | null {
  return listPrices(points.slice(0, index + 1)).at(-1) ?? null;
}

export function calculateX(index: number, pointCount: number, width: number): number {
  return SIDE_INSET + (index / (pointCount - 1)) * (width - 2 * SIDE_INSET);
}

export function findNearestIndex(x: number, pointCount: number, width: number): number {
  const index = Math.round(((x - SIDE_INSET) / (width - 2 * SIDE_INSET)) * (pointCount - 1));
  return Math.min(pointCount - 1, Math.max(0, index));
}

/** Returns the height of `line` at `x`. Beyond its ends it is level; without points, centered. */
export function interpolateY(line: PlotPoint[], x: number): number {
  const before = line.findLast((point) => point.x <= x);
  const after = line.find((point) => point.x > x);
  if (!before || !after) return (before ?? after)?.y ?? MARKER_ROW_HEIGHT / 2;
  return before.y + ((after.y - before.y) * (x - before.x)) / (after.x - before.x);
}

/** Places the most prominent events, which come first, that leave room to tap each one. */
function placeMarkers({ points, events }: MarketChart, line: PlotPoint[], width: number): Marker[] {
  const times = points.map(({ time }) => Date.parse(time));
  const markers: Marker[] = [];
  for (const event of events) {
    // The last point before the event, so that the price's reaction follows the marker.
    const index = times.findLastIndex((time) => time <= Date.parse(event.firstPublishedAt));
    const x = calculateX(Math.max(0, index), points.length, width);
    const hasRoom = markers.every((marker) => Math.abs(marker.x - x) >= MIN_MARKER_DISTANCE);
    if (hasRoom && markers.length < MAX_MARKER_COUNT) {
      markers.push({ event, x, y: interpolateY(line, x) });
    }
  }
  return markers.sort((first, second) => first.x - second.x);
}

/** Each bar shows the net at its right edge, so the last one is the current net. */
function placeNetBars(points: MarketChartPoint[], width: number): NetBar[] {
  const barCount = Math.floor(width / NET_BAR_PITCH);
  const pitch = width / barCount;
  return Array.from({ length: barCount }, (_, index) => ({
    x: index * pitch + 1,
    width: pitch - 2,
    netWeight: points[findNearestIndex((index + 1) * pitch, points.length, width)].netWeight,
  }));
}

/** Returns the x ranges in which the market was closed. */
function listClosedSpans(points: MarketChartPoint[], width: number) {
  const spans: { startX: number; endX: number }[] = [];
  points.forEach(({ isMarketClosed }, index) => {
    if (!isMarketClosed || index === 0) return;
    const [startX, endX] = [index - 1, index].map((end) => calculateX(end, points.length, width));
    const lastSpan = spans.at(-1);
    if (lastSpan?.endX === startX) lastSpan.endX = endX;
    else spans.push({ startX, endX });
  });
  return spans;
}

/** `baselinePrice` is the previous close, on the chart that shows it. */
export function calculateGeometry(chart: MarketChart, baselinePrice: number | null, width: number) {
  const { points } = chart;
  const calculateY = createVerticalScale(
    [...listPrices(points), ...(baselinePrice ? [baselinePrice] : [])],
    PRICE_INSET,
    PRICE_HEIGHT - PRICE_INSET,
  );
  const line = points.flatMap(({ price }, index) =>
    price === null ? [] : { x: calculateX(index, points.length, width), y: calculateY(price) },
  );
  const priceHeight = line.length > 0 ? PRICE_HEIGHT : MARKER_ROW_HEIGHT;
  return {
    width,
    priceHeight,
    height: priceHeight + NET_CAPTION_HEIGHT + NET_HEIGHT,
    line,
    baselineY: baselinePrice ? calculateY(baselinePrice) : null,
    markers: placeMarkers(chart, line, width),
    netBars: placeNetBars(points, width),
    closedSpans: listClosedSpans(points, width),
  };
}

export function findMarkerNear(markers: Marker[], x: number): Marker | undefined {
  return markers.find((marker) => Math.abs(marker.x - x) <= MARKER_SNAP_DISTANCE);
}
