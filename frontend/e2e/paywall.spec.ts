import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { signInWith } from './support/provider-page';
import { getTimeAfter } from './support/record';

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function startTrialFromSettings(page: Page) {
  await pressButton(page, 'Upgrade to Pro');
  await pressButton(page, 'Start 7-day free trial');
  await pressButton(page, 'Confirm purchase');
  await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
}

test('a cancelled or refused purchase leaves the free plan', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/paywall');
  await expect(page.getByText('Free until 19 Jan, then $29.99 a month.')).toBeVisible();
  await captureScreen('paywall');

  await pressButton(page, 'Start 7-day free trial');
  await captureScreen('paywall-store-sheet');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await pressButton(page, 'Start 7-day free trial');
  await pressButton(page, 'Refuse payment');
  await expect(page.getByRole('alert')).toContainText('The store declined the payment.');
  expect(await backend.send('GET', '/me')).toMatchObject({ plan: 'free', trialEndsAt: null });
});

test('a trial returns to the opening screen, and expiry freezes the extra markets', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/settings');
  await startTrialFromSettings(page);
  await expect(page).toHaveURL('/settings');
  await expect(
    page.getByText('Free trial until Tue 19 Jan. It then renews monthly.'),
  ).toBeVisible();
  await backend.pin('XAUUSD', 'EURUSD', 'WTI', 'SPX', 'NVDA', 'AAPL');
  await pressButton(page, 'Show all 6 markets');
  await expect(page.getByRole('switch', { name: 'Alerts for AAPL' })).toBeEnabled();
  await captureScreen('settings-trial');

  await pressButton(page, 'Manage subscription');
  await pressButton(page, 'Expire now');
  await expect(page.getByRole('heading', { name: 'Free plan' })).toBeVisible();
  await pressButton(page, 'Show all 6 markets');
  await expect(page.getByRole('switch', { name: 'Alerts for AAPL' })).toBeDisabled();

  await pressButton(page, 'Upgrade to Pro');
  await expect(page.getByRole('button', { name: 'Subscribe for $29.99 a month' })).toBeVisible();
  await captureScreen('paywall-trial-used');
});

test('Restore moves a subscription to a new account once its owner is deleted', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/settings');
  await startTrialFromSettings(page);
  await backend.send('DELETE', '/me');
  await signInWith(page, 'Google', 'New account');
  await expect(page.getByText('0/5')).toBeVisible();

  await page.goto('/paywall');
  await expect(page.getByText('Your store account has a subscription')).toBeVisible();
  await captureScreen('paywall-restore');
  await pressButton(page, 'Restore purchase');
  await expect(page.getByText('0/30')).toBeVisible();

  await page.goto('/paywall');
  await expect(page.getByText('You have Heft Pro')).toBeVisible();
  await captureScreen('paywall-pro');
});

test('a purchase that the server missed gives Pro after a restart', async ({
  page,
  backend,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.route('**/billing/purchases', (route) => route.abort());
  await page.goto('/paywall');
  await pressButton(page, 'Start 7-day free trial');
  await pressButton(page, 'Confirm purchase');
  await expect(page.getByText('Your purchase went through')).toBeVisible();
  await captureScreen('paywall-unconfirmed');

  await page.goto('/metadata.json');
  await page.unrouteAll();
  await page.goto('/');
  await expect(page.getByText('0/30')).toBeVisible();

  // The store refunds an unfinished purchase after three days.
  await backend.setClock(getTimeAfter(5 * 24));
  expect(await backend.send('GET', '/me')).toMatchObject({ plan: 'pro' });
});

test('a pending purchase survives a restart and gives Pro once approved', async ({
  page,
  signIn,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/paywall');
  await pressButton(page, 'Start 7-day free trial');
  await pressButton(page, 'Ask to Buy');
  await expect(page.getByText('Your purchase is pending')).toBeVisible();
  await captureScreen('paywall-pending');

  await page.goto('/');
  await pressButton(page, 'Approve');

  await expect(page.getByText('0/30')).toBeVisible();
});
