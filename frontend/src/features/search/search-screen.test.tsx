import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { createErrorResponse } from '@tests/api-stub';
import { createBoard, createBoardRow, createStockRows } from '@tests/board-factory';
import { CATALOG, GOLD } from '@tests/catalog-factory';
import { renderScreen } from '@tests/render';
import { advanceTime } from '@tests/timers';

import { SearchScreen } from './search-screen';

const GOLD_ROW_NAME = 'XAUUSD, Gold, Macro desk';

async function renderSearch(routes = {}) {
  const runtime = await renderScreen(<SearchScreen />, {
    routes: {
      'GET /markets': { items: CATALOG },
      'GET /board': createBoard(),
      'GET /search': ({ query }) => ({ items: query.q === 'XAUUSDm' ? [GOLD] : [] }),
      ...routes,
    },
  });
  await screen.findByText(/of 5 pinned/);
  return runtime;
}

const typeText = (text) => fireEvent.changeText(screen.getByLabelText('Search markets'), text);
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('browses by desk while the field is empty', async () => {
  await renderSearch();
  expect(await screen.findByText('XAUUSD')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Indices' }));

  expect(await screen.findByText('DJI')).toBeOnTheScreen();
  expect(screen.queryByText('XAUUSD')).toBeNull();
});

test('shows the canonical symbol, name and desk of a broker spelling', async () => {
  await renderSearch();

  typeText(' XAUUSDm ');

  expect(await screen.findByRole('button', { name: GOLD_ROW_NAME })).toHaveTextContent(
    'XAUUSDGold · Macro',
  );
  expect(screen.queryByText('EURUSD')).toBeNull();
});

test('an unknown symbol is not covered yet, and leads back to browsing', async () => {
  await renderSearch();

  typeText('XAUEUR');
  expect(await screen.findByText('Not covered yet.')).toBeOnTheScreen();
  await pressButton('Browse markets');

  expect(await screen.findByText('EURUSD')).toBeOnTheScreen();
});

test('pinning marks the market and updates the count', async () => {
  await renderSearch();

  await pressButton('Pin XAUUSD');

  expect(await screen.findByRole('button', { name: `${GOLD_ROW_NAME}, pinned` })).toBeOnTheScreen();
  expect(screen.getByText('1 of 5 pinned')).toBeOnTheScreen();
});

test('removes a pinned market', async () => {
  await renderSearch({ 'GET /board': createBoard([createBoardRow()]) });

  await pressButton('Remove XAUUSD');

  expect(await screen.findByText('0 of 5 pinned')).toBeOnTheScreen();
});

test.each([
  [0, '1 of 5 pinned'],
  [200, '1 of 5 pinned'],
  [1000, '0 of 5 pinned'],
])('a second tap on + after %i ms leaves %s', async (intervalMs, expectedCount) => {
  await renderSearch();

  await pressButton('Pin XAUUSD');
  await advanceTime(intervalMs);
  await pressButton('Remove XAUUSD');

  expect(screen.getByText(expectedCount)).toBeOnTheScreen();
});

test('pinning at 12 of 5 says how many markets must go', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  await renderSearch({ 'GET /board': createBoard(createStockRows(12)) });

  await pressButton('Pin XAUUSD');

  expect(alert.mock.lastCall[1]).toMatch(/Upgrade to add XAUUSD, or remove 8 markets first/);
});

test('pinning on a full board prompts to upgrade', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  await renderSearch({ 'GET /board': createBoard(createStockRows(5)) });

  await pressButton('Pin XAUUSD');

  expect(alert.mock.calls[0][0]).toBe('Your board is full');
  expect(screen.getByText('5 of 5 pinned')).toBeOnTheScreen();
});

test('a result opens its market', async () => {
  await renderSearch();

  await pressButton(GOLD_ROW_NAME);

  expect(screen).toHavePathname('/markets/XAUUSD');
});

test('searches the saved catalog while offline', async () => {
  await renderSearch();
  await screen.findByText('XAUUSD');
  act(() => onlineManager.setOnline(false));

  typeText('sachs');

  expect(await screen.findByText('GS')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('does not call a symbol uncovered while offline', async () => {
  await renderSearch();
  typeText('XAUEUR');
  await screen.findByText('Not covered yet.');
  act(() => onlineManager.setOnline(false));

  typeText('XAUUSDm');

  expect(await screen.findByText(/Broker symbols need a connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Not covered yet.')).toBeNull();
});

test('the saved catalog replaces the previous matches when the server is slow', async () => {
  const { api } = await renderSearch();
  typeText('XAUUSDm');
  await screen.findByText('1 market');
  api.routes['GET /search'] = () => new Promise(() => {});

  typeText('dow');

  expect(await screen.findByText('DJI')).toBeOnTheScreen();
  expect(screen.queryByText('XAUUSD')).toBeNull();
});

test('a failed search can be retried', async () => {
  const { api } = await renderSearch({
    'GET /search': createErrorResponse(400, 'invalid_request'),
  });
  typeText('XAUUSDm');
  await screen.findByText("Search didn't work");
  api.routes['GET /search'] = { items: [GOLD] };

  await pressButton('Retry');

  await waitFor(() => expect(screen.getByText('XAUUSD')).toBeOnTheScreen());
});
