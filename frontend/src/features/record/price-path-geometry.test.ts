import * as fc from 'fast-check';

import { layOutPricePath } from './price-path-geometry';

const SIZE = { width: 300, height: 150 };

function layOutPrices(prices) {
  const path = prices.map((price) => ({ time: '', price, isMarketClosed: false }));
  return layOutPricePath({ path, startPrice: prices[0], flatMovePct: 0.1, ...SIZE });
}

test('every point and the flat band stay inside the chart', () => {
  const price = fc.double({ min: 0.0001, max: 1e6, noNaN: true });
  fc.assert(
    fc.property(price, fc.array(fc.option(price), { minLength: 1 }), (startPrice, laterPrices) => {
      const { points, flatTopY, flatBottomY } = layOutPrices([startPrice, ...laterPrices]);
      const drawnPoints = points.filter(Boolean);
      return (
        drawnPoints.every(({ x }) => x > 0 && x < SIZE.width) &&
        [flatTopY, flatBottomY, ...drawnPoints.map(({ y }) => y)].every(
          (y) => y > 0 && y < SIZE.height,
        )
      );
    }),
    { seed: 1 },
  );
});

test('an unchanged price runs along the middle', () => {
  const { points, baselineY } = layOutPrices([100, 100]);

  expect(baselineY).toBeCloseTo(SIZE.height / 2);
  expect(points.map(({ y }) => y)).toEqual([baselineY, baselineY]);
});

test('a missing price breaks the line, and the gap line bridges it', () => {
  const { line, gapLine } = layOutPrices([100, 101, null, 102, 103]);

  expect(line.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
  expect(gapLine.match(/[ML]/g)).toEqual(['M', 'M', 'L', 'M']);
});
