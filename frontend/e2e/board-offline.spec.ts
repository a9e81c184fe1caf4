import { FREE_BOARD_SYMBOLS, getBoardRow, swipeRowLeft, waitUntilSaved } from './support/board';
import { expect, test } from './support/fixtures';

const withholdResponse = () => {};

test('acceptance check 11: in airplane mode the Board shows cached rows and a banner', async ({
  page,
  context,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await backend.pin('XAUUSD', 'NVDA');
  await backend.addHeadline({
    symbol: 'XAUUSD',
    title: 'Gold climbs',
    direction: 'bull',
    strength: 52,
  });
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(getBoardRow(page, 'XAUUSD')).toContainText('Bullish 52');

  await context.setOffline(true);

  await expect(page.getByText(/Last updated 10:1[34] ET/)).toBeVisible();
  await expect(getBoardRow(page, 'XAUUSD')).toContainText('Bullish 52');
  await captureScreen('board-offline');

  await backend.addHeadline({
    symbol: 'NVDA',
    title: 'Nvidia misses',
    direction: 'bear',
    strength: 70,
  });
  await context.setOffline(false);

  await expect(getBoardRow(page, 'NVDA')).toContainText('Bearish 70');
  await expect(page.getByText('Last updated')).toBeHidden();
});

test('a restart draws the saved Board before any response arrives', async ({
  page,
  backend,
  apiUrl,
  signIn,
}) => {
  await signIn();
  await backend.pin('XAUUSD');
  await page.goto('/');
  await waitUntilSaved(page, 'XAUUSD');

  await page.route(`${apiUrl}/**`, withholdResponse);
  await page.reload();

  await expect(getBoardRow(page, 'XAUUSD')).toContainText('Quiet');
  await expect(page.getByText('Still connecting. Showing saved data.')).toBeVisible();
});

test('queued changes survive a restart and replay in order', async ({
  page,
  backend,
  apiUrl,
  signIn,
}) => {
  await signIn();
  await backend.pin('WTI');
  await page.goto('/');
  await waitUntilSaved(page, 'WTI');
  await page.route(`${apiUrl}/board/*`, (route) => route.abort());

  await swipeRowLeft(page, 'WTI');
  await page.getByRole('button', { name: 'Pin NVDA' }).click();
  await waitUntilSaved(page, 'NVDA');
  await page.reload();
  await expect(getBoardRow(page, 'NVDA')).toBeVisible();
  await expect(getBoardRow(page, 'WTI')).toBeHidden();
  expect(await backend.listPinnedSymbols()).toEqual(['WTI']);

  await page.unrouteAll();

  await expect(getBoardRow(page, 'NVDA')).toContainText('Quiet');
  expect(await backend.listPinnedSymbols()).toEqual(['NVDA']);
});

test('a queued pin that the server refuses is rolled back with a message', async ({
  page,
  context,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(page.getByText('0/5')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Pin SPX' }).click();
  await expect(getBoardRow(page, 'SPX')).toContainText('Queued');
  await captureScreen('board-queued');

  await backend.pin(...FREE_BOARD_SYMBOLS);
  await context.setOffline(false);

  await expect(page.getByText("SPX wasn't added. Your board is full.")).toBeVisible();
  await expect(page.getByText('5/5')).toBeVisible();
  await expect(getBoardRow(page, 'SPX')).toBeHidden();
});

test('the first load shows a skeleton', async ({ page, apiUrl, signIn, captureScreen }) => {
  await signIn();
  await page.route(`${apiUrl}/board`, withholdResponse);
  await page.goto('/');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('board-loading');
});

test('a failed first load offers Retry', async ({ page, apiUrl, signIn, captureScreen }) => {
  await signIn();
  await page.routeWebSocket('**/ws', withholdResponse);
  await page.route(`${apiUrl}/board`, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText("Can't reach Heft.")).toBeVisible();
  await captureScreen('board-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Pin your first market')).toBeVisible();
});
