import { expect, test } from './support/fixtures';

const SATURDAY = '2027-01-16T15:00:00Z';

const GOLD_NEWS = [
  ['bull', 95, 'US inflation cools more than expected, lifting rate-cut bets'],
  ['bull', 58, 'Gold climbs as Treasury yields slide to a six-week low'],
  ['bear', 44, 'Fed official says rate cuts are not imminent'],
  ['bull', 34, 'Central banks added 41 tonnes of gold in November'],
  ['bull', 22, 'Gold ETF holdings rise for a fourth day'],
  ['bear', 20, 'India gold imports fall 12%'],
  ['neutral', 18, 'Gold traders await Thursday’s retail sales'],
  ['bull', 9, 'Gold coin sales pick up'],
  ['bear', 5, 'Gold premiums ease in Shanghai'],
  ['bull', 4, 'A mine strike trims gold output'],
];

async function addGoldNews(backend, news = GOLD_NEWS) {
  for (const [direction, strength, title] of news) {
    await backend.addHeadline({ symbol: 'XAUUSD', direction, strength, title });
  }
}

const getBlock = (page, title) => page.getByTestId('scale').getByRole('button', { name: title });

async function measureHeights(page, direction) {
  const blocks = await page.getByTestId(`scale-block-${direction}`).all();
  return Promise.all(blocks.map(async (block) => (await block.boundingBox()).height));
}

test('acceptance check 12: the tour shows on the first visit only', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await backend.pin('XAUUSD');
  await addGoldNews(backend);
  await page.goto('/weigh-in/XAUUSD');
  await expect(page.getByText('Each block is a headline')).toBeVisible();
  await captureScreen('weigh-in-tour');
  for (const label of ['Next', 'Next', 'Next', 'Got it']) {
    await page.getByRole('button', { name: label }).click();
  }
  await expect.poll(async () => (await backend.send('GET', '/me')).tourSeen).toBe(true);

  await page.reload();

  await expect(page.getByTestId('net-weight')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('after the tour', () => {
  test.beforeEach(async ({ backend, signIn }) => {
    await signIn();
    await backend.send('PATCH', '/me', { tourSeen: true });
    await backend.pin('XAUUSD', 'WTI');
  });

  test('acceptance check 4: blocks of 60, 20 and 20 stand in proportion, net +60', async ({
    page,
    backend,
  }) => {
    await addGoldNews(backend, [
      ['bull', 60, 'Gold jumps'],
      ['bear', 20, 'Gold demand fades'],
      ['bull', 20, 'Gold funds see inflows'],
    ]);
    await page.goto('/weigh-in/XAUUSD');
    await expect(page.getByTestId('net-weight')).toHaveText('+60');

    const heights = [
      ...(await measureHeights(page, 'bull')),
      ...(await measureHeights(page, 'bear')),
    ];
    const totalHeight = heights.reduce((sum, height) => sum + height);
    expect(heights.map((height) => (height / totalHeight).toFixed(3))).toEqual([
      '0.200',
      '0.600',
      '0.200',
    ]);
    const net = await page.getByTestId('net-weight').boundingBox();
    expect((await getBlock(page, 'Gold jumps').boundingBox()).y).toBeLessThan(net.y);
    expect((await getBlock(page, 'Gold demand fades').boundingBox()).y).toBeGreaterThan(net.y);
  });

  test('acceptance check 5: tapping a block opens its headline', async ({
    page,
    backend,
    captureScreen,
  }) => {
    const title = 'Gold climbs as Treasury yields slide to a six-week low';
    await addGoldNews(backend);
    await page.goto('/weigh-in/XAUUSD');
    await expect(getBlock(page, title)).toBeVisible();
    await captureScreen('weigh-in');

    await getBlock(page, title).click();

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open original' })).toBeVisible();
    await captureScreen('headline');
  });

  test('a new headline joins the open scale', async ({ page, backend, captureScreen }) => {
    await addGoldNews(backend, [['bull', 30, 'Gold edges higher']]);
    await page.goto('/weigh-in/XAUUSD');
    await expect(page.getByText('on little news')).toBeVisible();
    await captureScreen('weigh-in-one-headline');

    await addGoldNews(backend, [['bear', 90, 'Gold tumbles']]);

    await expect(page.getByTestId('net-weight')).toHaveText('−50');
    await expect
      .poll(async () => {
        const [[bullHeight], [bearHeight]] = [
          await measureHeights(page, 'bull'),
          await measureHeights(page, 'bear'),
        ];
        return (bearHeight / bullHeight).toFixed(2);
      })
      .toBe('3.00');
  });

  test('dragging reaches a thin block among many', async ({ page, backend, captureScreen }) => {
    const news = Array.from({ length: 60 }, (_, index) => [
      index % 3 === 0 ? 'bear' : 'bull',
      index < 3 ? 100 : 1 + (index % 25),
      `Gold story number ${index}`,
    ]);
    await addGoldNews(backend, news);
    await page.goto('/weigh-in/XAUUSD');
    await expect(page.getByRole('button', { name: `All ${news.length} headlines` })).toBeVisible();
    const scale = await page.getByTestId('scale').boundingBox();

    await page.mouse.move(scale.x + 100, scale.y + 150);
    await page.mouse.down();
    // On the web, the gesture ignores the one move that leaves its view, so several end outside it.
    await page.mouse.move(scale.x + 100, scale.y - 60, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByTestId('block-preview')).toContainText('Gold story number 25');
    await captureScreen('weigh-in-drag-preview');
    await page.getByTestId('block-preview').getByText('Gold story number 25').click();
    await expect(page.getByRole('heading', { name: 'Gold story number 25' })).toBeVisible();
  });

  test("a driver's label opens its blocks at full size", async ({
    page,
    backend,
    captureScreen,
  }) => {
    const news = Array.from({ length: 40 }, (_, index) => ['bull', 60 - index, `Item ${index}`]);
    await addGoldNews(backend, news);
    await page.goto('/weigh-in/XAUUSD');

    await page.getByRole('button', { name: /^Other news, bullish, 100%/ }).click();

    await expect(page.getByText('XAUUSD · 40 bullish headlines · 100%')).toBeVisible();
    await captureScreen('weigh-in-driver');
    await page.getByText('Item 1', { exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Item 1' })).toBeVisible();
  });

  test("a broker's spelling opens the market's scale", async ({ page }) => {
    await page.goto('/weigh-in/XAUUSDm');

    await expect(page.getByText('Nothing on the scale')).toBeVisible();
    await expect(page).toHaveURL(/weigh-in\/XAUUSD$/);
  });

  test('a market that another device removes stays removed', async ({ page, backend }) => {
    await backend.setPlan('pro');
    await page.goto('/weigh-in/WTI');
    await expect(page.getByText('Nothing on the scale')).toBeVisible();

    await backend.send('PUT', '/weigh-in/markets', { symbols: ['XAUUSD'] });

    await expect(page.getByText('WTI was removed from Weigh-In')).toBeVisible();
    expect((await backend.send('GET', '/board')).weighInSymbols).toEqual(['XAUUSD']);
  });

  test('tapping a thin block opens its headline', async ({ page, backend }) => {
    await addGoldNews(backend, [
      ['bull', 100, 'Gold soars'],
      ['bull', 100, 'Gold sets a record'],
      ['bear', 3, 'Gold dips in Asia'],
    ]);
    await page.goto('/weigh-in/XAUUSD');

    await page.getByTestId('thin-blocks-bear').tap();

    await expect(page.getByRole('heading', { name: 'Gold dips in Asia' })).toBeVisible();
  });

  test('the list holds neutral headlines too', async ({ page, backend, captureScreen }) => {
    await addGoldNews(backend);
    await page.goto('/weigh-in/XAUUSD');
    await page.getByRole('button', { name: 'All 10 headlines' }).click();
    await expect(page.getByRole('radio', { name: 'All 10' })).toBeVisible();
    await captureScreen('weigh-in-headlines');

    await page.getByRole('radio', { name: 'Neutral 1' }).click();

    await expect(page.getByText('Gold traders await Thursday’s retail sales')).toBeVisible();
  });

  test('a free user swaps to another market', async ({ page, captureScreen }) => {
    await page.goto('/weigh-in/WTI');
    await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
    await captureScreen('weigh-in-swap-offer');

    await page.getByRole('button', { name: 'Swap to WTI' }).click();

    await expect(page.getByText('Nothing on the scale')).toBeVisible();
    await expect(page.getByRole('radio')).toHaveText(['WTI']);
    await captureScreen('weigh-in-quiet');
  });

  test('a Pro user chooses markets in the picker', async ({ page, backend, captureScreen }) => {
    await backend.setPlan('pro');
    await backend.pin('EURUSD', 'NVDA');
    await page.goto('/weigh-in/XAUUSD');
    await page.getByRole('button', { name: 'Edit markets' }).click();
    await page.getByRole('checkbox', { name: 'XAUUSD' }).click();
    await page.getByRole('checkbox', { name: 'WTI' }).click();
    await captureScreen('weigh-in-picker');

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('radio')).toHaveText(['EURUSD', 'NVDA', 'WTI']);
    await expect(page).toHaveURL(/weigh-in\/EURUSD/);
  });

  test("with eight markets, Edit and the open market's chip are in view", async ({
    page,
    backend,
    captureScreen,
  }) => {
    await backend.setPlan('pro');
    await backend.pin('EURUSD', 'GBPUSD', 'USDJPY', 'BTCUSD', 'AUDUSD', 'EURJPY', 'NVDA');

    await page.goto('/weigh-in/NVDA');

    await expect(page.getByRole('radio', { name: 'NVDA' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Edit markets' })).toBeInViewport({ ratio: 1 });
    await captureScreen('weigh-in-eight-markets');
  });

  test('an unpinned market is pinned and weighed', async ({ page, backend, captureScreen }) => {
    await backend.setPlan('pro');
    await page.goto('/weigh-in/NVDA');
    await expect(page.getByText('Pin NVDA to weigh it')).toBeVisible();
    await captureScreen('weigh-in-unpinned');

    await page.getByRole('button', { name: 'Pin to board' }).click();

    await expect(page.getByText('Nothing on the scale')).toBeVisible();
  });

  test("the weekend shows Friday's last scale", async ({ page, backend, captureScreen }) => {
    await backend.setClock('2027-01-15T15:00:00Z');
    await addGoldNews(backend);
    await backend.setClock(SATURDAY);

    await page.goto('/weigh-in/XAUUSD');

    await expect(page.getByText('Macro desk is paused for the weekend')).toBeVisible();
    await expect(page.getByTestId('net-weight')).toHaveText('+50');
    await captureScreen('weigh-in-paused');
  });

  test('a failed load offers Retry', async ({ page, apiUrl, captureScreen }) => {
    await page.route(`${apiUrl}/markets/XAUUSD/weigh-in`, (route) => route.abort());
    await page.goto('/weigh-in/XAUUSD');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen('weigh-in-error');
  });
});
