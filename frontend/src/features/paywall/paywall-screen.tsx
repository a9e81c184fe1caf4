import { useWindowDimensions, View } from 'react-native';

import { useIsPro } from '@/hooks/me';
import { Badge, Banner, Screen, StackHeader, Text, ToastClearance } from '@/components/ui';
import { LegalLinks } from '@/features/legal/legal-links';
import { useIsLargeText } from '@/lib/use-is-large-text';

import { BenefitsTable } from './benefits-table';
import { PurchasePanel } from './purchase-panel';
import { useStoreEntitlement, useUnfinishedReceipts } from './queries';

/** The title's second line needs this width at the `title` size. */
const MIN_TITLE_SCREEN_WIDTH = 360;

export function PaywallScreen() {
  const { width } = useWindowDimensions();
  // With large text, a fixed panel would leave no room for the table.
  const isPanelFixed = !useIsLargeText();
  const isPro = useIsPro();
  const hasStoreSubscription = useStoreEntitlement().data?.isActive;
  const hasUnfinishedPurchase = Boolean(useUnfinishedReceipts().data?.length);
  return (
    <Screen
      header={<StackHeader isModal />}
      footer={
        isPanelFixed && (
          <ToastClearance>
            <PurchasePanel />
            <LegalLinks />
          </ToastClearance>
        )
      }
    >
      <View className="items-start px-1 pb-5 pt-1.5">
        <Badge tone="pro" label="Heft Pro" />
        <Text
          role="heading"
          variant={width < MIN_TITLE_SCREEN_WIDTH ? 'headline' : 'title'}
          className="mt-2"
        >
          {'See strong reads\nthe moment they post'}
        </Text>
      </View>
      {hasStoreSubscription && !hasUnfinishedPurchase && !isPro && (
        <Banner
          icon="info"
          title="Your store account has a subscription"
          message="It works with one Heft account. If you bought it for this one, choose Restore purchase."
          className="mb-3"
        />
      )}
      <BenefitsTable />
      {!isPanelFixed && (
        <View className="mt-4">
          <PurchasePanel />
          <LegalLinks />
        </View>
      )}
    </Screen>
  );
}
