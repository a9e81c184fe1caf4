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
  await expect(page.getByText('Strong read · Bearish 30', { exact: true })).toBeVisible();
  await captureScreen('timeline-locked');

  await backend.setClock(getTimeAfter(3));

  await expect(page.getByText('Strong read · Bullish 50')).toBeVisible();
  await expect(page.getByText(/^Unlocks at/)).toHaveCount(0);
  await expect(page.getByText('Strong read · Bearish 30')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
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
    /^15:14Oil fallsSample Wire.*WTI$/,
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

test("See all in Timeline clears the kind filter and shows that market's reads", async ({
  page,
  backend,
  signIn,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD');
  await backend.addHeadline({
    symbol: 'XAUUSD',
    direction: 'bull',
    strength: 60,
    title: BULLISH_TITLE,
  });
  await page.goto('/timeline');
  await page.getByRole('radio', { name: 'Superseded' }).click();
  await expect(page.getByText('No reads match')).toBeVisible();

  await page.getByRole('tab', { name: 'Board' }).click();
  await page.getByRole('button', { name: /^XAUUSD, Gold/ }).click();
  await page.getByRole('button', { name: 'See all in Timeline' }).click();

  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
  await expect(page.getByTestId('timeline-list').getByText(BULLISH_TITLE)).toBeVisible();
});

test("an open Timeline follows the Board's figure, badge and price delay", async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD');
  await backend.setPrice('XAUUSD', 2000);
  await backend.addHeadline({
    symbol: 'XAUUSD',
    direction: 'bull',
    strength: 100,
    title: BULLISH_TITLE,
  });
  await openWithSocket(page, '/timeline');
  const list = page.getByTestId('timeline-list');

  await backend.setClock(getTimeAfter(1 / 60));
  await backend.setPrice('XAUUSD', 2022);

  await expect(list.getByText('+1.10% since read', { exact: true })).toBeVisible();
  await expect(list.getByText('NO-CHASE')).toBeVisible();
  await captureScreen('timeline-no-chase');

  await backend.setClock(getTimeAfter(0.5));

  await expect(list.getByText('+1.10% since read · price delayed')).toBeVisible();
  await expect(list.getByText('NO-CHASE')).toBeHidden();
});

test('an expiry read is folded, and its predecessor shows its grade', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD');
  const addHeadline = (direction, strength, title) =>
    backend.addHeadline({ symbol: 'XAUUSD', direction, strength, title });
  await addHeadline('bear', 30, BEARISH_TITLE);
  await backend.setClock(getTimeAfter(1));
  await backend.setPrice('XAUUSD', 2000);
  await addHeadline('bull', 100, BULLISH_TITLE);
  await backend.setClock(getTimeAfter(2));
  await addHeadline('bear', 10, 'Gold demand cools in India');
  await backend.setClock(getTimeAfter(25 - 1 / 60));
  await backend.setPrice('XAUUSD', 2020);
  await backend.setClock(getTimeAfter(25));
  await page.goto('/timeline');

  await page.getByRole('button', { name: /1 strong read as older news expired/ }).click();
  await expect(page.getByText(/Posted as older news expired/)).toBeVisible();
  await captureScreen('timeline-fold');
  await page.getByRole('link', { name: 'See the 11:14 read', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Hit' })).toBeVisible();
  await expect(page.getByText('The news at posting')).toBeVisible();
  await captureScreen('read-graded');
});

test('an unknown market is not covered yet', async ({ page, signIn, captureScreen }) => {
  await signIn();

  await page.goto('/timeline?symbol=NOPE');

  await expect(page.getByText('Not covered yet')).toBeVisible();
  await captureScreen('timeline-not-covered');
});
