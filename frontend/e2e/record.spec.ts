import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { gradeReads } from './support/record';

const OUTCOMES = [
  { symbol: 'NVDA', direction: 'bull', finalPrice: 101.84 },
  { symbol: 'TSLA', direction: 'bear', finalPrice: 100.92 },
  { symbol: 'JPM', direction: 'bull', finalPrice: 100.06 },
  { symbol: 'SPX', direction: 'bear', finalPrice: 99.2 },
] as const;

test('acceptance check 8: a read graded miss stays listed with a miss mark', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await gradeReads(backend, [...OUTCOMES]);
  await signIn();
  await page.goto('/record');
  await expect(page.getByRole('button', { name: /^Indices record, hit rate 100%/ })).toBeVisible();
  await captureScreen('record');

  await page.getByRole('button', { name: /^US stocks record, hit rate 50%/ }).click();

  await expect(page.getByRole('button', { name: /^TSLA, Miss, Bearish 70/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^SPX/ })).toHaveCount(0);
  await captureScreen('record-desk');
});

test('a visitor filters a desk page and opens the evidence of a miss', async ({
  page,
  backend,
  captureScreen,
}) => {
  await gradeReads(backend, [...OUTCOMES]);
  await page.goto('/record/stocks');

  await page.getByRole('tab', { name: 'Breakdown' }).click();
  await expect(page.getByText('Bearish reads')).toBeVisible();
  await captureScreen('record-breakdown');

  await page.getByRole('tab', { name: 'Reads' }).click();
  await page.getByRole('radio', { name: 'Misses' }).click();
  await expect(page.getByRole('button', { name: /^NVDA/ })).toHaveCount(0);
  await page.getByRole('button', { name: /^TSLA, Miss/ }).click();

  await expect(page.getByRole('heading', { name: 'Miss' })).toBeVisible();
  await expect(page.getByText('100.92', { exact: true })).toBeVisible();
  await expect(page.getByRole('link', { name: /TSLA in the news/ })).toBeVisible();
  await captureScreen('record-evidence');
});

test('a visitor exports the CSV and copies the link', async ({
  page,
  context,
  backend,
  webUrl,
}) => {
  await gradeReads(backend, [...OUTCOMES]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/record/indices');

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toMatch(/,SPX,.*,bear,70,hit,-0\.800000,/);

  await page.getByRole('button', { name: 'Share link' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${webUrl}/record/indices`,
  );
});

test('an empty desk says when reads will appear and how they are graded', async ({
  page,
  captureScreen,
}) => {
  await page.goto('/record/indices');
  await expect(page.getByText('No graded reads yet')).toBeVisible();
  await captureScreen('record-empty');

  await page.getByRole('button', { name: "How it's graded" }).click();

  await expect(page.getByText('The three results')).toBeVisible();
  await captureScreen('record-method');
});

test('a saved desk page opens without the server', async ({
  page,
  backend,
  apiUrl,
  captureScreen,
}) => {
  await gradeReads(backend, [...OUTCOMES]);
  await page.goto('/record/stocks');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('TSLA'));

  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^TSLA, Miss/ })).toBeVisible();
  await captureScreen('record-offline');
});
