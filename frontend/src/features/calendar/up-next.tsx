import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import type { CalendarItem } from '@/generated';
import { Icon, ListCard, Row, SectionLabel, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useServerNow } from '@/lib/server-clock';

import {
  formatCountdown,
  formatExpectation,
  formatOtherWeekday,
  isUpcoming,
} from './calendar-text';
import { useNextReleases, useRefetchOnBoardChange } from './queries';

/** The board's next high-impact release, which opens the Calendar. Absent without a calendar. */
export function UpNextStrip() {
  const { data: calendar, refetch } = useNextReleases();
  const now = useServerNow();
  const timeFormat = useTimeFormat();
  useRefetchOnBoardChange(refetch);
  if (!calendar?.hasSource) return null;

  // A cached response may start with releases that have since happened.
  const item = calendar.items.find((candidate) => isUpcoming(candidate, now));
  const countdown = item && formatCountdown(item.scheduledAt, now);
  const weekday = item && formatOtherWeekday(item.scheduledAt, now, timeFormat);
  const time = item && [weekday, timeFormat.formatTime(item.scheduledAt)].filter(Boolean).join(' ');
  const title = item?.label ?? 'Calendar';
  const detail = item ? [time, countdown].filter(Boolean).join(' · ') : 'No key release coming up';
  return (
    <Pressable
      role="button"
      aria-label={item ? `Calendar. Up next: ${title}, ${detail}` : `${title}. ${detail}`}
      className="mt-2.5 min-h-11 flex-row items-center gap-2 rounded-card border border-border bg-surface px-3.5 py-2 active:bg-raised"
      onPress={() => router.push('/calendar')}
    >
      <Icon name="clock" size={18} tone={countdown ? 'warning' : 'muted'} />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
        <Text weight="semibold" numberOfLines={1} className="shrink">
          {title}
        </Text>
        <Text tone="muted">{detail}</Text>
      </View>
      <Icon name="next" size={16} tone="muted" />
    </Pressable>
  );
}

/** A market's next high-impact releases. Absent without a calendar, or when there are none. */
export function UpNextSection({ symbol }: { symbol: string }) {
  const now = useServerNow();
  const items = useNextReleases(symbol).data?.items.filter((item) => isUpcoming(item, now));
  if (!items?.length) return null;
  return (
    <>
      <SectionLabel>Up next</SectionLabel>
      <ListCard>
        {items.map((item) => (
          <UpNextRow key={item.id} item={item} symbol={symbol} now={now} />
        ))}
      </ListCard>
    </>
  );
}

type UpNextRowProps = { item: CalendarItem; symbol?: string; now: number };

export function UpNextRow({ item, symbol, now }: UpNextRowProps) {
  const timeFormat = useTimeFormat();
  const weekday = formatOtherWeekday(item.scheduledAt, now, timeFormat);
  const expectation = formatExpectation(item);
  return (
    <Row onPress={() => router.push({ pathname: '/calendar', params: { symbol } })}>
      <View className="min-w-9">
        {weekday && <Text variant="secondary">{weekday}</Text>}
        <Text variant="secondary" isTabular>
          {timeFormat.formatClock(item.scheduledAt)}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="semibold" className="shrink">
          {item.label}
        </Text>
        {expectation !== '' && <Text variant="secondary">{expectation}</Text>}
      </View>
    </Row>
  );
}
