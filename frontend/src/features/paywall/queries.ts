import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY } from '@/api/query-cache';
import { useSocketEvent } from '@/api/socket';
import { showErrorToast } from '@/components/ui';
import { getEntitlementOptions } from '@/generated/@tanstack/react-query.gen';
import type { UnfinishedPurchase } from '@/services/billing-service';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectUserId } from '@/store/session-slice';

export const entitlementQueryOptions = {
  ...getEntitlementOptions(),
  ...PERSISTED_QUERY,
  staleTime: 0,
};

/** Matches every query that reads the device's store. */
export const STORE_QUERIES = { queryKey: ['store'] };

/** The plan as the server holds it. */
export function useEntitlement() {
  const query = useQuery(entitlementQueryOptions);
  useSocketEvent('account', () => query.refetch());
  return query;
}

export function useOffers() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['store', 'offers'], queryFn: () => billing.getOffers() });
}

export function useStoreEntitlement() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['store', 'entitlement'],
    queryFn: () => billing.entitlement(),
    staleTime: 0,
  });
}

/** The receipts that this account has paid for and the server has not confirmed. */
export function useUnfinishedReceipts() {
  const { billing } = useServices();
  const userId = useAppSelector(selectUserId);
  // Another account's purchase waits for that account to sign in.
  const selectReceipts = (purchases: UnfinishedPurchase[]) =>
    purchases
      .filter(({ accountId }) => accountId === null || accountId === userId)
      .map(({ receipt }) => receipt);
  return useQuery({
    queryKey: ['store', 'unfinished'],
    queryFn: async () => selectReceipts(await billing.listUnfinishedPurchases()),
    staleTime: 0,
  });
}

/** Returns a function that opens the store's subscription settings. */
export function useOpenSubscriptionSettings(): () => void {
  const { billing } = useServices();
  return () => billing.openSubscriptionSettings().catch((error) => showErrorToast(error));
}
