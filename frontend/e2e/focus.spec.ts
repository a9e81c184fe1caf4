import { expect, test } from './support/fixtures';
import { addGoldNews, GOLD_LEAD_TITLE } from './support/gold-news';

for (const plan of ['free', 'pro'] as const) {
  test(`${plan}: cards show the shift, and dragging shows the headline behind a step`, async ({
    page,
    backend,
    signIn,
    captureScreen,
  }) => {
    await signIn(plan);
    await backend.pin('XAUUSD', 'SPX');
    await addGoldNews(backend);
    await backend.addHeadline({
      symbol: 'SPX',
      title: GOLD_LEAD_TITLE,
      direction: 'bull',
      strength: 40,
    });
    await page.goto('/focus');
    const card = page.getByTestId('focus-card-XAUUSD');

    await expect(card).toContainText('−14 to +59');
    await expect(card).toContainText(GOLD_LEAD_TITLE);
    await expect(page.getByText(/2 of your markets are moving on the same/)).toBeVisible();
    await captureScreen(`focus-${plan}`);

    const { x, y, width, height } = await card.getByRole('slider').boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    // The first headline came 4 hours 10 minutes into the chart's 24.
    await page.mouse.move(x + (width * 4.17) / 24, y + height / 2, { steps: 5 });
    await page.mouse.up();

    await expect(card).toContainText('Net −100 · 2,664.00');
    await expect(card).toContainText('Fed official backs another rate hike');
  });
}

test('the empty state names the nearest market until a market shifts', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  const headline = { symbol: 'WTI', title: 'Crude inventories rise again' };
  await signIn();
  await backend.pin('WTI');
  await backend.addHeadline({ ...headline, direction: 'neutral', strength: 86 });
  await backend.addHeadline({ ...headline, direction: 'bear', strength: 14 });
  await page.goto('/focus');

  await expect(page.getByText('Nothing is shifting')).toBeVisible();
  await expect(page.getByText('Closest: WTI, −14 pts')).toBeVisible();
  await expect(page.getByTestId('focus-card-WTI')).toBeHidden();
  await captureScreen('focus-empty');

  await backend.addHeadline({ ...headline, direction: 'bear', strength: 1 });

  await expect(page.getByTestId('focus-card-WTI')).toContainText('−15 pts');
  await expect(page.getByText('Nothing is shifting')).toBeHidden();
});

test('a vertical swipe that starts on a chart scrolls and selects nothing', async ({
  page,
  backend,
  signIn,
}) => {
  await signIn();
  for (const symbol of ['XAUUSD', 'WTI', 'SPX']) {
    await backend.pin(symbol);
    await backend.addHeadline({ symbol, title: 'A rally', direction: 'bull', strength: 60 });
  }
  await page.goto('/focus');
  const chart = page.getByRole('slider').first();
  const { x, y } = await chart.boundingBox();
  const browser = await page.context().newCDPSession(page);

  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 40, y: y + 100 }],
  });
  for (const offset of [80, 60, 40, 20, 0]) {
    const touchPoints = [{ x: x + 40, y: y + offset }];
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y);
  await expect(chart).toHaveAttribute('aria-valuenow', '100');
});
