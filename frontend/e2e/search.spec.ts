import { getBoardRow } from './support/board';
import { expect, test } from './support/fixtures';

test('acceptance check 3: "XAUUSDm" resolves to gold and adds a Metals row', async ({
  page,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/');
  await page.getByRole('button', { name: 'Add market' }).click();

  await page.getByRole('searchbox').pressSequentially('XAUUSDm');
  await expect(page.getByRole('button', { name: 'XAUUSD, Gold, Macro desk' })).toBeVisible();
  await page.getByRole('button', { name: 'Pin XAUUSD', exact: true }).click();
  await expect(page.getByText('1 of 5 pinned')).toBeVisible();
  await captureScreen('search-pinned');
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('heading', { name: 'Metals' })).toBeVisible();
  await expect(getBoardRow(page, 'XAUUSD')).toContainText('Quiet');
});

test('browses by desk and opens a market without pinning it', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await backend.pin('GBPUSD');
  await page.goto('/search');
  await expect(page.getByRole('button', { name: 'Remove GBPUSD' })).toBeVisible();
  await captureScreen('search-browse');

  await page.getByRole('radio', { name: 'US stocks' }).click();
  await page.getByRole('button', { name: 'AAPL, Apple' }).click();

  await expect(page).toHaveURL('/markets/AAPL');
  expect((await backend.send('GET', '/board')).entries).toHaveLength(1);
});

test('an unknown symbol is not covered yet', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.goto('/search');

  await page.getByRole('searchbox').fill('XAUEUR');

  await expect(page.getByText('Not covered yet.')).toBeVisible();
  await captureScreen('search-not-covered');
});

test('searches the saved catalog while offline', async ({
  page,
  context,
  signIn,
  captureScreen,
}) => {
  await signIn();
  const catalogResponse = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/markets'),
  );
  await page.goto('/');
  await catalogResponse;
  await expect(page.getByText('0/5')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Add market' }).click();
  await page.getByRole('searchbox').fill('oil');
  await page.getByRole('button', { name: 'Pin BRENT' }).click();

  await expect(page.getByText('1 of 5 pinned')).toBeVisible();
  await captureScreen('search-offline');
});
