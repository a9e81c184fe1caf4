import { createBoard, createBoardRow } from '@tests/board-factory';
import { renderScreen } from '@tests/render';
import { fireEvent, screen } from 'expo-router/testing-library';

import { BoardScreen } from './board-screen';

test('tapping a row opens its market', async () => {
  await renderScreen(<BoardScreen />, {
    routes: { 'GET /board': createBoard([createBoardRow()]) },
  });

  fireEvent.press(
    await screen.findByRole('button', { name: /XAUUSD, Gold, Bullish, strength 52/ }),
  );

  expect(screen).toHavePathname('/markets/XAUUSD');
});
