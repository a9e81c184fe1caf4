import * as fc from 'fast-check';

import {
  formatCount,
  formatNumber,
  formatShare,
  formatSigned,
  formatSignedPercent,
} from './number-format';

test.each([
  [0.42, '+0.42%'],
  [-2.139, '−2.14%'],
  [-0.004, '0.00%'],
  [null, '—'],
])('formatSignedPercent(%p) is %p', (percent, expected) => {
  expect(formatSignedPercent(percent)).toBe(expected);
});

test('formatNumber groups thousands and pads decimals', () => {
  expect(formatNumber(2684.1, 2)).toBe('2,684.10');
});

test('formatShare rounds to a whole percent', () => {
  expect(formatShare(0.314)).toBe('31%');
});

test('formatCount uses the singular for one only', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'read'))).toEqual([
    '0 reads',
    '1 read',
    '2 reads',
  ]);
});

test('formatSigned parses back to its value', () => {
  fc.assert(
    fc.property(fc.integer(), (cents) => {
      const text = formatSigned(cents / 100, 2);

      expect(text).not.toContain('-');
      expect(Number(text.replace('−', '-').replaceAll(',', ''))).toBe(cents / 100);
    }),
    { seed: 1 },
  );
});
