import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { PlanSection } from '@/features/settings/plan-section';
import { createErrorResponse } from '@tests/api-stub';
import {
  createBillingService,
  FREE_ENTITLEMENT,
  PLANS,
  TRIAL_ENTITLEMENT,
} from '@tests/billing-factory';
import { renderScreen } from '@tests/render';

import { PaywallScreen } from './paywall-screen';

const OPENING_PATH = '/markets/XAUUSD';

async function openPaywall({ entitlement = {}, billing: overrides = {}, routes = {} } = {}) {
  const billing = createBillingService(overrides);
  const { api } = await renderScreen(<PaywallScreen />, {
    route: 'paywall',
    url: OPENING_PATH,
    services: { billing },
    routes: {
      'GET /billing/entitlement': { ...FREE_ENTITLEMENT, ...entitlement },
      'POST /billing/purchases': TRIAL_ENTITLEMENT,
      ...routes,
    },
  });
  act(() => router.push('/paywall'));
  const listReceipts = () =>
    api.requests
      .filter(({ route }) => route === 'POST /billing/purchases')
      .map(({ body }) => body.receipt);
  return { api, billing, listReceipts };
}

const pressText = async (text) => fireEvent.press(await screen.findByText(text));

test("shows the store's price and the trial's end", async () => {
  await openPaywall();

  expect(await screen.findByText('Free until 19 Jan, then €24,99 a month.')).toBeVisible();
});

test('a verified purchase returns to what the user was unlocking', async () => {
  const { billing, listReceipts } = await openPaywall();

  await pressText('Start 7-day free trial');

  await waitFor(() => expect(screen).toHavePathname(OPENING_PATH));
  expect(billing.purchase).toHaveBeenCalledWith('trial', 'user-1');
  expect(listReceipts()).toEqual(['receipt-1']);
});

test('an account that had its trial buys the monthly offer', async () => {
  const { billing } = await openPaywall({ entitlement: { isTrialAvailable: false } });

  await pressText('Subscribe for €24,99 a month');

  await waitFor(() => expect(screen).toHavePathname(OPENING_PATH));
  expect(billing.purchase).toHaveBeenCalledWith('monthly', 'user-1');
});

test('a store account that is not eligible for the trial is offered none', async () => {
  const getOffers = async () => [{ id: 'monthly', price: '€24,99', trialDays: 0 }];
  await openPaywall({ billing: { getOffers } });

  expect(await screen.findByText('Subscribe for €24,99 a month')).toBeVisible();
  expect(screen.queryByText(/trial/)).toBeNull();
});

test('a refused purchase says so and sends nothing', async () => {
  const { listReceipts } = await openPaywall({
    billing: { purchase: async () => ({ status: 'refused' }) },
  });

  await pressText('Start 7-day free trial');

  expect(await screen.findByText(/The store declined the payment/)).toBeVisible();
  expect(listReceipts()).toEqual([]);
  expect(screen).toHavePathname('/paywall');
});

test('Restore succeeds when one of several receipts is good', async () => {
  await openPaywall({
    billing: { restore: async () => ['unknown', 'active'] },
    routes: {
      'POST /billing/purchases': ({ body }) =>
        body.receipt === 'active' ? TRIAL_ENTITLEMENT : createErrorResponse(422, 'invalid_receipt'),
    },
  });

  await pressText('Restore purchase');

  await waitFor(() => expect(screen).toHavePathname(OPENING_PATH));
});

test.each([
  [FREE_ENTITLEMENT, 'No active subscription to restore.'],
  [
    createErrorResponse(409, 'receipt_in_use'),
    /^That subscription belongs to another Heft account/,
  ],
])('Restore explains why it granted nothing (%#)', async (response, message) => {
  await openPaywall({
    billing: { restore: async () => ['receipt-1'] },
    routes: { 'POST /billing/purchases': response },
  });

  await pressText('Restore purchase');

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen).toHavePathname('/paywall');
});

test.each([[[]], [['receipt-1']]])(
  'Restore of %j says that Pro is already active',
  async (receipts) => {
    const billing = createBillingService({ restore: async () => receipts });
    await renderScreen(<PlanSection />, {
      user: { plan: 'pro' },
      services: { billing },
      routes: { 'POST /billing/purchases': TRIAL_ENTITLEMENT },
    });

    await pressText('Restore purchase');

    expect(await screen.findByText('Heft Pro is already active on this account.')).toBeVisible();
  },
);

test("the store account's subscription is not promised to this account", async () => {
  await openPaywall({ billing: { entitlement: async () => ({ isActive: true }) } });

  expect(await screen.findByText(/It works with one Heft account. If you bought it/)).toBeVisible();
});

test('the limits are those of the server', async () => {
  await openPaywall({
    routes: { 'GET /plans': { ...PLANS, pro: { ...PLANS.pro, boardLimit: 40 } } },
  });

  expect(await screen.findByLabelText('Markets on your board. Free: 5. Pro: 40.')).toBeVisible();
});

test.each([
  ['the store has no offer', { billing: { getOffers: async () => [] } }],
  ['the server has no verifier', { entitlement: { isPurchaseAvailable: false } }],
])('buying is unavailable when %s', async (_reason, options) => {
  await openPaywall(options);

  expect(await screen.findByText("Buying isn't available right now")).toBeVisible();
  expect(screen.queryByText('Start 7-day free trial')).toBeNull();
});

test('a Pro user sees the plan and no offer', async () => {
  await openPaywall({ entitlement: TRIAL_ENTITLEMENT });

  expect(await screen.findByText('You have Heft Pro')).toBeVisible();
  expect(screen.queryByText(/€24,99/)).toBeNull();
});

test('offers that failed to load can be retried', async () => {
  const getOffers = jest.fn(createBillingService().getOffers).mockRejectedValueOnce(new Error());
  await openPaywall({ billing: { getOffers } });

  await pressText('Retry');

  expect(await screen.findByText('Start 7-day free trial')).toBeVisible();
});
