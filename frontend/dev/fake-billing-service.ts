import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'axios';

import type { BillingService, Offer, UnfinishedPurchase } from '@/services/billing-service';

import { apiUrl } from './api-url';
import { showStoreSheet } from './store-sheet';

/** The device's store account, which outlives sign-out and restarts as a real one does. */
const RECEIPT_KEY = 'heft.dev.store-receipt';
const UNFINISHED_PURCHASE_KEY = 'heft.dev.store-unfinished';
const PENDING_ORDER_KEY = 'heft.dev.store-pending';

const APPROVAL_DELAY_MS = 5000;
const PRICE = '$29.99';
const TRIAL_OFFER: Offer = { id: 'monthly-with-trial', price: PRICE, trialDays: 7 };
const MONTHLY_OFFER: Offer = { id: 'monthly', price: PRICE, trialDays: 0 };
const UNKNOWN_RECEIPT_STATUS = 422;

type StoreReceipt = { receipt: string; isActive: boolean };
type Order = { hasTrial: boolean; accountId: string };

const store = create({ baseURL: `${apiUrl}/dev/store` });
const purchaseListeners = new Set<() => void>();
let approvalTimer: ReturnType<typeof setTimeout> | undefined;

async function loadItem<Item>(key: string): Promise<Item | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

/** Resolves to null without a purchase, and after the dev server was reset. */
async function findSubscription(): Promise<StoreReceipt | null> {
  const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
  if (!receipt) return null;
  const { status, data } = await store.get<StoreReceipt>(`/subscriptions/${receipt}`, {
    validateStatus: (code) => code === 200 || code === UNKNOWN_RECEIPT_STATUS,
  });
  return status === UNKNOWN_RECEIPT_STATUS ? null : data;
}

/** Resolves to the receipt of a new, unfinished purchase. */
async function completeOrder({ hasTrial, accountId }: Order): Promise<string> {
  const { data } = await store.post<StoreReceipt>('/subscriptions', {
    hasTrial,
    isFinished: false,
  });
  const purchase: UnfinishedPurchase = { receipt: data.receipt, accountId };
  await AsyncStorage.setItem(RECEIPT_KEY, data.receipt);
  await AsyncStorage.setItem(UNFINISHED_PURCHASE_KEY, JSON.stringify(purchase));
  return data.receipt;
}

/** Shows the parent's side of a pending order. Cancel leaves it pending until the next launch. */
async function requestApproval(): Promise<void> {
  const order = await loadItem<Order>(PENDING_ORDER_KEY);
  if (!order) return;
  const isApproved = await showStoreSheet({
    title: 'Ask to Buy',
    message: 'A parent would get this request on their own device.',
    choices: [
      { label: 'Approve', value: true },
      { label: 'Decline', value: false, variant: 'secondary' },
    ],
  });
  if (isApproved === undefined) return;
  if (isApproved) await completeOrder(order);
  await AsyncStorage.removeItem(PENDING_ORDER_KEY);
  purchaseListeners.forEach((listener) => listener());
}

function scheduleApproval(): void {
  clearTimeout(approvalTimer);
  approvalTimer = setTimeout(requestApproval, APPROVAL_DELAY_MS);
}

export const fakeBillingService: BillingService = {
  // As in both stores, an account that has subscribed before is not eligible for the trial.
  getOffers: async () =>
    (await findSubscription()) ? [MONTHLY_OFFER] : [TRIAL_OFFER, MONTHLY_OFFER],

  async purchase(offerId, accountId) {
    const order = { hasTrial: offerId === TRIAL_OFFER.id, accountId };
    const status = await showStoreSheet<'purchased' | 'pending' | 'refused'>({
      title: 'Heft Pro, monthly',
      message: `${order.hasTrial ? `${TRIAL_OFFER.trialDays} days free, then ` : ''}${PRICE} a month.`,
      choices: [
        { label: 'Confirm purchase', value: 'purchased' },
        { label: 'Ask to Buy', value: 'pending', variant: 'secondary' },
        { label: 'Refuse payment', value: 'refused', variant: 'secondary' },
      ],
    });
    if (status === 'purchased') return { status, receipt: await completeOrder(order) };
    if (status === 'pending') {
      await AsyncStorage.setItem(PENDING_ORDER_KEY, JSON.stringify(order));
      scheduleApproval();
    }
    return { status: status ?? 'cancelled' };
  },

  async restore() {
    const subscription = await findSubscription();
    return subscription ? [subscription.receipt] : [];
  },

  entitlement: async () => ({
    isActive: (await findSubscription())?.isActive ?? false,
    hasPendingPurchase: (await loadItem(PENDING_ORDER_KEY)) !== null,
  }),

  async listUnfinishedPurchases() {
    const purchase = await loadItem<UnfinishedPurchase>(UNFINISHED_PURCHASE_KEY);
    return purchase && (await findSubscription()) ? [purchase] : [];
  },

  async finishPurchase(receipt) {
    await store.post(`/subscriptions/${receipt}/finish`);
    await AsyncStorage.removeItem(UNFINISHED_PURCHASE_KEY);
  },

  addPurchaseListener(listener) {
    purchaseListeners.add(listener);
    scheduleApproval();
    return () => purchaseListeners.delete(listener);
  },

  async openSubscriptionSettings() {
    const subscription = await findSubscription();
    if (!subscription) {
      const message = 'This device’s store account has no subscription.';
      await showStoreSheet({ title: 'Subscriptions', message, choices: [] });
      return;
    }
    const request = await showStoreSheet({
      title: 'Heft Pro, monthly',
      message: 'Let the current period run out, or end it at once.',
      choices: [
        { label: 'Stop renewing', value: { isImmediate: false }, variant: 'secondary' },
        { label: 'Expire now', value: { isImmediate: true }, variant: 'destructive' },
      ],
    });
    if (request) await store.post(`/subscriptions/${subscription.receipt}/end`, request);
  },
};
