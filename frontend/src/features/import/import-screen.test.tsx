import { getDocumentAsync } from 'expo-document-picker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { selectBoardQueue } from '@/store/board-queue-slice';
import { createErrorResponse, SERVER_TIME } from '@tests/api-stub';
import { createBoard, createBoardRow, createStockRows } from '@tests/board-factory';
import { CATALOG } from '@tests/catalog-factory';
import { renderScreen } from '@tests/render';

import { ImportScreen } from './import-screen';
import { MAX_FILE_BYTES } from './upload-file';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/list.set', name: 'list.set', size: 120 };
const WATCHLIST = {
  fileName: 'list.set',
  uploadedAt: SERVER_TIME,
  matches: CATALOG.map((market) => ({ spelling: `${market.symbol}m`, market })),
  notCovered: ['ETHUSDm'],
};
const NO_UPLOAD = { 'GET /watchlist': { watchlist: null } };
const TWO_FREE_SLOTS = { 'GET /board': createBoard(createStockRows(3)) };

function renderImport(routes = {}, user = {}) {
  return renderScreen(<ImportScreen />, {
    route: 'import',
    url: '/import',
    user,
    routes: {
      'GET /board': createBoard(),
      'GET /watchlist': { watchlist: WATCHLIST },
      'POST /watchlist': { watchlist: WATCHLIST },
      ...routes,
    },
  });
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const pressCheckbox = async (name) =>
  fireEvent.press(await screen.findByRole('checkbox', { name }));
const findRequest = (api, route) => api.requests.find((request) => request.route === route);

async function chooseFile(asset) {
  getDocumentAsync.mockResolvedValue({ assets: asset && [asset] });
  await pressButton(/^Choose (a|another) file$/);
}

test('shows what an uploaded file matched and what is not covered', async () => {
  await renderImport(NO_UPLOAD);
  await screen.findByText('Bring your watchlist');

  await chooseFile(ASSET);

  expect(await screen.findByText('Gold · from XAUUSDm')).toBeOnTheScreen();
  expect(screen.getByText('ETHUSDm')).toBeOnTheScreen();
});

test("sends the file by URI, as React Native's FormData requires", async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await renderImport(NO_UPLOAD);

  await chooseFile(ASSET);
  await screen.findByText('4 matched');

  expect(append.mock.calls).toEqual([
    ['file', { uri: ASSET.uri, name: ASSET.name, type: 'application/octet-stream' }],
  ]);
});

test('cancelling the picker keeps the last upload', async () => {
  const { api } = await renderImport();
  await screen.findByText('4 matched');

  await chooseFile(null);
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalled());

  expect(screen.getByText('4 matched')).toBeOnTheScreen();
  expect(findRequest(api, 'POST /watchlist')).toBeUndefined();
});

test('refuses an oversized file without uploading it', async () => {
  const { api } = await renderImport(NO_UPLOAD);

  await chooseFile({ ...ASSET, size: MAX_FILE_BYTES + 1 });

  expect(await screen.findByText(/larger than 256 KB/)).toBeOnTheScreen();
  expect(findRequest(api, 'POST /watchlist')).toBeUndefined();
});

test('a rejected file names the cause and keeps the last upload', async () => {
  await renderImport({ 'POST /watchlist': createErrorResponse(422, 'watchlist_empty') });
  await screen.findByText('4 matched');

  await chooseFile(ASSET);

  expect(await screen.findByText(/no symbols in it/)).toBeOnTheScreen();
  expect(screen.getByText('4 matched')).toBeOnTheScreen();
});

test('pins the first markets that fit and returns to the board', async () => {
  const { store } = await renderImport(TWO_FREE_SLOTS);
  expect(await screen.findByText('No room for 2 markets')).toBeOnTheScreen();

  await pressButton('Pin 2 markets');

  expect(await screen.findByText('2 markets pinned.')).toBeOnTheScreen();
  expect(selectBoardQueue(store.getState())).toMatchObject([
    { type: 'pin', market: { symbol: 'EURUSD' } },
    { type: 'pin', market: { symbol: 'XAUUSD' } },
  ]);
  expect(screen).toHavePathname('/');
});

test('a market beyond the limit is selectable only in place of another', async () => {
  await renderImport(TWO_FREE_SLOTS);

  await pressCheckbox(/GS/);
  expect(screen.getByRole('checkbox', { name: /GS/ })).not.toBeChecked();
  await pressCheckbox(/EURUSD/);
  await pressCheckbox(/GS/);

  expect(screen.getByRole('checkbox', { name: /GS/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /EURUSD/ })).not.toBeChecked();
});

test('a market that is already pinned is not offered again', async () => {
  await renderImport({ 'GET /board': createBoard([createBoardRow()]) });

  expect(await screen.findByRole('button', { name: 'Pin 3 markets' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /XAUUSD/ })).toBeNull();
});

test.each([
  ['free', 5, 1],
  ['pro', 30, 0],
])('a full %s board of %i shows %i Upgrade buttons', async (plan, boardLimit, buttonCount) => {
  await renderImport(
    { 'GET /board': createBoard(createStockRows(boardLimit), { boardLimit }) },
    { plan },
  );

  await screen.findByText('No room for 4 markets');

  expect(screen.queryAllByRole('button', { name: 'Upgrade' })).toHaveLength(buttonCount);
});

test('above the limit, a tap says how many markets must go', async () => {
  await renderImport({ 'GET /board': createBoard(createStockRows(12)) });

  await pressCheckbox(/GS/);

  expect(screen.getByText('No room on your board for GS. Remove 8 markets first.')).toBeVisible();
});
