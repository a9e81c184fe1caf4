import { expect, test } from './support/fixtures';
import { submitProviderPage, openProviderPage, signInWith } from './support/provider-page';

const CASES = [
  { provider: 'Apple', account: 'New account', counter: '0/5' },
  { provider: 'Google', account: 'Free trader', counter: '4/5' },
  { provider: 'Telegram', account: 'Pro trader', counter: '12/30' },
];

for (const { provider, account, counter } of CASES) {
  test(`${provider} signs in to "${account}", and the session survives a reload`, async ({
    page,
  }) => {
    await page.goto('/');
    await signInWith(page, provider, account);
    await expect(page.getByText(counter)).toBeVisible();

    await page.reload();
    await expect(page.getByText(counter)).toBeVisible();
  });
}

test('a failure shows a toast whose Retry signs in', async ({ page, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText('Market news, weighed.')).toBeVisible();
  await captureScreen('sign-in');

  await signInWith(page, 'Google', 'Simulate a failure');
  await expect(page.getByRole('alert')).toContainText("Sign-in didn't finish.");
  await submitProviderPage(page, page.getByRole('button', { name: 'Retry' }), 'New account');

  await expect(page.getByText('Pin your first market')).toBeVisible();
});

test('cancelling or closing the provider page shows nothing', async ({ page }) => {
  const appleButton = page.getByRole('button', { name: 'Continue with Apple' });
  await page.goto('/');

  await signInWith(page, 'Apple', 'Cancel');
  await expect(appleButton).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  const popup = await openProviderPage(page, appleButton);
  await popup.close();
  await expect(appleButton).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('opening the return page without a sign-in leads to Sign-in', async ({ page }) => {
  await page.goto('/auth?code=stale&state=stale');

  await expect(page).toHaveURL('/sign-in');
});
