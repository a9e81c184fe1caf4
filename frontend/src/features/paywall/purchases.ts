import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError, isTransientError } from '@/api/api-error';
import { meQueryOptions } from '@/api/me-query';
import { hideToast, showErrorToast, showToast } from '@/components/ui';
import { submitPurchase, type Entitlement } from '@/generated';
import { startRetrying } from '@/lib/backoff';
import { playHaptic } from '@/lib/haptics';
import { useIsForeground } from '@/lib/use-is-foreground';
import { useIsOnline } from '@/lib/use-is-online';
import type { BillingService } from '@/services/billing-service';
import { useServices } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectUserId } from '@/store/session-slice';

import { entitlementQueryOptions, STORE_QUERIES, useUnfinishedReceipts } from './queries';

/** The store confirmed the receipt, but the account cannot take it. */
const CONFLICT_STATUS = 409;

function hasProPlan(queryClient: QueryClient): boolean {
  return queryClient.getQueryData(meQueryOptions.queryKey)?.plan === 'pro';
}

/** Has the server verify `receipt`, then finishes the transaction and stores the resulting plan. */
async function submitReceipt(
  billing: BillingService,
  queryClient: QueryClient,
  receipt: string,
): Promise<Entitlement> {
  // A transaction that fails to finish stays in the store's list, and is submitted again.
  const finishPurchase = () => billing.finishPurchase(receipt).catch(() => {});
  try {
    const { data } = await submitPurchase({ body: { receipt }, throwOnError: true });
    await finishPurchase();
    queryClient.setQueryData(entitlementQueryOptions.queryKey, data);
    await queryClient.invalidateQueries(meQueryOptions);
    return data;
  } catch (error) {
    if (error instanceof ApiError && error.status === CONFLICT_STATUS) await finishPurchase();
    throw error;
  }
}

function announceUpgrade({ subscription }: Entitlement): void {
  playHaptic('success');
  showToast({
    message: subscription?.isTrial ? 'Your free trial has started.' : 'Welcome to Heft Pro.',
  });
}

/** `onUpgrade` runs once the server has granted Pro. */
export function usePurchase(onUpgrade: () => void) {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const userId = useAppSelector(selectUserId);

  const purchase = useMutation({
    mutationFn: async (offerId: string) => {
      if (!userId) throw new Error('purchase requires a signed-in user.');
      const result = await billing.purchase(offerId, userId);
      if (result.status === 'refused') {
        showToast({ message: "The store declined the payment. You haven't been charged." });
      }
      return result.status === 'purchased'
        ? submitReceipt(billing, queryClient, result.receipt)
        : null;
    },
    onMutate: hideToast,
    onSuccess: (entitlement) => {
      if (entitlement?.plan === 'free') {
        showToast({ message: "The store hasn't confirmed your payment." });
      } else if (entitlement) {
        announceUpgrade(entitlement);
        onUpgrade();
      }
    },
    onError: (error) => {
      // After a transient failure `usePurchaseSync` retries, and the Paywall says so.
      if (!isTransientError(error)) showErrorToast(error);
    },
    onSettled: () => void queryClient.invalidateQueries(STORE_QUERIES),
  });

  return { buyOffer: purchase.mutate, isBuying: purchase.isPending };
}

/** Rejects only when a retry may succeed. */
async function submitLateReceipt(
  billing: BillingService,
  queryClient: QueryClient,
  receipt: string,
): Promise<void> {
  // A renewal is an unfinished transaction too, and needs no message.
  const wasPro = hasProPlan(queryClient);
  try {
    const entitlement = await submitReceipt(billing, queryClient, receipt);
    if (!wasPro && entitlement.plan === 'pro') announceUpgrade(entitlement);
  } catch (error) {
    if (isTransientError(error)) throw error;
    if (!wasPro) showErrorToast(error);
  }
}

/** Submits purchases that completed late, or whose submission failed, until each is confirmed. */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { data: receipts } = useUnfinishedReceipts();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(
    () => billing.addPurchaseListener(() => void queryClient.invalidateQueries(STORE_QUERIES)),
    [billing, queryClient],
  );

  useEffect(() => {
    if (!receipts?.length || !isOnline || !isForeground) return;
    return startRetrying(async (signal) => {
      for (const receipt of receipts) {
        if (signal.aborted) return;
        await submitLateReceipt(billing, queryClient, receipt);
      }
      await queryClient.invalidateQueries(STORE_QUERIES);
    });
  }, [receipts, isOnline, isForeground, billing, queryClient]);
}

/** `onUpgrade` runs when a restored receipt gives Pro. */
export function useRestore(onUpgrade?: () => void) {
  const { billing } = useServices();
  const queryClient = useQueryClient();

  const restoration = useMutation({
    mutationFn: async () => {
      const wasPro = hasProPlan(queryClient);
      const receipts = await billing.restore();
      // One receipt may be refused while another is valid.
      const results = await Promise.allSettled(
        receipts.map((receipt) => submitReceipt(billing, queryClient, receipt)),
      );
      const isPro = results.some(
        (result) => result.status === 'fulfilled' && result.value.plan === 'pro',
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure && !isPro) throw failure.reason;
      return { wasPro, isPro };
    },
    onMutate: hideToast,
    onSuccess: ({ wasPro, isPro }) => {
      if (wasPro) return showToast({ message: 'Heft Pro is already active on this account.' });
      if (!isPro) return showToast({ message: 'No active subscription to restore.' });
      showToast({ message: 'Heft Pro is restored.' });
      onUpgrade?.();
    },
    onError: (error): void =>
      showErrorToast(error, isTransientError(error) ? () => restoration.mutate() : undefined),
    onSettled: () => void queryClient.invalidateQueries(STORE_QUERIES),
  });

  return { restorePurchase: () => restoration.mutate(), isRestoring: restoration.isPending };
}
