import { waitUntilSaved } from './support/board';
import { expect, test } from './support/fixtures';

for (const path of ['/', '/timeline', '/markets/XAUUSD']) {
  test(`a visitor who opens ${path} gets Sign-in`, async ({ page }) => {
    await page.goto(path);

    await expect(page).toHaveURL('/sign-in');
  });
}

test('a visitor gets Record without the tab bar', async ({ page }) => {
  await page.goto('/record');

  await expect(page.getByRole('heading', { name: 'Record', exact: true })).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page).toHaveURL('/sign-in');
});

test('each tab opens its screen', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.goto('/');

  for (const name of ['In Focus', 'Timeline', 'Record', 'Board']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await captureScreen('tabs');
});

test('Back on a deep link leads to the Board', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/markets/XAUUSD');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Pin your first market')).toBeVisible();
});

test('an unknown link shows a way back', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.goto('/no/such/page');
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen('not-found');

  await page.getByRole('button', { name: 'Go to Heft' }).click();

  await expect(page.getByText('Pin your first market')).toBeVisible();
});

test('a revoked session returns to Sign-in and erases the saved data', async ({
  page,
  backend,
  signIn,
}) => {
  await signIn();
  await backend.pin('XAUUSD');
  await page.goto('/');
  await waitUntilSaved(page, 'XAUUSD');

  await backend.send('DELETE', '/me');

  await expect(page).toHaveURL('/sign-in');
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .not.toMatch(/XAUUSD|token/);
});
