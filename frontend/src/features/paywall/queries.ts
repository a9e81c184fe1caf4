import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { isTransientError } from '@/api/api-error';
import { submitPurchase, type Entitlement } from '@/generated';
import { getEntitlementOptions } from '@/generated/@tanstack/react-query.gen';
import { meQueryOptions } from '@/api/me-query';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { useSocketEvent } from '@/api/socket';
import { hideToast, showErrorToast, showToast } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { useServices } from '@/services/services';

const entitlementQueryOptions = { ...getEntitlementOptions(), ...PERSISTED_QUERY, staleTime: 0 };
const STORE_ENTITLEMENT_KEY = ['store', 'entitlement'];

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

export function useHasStoreSubscription(): boolean {
  const { billing } = useServices();
  const { data } = useQuery({
    queryKey: STORE_ENTITLEMENT_KEY,
    queryFn: () => billing.entitlement(),
    staleTime: 0,
  });
  return data?.isActive ?? false;
}

/** Returns a function that has the server verify a receipt, and stores the resulting plan. */
function useSubmitReceipt(): (receipt: string) => Promise<Entitlement> {
  const queryClient = useQueryClient();
  return async (receipt) => {
    const { data } = await submitPurchase({ body: { receipt }, throwOnError: true });
    queryClient.setQueryData(entitlementQueryOptions.queryKey, data);
    await queryClient.invalidateQueries(meQueryOptions);
    return data;
  };
}

/** `onUpgrade` runs once the server has granted Pro. */
export function usePurchase(onUpgrade: () => void) {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const submitReceipt = useSubmitReceipt();

  // Separate from the purchase, so that Retry sends the receipt again and never charges again.
  const activation = useMutation({
    mutationFn: submitReceipt,
    onSuccess: ({ plan, subscription }) => {
      if (plan !== 'pro') return showToast({ message: "The store hasn't confirmed your payment." });
      playHaptic('success');
      showToast({
        message: subscription?.isTrial ? 'Your free trial has started.' : 'Welcome to Heft Pro.',
      });
      onUpgrade();
    },
    onError: (error, receipt): void => {
      void queryClient.invalidateQueries({ queryKey: STORE_ENTITLEMENT_KEY });
      showErrorToast(error, isTransientError(error) ? () => activation.mutate(receipt) : undefined);
    },
  });

  const purchase = useMutation({
    mutationFn: (offerId: string) => billing.purchase(offerId),
    onMutate: hideToast,
    onSuccess: (result) => {
      if (result.status === 'purchased') activation.mutate(result.receipt);
      if (result.status === 'refused') {
        showToast({ message: "The store declined the payment. You haven't been charged." });
      }
    },
    onError: (error) => showErrorToast(error),
  });

  return {
    buyOffer: (offerId: string) => purchase.mutate(offerId),
    isBuying: purchase.isPending || activation.isPending,
  };
}

/** `onUpgrade` runs when a restored receipt gives Pro. */
export function useRestore(onUpgrade?: () => void) {
  const { billing } = useServices();
  const submitReceipt = useSubmitReceipt();

  const restoration = useMutation({
    mutationFn: async () => {
      const receipts = await billing.restore();
      // One receipt may be refused while another is good.
      const results = await Promise.allSettled(receipts.map(submitReceipt));
      if (results.some((result) => result.status === 'fulfilled' && result.value.subscription)) {
        return true;
      }
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
      return false;
    },
    onMutate: hideToast,
    onSuccess: (isRestored) => {
      if (!isRestored) return showToast({ message: 'No active subscription to restore.' });
      showToast({ message: 'Heft Pro is restored.' });
      onUpgrade?.();
    },
    onError: (error): void =>
      showErrorToast(error, isTransientError(error) ? () => restoration.mutate() : undefined),
  });

  return { restorePurchase: () => restoration.mutate(), isRestoring: restoration.isPending };
}

/** Returns a function that opens the store's subscription settings. */
export function useOpenSubscriptionSettings(): () => void {
  const { billing } = useServices();
  return () => billing.openSubscriptionSettings().catch((error) => showErrorToast(error));
}
