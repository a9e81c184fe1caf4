import { FlashList } from '@shopify/flash-list';
import { millisecondsInHour } from 'date-fns/constants';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import type { CalendarItem, Impact } from '@/generated';
import {
  Button,
  ChipRow,
  EmptyState,
  ListCell,
  QueryView,
  RecycledCell,
  Screen,
  SectionLabel,
  Skeleton,
  SkeletonRows,
  StackHeader,
} from '@/components/ui';
import { EmptyBoardState, useBoard } from '@/features/board';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useServerNow } from '@/lib/server-clock';
import { useRefresh } from '@/lib/use-refresh';
import { layout } from '@/theme/tokens';

import { CalendarRow } from './calendar-row';
import { useCalendar } from './queries';

const IMPACT_OPTIONS = [
  // Holidays rank between medium and high impact.
  { value: 'holiday', label: 'High impact' },
  { value: 'medium', label: 'Medium and high' },
  { value: 'low', label: 'All' },
] as const;

export function CalendarScreen() {
  const symbol = useLocalSearchParams<{ symbol?: string }>().symbol?.toUpperCase() || undefined;
  const [impact, setImpact] = useState<Impact>('medium');
  const query = useCalendar(impact, symbol);
  const { timeZone } = useTimeFormat();
  const subtitle = `${symbol ?? 'Your markets'} · ${timeZone === 'ET' ? 'Eastern' : 'local'} time`;
  return (
    <Screen isScrollable={false} header={<StackHeader title="Calendar" subtitle={subtitle} />}>
      {query.data?.hasSource !== false && (
        <ChipRow label="Impact" options={IMPACT_OPTIONS} value={impact} onChange={setImpact} />
      )}
      <QueryView query={query} skeleton={<CalendarSkeleton />}>
        {({ hasSource, items }) =>
          items.length > 0 ? (
            // A new key opens another filter's list at the present.
            <CalendarList key={impact} items={items} onRefresh={query.refetch} />
          ) : (
            <EmptyCalendar
              hasSource={hasSource}
              symbol={symbol}
              onShowAll={impact === 'low' ? undefined : () => setImpact('low')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

type CalendarListProps = { items: CalendarItem[]; onRefresh: () => Promise<unknown> };

/** Oldest first, opened an hour before the present, so that earlier entries are a scroll upward. */
function CalendarList({ items, onRefresh }: CalendarListProps) {
  const refreshProps = useRefresh(onRefresh);
  const { formatDate, formatDayLabel } = useTimeFormat();
  const now = useServerNow();
  const [startTime] = useState(now - millisecondsInHour);
  const isEarlier = (item: CalendarItem) => Date.parse(item.scheduledAt) < startTime;
  const [initialIndex] = useState(() => {
    const index = items.findIndex((item) => !isEarlier(item));
    return index === -1 ? items.length - 1 : index;
  });
  const formatSection = (item: CalendarItem) =>
    isEarlier(item) && formatDate(item.scheduledAt) === formatDate(now)
      ? 'Earlier today'
      : formatDayLabel(item.scheduledAt);
  const isSameSection = (item: CalendarItem, other: CalendarItem | undefined) =>
    other !== undefined && formatSection(item) === formatSection(other);
  return (
    <FlashList
      CellRendererComponent={RecycledCell}
      data={items}
      keyExtractor={({ id }) => id}
      initialScrollIndex={initialIndex}
      renderItem={({ item, index }) => {
        const isFirst = !isSameSection(item, items[index - 1]);
        return (
          <>
            {isFirst && <SectionLabel>{formatSection(item)}</SectionLabel>}
            <ListCell isFirst={isFirst} isLast={!isSameSection(item, items[index + 1])}>
              <CalendarRow item={item} />
            </ListCell>
          </>
        );
      }}
      refreshControl={<RefreshControl {...refreshProps} />}
      showsVerticalScrollIndicator={false}
      tabIndex={0}
      contentContainerStyle={{ paddingBottom: layout.gutter }}
    />
  );
}

type EmptyCalendarProps = { hasSource: boolean; symbol?: string; onShowAll?: () => void };

function EmptyCalendar({ hasSource, symbol, onShowAll }: EmptyCalendarProps) {
  const isBoardEmpty = useBoard().data?.entries.length === 0;
  if (!hasSource) {
    return (
      <EmptyState
        icon="clock"
        title="No calendar here"
        message="Heft has no release schedule to show. Major events still reach you as they happen."
      />
    );
  }
  if (isBoardEmpty && !symbol) {
    return <EmptyBoardState message="Pin a market to see the releases that move it." />;
  }
  return (
    <EmptyState
      icon="clock"
      title="Nothing scheduled"
      message={`No release is listed for ${symbol ?? 'your markets'} yet.`}
    >
      {onShowAll && <Button variant="secondary" label="Show minor releases" onPress={onShowAll} />}
    </EmptyState>
  );
}

function CalendarSkeleton() {
  return (
    <>
      <Skeleton className="mx-1 mb-2 mt-4 h-3 w-32" />
      <SkeletonRows rowCount={7} />
    </>
  );
}
