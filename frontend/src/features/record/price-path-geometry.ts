import type { PathPoint } from '@/generated';

/** Keeps the ends of the line and its markers inside the chart. */
const INSET = 6;
/** The flat band takes at most a third of the chart's height. */
const MIN_RANGE_IN_FLAT_BANDS = 3;

type ChartInput = {
  path: PathPoint[];
  startPrice: number;
  flatMovePct: number;
  width: number;
  height: number;
};

export function listPrices(path: PathPoint[]): number[] {
  return path.flatMap(({ price }) => price ?? []);
}

/** Lays out a price path. `line` breaks at each point without a price; `gapLine` bridges it. */
export function layOutPricePath({ path, startPrice, flatMovePct, width, height }: ChartInput) {
  const flatDistance = (startPrice * flatMovePct) / 100;
  const prices = listPrices(path);
  const maxPrice = Math.max(...prices, startPrice + flatDistance * MIN_RANGE_IN_FLAT_BANDS);
  const minPrice = Math.min(...prices, startPrice - flatDistance * MIN_RANGE_IN_FLAT_BANDS);
  const stepWidth = (width - 2 * INSET) / (path.length - 1);
  const getX = (index: number) => INSET + index * stepWidth;
  const getY = (price: number) =>
    INSET + ((maxPrice - price) / (maxPrice - minPrice)) * (height - 2 * INSET);

  const points = path.map(({ price }, index) =>
    price === null ? null : { x: getX(index), y: getY(price) },
  );
  return {
    points,
    line: points
      .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''))
      .join(''),
    gapLine: points
      .map((point, index) => {
        if (!point) return '';
        const isGapEnd = points[index - 1] === null;
        return `${isGapEnd ? 'L' : 'M'}${point.x} ${point.y}`;
      })
      .join(''),
    closedBands: path
      .map(({ isMarketClosed }, index) =>
        isMarketClosed ? `M${getX(index - 0.5)} 0h${stepWidth}V${height}h${-stepWidth}Z` : '',
      )
      .join(''),
    baselineY: getY(startPrice),
    flatTopY: getY(startPrice + flatDistance),
    flatBottomY: getY(startPrice - flatDistance),
  };
}
