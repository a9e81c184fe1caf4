import { FREE_BOARD_SYMBOLS, getBoardRow, swipeRowLeft } from './support/board';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a new account sees the empty state and 0/5', async ({
  page,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/');

  await expect(page.getByText('Pin your first market')).toBeVisible();
  await expect(page.getByText('0/5')).toBeVisible();
  await captureScreen('board-empty');
});

test('rows show lean, strength and change in asset-class sections', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  const markets = [
    { symbol: 'NVDA', direction: 'bull', strength: 73, price: 100.12 },
    { symbol: 'EURUSD', direction: 'bear', strength: 58, price: 99.79 },
    { symbol: 'USDJPY', direction: 'bull', strength: 64, price: 100.28 },
    { symbol: 'XAUUSD', direction: 'bull', strength: 52, price: 100.42 },
    { symbol: 'WTI', direction: 'bear', strength: 81, price: 97.86 },
    { symbol: 'SPX', direction: 'bull', strength: 32, price: 100.08 },
  ] as const;
  for (const { price, ...score } of markets) {
    await backend.pin(score.symbol);
    await backend.setPrice(score.symbol, 100);
    await backend.addHeadline({ ...score, title: `${score.symbol} moves on new data` });
    await backend.setPrice(score.symbol, price);
  }
  await backend.pin('AAPL');
  await page.goto('/');

  await expect(page.getByText('7/30')).toBeVisible();
  await expect(page.getByRole('heading')).toHaveText([
    'Board',
    'FX',
    'Metals',
    'Energy',
    'Indices',
    'US stocks',
  ]);
  await expect(getBoardRow(page, 'EURUSD').getByRole('button')).toHaveAccessibleName(
    /^EURUSD, Euro \/ US dollar, Bearish, strength 58, price 99.79.*−0.21% since 10:14 read, EURUSD moves on new data$/,
  );
  await expect(getBoardRow(page, 'SPX')).toContainText('Little news');
  await expect(getBoardRow(page, 'AAPL')).toContainText('Quiet');
  await captureScreen('board');

  await page.getByRole('switch', { name: 'Compact rows' }).click();

  await expect(page.getByText('EURUSD moves on new data')).toBeHidden();
  await captureScreen('board-compact');
});

test('a suggestion pins its market in one tap', async ({ page, backend, signIn }) => {
  await signIn();
  await page.goto('/');

  await page.getByRole('button', { name: 'Pin XAUUSD, Gold' }).click();

  await expect(page.getByTestId('board-section-Metals')).toContainText('Quiet');
  expect(await backend.listPinnedSymbols()).toEqual(['XAUUSD']);
});

test('acceptance check 2: a sixth market on Free prompts an upgrade and changes nothing', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await backend.pin(...FREE_BOARD_SYMBOLS);
  await page.goto('/');
  await expect(page.getByText('Pro holds 30 markets.')).toBeVisible();
  await captureScreen('board-full');

  await page.getByRole('button', { name: 'Add market' }).click();
  await page.getByRole('button', { name: /Pin GBPUSD/ }).click();

  const prompt = page.getByRole('dialog', { name: 'Your board is full' });
  await expect(prompt.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  await captureScreen('board-upgrade-prompt');
  await prompt.getByRole('button', { name: 'Not now' }).click();
  await page.goBack();
  await expect(page.getByRole('status', { name: '5 of 5 markets pinned' })).toBeVisible();
  await expect(getBoardRow(page, 'GBPUSD')).toBeHidden();
  expect(await backend.listPinnedSymbols()).toEqual(FREE_BOARD_SYMBOLS);
});

test('a row gains its STRETCHED and NO-CHASE badges as the price moves', async ({
  page,
  backend,
  signIn,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD');
  await backend.setPrice('XAUUSD', 2000);
  await backend.addHeadline({
    symbol: 'XAUUSD',
    title: 'Gold surges',
    direction: 'bull',
    strength: 100,
  });
  expect((await backend.send('GET', '/markets/XAUUSD')).strongRead.targetMovePct).toBe(1);
  await page.goto('/');
  const row = getBoardRow(page, 'XAUUSD');
  await expect(row).toContainText('0.00% since 10:14 read');

  await backend.setPrice('XAUUSD', 2016);
  await expect(row).toContainText(/\+0.80% since 10:14 read.*STRETCHED/);

  await backend.setPrice('XAUUSD', 2022);
  await expect(row).toContainText(/\+1.10% since 10:14 read.*NO-CHASE/);
});

test("a row's name follows its move again once a second badge goes", async ({
  page,
  backend,
  signIn,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD');
  await backend.setPrice('XAUUSD', 2000);
  await backend.addHeadline({
    symbol: 'XAUUSD',
    title: 'Bullion gains',
    direction: 'bull',
    strength: 40,
  });
  await page.goto('/');
  const name = getBoardRow(page, 'XAUUSD').getByText('Gold', { exact: true });
  const expectedBox = await name.boundingBox();

  await backend.setPrice('XAUUSD', 2012);
  await expect(name).toBeHidden();
  await backend.setPrice('XAUUSD', 2000);

  await expect.poll(() => name.boundingBox()).toEqual(expectedBox);
});

test('acceptance check 9: macro rows show Paused over the weekend, with no reload', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await backend.reset('2027-01-15T21:30:00Z');
  await signIn();
  await backend.pin(...FREE_BOARD_SYMBOLS);
  await backend.addHeadline({
    symbol: 'XAUUSD',
    title: 'Gold climbs',
    direction: 'bull',
    strength: 52,
  });
  await backend.addHeadline({
    symbol: 'NVDA',
    title: 'Nvidia beats',
    direction: 'bull',
    strength: 73,
  });
  await page.goto('/');
  const goldRow = getBoardRow(page, 'XAUUSD');
  await expect(goldRow).toContainText('Bullish 52');

  await backend.setClock('2027-01-15T22:00:00Z');
  await expect(goldRow).toContainText(/Bullish 52.*Paused/);
  await expect(getBoardRow(page, 'EURUSD')).toContainText('Paused');
  await expect(getBoardRow(page, 'NVDA')).toContainText('Closed');
  await expect(page.getByText("Back Sunday 17:00 ET. Showing Friday's last state.")).toBeVisible();
  await captureScreen('board-weekend');

  await backend.setClock('2027-01-17T22:00:00Z');
  await expect(goldRow).toContainText('Quiet');
  await expect(page.getByText(/paused/i)).toHaveCount(0);
});

test('a closed exchange shows when it opens, past a holiday', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await backend.reset('2027-01-18T15:00:00Z');
  await signIn();
  await backend.pin('XAUUSD', 'NVDA', 'AAPL');
  await page.goto('/');

  await expect(page.getByTestId('board-section-US stocks')).toContainText('Opens Tuesday 09:30 ET');
  await captureScreen('board-market-closed');
});

test('a stalled news source shows as delayed, not as quiet', async ({
  page,
  backend,
  apiUrl,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await backend.pin('XAUUSD', 'EURUSD');
  await backend.addHeadline({
    symbol: 'XAUUSD',
    title: 'Gold climbs',
    direction: 'bull',
    strength: 52,
  });
  const board = await backend.send('GET', '/board');
  const entries = board.entries.map((entry) => ({ ...entry, isNewsDelayed: true }));
  await page.route(`${apiUrl}/board`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...board, entries } }),
  );
  await page.goto('/');

  await expect(page.getByText('News is delayed for 2 markets')).toBeVisible();
  await expect(getBoardRow(page, 'EURUSD')).toContainText('News delayed');
  await expect(getBoardRow(page, 'EURUSD')).not.toContainText('Quiet');
  await expect(getBoardRow(page, 'XAUUSD')).toContainText(/Bullish 52.*News delayed/);
  await captureScreen('board-news-delayed');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a swipe removes a row and Undo restores its position', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await backend.pin('NVDA', 'AAPL');
  await page.goto('/');

  await swipeRowLeft(page, 'NVDA');
  await expect(page.getByText('NVDA removed')).toBeVisible();
  await expect(page.getByText('1/5')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId(/^board-row-/)).toContainText(['NVDA', 'AAPL']);
  expect(await backend.listPinnedSymbols()).toEqual(['NVDA', 'AAPL']);

  await swipeRowLeft(page, 'AAPL');
  await expect(page.getByText('AAPL removed')).toBeVisible();
  await captureScreen('board-removed');
});

test('a downgrade freezes the extra rows, and a removal unfreezes the next one', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin(...FREE_BOARD_SYMBOLS, 'GBPUSD', 'WTI', 'AAPL');
  await page.goto('/');
  await expect(page.getByText('8/30')).toBeVisible();

  await backend.setPlan('free');
  await expect(page.getByText('8/5')).toBeVisible();
  await expect(page.getByText('3 markets are frozen')).toBeVisible();
  await expect(getBoardRow(page, 'GBPUSD')).toContainText('Frozen');
  await captureScreen('board-frozen');

  await swipeRowLeft(page, 'EURUSD');
  await expect(page.getByText('EURUSD removed')).toBeVisible();
  await page.getByRole('button', { name: 'Remove AAPL' }).click();
  await expect(getBoardRow(page, 'GBPUSD')).toContainText('Quiet');
  await expect(getBoardRow(page, 'WTI')).toContainText('Frozen');

  await backend.setPlan('pro');
  await expect(getBoardRow(page, 'WTI')).toContainText('Quiet');
});

test('a pin from another device and its news appear on the open Board', async ({
  page,
  backend,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  await expect(page.getByText('0/5')).toBeVisible();

  await backend.pin('WTI');
  await expect(getBoardRow(page, 'WTI')).toContainText('Quiet');
  await backend.addHeadline({
    symbol: 'WTI',
    title: 'Oil slides',
    direction: 'bear',
    strength: 81,
  });

  await expect(getBoardRow(page, 'WTI')).toContainText('Bearish 81');
});
