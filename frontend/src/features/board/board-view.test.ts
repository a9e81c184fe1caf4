import { createBoard, createBoardRow, createStockRows } from '@tests/board-factory';
import * as fc from 'fast-check';

import { applyMarketRow, buildBoardView } from './board-view';

const FROZEN_GOLD = createBoardRow({ isFrozen: true, lean: null });

test('the view matches replaying the operations on an ordered set', () => {
  const markets = createStockRows(6);
  const operationArbitrary = fc.record({
    type: fc.constantFrom('pin', 'unpin'),
    market: fc.constantFrom(...markets),
  });

  fc.assert(
    fc.property(fc.subarray(markets), fc.array(operationArbitrary), (rows, operations) => {
      const expectedSymbols = new Set(rows.map((row) => row.symbol));
      operations.forEach(({ type, market }) =>
        expectedSymbols[type === 'pin' ? 'add' : 'delete'](market.symbol),
      );

      const { entries } = buildBoardView(createBoard(rows), operations);

      expect(entries.map((entry) => entry.symbol)).toEqual([...expectedSymbols]);
    }),
    { seed: 1 },
  );
});

test('an entry stays frozen until the server reports otherwise', () => {
  const rows = createStockRows(5);
  const board = createBoard([...rows, FROZEN_GOLD]);

  const { entries } = buildBoardView(board, [{ type: 'unpin', market: rows[0] }]);

  expect(entries.at(-1).status).toBe('frozen');
});

test('a frozen entry takes no live data', () => {
  const board = createBoard([FROZEN_GOLD]);

  expect(applyMarketRow(board, createBoardRow())).toEqual(board);
});
