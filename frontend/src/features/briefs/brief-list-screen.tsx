import { router } from 'expo-router';
import { View } from 'react-native';

import type { BriefListItem } from '@/generated';
import {
  Badge,
  DayList,
  EmptyState,
  getSignTone,
  Icon,
  MajorEventBadge,
  QueryView,
  Row,
  Screen,
  Skeleton,
  SkeletonRows,
  StackHeader,
  Text,
} from '@/components/ui';
import { MarketChips } from '@/features/events';
import { formatPoints } from '@/features/focus/chart-text';
import { useTimeFormat } from '@/hooks/use-time-format';

import { formatPeriod } from './period-text';
import { ProGate } from './pro-gate';
import { useBriefList } from './queries';

export function BriefListScreen() {
  return (
    <ProGate>
      <BriefList />
    </ProGate>
  );
}

function BriefList() {
  const { query, paging } = useBriefList();
  const { formatTime } = useTimeFormat();
  const nextBriefAt = query.data?.pages[0].nextBriefAt;
  const subtitle = `Every 4 hours${nextBriefAt ? ` · next at ${formatTime(nextBriefAt)}` : ''}`;
  return (
    <Screen isScrollable={false} header={<StackHeader title="Market Briefs" subtitle={subtitle} />}>
      <QueryView query={query} skeleton={<BriefListSkeleton />}>
        {({ pages }) => (
          <DayList
            items={pages.flatMap((page) => page.items)}
            itemName="briefs"
            getTime={(brief) => brief.startsAt}
            renderRow={(brief) => <BriefRow brief={brief} />}
            paging={paging}
            onRefresh={query.refetch}
            endMessage="Briefs are kept for 30 days."
            ListEmptyComponent={
              <EmptyState
                icon="brief"
                tone="pro"
                title="No briefs yet"
                message={`The first one posts at ${formatTime(pages[0].nextBriefAt)}.`}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function BriefRow({ brief }: { brief: BriefListItem }) {
  const timeFormat = useTimeFormat();
  return (
    <Row onPress={() => router.push(`/briefs/${brief.id}`)}>
      <View className="flex-1 gap-0.5 py-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="secondary" isTabular>
            {formatPeriod(brief, timeFormat)}
          </Text>
          {brief.leadEvent?.isMajor && <MajorEventBadge />}
        </View>
        <Text variant="callout" weight="semibold" numberOfLines={4}>
          {brief.title}
        </Text>
        <Text variant="secondary">{brief.summary}</Text>
        {brief.leadEvent && <MarketChips markets={brief.leadEvent.markets} />}
        {!brief.leadEvent && brief.movers.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {brief.movers.map(({ symbol, netChange }) => (
              <Badge
                key={symbol}
                label={`${symbol} ${formatPoints(netChange)}`}
                tone={getSignTone(netChange)}
              />
            ))}
          </View>
        )}
      </View>
      <Icon name="next" size={18} tone="muted" />
    </Row>
  );
}

function BriefListSkeleton() {
  return (
    <>
      <Skeleton className="mx-1 mb-2 mt-4 h-3 w-28" />
      <SkeletonRows rowCount={6} />
    </>
  );
}
