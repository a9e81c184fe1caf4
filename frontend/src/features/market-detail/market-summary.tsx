import { View } from 'react-native';

import type { MarketRow } from '@/generated';
import { Badge, Text } from '@/components/ui';
import { findNewsGap, getDayTone, MarketLeanPill } from '@/features/board';
import { useTimeFormat } from '@/hooks/use-time-format';
import { formatCount, formatNumber, formatSigned, formatSignedPercent } from '@/lib/number-format';

export function MarketSummary({ market }: { market: MarketRow }) {
  return (
    <View className="gap-0.5 px-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {market.price === null ? (
          <Text variant="headline" tone="muted">
            No price yet
          </Text>
        ) : (
          <Text variant="price" isTabular>
            {formatNumber(market.price, market.pricePrecision)}
          </Text>
        )}
        <MarketLeanPill market={market} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <DayChange market={market} />
        <Text variant="secondary">{describeWeight(market)}</Text>
      </View>
      <StatusBadges market={market} />
    </View>
  );
}

function describeWeight(market: MarketRow): string {
  const { headlineCount, netWeight } = market;
  if (headlineCount === 0) return findNewsGap(market)?.message ?? 'No headlines in 24 hours';
  return `Net ${formatSigned(netWeight)} · ${formatCount(headlineCount, 'headline')}`;
}

function DayChange({ market }: { market: MarketRow }) {
  const { formatRecentTime } = useTimeFormat();
  const { dayChangePct, priceQuotedAt } = market;
  if (priceQuotedAt === null) return <View />;
  return (
    <Text variant="secondary">
      {dayChangePct !== null && (
        <Text variant="secondary" weight="semibold" tone={getDayTone(market)} isTabular>
          {formatSignedPercent(dayChangePct)}
        </Text>
      )}
      {dayChangePct === null ? 'As of ' : ' on the day · '}
      {formatRecentTime(priceQuotedAt).replace('Yesterday', 'yesterday')}
    </Text>
  );
}

function StatusBadges({ market }: { market: MarketRow }) {
  const { formatWeekdayTime } = useTimeFormat();
  const opensAt = market.isPaused ? null : market.opensAt;
  if (!market.isThin && !market.isPriceStale && !opensAt) return null;
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {market.isThin && <Badge label="Rests on little news" tone="warning" />}
      {market.isPriceStale && <Badge label="Price delayed" tone="warning" />}
      {opensAt && <Badge label={`Closed · opens ${formatWeekdayTime(opensAt)}`} />}
    </View>
  );
}
