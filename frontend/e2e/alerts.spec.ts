import { expect, test } from './support/fixtures';
import { openWithSocket } from './support/socket';

const GOLD_HEADLINE = {
  symbol: 'XAUUSD',
  title: 'Gold climbs to a record as central banks add to their reserves',
  direction: 'bull',
  strength: 72,
} as const;

test('acceptance check 10: with alerts off for oil, a strong oil read sends no push', async ({
  page,
  backend,
  signIn,
}) => {
  await signIn('pro');
  await backend.pin('WTI', 'XAUUSD');
  await page.goto('/settings');
  const savedResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Alerts for WTI' }).click();
  await savedResponse;

  await backend.addHeadline({ symbol: 'WTI', title: 'Oil jumps', direction: 'bull', strength: 80 });
  await backend.addHeadline(GOLD_HEADLINE);

  expect((await backend.send('GET', '/markets/WTI')).strongRead.direction).toBe('bull');
  const pushes = await backend.send('GET', '/dev/pushes');
  expect(pushes.map((push) => push.symbol)).toEqual(['XAUUSD']);
});

test('an open app shows a Pro alert as a banner that opens the market', async ({
  page,
  backend,
  signIn,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD', 'EURUSD');
  await openWithSocket(page, '/');

  await backend.addHeadline(GOLD_HEADLINE);
  const banner = page.getByRole('button', { name: /^Gold: strong bullish read/ });
  await banner.click();

  await expect(page).toHaveURL('/markets/XAUUSD');
  await expect(banner).toBeHidden();
});

test('a free user gets the banner at unlock', async ({ page, backend, signIn, captureScreen }) => {
  await signIn('free');
  await backend.pin('XAUUSD', 'EURUSD');
  await openWithSocket(page, '/');
  await backend.addHeadline(GOLD_HEADLINE);
  expect(await backend.send('GET', '/dev/pushes')).toEqual([]);

  await backend.setClock('2027-01-12T16:14:00Z');

  await expect(page.getByRole('button', { name: /posted Tue 10:14 ET/ })).toBeVisible();
  await captureScreen('alert-banner');
});

test('Settings offers notifications, and registers the device once allowed', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await backend.pin('XAUUSD');
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await captureScreen('notifications-askable');

  const registration = page.waitForResponse('**/me/device-token');
  await page.getByRole('button', { name: 'Turn on' }).click();

  expect((await registration).ok()).toBe(true);
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeHidden();
});

test('denied notifications show a banner that links to the system settings', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await backend.pin('XAUUSD');
  await page.evaluate(() => localStorage.setItem('heft.dev.pushPermission', 'denied'));
  await page.goto('/settings');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen('notifications-denied');

  await page.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByText('Notifications are off')).toBeHidden();
});

test('quiet hours, set in Settings, hold back a push', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await backend.pin('XAUUSD');
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('button', { name: 'Quiet from 22:00' }).click();
  await captureScreen('quiet-hours-picker');
  // The device is in London, where it is 15:14.
  await page.getByRole('radio', { name: '15:00' }).click();
  await expect
    .poll(async () => (await backend.send('GET', '/me/alert-settings')).quietHours?.start)
    .toBe('15:00');
  await captureScreen('alert-settings');

  await backend.addHeadline(GOLD_HEADLINE);

  expect(await backend.send('GET', '/dev/pushes')).toEqual([]);
});
