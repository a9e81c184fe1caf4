import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { operationQueued } from '@/store/board-queue-slice';
import { createErrorResponse, NETWORK_FAILURE, SERVER_TIME } from '@tests/api-stub';
import { createBoard, createBoardRow } from '@tests/board-factory';
import { FakeSocket } from '@tests/fake-socket';
import { renderApp } from '@tests/render';
import { advanceTime } from '@tests/timers';

const [APPLE, MICROSOFT, NVIDIA] = ['AAPL', 'MSFT', 'NVDA'].map((symbol) =>
  createBoardRow({ symbol, name: `${symbol} Inc.`, assetClass: 'stocks', desk: 'stocks' }),
);
const BOARD_FULL = createErrorResponse(403, 'board_limit_reached');

/** Returns the routes of a board that stores its changes, and its current symbols. */
function createBoardServer(initialRows) {
  const rows = new Set(initialRows);
  const routes = { 'GET /board': () => createBoard([...rows]) };
  for (const row of [APPLE, MICROSOFT]) {
    routes[`PUT /board/${row.symbol}`] = () => createBoard([...rows.add(row)]);
    routes[`DELETE /board/${row.symbol}`] = () => {
      rows.delete(row);
      return createBoard([...rows]);
    };
  }
  return { routes, listSymbols: () => [...rows].map(({ symbol }) => symbol) };
}

async function replayQueue(store, operations) {
  act(() => onlineManager.setOnline(false));
  act(() => operations.forEach((operation) => store.dispatch(operation)));
  act(() => onlineManager.setOnline(true));
  for (let index = 0; index <= operations.length; index += 1) await advanceTime();
}

test('an import within the Undo time of a removal pins that market again', async () => {
  const server = createBoardServer([APPLE]);
  const matches = [APPLE, MICROSOFT].map((market) => ({ spelling: market.symbol, market }));
  const watchlist = { fileName: 'list.txt', uploadedAt: SERVER_TIME, matches, notCovered: [] };
  await renderApp({ routes: { ...server.routes, 'GET /watchlist': { watchlist } } });
  fireEvent(await screen.findByRole('button', { name: /^AAPL, / }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  act(() => router.push('/import'));

  fireEvent.press(await screen.findByRole('button', { name: 'Pin 2 markets' }));
  for (let second = 0; second < 8; second += 1) await advanceTime(1000);

  expect(server.listSymbols()).toEqual(['AAPL', 'MSFT']);
  expect(screen.getByText('2/5')).toBeOnTheScreen();
});

describe('refused offline pins', () => {
  const pins = [APPLE, MICROSOFT, NVIDIA].map((market) => operationQueued('pin', market));
  const routes = {
    'GET /board': createBoard(),
    'PUT /board/AAPL': BOARD_FULL,
    'PUT /board/MSFT': BOARD_FULL,
    'PUT /board/NVDA': BOARD_FULL,
  };

  test('are named in one message', async () => {
    const { store } = await renderApp({ routes });

    await replayQueue(store, pins);

    expect(
      screen.getByText("AAPL, MSFT and NVDA weren't added. Your board is full."),
    ).toBeVisible();
  });

  test('are grouped by reason', async () => {
    const notFound = createErrorResponse(404, 'market_not_covered');
    const { store } = await renderApp({ routes: { ...routes, 'PUT /board/MSFT': notFound } });

    await replayQueue(store, pins);

    expect(screen.getByText(/^AAPL and NVDA weren't added\..+MSFT wasn't added\./s)).toBeVisible();
  });

  test('are not repeated after the queue has emptied', async () => {
    const { store } = await renderApp({ routes });
    await replayQueue(store, pins.slice(0, 2));

    await replayQueue(store, pins.slice(2));

    expect(screen.getByText("NVDA wasn't added. Your board is full.")).toBeVisible();
  });
});

test.each([
  ['closes the socket', 2, () => FakeSocket.getLatest().disconnect(), NETWORK_FAILURE],
  ['stops responding', 19, () => {}, () => new Promise(() => {})],
])('a server that %s shows "Last updated" within %i s', async (_name, seconds, stop, response) => {
  const { api } = await renderApp({ routes: { 'GET /board': createBoard([APPLE]) } });
  act(() => FakeSocket.getLatest().completeHandshake());
  await screen.findByText('AAPL');

  api.routes['GET /board'] = response;
  act(stop);
  for (let step = 0; step < 2 * seconds; step += 1) await advanceTime(500);

  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});
