import { Pressable, View } from 'react-native';

import type { PricedEvent } from '@/generated';
import { Card, LEAN_STYLES, LeanPill, MajorEventBadge, Text } from '@/components/ui';
import { formatSharePct } from '@/features/weigh-in/scale-text';
import { useTimeFormat } from '@/hooks/use-time-format';
import { openHeadline } from '@/lib/navigation';
import { formatCount, formatSignedPercent } from '@/lib/number-format';
import { capitalizeLabel } from '@/lib/text-format';

/** Only the leading event has a `sharePct`. */
type EventCardProps = { event: PricedEvent & { sharePct?: number | null }; symbol: string };

export function EventCard({ event, symbol }: EventCardProps) {
  const { formatRecentTime } = useTimeFormat();
  const facts = [
    event.changePct !== null && `Price ${formatSignedPercent(event.changePct)} since`,
    typeof event.sharePct === 'number' && `${formatSharePct(event.sharePct)} of the scale`,
    event.driverLabel && capitalizeLabel(event.driverLabel),
    event.reportCount > 1 && formatCount(event.reportCount, 'report'),
  ].filter((fact) => typeof fact === 'string');
  return (
    <Card isPadded={false} accentTone={LEAN_STYLES[event.direction].tone} className="mt-2">
      <Pressable
        testID="event-card"
        role="button"
        accessibilityHint="Opens the event"
        className="gap-1.5 px-4 py-3 active:bg-raised"
        onPress={() => openHeadline(event.headlineId, symbol)}
      >
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          {event.isMajor && <MajorEventBadge />}
          <LeanPill lean={event.direction} size="small" />
          <Text variant="secondary" isTabular className="ml-auto">
            {formatRecentTime(event.firstPublishedAt)}
          </Text>
        </View>
        <Text variant="callout" weight="semibold" numberOfLines={4}>
          {event.title}
        </Text>
        <View className="flex-row flex-wrap gap-x-1">
          {facts.map((fact, index) => (
            <Text key={fact} variant="secondary">
              {index < facts.length - 1 ? `${fact} ·` : fact}
            </Text>
          ))}
        </View>
      </Pressable>
    </Card>
  );
}
