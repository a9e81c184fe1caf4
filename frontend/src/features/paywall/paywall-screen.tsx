import { View } from 'react-native';

import { useIsPro } from '@/api/me';
import { Badge, Banner, Screen, StackHeader, Text } from '@/components/ui';

import { BenefitsTable } from './benefits-table';
import { PurchasePanel } from './purchase-panel';
import { useHasStoreSubscription } from './queries';

export function PaywallScreen() {
  const isPro = useIsPro();
  const hasStoreSubscription = useHasStoreSubscription();
  return (
    <Screen header={<StackHeader isModal />} footer={<PurchasePanel />}>
      <View className="items-start px-1 pb-5 pt-1.5">
        <Badge tone="pro" label="Heft Pro" />
        <Text role="heading" variant="title" className="mt-2">
          {'See strong reads\nthe moment they post'}
        </Text>
      </View>
      {hasStoreSubscription && !isPro && (
        <Banner
          icon="info"
          title="Your store account has a subscription"
          message="Restore your purchase to use it here without paying again."
          className="mb-3"
        />
      )}
      <BenefitsTable />
    </Screen>
  );
}
