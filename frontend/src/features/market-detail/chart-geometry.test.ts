import { createChartEvent, createMarketChart } from '@tests/chart-factory';
import * as fc from 'fast-check';

import { calculateGeometry, calculateX, findNearestIndex, PRICE_HEIGHT } from './chart-geometry';

const WIDTH = 358;

test('a touch at a point selects that point', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 400 }), fc.nat(), (pointCount, number) => {
      const index = number % pointCount;
      expect(findNearestIndex(calculateX(index, pointCount, WIDTH), pointCount, WIDTH)).toBe(index);
    }),
    { seed: 1 },
  );
});

test('the line and the markers stay inside the plot, whichever prices are missing', () => {
  const prices = fc.array(fc.option(fc.integer({ min: 1, max: 3 }), { freq: 2 }), {
    minLength: 25,
    maxLength: 25,
  });
  fc.assert(
    fc.property(prices, (values) => {
      const points = createMarketChart().points.map((point, index) => ({
        ...point,
        price: values[index],
      }));
      const { line, markers } = calculateGeometry(createMarketChart({ points }), null, WIDTH);
      expect([...line, ...markers].every(({ y }) => y > 0 && y < PRICE_HEIGHT)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('of two events too close to tap, the more prominent keeps its marker', () => {
  const events = [createChartEvent('a', 5), createChartEvent('b', 6), createChartEvent('c', 12)];

  const { markers } = calculateGeometry(createMarketChart({ events }), null, WIDTH);

  expect(markers.map(({ event }) => event.id)).toEqual(['c', 'a']);
});

test('adjacent closed points form one span', () => {
  const points = createMarketChart().points.map((point, index) => ({
    ...point,
    isMarketClosed: index > 5 && index <= 10,
  }));

  const { closedSpans } = calculateGeometry(createMarketChart({ points }), null, WIDTH);

  expect(closedSpans).toEqual([
    { startX: calculateX(5, 25, WIDTH), endX: calculateX(10, 25, WIDTH) },
  ]);
});
