import { expect, type Page } from '@playwright/test';

export const FREE_BOARD_SYMBOLS = ['EURUSD', 'XAUUSD', 'NDX', 'NVDA', 'TSLA'];

export const getBoardRow = (page: Page, symbol: string) => page.getByTestId(`board-row-${symbol}`);

export async function swipeRowLeft(page: Page, symbol: string, distance = 200) {
  const row = getBoardRow(page, symbol);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Waits until `text` is in the device's storage, which the app writes asynchronously. */
export async function waitUntilSaved(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}
