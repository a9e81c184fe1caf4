import { DAY_CHART } from '@tests/focus-factory';

import { calculateX, findNearestPoint, findStepBehind } from './chart-geometry';

/** 10 points for each hour. */
const WIDTH = 240;
const [openingPoint, expiryStep, hourlySample, headlineStep, lastPoint] = DAY_CHART.points;

test('a 25-hour day spans the same width', () => {
  const chart = { ...DAY_CHART, endsAt: '2027-01-12T23:00:00Z' };

  expect(calculateX(chart, chart.endsAt, WIDTH)).toBe(WIDTH);
});

test.each([
  ['before the chart', -20, openingPoint],
  ['on a sample beside a step', 150, headlineStep],
  ['far from any step', 130, hourlySample],
  ['in the future', 230, lastPoint],
])('a touch %s selects the expected point', (_description, x, expected) => {
  expect(findNearestPoint(DAY_CHART, x, WIDTH)).toBe(expected);
});

test('the step behind a sample is the latest one before it', () => {
  expect(findStepBehind(DAY_CHART, hourlySample)).toBe(expiryStep);
  expect(findStepBehind(DAY_CHART, openingPoint)).toBeUndefined();
});
