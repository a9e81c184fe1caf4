import { View } from 'react-native';

import { useMe } from '@/hooks/me';
import { Badge, Button, Card, SectionQueryView, Skeleton, Text, TextButton } from '@/components/ui';
import {
  describePlan,
  describeProStatus,
  useEntitlement,
  useOpenSubscriptionSettings,
  useRestore,
} from '@/features/paywall';
import { openPaywall } from '@/lib/navigation';
import { usePlans } from '@/hooks/plans';
import { useTimeFormat } from '@/hooks/use-time-format';

export function PlanSection() {
  return (
    <SectionQueryView query={useMe()} skeleton={<Skeleton className="mt-1 h-48" />}>
      {(user) => <PlanCard isPro={user.plan === 'pro'} />}
    </SectionQueryView>
  );
}

function PlanCard({ isPro }: { isPro: boolean }) {
  const { data: entitlement } = useEntitlement();
  const { data: plans } = usePlans();
  const timeFormat = useTimeFormat();
  const { restorePurchase, isRestoring } = useRestore();
  const openSubscriptionSettings = useOpenSubscriptionSettings();
  const subscription = isPro ? entitlement?.subscription : null;

  return (
    <Card accentTone="pro" className="mt-1 pb-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text role="heading" variant="heading">
          {isPro ? 'Heft Pro' : 'Free plan'}
        </Text>
        {subscription?.isTrial && <Badge tone="pro" label="Trial" />}
      </View>
      {plans && (
        <Text tone="muted" className="mt-1">
          {describePlan(isPro ? plans.pro : plans.free)}
        </Text>
      )}
      {isPro && entitlement?.plan === 'pro' && (
        <Text className="mt-1">{describeProStatus(entitlement, timeFormat)}</Text>
      )}
      {!isPro && (
        <Button variant="pro" label="Upgrade to Pro" className="mt-3" onPress={openPaywall} />
      )}
      {subscription && (
        <Button
          variant="secondary"
          label="Manage subscription"
          className="mt-3"
          onPress={openSubscriptionSettings}
        />
      )}
      <TextButton
        label={isRestoring ? 'Restoring…' : 'Restore purchase'}
        isDisabled={isRestoring}
        className={isPro && !subscription ? 'self-start' : undefined}
        onPress={restorePurchase}
      />
    </Card>
  );
}
