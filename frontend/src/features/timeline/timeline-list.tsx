import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MarketRow } from '@/generated';
import { DayList, DISCLAIMER, Icon, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { formatCount } from '@/lib/number-format';

import { foldEntries, type FoldEntry, type TimelineEntry } from './entries';
import { EventRow } from './event-row';
import type { useTimeline } from './queries';
import { FoldRow, LockedRow, ReadRow } from './read-rows';

/** Within this scroll offset the list is at its top, where an arrival slides into view. */
const TOP_OFFSET = 24;

/** A row is recycled for an entry with the same layout, which only changes its text. */
function getRowType(entry: TimelineEntry): string {
  return entry.type === 'event' && entry.strongReads.length > 0 ? 'event-with-reads' : entry.type;
}

type TimelineListProps = {
  timeline: ReturnType<typeof useTimeline>;
  /** The Board's live rows, by symbol. */
  markets: ReadonlyMap<string, MarketRow>;
  canFold: boolean;
  empty: ReactElement;
};

export function TimelineList({ timeline, markets, canFold, empty }: TimelineListProps) {
  const { query, entries, results, paging } = timeline;
  const { timeZone } = useTimeFormat();
  const [openReadIds, setOpenReadIds] = useState<ReadonlySet<string>>(new Set());
  const rows = useMemo(
    () => (canFold ? foldEntries(entries, openReadIds, timeZone) : entries),
    [canFold, entries, openReadIds, timeZone],
  );
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const isMotionReduced = useReducedMotion();
  // The newest entry when the user scrolled away from the top; null at the top.
  const [lastSeenId, setLastSeenId] = useState<string | null>(null);
  const unseenCount = lastSeenId ? entries.findIndex(({ id }) => id === lastSeenId) : 0;

  const trackScrollOffset = (offset: number) =>
    setLastSeenId((current) => (offset <= TOP_OFFSET ? null : (current ?? entries[0]?.id ?? null)));

  const toggleFold = ({ reads, isOpen }: FoldEntry) => {
    const readIds = new Set(openReadIds);
    reads.forEach(({ id }) => (isOpen ? readIds.delete(id) : readIds.add(id)));
    setOpenReadIds(readIds);
  };

  const renderRow = (entry: TimelineEntry) => {
    switch (entry.type) {
      case 'event':
        return <EventRow entry={entry} results={results} markets={markets} />;
      case 'read':
        return (
          <ReadRow
            read={entry.read}
            result={results.get(entry.id)}
            market={markets.get(entry.read.symbol)}
          />
        );
      case 'locked':
        return <LockedRow entry={entry} />;
      case 'fold':
        return <FoldRow entry={entry} onToggle={() => toggleFold(entry)} />;
    }
  };

  return (
    <View className="flex-1">
      <DayList
        ref={listRef}
        testID="timeline-list"
        items={rows}
        getTime={({ time }) => time}
        getItemType={getRowType}
        renderRow={renderRow}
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
