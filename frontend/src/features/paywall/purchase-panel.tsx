import { useNavigation } from 'expo-router';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { Entitlement } from '@/generated';
import {
  Banner,
  Button,
  ErrorBanner,
  Skeleton,
  SkeletonGroup,
  Text,
  TextButton,
} from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { useServerNow } from '@/lib/server-clock';
import { useTimeFormat } from '@/hooks/use-time-format';
import type { Offer } from '@/services/billing-service';

import { describeOffer, describeProStatus, selectOffer } from './plan-text';
import { usePurchase, useRestore } from './purchases';
import { useEntitlement, useOffers, useStoreEntitlement, useUnfinishedReceipts } from './queries';

/** Replaces the offer when there is nothing left to buy. */
function PurchaseStatus(bannerProps: ComponentProps<typeof Banner>) {
  return (
    <View className="gap-3">
      <Banner icon="clock" tone="pro" {...bannerProps} />
      <Button variant="secondary" label="Done" onPress={goBack} />
    </View>
  );
}

function ProStatus({ entitlement }: { entitlement: Entitlement }) {
  const status = describeProStatus(entitlement, useTimeFormat());
  return <PurchaseStatus icon="check" title="You have Heft Pro" message={status} />;
}

type OfferActionProps = {
  offer: Offer;
  isTrialUsed: boolean;
  isBuying: boolean;
  isDisabled: boolean;
  onBuy: () => void;
};

function OfferAction({ offer, isTrialUsed, isBuying, isDisabled, onBuy }: OfferActionProps) {
  const { actionLabel, terms } = describeOffer(offer, useTimeFormat(), useServerNow());
  return (
    <>
      <Button
        variant="pro"
        label={actionLabel}
        isLoading={isBuying}
        isDisabled={isDisabled}
        onPress={onBuy}
      />
      <View className="mt-3">
        <Text variant="secondary" className="text-center">
          {isTrialUsed ? `You've had your free trial. ${terms}` : terms}
        </Text>
        <Text variant="secondary" className="text-center">
          Renews until you cancel in your store account.
        </Text>
      </View>
    </>
  );
}

function OfferSkeleton() {
  return (
    <SkeletonGroup>
      <View className="items-center gap-2 pb-11">
        <Skeleton className="mb-1.5 h-[50px] w-full" />
        <Skeleton className="h-3 w-52" />
        <Skeleton className="h-3 w-64" />
      </View>
    </SkeletonGroup>
  );
}

export function PurchasePanel() {
  const entitlementQuery = useEntitlement();
  const offersQuery = useOffers();
  const navigation = useNavigation();
  // The server can respond after the user has closed the Paywall.
  const closePaywall = () => navigation.isFocused() && goBack();
  const { buyOffer, isBuying } = usePurchase(closePaywall);
  const { restorePurchase, isRestoring } = useRestore(closePaywall);
  const { data: entitlement } = entitlementQuery;
  const { data: offers } = offersQuery;
  const { data: storeEntitlement } = useStoreEntitlement();
  const hasUnfinishedPurchase = Boolean(useUnfinishedReceipts().data?.length);

  if (entitlement?.plan === 'pro') return <ProStatus entitlement={entitlement} />;
  if (storeEntitlement?.isActive && hasUnfinishedPurchase && !isBuying) {
    return (
      <PurchaseStatus
        title="Your purchase went through"
        message="Pro turns on by itself as soon as Heft can confirm it. There's no need to buy again."
      />
    );
  }
  if (storeEntitlement?.hasPendingPurchase) {
    return (
      <PurchaseStatus
        title="Your purchase is pending"
        message="The store is waiting for approval or payment. Pro turns on by itself once it completes."
      />
    );
  }
  if (entitlementQuery.isPaused || offersQuery.isPaused) {
    return (
      <Banner
        icon="offline"
        tone="warning"
        title="You're offline"
        message="Reconnect to see the price and subscribe."
      />
    );
  }
  if (!entitlement || !offers) {
    const failedQuery = [entitlementQuery, offersQuery].find((query) => query.isError);
    if (!failedQuery) return <OfferSkeleton />;
    return (
      <ErrorBanner
        title="The price didn't load"
        error={failedQuery.error}
        onRetry={() => failedQuery.refetch()}
      />
    );
  }

  const offer = selectOffer(offers, entitlement);
  return (
    <>
      {offer ? (
        <OfferAction
          offer={offer}
          isTrialUsed={!entitlement.isTrialAvailable}
          isBuying={isBuying}
          isDisabled={isRestoring}
          onBuy={() => buyOffer(offer.id)}
        />
      ) : (
        <Banner
          icon="info"
          title="Buying isn't available right now"
          message="Everything on the Free plan keeps working."
        />
      )}
      <TextButton
        label={isRestoring ? 'Restoring…' : 'Restore purchase'}
        isDisabled={isBuying || isRestoring}
        onPress={restorePurchase}
      />
    </>
  );
}
