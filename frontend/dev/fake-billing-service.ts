import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'axios';

import type { BillingService, Offer } from '@/services/billing-service';

import { apiUrl } from './api-url';
import { showStoreSheet } from './store-sheet';

/** The device's store account, which outlives sign-out as a real one does. */
const RECEIPT_KEY = 'heft.dev.store-receipt';
const PRICE = '$29.99';
const TRIAL_OFFER: Offer = { id: 'monthly-with-trial', price: PRICE, trialDays: 7 };
const MONTHLY_OFFER: Offer = { id: 'monthly', price: PRICE, trialDays: 0 };
const UNKNOWN_RECEIPT_STATUS = 422;

type StoreReceipt = { receipt: string; isActive: boolean };

const store = create({ baseURL: `${apiUrl}/dev/store` });

/** Resolves to null without a purchase, and after the dev server was reset. */
async function findSubscription(): Promise<StoreReceipt | null> {
  const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
  if (!receipt) return null;
  const { status, data } = await store.get<StoreReceipt>(`/subscriptions/${receipt}`, {
    validateStatus: (code) => code === 200 || code === UNKNOWN_RECEIPT_STATUS,
  });
  return status === UNKNOWN_RECEIPT_STATUS ? null : data;
}

export const fakeBillingService: BillingService = {
  getOffers: async () => [TRIAL_OFFER, MONTHLY_OFFER],

  async purchase(offerId) {
    const hasTrial = offerId === TRIAL_OFFER.id;
    const status = await showStoreSheet<'purchased' | 'refused'>({
      title: 'Heft Pro, monthly',
      message: `${hasTrial ? `${TRIAL_OFFER.trialDays} days free, then ` : ''}${PRICE} a month.`,
      choices: [
        { label: 'Confirm purchase', value: 'purchased' },
        { label: 'Refuse payment', value: 'refused', variant: 'secondary' },
      ],
    });
    if (status !== 'purchased') return { status: status ?? 'cancelled' };
    const { data } = await store.post<StoreReceipt>('/subscriptions', { hasTrial });
    await AsyncStorage.setItem(RECEIPT_KEY, data.receipt);
    return { status, receipt: data.receipt };
  },

  async restore() {
    const subscription = await findSubscription();
    return subscription ? [subscription.receipt] : [];
  },

  entitlement: async () => ({ isActive: (await findSubscription())?.isActive ?? false }),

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
