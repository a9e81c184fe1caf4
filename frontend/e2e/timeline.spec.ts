import { expect, test } from './support/fixtures';
import { getTimeAfter } from './support/record';
import { openWithSocket } from './support/socket';

const BEARISH_TITLE = 'Gold slips as the dollar firms in Asia';
const BULLISH_TITLE = 'US inflation cools more than expected, lifting rate-cut bets';

test('a locked read opens at its unlock time and supersedes the older one', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('free');
  await backend.pin('XAUUSD');
  await backend.addHeadline({
    symbol: 'XAUUSD',
    direction: 'bear',
    strength: 30,
    title: BEARISH_TITLE,
  });
  await backend.setClock(getTimeAfter(2));
  await backend.setPrice('XAUUSD', 2684.1);
  await backend.addHeadline({
    symbol: 'XAUUSD',
    direction: 'bull',
    strength: 90,
    title: BULLISH_TITLE,
  });
  await openWithSocket(page, '/timeline');

  await expect(page.getByText('Unlocks at 13:14 ET')).toBeVisible();
  await expect(page.getByText('Strong · Bearish 30', { exact: true })).toBeVisible();
  await captureScreen('timeline-locked');

  await backend.setClock(getTimeAfter(3));

  await expect(page.getByText('Strong · Bullish 50')).toBeVisible();
  await expect(page.getByText(/^Unlocks at/)).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: /XAUUSD Superseded/ }).getByText(BEARISH_TITLE),
  ).toHaveCSS('text-decoration-line', 'line-through');
  await captureScreen('timeline');

  await backend.setPrice('XAUUSD', 2695.4);
  await page.getByRole('link', { name: 'See the 12:14 read' }).click();

  await expect(page.getByRole('button', { name: 'Open the lead headline' })).toBeVisible();
  await captureScreen('read');
});

test('filters narrow the list, and the time zone is saved on the account', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD', 'WTI');
  await backend.addHeadline({
    symbol: 'XAUUSD',
    direction: 'bull',
    strength: 60,
    title: BULLISH_TITLE,
  });
  await backend.addHeadline({ symbol: 'WTI', direction: 'bear', strength: 60, title: 'Oil falls' });
  await page.goto('/timeline');

  await page.getByRole('button', { name: 'Market: All markets' }).click();
  await captureScreen('timeline-markets');
  await page.getByRole('radio', { name: /^WTI/ }).click();
  await page.getByRole('radio', { name: 'Story' }).click();
  await page.getByRole('radio', { name: 'Local' }).click();

  await expect(page.getByTestId('timeline-list').getByRole('button')).toHaveText([
    /^15:14WTI.*Story · Bearish 60Oil falls$/,
  ]);
  expect((await backend.send('GET', '/me')).timeZone).toBe('local');
});

test('an arrival leaves a scrolled list where it is', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin('WTI');
  const addStory = (title: string) =>
    backend.addHeadline({ symbol: 'WTI', direction: 'bull', strength: 50, title });
  for (let index = 0; index < 20; index += 1) await addStory(`Oil story ${index}`);
  await openWithSocket(page, '/timeline');
  await addStory('Oil story at the top');
  await expect(page.getByText('Oil story at the top')).toBeInViewport();

  const visibleStory = page.getByText('Oil story 10', { exact: true });
  await page.getByTestId('timeline-list').hover();
  await page.mouse.wheel(0, 500);
  await expect(visibleStory).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Oil story at the top')).not.toBeInViewport();
  const { y: previousY } = await visibleStory.boundingBox();

  await addStory('Oil story while scrolled');

  await expect(page.getByRole('button', { name: '1 new read' })).toBeVisible();
  await expect.poll(async () => (await visibleStory.boundingBox()).y).toBeCloseTo(previousY, -1);
  await captureScreen('timeline-arrival');

  await page.getByRole('button', { name: '1 new read' }).click();
  await expect(page.getByText('Oil story while scrolled')).toBeInViewport();
});

test('an empty board leads to Search', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.goto('/timeline');
  await expect(page.getByText('No markets to follow yet')).toBeVisible();
  await captureScreen('timeline-empty');

  await page.getByRole('button', { name: 'Add market' }).click();

  await expect(page).toHaveURL(/\/search$/);
});
