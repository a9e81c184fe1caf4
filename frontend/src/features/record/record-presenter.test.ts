import * as fc from 'fast-check';

import { describeVerdict, formatInterval, formatMove, formatRate } from './record-presenter';

const parseFigure = (text) => parseFloat(text.replace('−', '-'));

test.each([
  [0.92, '+0.92%'],
  [0.1, '+0.10%'],
  [-0.104, '−0.104%'],
  [0.1004, '+0.1004%'],
  [0.1000002, '+0.1000002%'],
  [0.098, '+0.098%'],
])('a move of %d is shown as %s', (movePct, expected) => {
  expect(formatMove(movePct)).toBe(expected);
});

test('a shown move is on the same side of the flat band as the real one', () => {
  const moves = fc
    .tuple(fc.integer({ min: -999, max: 999 }), fc.integer({ min: 3, max: 11 }), fc.boolean())
    .map(([offset, exponent, isUp]) => (isUp ? 1 : -1) * (0.1 + offset / 10 ** exponent));

  fc.assert(
    fc.property(moves, (movePct) => {
      expect(Math.abs(parseFigure(formatMove(movePct))) > 0.1).toBe(Math.abs(movePct) > 0.1);
    }),
    { seed: 1 },
  );
});

test.each([
  [0.5, '50%'],
  [0.503, '50.3%'],
  [299 / 300, '99.7%'],
  [1 / 300, '0.3%'],
  [1, '100%'],
])('a rate of %d is shown as %s', (rate, expected) => {
  expect(formatRate(rate)).toBe(expected);
});

test.each([
  [0.479, 0.63, '48–63%'],
  [0.502, 0.63, '50.2–63%'],
  [0.31, 0.4996, '31–49.96%'],
])('the range %d to %d is shown as %s', (low, high, expected) => {
  expect(formatInterval({ low, high })).toBe(expected);
});

test('24 misses of 52 reads are not called most reads', () => {
  const summary = { verdict: 'below_chance', hitCount: 10, missCount: 24, flatCount: 18 };

  expect(describeVerdict(summary)).toBe('The likely range is below 50%: misses outnumber hits.');
});
