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
  | { status: 'purchased'; receipt: string }
  // `pending` awaits approval (Ask to Buy) or a slow payment, and may complete days later.
  | { status: 'pending' | 'cancelled' | 'refused' };

/** A paid transaction that the app has not finished. */
export type UnfinishedPurchase = {
  receipt: string;
  /** As passed to `purchase`; null for a purchase made outside the app. */
  accountId: string | null;
};

export type StoreEntitlement = { isActive: boolean; hasPendingPurchase: boolean };

/** The device's app store. It supplies receipts; the server decides the plan. */
export type BillingService = {
  /**
   * Resolves to the offer without a trial, plus the one with a trial if the store account is
   * eligible for it. The list is empty where buying is unavailable.
   */
  getOffers: () => Promise<Offer[]>;
  /** `accountId` is the App Store's `appAccountToken` and Play's `obfuscatedAccountId`. */
  purchase: (offerId: string, accountId: string) => Promise<PurchaseResult>;
  /** Resolves to the store account's receipts. The store may ask the user to sign in. */
  restore: () => Promise<string[]>;
  /** Reports the store account's subscription, without a prompt. */
  entitlement: () => Promise<StoreEntitlement>;
  /** The store keeps these across restarts. Pending purchases are not included. */
  listUnfinishedPurchases: () => Promise<UnfinishedPurchase[]>;
  /** Idempotent. Play refunds a purchase that is not finished (acknowledged) in three days. */
  finishPurchase: (receipt: string) => Promise<void>;
  /** Reports that a purchase completed or was declined outside `purchase`. Returns a remover. */
  addPurchaseListener: (listener: () => void) => () => void;
  /** Opens the store's screen for cancelling. */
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
  entitlement: async () => ({ isActive: false, hasPendingPurchase: false }),
  listUnfinishedPurchases: async () => [],
  finishPurchase: async () => {},
  addPurchaseListener: () => () => {},
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL),
};
