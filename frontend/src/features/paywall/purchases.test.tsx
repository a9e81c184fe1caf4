import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createErrorResponse, NETWORK_FAILURE } from '@tests/api-stub';
import { createBillingService, FREE_ENTITLEMENT, TRIAL_ENTITLEMENT } from '@tests/billing-factory';
import { createBoard } from '@tests/board-factory';
import { renderApp } from '@tests/render';
import { advanceTime } from '@tests/timers';

const PURCHASE = { receipt: 'receipt-1', accountId: 'user-1' };

/** A store that, like StoreKit and Play Billing, lists a transaction until it is finished. */
function createStore({ unfinishedPurchases = [], requiresApproval = false } = {}) {
  const listeners = new Set();
  const store = {
    unfinishedPurchases,
    isActive: unfinishedPurchases.length > 0,
    hasPendingPurchase: false,
    completeOrder(isApproved) {
      store.hasPendingPurchase = false;
      store.isActive = isApproved;
      store.unfinishedPurchases = isApproved ? [PURCHASE] : [];
    },
    notifyListeners: () => act(() => listeners.forEach((listener) => listener())),
    billing: createBillingService({
      purchase: jest.fn(async () => {
        store.hasPendingPurchase = true;
        if (requiresApproval) return { status: 'pending' };
        store.completeOrder(true);
        return { status: 'purchased', receipt: PURCHASE.receipt };
      }),
      entitlement: async () => ({
        isActive: store.isActive,
        hasPendingPurchase: store.hasPendingPurchase,
      }),
      listUnfinishedPurchases: async () => store.unfinishedPurchases,
      finishPurchase: async (receipt) => {
        store.unfinishedPurchases = store.unfinishedPurchases.filter(
          (purchase) => purchase.receipt !== receipt,
        );
      },
      addPurchaseListener: (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    }),
  };
  return store;
}

async function launchApp(store, submissionResponse = TRIAL_ENTITLEMENT, user = {}) {
  const { api } = await renderApp({
    user,
    services: { billing: store.billing },
    routes: {
      'GET /board': createBoard(),
      'GET /billing/entitlement': FREE_ENTITLEMENT,
      'POST /billing/purchases': submissionResponse,
    },
  });
  await screen.findByText('0/5');
  await advanceTime(10);
  return api;
}

async function startTrial() {
  act(() => router.push('/paywall'));
  fireEvent.press(await screen.findByText('Start 7-day free trial'));
}

const countSubmissions = (api) =>
  api.requests.filter(({ route }) => route === 'POST /billing/purchases').length;

test('a confirmed purchase is finished', async () => {
  const store = createStore();
  await launchApp(store);

  await startTrial();

  await screen.findByText('Your free trial has started.');
  expect(store.unfinishedPurchases).toEqual([]);
});

describe('a purchase whose submission fails', () => {
  async function buyDuringOutage() {
    const store = createStore();
    const api = await launchApp(store, NETWORK_FAILURE);
    await startTrial();
    await screen.findByText('Your purchase went through');
    return { store, api };
  }

  test('stays unfinished and is not offered again', async () => {
    const { store } = await buyDuringOutage();

    expect(store.unfinishedPurchases).toEqual([PURCHASE]);
    expect(screen.queryByText('Start 7-day free trial')).toBeNull();
  });

  test('is submitted again until the server responds', async () => {
    const { store, api } = await buyDuringOutage();

    api.routes['POST /billing/purchases'] = TRIAL_ENTITLEMENT;
    await advanceTime(3000);

    expect(await screen.findByText('You have Heft Pro')).toBeVisible();
    expect(store.billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('gives Pro after a restart, with no action', async () => {
    const { store } = await buyDuringOutage();
    screen.unmount();

    await launchApp(store);

    expect(await screen.findByText('Your free trial has started.')).toBeVisible();
    expect(store.unfinishedPurchases).toEqual([]);
  });
});

test.each([
  [true, 'You have Heft Pro', 1],
  [false, 'Start 7-day free trial', 0],
])('a pending purchase with isApproved %s leads to "%s"', async (isApproved, text, count) => {
  const store = createStore({ requiresApproval: true });
  const api = await launchApp(store);
  await startTrial();
  await screen.findByText('Your purchase is pending');

  store.completeOrder(isApproved);
  store.notifyListeners();

  expect(await screen.findByText(text)).toBeVisible();
  expect(countSubmissions(api)).toBe(count);
});

test.each([
  ['user-2', 0],
  [null, 1],
])('an unfinished purchase of account %s is submitted %i times', async (accountId, count) => {
  const api = await launchApp(createStore({ unfinishedPurchases: [{ ...PURCHASE, accountId }] }));

  expect(countSubmissions(api)).toBe(count);
});

test('a renewal is finished without a message', async () => {
  const store = createStore({ unfinishedPurchases: [PURCHASE] });

  await launchApp(store, TRIAL_ENTITLEMENT, { plan: 'pro' });

  expect(store.unfinishedPurchases).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [409, 'receipt_in_use', []],
  [422, 'invalid_receipt', [PURCHASE]],
])(
  'a refusal with %i %s is not retried, and leaves %j unfinished',
  async (status, code, expected) => {
    const store = createStore({ unfinishedPurchases: [PURCHASE] });

    const api = await launchApp(store, createErrorResponse(status, code));
    await advanceTime(5000);

    expect(countSubmissions(api)).toBe(1);
    expect(store.unfinishedPurchases).toEqual(expected);
  },
);
