import { expect, test } from './support/fixtures';
import { addGoldNews, GOLD_LEAD_TITLE } from './support/gold-news';

test('Free sees a lock card that opens the paywall', async ({ page, signIn, captureScreen }) => {
  await signIn('free');
  await page.goto('/briefs');

  await expect(page.getByText('Market Briefs are part of Pro')).toBeVisible();
  await captureScreen('briefs-locked');
  await page.getByRole('button', { name: 'Upgrade' }).click();

  await expect(page).toHaveURL(/\/paywall/);
});

test('Pro reads a brief, which a downgrade locks', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  const oilHeadline = { symbol: 'WTI', title: 'OPEC+ cuts output', strength: 70 };
  await signIn('pro');
  await backend.pin('XAUUSD', 'WTI', 'AAPL');
  await backend.setClock('2027-01-11T15:14:00Z');
  await backend.setPrice('WTI', 72);
  await backend.addHeadline({ ...oilHeadline, direction: 'bull' });
  await addGoldNews(backend);
  await backend.setPrice('WTI', 71.1);
  await backend.setClock('2027-01-12T17:00:00Z');
  await page.goto('/briefs');
  const latestBrief = page.getByRole('button', { name: /08:00–12:00 ET/ }).first();

  await expect(latestBrief).toContainText(GOLD_LEAD_TITLE);
  await captureScreen('briefs');
  await latestBrief.click();

  await expect(page.getByRole('heading', { name: GOLD_LEAD_TITLE })).toBeVisible();
  await expect(page.getByText('No change: AAPL')).toBeVisible();
  await expect(page.getByRole('button', { name: /WTI.*−1\.25%.*Miss/ })).toBeVisible();
  await captureScreen('brief');

  await backend.setPlan('free');

  await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  await expect(page.getByText('No change: AAPL')).toBeHidden();
});
