import { expect, test } from './support/fixtures';
import { addGoldNews, GOLD_LEAD_TITLE } from './support/gold-news';

const GOLD_HEADLINE = {
  symbol: 'XAUUSD',
  title: GOLD_LEAD_TITLE,
  direction: 'bull',
  strength: 100,
} as const;

test('acceptance check 6: a free user sees the placeholder, then the read after 60 minutes', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('free');
  await backend.pin('XAUUSD');
  await backend.addHeadline(GOLD_HEADLINE);
  await backend.setClock('2027-01-12T15:24:00Z');
  await page.goto('/markets/XAUUSD');
  const readCard = page.getByRole('button', { name: /Strong read/ });

  await expect(page.getByText('Unlocks at 11:14 ET')).toBeVisible();
  await expect(readCard).toBeHidden();
  await captureScreen('detail-locked');

  await backend.setClock('2027-01-12T16:14:00Z');

  await expect(readCard).toContainText('Bullish 100');
  await expect(page.getByText('Unlocks at')).toBeHidden();
});

test('acceptance check 7: a 1% target is STRETCHED at 0.8% and NO-CHASE at 1.1%', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD');
  await backend.setPrice('XAUUSD', 2000);
  await backend.addHeadline(GOLD_HEADLINE);
  await backend.setPrice('XAUUSD', 2016);
  await page.goto('/markets/XAUUSD');
  const readCard = page.getByRole('button', { name: /Strong read/ });

  await expect(readCard).toContainText('80% of the 1.00% implied move');
  await expect(readCard).toContainText('STRETCHED');
  await captureScreen('detail-stretched');

  await backend.setPrice('XAUUSD', 2022);

  await expect(readCard).toContainText('NO-CHASE');
  await expect(readCard).not.toContainText('STRETCHED');
});

test('Pro sees four frames, the conflict and the full note', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD');
  await addGoldNews(backend);
  await page.goto('/markets/XAUUSD');

  await expect(page.getByRole('group', { name: /in the last/ })).toHaveCount(4);
  await expect(page.getByText('76% bullish', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upgrade' })).toHaveCount(0);
  await captureScreen('detail-pro');
  await page.getByText(/Without fresh headlines/).scrollIntoViewIfNeeded();
  await captureScreen('detail-pro-note');

  await page
    .getByRole('button', { name: /Fed official/ })
    .first()
    .click();
  await expect(page).toHaveURL(/\/headlines\/.+symbol=XAUUSD/);
});

test('Free sees one frame at a time and an Upgrade in each Pro section', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('free');
  await backend.pin('XAUUSD');
  await addGoldNews(backend);
  await page.goto('/markets/XAUUSD');

  await page.getByRole('radio', { name: '4h' }).click();

  await expect(page.getByText('2 headlines in the last 4 hours')).toBeVisible();
  await expect(page.getByText(/^News on gold leans bullish/)).toBeVisible();
  await expect(page.getByText(/Without fresh headlines/)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Upgrade' })).toHaveCount(3);
  await page.getByText('Read the full note').scrollIntoViewIfNeeded();
  await captureScreen('detail-free');
});

test('an unpinned market updates live, can be pinned, and then has an alerts switch', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await page.goto('/markets/NVDA');
  await expect(page.getByText('Not on your Board')).toBeVisible();
  await captureScreen('detail-unpinned');

  await backend.addHeadline({ symbol: 'NVDA', title: 'A delay', direction: 'bear', strength: 20 });
  await expect(page.getByText('Net −100 · 1 headline')).toBeVisible();
  await page.getByRole('button', { name: 'Pin' }).click();
  await page.getByRole('switch', { name: 'Alerts for NVDA', checked: true }).click();

  await expect(page.getByRole('switch', { checked: false })).toBeVisible();
  const { entries } = await backend.send('GET', '/board');
  expect(entries).toMatchObject([{ symbol: 'NVDA', alertsOn: false }]);
});

test('a macro market keeps its Friday state at the weekend', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD');
  await backend.setClock('2027-01-15T20:00:00Z');
  await backend.setPrice('XAUUSD', 2684.1);
  await backend.addHeadline({ ...GOLD_HEADLINE, strength: 35 });
  await backend.setClock('2027-01-17T15:00:00Z');
  await page.goto('/markets/XAUUSD');

  await expect(page.getByText(/Back Sunday 17:00 ET/)).toBeVisible();
  await expect(page.getByText('Net +100 · 1 headline')).toBeVisible();
  await captureScreen('detail-paused');
});

test('the chart scrubs, and a marker opens its event', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await addGoldNews(backend);
  await page.goto('/markets/XAUUSD');
  const marker = page.getByTestId('chart-marker').first();
  await expect(page.getByTestId('event-card')).toContainText(GOLD_LEAD_TITLE);
  const { x, y, width, height } = await marker.boundingBox();

  await page.mouse.move(x + 90, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 6, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText(/^Yesterday 21:.* · 2,664.00 · Net −100$/)).toBeVisible();
  await expect(page.getByTestId('event-card')).toContainText('Fed official');
  await captureScreen('detail-scrubbed');
  await marker.click();
  await expect(page.getByRole('heading', { name: /^Fed official/ })).toBeVisible();
});
