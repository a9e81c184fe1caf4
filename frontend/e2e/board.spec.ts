import { getBoardRow } from './support/board';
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
    { symbol: 'USDJPY', direction: 'bull', strength: 64, price: 100.38 },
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
    'EURUSD, Euro / US dollar, Bearish, strength 58, −0.21% since read',
  );
  await expect(getBoardRow(page, 'SPX')).toContainText('on little news');
  await expect(getBoardRow(page, 'AAPL')).toContainText('Quiet');
  await captureScreen('board');
});
