import { millisecondsInHour } from 'date-fns/constants';

import type { ChartPoint, DayChart } from '@/generated';

export const CHART_HEIGHT = 124;
/** Room for the session names above the plot, and for the end marker below it. */
const TOP_INSET = 26;
const BOTTOM_INSET = 8;
const TICK_HOURS = [0, 6, 12, 18];
/** A touch this close to a step selects it, even when an hourly sample is nearer. */
const STEP_SNAP_DISTANCE = 12;

export function isStep(point: ChartPoint): boolean {
  return point.netChange !== 0;
}

export function calculateX(chart: DayChart, time: string | number, width: number): number {
  const start = Date.parse(chart.startsAt);
  return ((new Date(time).getTime() - start) / (Date.parse(chart.endsAt) - start)) * width;
}

/** Every chart spans −100 to +100, so cards compare at a glance. */
export function calculateY(netWeight: number): number {
  return TOP_INSET + ((100 - netWeight) / 200) * (CHART_HEIGHT - TOP_INSET - BOTTOM_INSET);
}

export function buildStepPath(chart: DayChart, width: number): string {
  return chart.points
    .map(({ time, netWeight }, index) => {
      const [x, y] = [calculateX(chart, time, width), calculateY(netWeight)];
      return index === 0 ? `M${x} ${y}` : `H${x}V${y}`;
    })
    .join('');
}

export function listTickTimes(chart: DayChart): number[] {
  return TICK_HOURS.map((hour) => Date.parse(chart.startsAt) + hour * millisecondsInHour);
}

/** Returns the point that a touch at `x` selects. Of several at one time, it is the last. */
export function findNearestPoint(chart: DayChart, x: number, width: number): ChartPoint {
  const measureDistance = (point: ChartPoint) => Math.abs(calculateX(chart, point.time, width) - x);
  const nearSteps = chart.points.filter(
    (point) => isStep(point) && measureDistance(point) <= STEP_SNAP_DISTANCE,
  );
  return (nearSteps.length > 0 ? nearSteps : chart.points).reduce((nearest, point) =>
    measureDistance(point) <= measureDistance(nearest) ? point : nearest,
  );
}

/** Returns the step that set the net at `point`, if it happened during the chart's day. */
export function findStepBehind(chart: DayChart, point: ChartPoint): ChartPoint | undefined {
  return chart.points.slice(0, chart.points.indexOf(point) + 1).findLast(isStep);
}
