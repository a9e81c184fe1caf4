import { View } from 'react-native';

import { useMe } from '@/hooks/me';
import { Badge, Button, Card, SectionQueryView, Skeleton, Text, TextButton } from '@/components/ui';
import {
  describeProStatus,
  useEntitlement,
  useOpenSubscriptionSettings,
  useRestore,
} from '@/features/paywall';
import { openPaywall } from '@/lib/navigation';
import { PRO_BOARD_LIMIT } from '@/lib/plan-limits';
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
      <Text tone="muted" className="mt-1">
        {isPro
          ? `Live strong reads and alerts on up to ${PRO_BOARD_LIMIT} markets.`
          : 'Five markets, with strong reads and alerts an hour after they post.'}
      </Text>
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
