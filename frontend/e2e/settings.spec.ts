import { expect, test } from './support/fixtures';
import { submitProviderPage, signInWith } from './support/provider-page';

test('alert switches and the time zone are saved on the server', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await backend.pin('XAUUSD', 'WTI');
  await page.goto('/settings');

  await page.getByRole('switch', { name: 'Alerts for WTI' }).click();
  await captureScreen('settings');
  await page.getByRole('radio', { name: /Local time/ }).click();

  await expect
    .poll(async () => (await backend.send('GET', '/board')).entries.map((row) => row.alertsOn))
    .toEqual([true, false]);
  await expect.poll(async () => (await backend.send('GET', '/me')).timeZone).toBe('local');
});

test('a second provider links to the account, and can be unlinked', async ({
  page,
  captureScreen,
}) => {
  await page.goto('/');
  await signInWith(page, 'Google', 'New account');
  await page.getByRole('button', { name: 'Settings' }).click();

  const linkButton = page.getByRole('button', { name: 'Link Apple', exact: true });
  await submitProviderPage(page, linkButton, 'Pro trader');
  await expect(page.getByRole('alert')).toContainText('already signs in to another Heft account');
  await submitProviderPage(page, linkButton, 'New account');
  await page.getByText(/^Heft \d/).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Unlink Google' })).toBeVisible();
  await captureScreen('settings-account');

  await page.getByRole('button', { name: 'Unlink Apple' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unlink' }).click();
  await expect(linkButton).toBeVisible();
});

test('signing out revokes the session', async ({ page, backend, signIn }) => {
  await signIn();
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page).toHaveURL('/sign-in');
  await expect(backend.send('GET', '/me')).rejects.toThrow('401');
});

test('deleting the account warns about store billing first', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn('pro');
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('cancel any subscription in the App Store or Google Play');
  await captureScreen('settings-delete');
  await dialog.getByRole('button', { name: 'Delete account' }).click();

  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByRole('alert')).toHaveText('Your account is deleted.');
  await expect(backend.send('GET', '/me')).rejects.toThrow('401');
});

test('an offline sign-out revokes the session on reconnecting', async ({
  page,
  context,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Free plan' })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('settings-offline-sign-out');
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page).toHaveURL('/sign-in');

  await context.setOffline(false);

  await expect.poll(() => backend.send('GET', '/me').catch(String)).toContain('401');
});

test('a deletion whose response is lost is reported as done', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete account' }).last().click();

  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByRole('alert')).toHaveText('Your account is deleted.');
});
