import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DayList, DISCLAIMER, Icon, Text } from '@/components/ui';
import { formatCount } from '@/lib/number-format';

import { getPostedTime, type TimelineRead } from './live-reads';
import type { useTimeline } from './queries';
import { TimelineRow } from './timeline-row';

/** Within this scroll offset the list is at its top, where an arrival slides into view. */
const TOP_OFFSET = 24;

/** A row is recycled for a read with the same layout, which only changes its text. */
function getRowType(read: TimelineRead): string {
  if (read.isLocked) return 'locked';
  return read.supersededAt ? 'superseded' : read.kind;
}

type TimelineListProps = { timeline: ReturnType<typeof useTimeline>; empty: ReactElement };

export function TimelineList({ timeline, empty }: TimelineListProps) {
  const { query, reads, results, paging } = timeline;
  const listRef = useRef<FlashListRef<TimelineRead>>(null);
  const isMotionReduced = useReducedMotion();
  // The newest read when the user scrolled away from the top; null at the top.
  const [lastSeenId, setLastSeenId] = useState<string | null>(null);
  const unseenCount = lastSeenId ? reads.findIndex(({ id }) => id === lastSeenId) : 0;

  const trackScrollOffset = (offset: number) =>
    setLastSeenId((current) => (offset <= TOP_OFFSET ? null : (current ?? reads[0]?.id ?? null)));

  return (
    <View className="flex-1">
      <DayList
        ref={listRef}
        testID="timeline-list"
        items={reads}
        getTime={getPostedTime}
        getItemType={getRowType}
        renderRow={(read) => <TimelineRow read={read} result={results.get(read.id)} />}
        paging={paging}
        onRefresh={query.refetch}
        endMessage={`No older reads. ${DISCLAIMER}`}
        maintainVisibleContentPosition={{ disabled: lastSeenId === null }}
        onScroll={({ nativeEvent }) => trackScrollOffset(nativeEvent.contentOffset.y)}
        ListEmptyComponent={empty}
      />
      {unseenCount > 0 && (
        <Pressable
          role="button"
          className="absolute top-1 min-h-11 flex-row items-center gap-1.5 self-center rounded-full bg-accent px-4 active:opacity-70"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced })}
        >
          <Icon name="up" size={16} tone="on-accent" />
          <Text variant="compact" tone="on-accent">
            {formatCount(unseenCount, 'new read')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
