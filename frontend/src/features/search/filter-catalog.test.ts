import { CATALOG, GOLD, GOLDMAN } from '@tests/catalog-factory';

import { filterCatalog } from './filter-catalog';

test.each([
  ['eur/u', ['EURUSD']],
  ['sachs', ['GS']],
  ['us30', ['DJI']],
  ['fib', ['EURUSD']],
  ['XAUEUR', []],
  ['./', []],
])('"%s" matches %j', (text, expected) => {
  expect(filterCatalog(CATALOG, text).map(({ symbol }) => symbol)).toEqual(expected);
});

test('an exact name precedes a name that only starts with the text', () => {
  expect(filterCatalog([GOLDMAN, GOLD], 'gold')).toEqual([GOLD, GOLDMAN]);
});
