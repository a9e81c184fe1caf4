import { View } from 'react-native';

import type { MarketRow } from '@/generated';
import { Badge, LeanLabel, Text } from '@/components/ui';
import { isLeanUnknown } from '@/features/board/row-presenter';
import { formatCount, formatNumber, formatSigned } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';

export function MarketSummary({ market }: { market: MarketRow }) {
  return (
    <View className="mt-1 gap-2 px-1">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View>
          {isLeanUnknown(market) ? (
            <Text variant="title" tone="muted">
              No lean
            </Text>
          ) : (
            <LeanLabel
              lean={market.lean}
              size="title"
              tone={market.isPaused ? 'muted' : undefined}
            />
          )}
          <Text variant="secondary">{describeWeight(market)}</Text>
        </View>
        <Price market={market} />
      </View>
      <StatusBadges market={market} />
    </View>
  );
}

function describeWeight({ headlineCount, netWeight }: MarketRow): string {
  if (headlineCount === 0) return 'No headlines in 24 hours';
  return `Net ${formatSigned(netWeight)} · ${formatCount(headlineCount, 'headline')}`;
}

function Price({ market: { price, pricePrecision, priceQuotedAt } }: { market: MarketRow }) {
  const { formatRecentTime } = useTimeFormat();
  if (price === null || priceQuotedAt === null)
    return <Text variant="secondary">No price yet</Text>;
  return (
    <View className="ml-auto items-end">
      <Text variant="heading" isTabular>
        {formatNumber(price, pricePrecision)}
      </Text>
      <Text variant="secondary">
        as of {formatRecentTime(priceQuotedAt).replace('Yesterday', 'yesterday')}
      </Text>
    </View>
  );
}

function StatusBadges({ market }: { market: MarketRow }) {
  const { formatWeekdayTime } = useTimeFormat();
  const opensAt = market.isPaused ? null : market.opensAt;
  if (!market.isThin && !market.isPriceStale && !opensAt) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {market.isThin && <Badge label="Rests on little news" tone="warning" />}
      {market.isPriceStale && <Badge label="Price delayed" tone="warning" />}
      {opensAt && <Badge label={`Closed · opens ${formatWeekdayTime(opensAt)}`} />}
    </View>
  );
}
