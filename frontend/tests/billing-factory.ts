import { unavailableBillingService } from '@/services/billing-service';

const TRIAL_END = '2027-01-19T15:14:00Z';

export const PLANS = {
  free: { boardLimit: 5, weighInLimit: 1, strongReadDelayMinutes: 60 },
  pro: { boardLimit: 30, weighInLimit: 8, strongReadDelayMinutes: 0 },
};

export const FREE_ENTITLEMENT = {
  plan: 'free',
  expiresAt: null,
  subscription: null,
  isTrialAvailable: true,
  isPurchaseAvailable: true,
};

export const TRIAL_ENTITLEMENT = {
  ...FREE_ENTITLEMENT,
  plan: 'pro',
  expiresAt: TRIAL_END,
  subscription: { expiresAt: TRIAL_END, isTrial: true, willRenew: true },
  isTrialAvailable: false,
};

export function createBillingService(overrides = {}) {
  return {
    ...unavailableBillingService,
    getOffers: async () => [
      { id: 'trial', price: '€24,99', trialDays: 7 },
      { id: 'monthly', price: '€24,99', trialDays: 0 },
    ],
    purchase: jest.fn(async () => ({ status: 'purchased', receipt: 'receipt-1' })),
    ...overrides,
  };
}
