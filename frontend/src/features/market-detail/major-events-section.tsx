import { View } from 'react-native';

import type { MarketEvent } from '@/generated';
import { LeanLabel, ListCard, Row, SectionLabel, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { openHeadline } from '@/lib/navigation';

type MajorEventsSectionProps = { events: MarketEvent[]; symbol: string };

export function MajorEventsSection({ events, symbol }: MajorEventsSectionProps) {
  const { formatRecentTime } = useTimeFormat();
  if (events.length === 0) return null;
  return (
    <>
      <SectionLabel>Major events</SectionLabel>
      <ListCard>
        {events.map((event) => (
          <Row key={event.id} onPress={() => openHeadline(event.headlineId, symbol)}>
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <LeanLabel lean={event.direction} size="compact" />
                <Text variant="secondary" isTabular>
                  {formatRecentTime(event.firstPublishedAt)}
                </Text>
              </View>
              <Text numberOfLines={2}>{event.title}</Text>
            </View>
          </Row>
        ))}
      </ListCard>
    </>
  );
}
