export type PlotPoint = { x: number; y: number };

/** Returns a function that maps the range of `values` onto `bottom`..`top`. A flat range is centered. */
export function createVerticalScale(values: number[], top: number, bottom: number) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return (value: number) =>
    top + (bottom - top) * (max === min ? 0.5 : (max - value) / (max - min));
}

export function buildLinePath(points: PlotPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns the area between the line through `points`, at least one, and `baseY`. */
export function buildAreaPath(points: PlotPoint[], baseY: number): string {
  return `${buildLinePath(points)}V${baseY}H${points[0].x.toFixed(1)}Z`;
}
