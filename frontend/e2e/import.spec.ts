import type { Page } from '@playwright/test';

import { getBoardRow } from './support/board';
import { expect, test } from './support/fixtures';

const TRADINGVIEW_EXPORT = [
  '###Macro,OANDA:EURUSD,TVC:GOLD,NYMEX:CL1!,BINANCE:ETHUSDT',
  '###Stocks,NASDAQ:NVDA,NASDAQ:AAPL,NYSE:BRK.B,AMEX:SPY,TVC:DXY',
].join(',');

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer });
}

test('pins up to the limit, and the rest after an upgrade', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/search');
  await page.getByRole('button', { name: 'Import a watchlist' }).click();
  await expect(page.getByText('Bring your watchlist')).toBeVisible();
  await captureScreen('import-guide');

  await chooseFile(page, 'Morning list.txt', Buffer.from(TRADINGVIEW_EXPORT));
  await expect(page.getByText('No room for 2 markets')).toBeVisible();
  await expect(page.getByText('AMEX:SPY')).toBeVisible();
  await captureScreen('import-preview');
  await page.getByRole('button', { name: 'Pin 5 markets' }).click();
  await expect(page.getByText('5/5')).toBeVisible();
  await expect.poll(() => backend.listPinnedSymbols()).toHaveLength(5);

  await backend.setPlan('pro');
  await page.goto('/import');
  await expect(page.getByRole('button', { name: 'Pin 2 markets' })).toBeVisible();
  await captureScreen('import-after-upgrade');
  await page.getByRole('button', { name: 'Pin 2 markets' }).click();
  await expect(page.getByText('7/30')).toBeVisible();
  await expect(getBoardRow(page, 'DXY')).toBeVisible();
});

test('a rejected file names the cause, and a MetaTrader set replaces it', async ({
  page,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/import');

  await chooseFile(page, 'positions.xlsx', Buffer.from('PK\x03\x04\x14\x00'));
  await expect(page.getByText("It isn't a text file.")).toBeVisible();
  await captureScreen('import-rejected');

  await chooseFile(page, 'forex.set', Buffer.from('\uFEFFEURUSDm\r\nXAUUSDm\r\n', 'utf16le'));
  await expect(page.getByText('Gold · from XAUUSDm')).toBeVisible();
  await expect(page.getByText("It isn't a text file.")).toBeHidden();
});

test('removes a file that has no covered market', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/import');
  await chooseFile(page, 'funds.csv', Buffer.from('Symbol;Last\nSPY;600\nQQQ;520\n'));
  await expect(page.getByText('No covered markets in this file')).toBeVisible();
  await captureScreen('import-no-matches');

  await page.getByRole('button', { name: 'Remove file' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('Bring your watchlist')).toBeVisible();
  expect(await backend.send('GET', '/watchlist')).toEqual({ watchlist: null });
});
