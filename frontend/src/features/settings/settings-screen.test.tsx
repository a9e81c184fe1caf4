import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { pressAlertButton } from '@tests/alerts';
import { NETWORK_FAILURE } from '@tests/api-stub';
import { createBillingService, FREE_ENTITLEMENT, TRIAL_ENTITLEMENT } from '@tests/billing-factory';
import { createBoard, createBoardRow, createStockRows } from '@tests/board-factory';
import { stubAuthorization, createProviderOptions } from '@tests/provider-stub';
import { createUser, renderScreen } from '@tests/render';

import { SettingsScreen } from './settings-screen';

const GOOGLE_IDENTITY = { provider: 'google', email: 'trader@example.com' };

let alertSpy;
beforeEach(() => {
  alertSpy = jest.spyOn(Alert, 'alert').mockReset();
});

async function renderSettings(routes = {}, options = {}) {
  const runtime = await renderScreen(<SettingsScreen />, {
    routes: {
      'GET /board': createBoard([createBoardRow()]),
      'GET /me/alert-settings': { level: 'important', quietHours: null },
      'GET /billing/entitlement': FREE_ENTITLEMENT,
      'GET /auth/providers': createProviderOptions(),
      'GET /me/identities': { items: [GOOGLE_IDENTITY] },
      'GET /me/telegram': {
        status: 'unlinked',
        botUsername: 'heft_bot',
        chatUrl: 'https://t.me/heft_bot',
      },
      ...routes,
    },
    ...options,
  });
  await screen.findByText(GOOGLE_IDENTITY.email);
  return {
    findRequest: (route) => runtime.api.requests.find((request) => request.route === route),
  };
}

const getGoldSwitch = () => screen.getByLabelText('Alerts for XAUUSD');
// The native switch's prop is `value` on iOS and `on` on Android.
const isGoldSwitchOn = () => getGoldSwitch().props.value ?? getGoldSwitch().props.on;

test("a switch turns a market's alerts off", async () => {
  const { findRequest } = await renderSettings({
    'PATCH /board/XAUUSD': createBoard([createBoardRow({ alertsOn: false })]),
  });

  fireEvent(getGoldSwitch(), 'valueChange', false);

  await waitFor(() => expect(isGoldSwitchOn()).toBe(false));
  expect(findRequest('PATCH /board/XAUUSD').body).toEqual({ alertsOn: false });
});

test('a switch that fails to save reverts and offers Retry', async () => {
  await renderSettings({ 'PATCH /board/XAUUSD': NETWORK_FAILURE });

  fireEvent(getGoldSwitch(), 'valueChange', false);

  await screen.findByText(/Can't reach Heft/);
  await waitFor(() => expect(isGoldSwitchOn()).toBe(true));
});

test('markets past the fifth appear on request, and frozen ones say so', async () => {
  await renderSettings({
    'GET /board': createBoard([...createStockRows(5), createBoardRow({ isFrozen: true })]),
  });
  expect(screen.queryByText('XAUUSD')).toBeNull();

  fireEvent.press(screen.getByText('Show all 6 markets'));

  expect(screen.getByText('Gold · Frozen, no alerts')).toBeVisible();
});

test('the time zone is saved', async () => {
  const { findRequest } = await renderSettings({ 'PATCH /me': createUser({ timeZone: 'local' }) });

  fireEvent.press(screen.getByText('Local time'));

  await waitFor(() => expect(screen.getByRole('radio', { name: /Local time/ })).toBeChecked());
  expect(findRequest('PATCH /me').body).toEqual({ timeZone: 'local' });
});

test('a free user can upgrade', async () => {
  await renderSettings();

  fireEvent.press(screen.getByText('Upgrade to Pro'));

  expect(screen).toHavePathname('/paywall');
});

test('a subscriber manages the subscription in the store', async () => {
  const billing = createBillingService({ openSubscriptionSettings: jest.fn(async () => {}) });
  await renderSettings(
    { 'GET /billing/entitlement': TRIAL_ENTITLEMENT },
    { user: { plan: 'pro' }, services: { billing } },
  );

  fireEvent.press(screen.getByText('Manage subscription'));

  expect(billing.openSubscriptionSettings).toHaveBeenCalled();
  expect(screen.queryByText('Upgrade to Pro')).toBeNull();
});

test('the only provider cannot be unlinked until another is linked', async () => {
  stubAuthorization({ code: 'the-code' });
  await renderSettings({
    'POST /me/identities/apple': { items: [GOOGLE_IDENTITY, { provider: 'apple', email: null }] },
  });
  expect(screen.queryByLabelText('Unlink Google')).toBeNull();

  fireEvent.press(screen.getByLabelText('Link Apple'));

  expect(await screen.findByLabelText('Unlink Google')).toBeVisible();
});

test('deletion warns about store billing and can be cancelled', async () => {
  const { findRequest } = await renderSettings();

  fireEvent.press(screen.getByText('Delete account'));
  await pressAlertButton('Cancel');

  expect(alertSpy.mock.lastCall[1]).toContain("doesn't stop store billing");
  expect(findRequest('DELETE /me')).toBeUndefined();
});
