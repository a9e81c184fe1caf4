import { Linking, Platform } from 'react-native';

/** A way to buy the monthly Heft Pro subscription. */
export type Offer = {
  id: string;
  /** The monthly price in the store's currency and format, such as "$29.99". */
  price: string;
  /** 0 for an offer that charges at once. */
  trialDays: number;
};

/** `receipt` is opaque to the app. Only the server's verifier reads it. */
export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'refused' };

/** The device's app store. It supplies receipts; the server decides the plan. */
export type BillingService = {
  /** Resolves to an empty list where buying is unavailable. */
  getOffers: () => Promise<Offer[]>;
  purchase: (offerId: string) => Promise<PurchaseResult>;
  /** Resolves to the store account's receipts. The store may ask the user to sign in. */
  restore: () => Promise<string[]>;
  /** Reports, without a prompt, whether the store account has an active subscription. */
  entitlement: () => Promise<{ isActive: boolean }>;
  /** Opens the place where the user can cancel. */
  openSubscriptionSettings: () => Promise<void>;
};

const SUBSCRIPTION_SETTINGS_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

/** The service of a build that has no store adapter. */
export const unavailableBillingService: BillingService = {
  getOffers: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => [],
  entitlement: async () => ({ isActive: false }),
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL),
};
