import { router } from 'expo-router';
import { View } from 'react-native';

import type { VisibleRead } from '@/generated';
import { LeanLabel, ListCard, ListRow, Row, SectionLabel, Text } from '@/components/ui';
import { openHeadline } from '@/lib/navigation';
import { useTimeFormat } from '@/hooks/use-time-format';

import { useBoardEntry } from './queries';

type StoriesSectionProps = { stories: VisibleRead[]; symbol: string };

export function StoriesSection({ stories, symbol }: StoriesSectionProps) {
  const { formatRecentTime } = useTimeFormat();
  const isOnActiveBoard = useBoardEntry(symbol).entry?.status === 'active';
  if (stories.length === 0) return null;
  return (
    <>
      <SectionLabel>Latest stories</SectionLabel>
      <ListCard>
        {stories.map((story) => (
          <Row key={story.id} onPress={() => openHeadline(story.headlineId, symbol)}>
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <LeanLabel lean={story.direction} strength={story.strength} size="compact" />
                <Text variant="secondary" isTabular>
                  {formatRecentTime(story.postedAt)}
                </Text>
              </View>
              <Text numberOfLines={3}>{story.title}</Text>
            </View>
          </Row>
        ))}
        {isOnActiveBoard && (
          <ListRow
            title="See all in Timeline"
            tone="accent"
            onPress={() => router.dismissTo({ pathname: '/timeline', params: { symbol } })}
          />
        )}
      </ListCard>
    </>
  );
}
