import { focusManager, onlineManager } from '@tanstack/react-query';
import { createErrorResponse, NETWORK_FAILURE } from '@tests/api-stub';
import { createBoard, createBoardRow, createStockRows } from '@tests/board-factory';
import { renderScreen } from '@tests/render';
import { advanceTime } from '@tests/timers';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Alert, RefreshControl } from 'react-native';

import { emitSocketEvent } from '@/api/socket/events';
import { Button } from '@/components/ui';

import { usePinMarket } from './board-actions';
import { BoardScreen } from './board-screen';
import * as rowPresenter from './row-presenter';
import { useBoardSync } from './use-board-sync';
import { useQueueReplay } from './use-queue-replay';

const GOLD = createBoardRow();
const OIL = createBoardRow({ symbol: 'WTI', name: 'US crude oil', assetClass: 'energy' });

function LiveBoard() {
  useBoardSync();
  useQueueReplay();
  const pinMarket = usePinMarket();
  return (
    <>
      <BoardScreen />
      <Button label="Pin oil" onPress={() => pinMarket(OIL)} />
    </>
  );
}

async function renderBoard(board, { routes, user } = {}) {
  const runtime = await renderScreen(<LiveBoard />, {
    user,
    routes: { 'GET /board': board, ...routes },
  });
  await screen.findByRole('status');
  return runtime;
}

const getRow = (symbol) => screen.getByRole('button', { name: new RegExp(`^${symbol}, `) });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const removeRow = (symbol) =>
  fireEvent(getRow(symbol), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
const listWrites = (api) =>
  api.requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));

describe('rows', () => {
  test('a tap opens the market', async () => {
    await renderBoard(createBoard([GOLD]));

    fireEvent.press(getRow('XAUUSD'));

    expect(screen).toHavePathname('/markets/XAUUSD');
  });

  test('a change measured on a stale price says so', async () => {
    await renderBoard(createBoard([{ ...GOLD, isPriceStale: true }]));

    expect(getRow('XAUUSD')).toHaveAccessibleName(/\+0.42% since 08:31 read, Price delayed/);
  });

  test('a state event re-renders one row of 30', async () => {
    // An active row calls `describeRow` once per render.
    const describeRow = jest.spyOn(rowPresenter, 'describeRow');
    const rows = createStockRows(30);
    await renderBoard(createBoard(rows, { boardLimit: 30 }));
    expect(describeRow).toHaveBeenCalledTimes(30);
    describeRow.mockClear();

    emitSocketEvent({ type: 'state', row: { ...rows[7], lean: 'bearish', strength: 90 } });

    expect(await screen.findByText('Bearish 90')).toBeOnTheScreen();
    expect(describeRow.mock.calls.map(([entry]) => entry.symbol)).toEqual(['STOCK7']);
  });

  test('a slow response does not overwrite a newer event', async () => {
    const { api } = await renderBoard(createBoard([GOLD]));
    api.routes['GET /board'] = () =>
      new Promise((resolve) => setTimeout(() => resolve(createBoard([GOLD, OIL])), 500));

    emitSocketEvent({ type: 'board' });
    await advanceTime(100);
    emitSocketEvent({ type: 'price', row: { ...GOLD, changePct: 1.5 } });
    await advanceTime(500);

    expect(getRow('WTI')).toBeOnTheScreen();
    expect(getRow('XAUUSD')).toHaveAccessibleName(/\+1.50% since 08:31 read/);
  });

  test('a failed pull to refresh keeps the rows under a banner', async () => {
    const { api } = await renderBoard(createBoard([GOLD]));
    api.routes['GET /board'] = NETWORK_FAILURE;

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(1100);

    expect(screen.getByText(/^Last updated 10:1[34] ET$/)).toBeOnTheScreen();
    expect(getRow('XAUUSD')).toBeOnTheScreen();
  });
});

describe('removal', () => {
  const routes = { 'DELETE /board/XAUUSD': createBoard([OIL]) };

  test('the accessibility action removes the row at once and on the server after the toast', async () => {
    const { api } = await renderBoard(createBoard([GOLD, OIL]), { routes });

    removeRow('XAUUSD');
    expect(screen.queryByText('Gold')).not.toBeOnTheScreen();
    await advanceTime(6000);
    await advanceTime();

    expect(listWrites(api)).toEqual(['DELETE /board/XAUUSD']);
    expect(screen.getByText('1/5')).toBeOnTheScreen();
  });

  test('leaving the app sends the removal without waiting for the toast', async () => {
    const { api } = await renderBoard(createBoard([GOLD, OIL]), { routes });

    removeRow('XAUUSD');
    act(() => focusManager.setFocused(false));
    await advanceTime();

    expect(listWrites(api)).toEqual(['DELETE /board/XAUUSD']);
  });

  test('Undo restores the row without a request', async () => {
    const { api } = await renderBoard(createBoard([GOLD, OIL]), { routes });

    removeRow('XAUUSD');
    await advanceTime(1000);
    pressButton('Undo');
    await advanceTime(10_000);

    expect(getRow('XAUUSD')).toBeOnTheScreen();
    expect(listWrites(api)).toEqual([]);
  });
});

describe('limits', () => {
  test('a full free board prompts an upgrade that opens the paywall', async () => {
    const alert = jest.spyOn(Alert, 'alert');
    const { api } = await renderBoard(createBoard(createStockRows(5)));

    pressButton('Pin oil');
    const [title, , buttons] = alert.mock.lastCall;
    await act(async () => buttons.find(({ text }) => text === 'Upgrade').onPress());

    expect(title).toBe('Your board is full');
    expect(screen).toHavePathname('/paywall');
    expect(listWrites(api)).toEqual([]);
  });

  test('a full Pro board asks for a removal', async () => {
    await renderBoard(createBoard(createStockRows(30), { boardLimit: 30 }), {
      user: { plan: 'pro' },
    });

    pressButton('Pin oil');

    expect(screen.getByText('Your board is full. Remove a market to add WTI.')).toBeOnTheScreen();
    expect(screen.queryByText('Upgrade')).not.toBeOnTheScreen();
  });
});

describe('queue', () => {
  test('offline changes apply at once and replay in order', async () => {
    const rows = createStockRows(5);
    const routes = {
      'DELETE /board/STOCK0': createBoard(rows.slice(1)),
      'PUT /board/WTI': createBoard([...rows.slice(1), OIL]),
    };
    const { api } = await renderBoard(createBoard(rows), { routes });
    act(() => onlineManager.setOnline(false));

    removeRow('STOCK0');
    pressButton('Pin oil');
    await advanceTime(10_000);
    expect(screen.getByText('Queued')).toBeOnTheScreen();
    expect(listWrites(api)).toEqual([]);

    act(() => onlineManager.setOnline(true));
    await screen.findByRole('button', { name: /^WTI, US crude oil, Bullish/ });
    expect(listWrites(api)).toEqual(['DELETE /board/STOCK0', 'PUT /board/WTI']);
  });

  test('a server error keeps the pin and retries', async () => {
    const handlePin = jest
      .fn(() => createBoard([OIL]))
      .mockReturnValueOnce(createErrorResponse(503, 'unavailable'));
    await renderBoard(createBoard(), { routes: { 'PUT /board/WTI': handlePin } });

    pressButton('Pin oil');
    await advanceTime(100);
    expect(screen.getByText('Updating…')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(getRow('WTI')).toBeOnTheScreen();
  });

  test('a refusal rolls the pin back with a message', async () => {
    const routes = { 'PUT /board/WTI': createErrorResponse(403, 'board_limit_reached') };
    await renderBoard(createBoard([GOLD]), { routes });

    pressButton('Pin oil');

    expect(await screen.findByText("WTI wasn't added. Your board is full.")).toBeOnTheScreen();
    expect(screen.getByText('1/5')).toBeOnTheScreen();
  });
});
