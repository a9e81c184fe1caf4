import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { TimelineKind } from '@/generated';
import { useIsPro } from '@/hooks/me';
import { useMarketSubscription } from '@/api/socket';
import {
  Button,
  EmptyState,
  LastUpdatedBanner,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  TabHeader,
} from '@/components/ui';
import { listActiveEntries, useBoard } from '@/features/board';

import type { TimelineFilter } from './live-reads';
import { useTimeline } from './queries';
import { TimelineFilters } from './timeline-filters';
import { TimelineList } from './timeline-list';

export function TimelineScreen() {
  // The market is a route parameter, so that other screens can link to one market's reads.
  const symbol = useLocalSearchParams<{ symbol?: string }>().symbol?.toUpperCase() || undefined;
  const [kind, setKind] = useState<TimelineKind>();
  const board = useBoard().data;
  const isPro = useIsPro();
  const markets = listActiveEntries(board?.entries ?? []);
  const filter = { kind, symbol };
  const changeFilter = (newFilter: TimelineFilter) => {
    setKind(newFilter.kind);
    router.setParams({ symbol: newFilter.symbol });
  };

  return (
    <Screen header={<TabHeader title="Timeline" />} isScrollable={false}>
      <TimelineFilters filter={filter} markets={markets} onChange={changeFilter} />
      {/* A new key resets the scroll position, and drops the reads that arrived on another plan. */}
      <TimelineContent
        key={[kind, symbol, isPro].join()}
        filter={filter}
        symbols={symbol ? [symbol] : markets.map((market) => market.symbol)}
        isBoardEmpty={board?.entries.length === 0}
        onClearFilter={() => changeFilter({})}
      />
    </Screen>
  );
}

type EmptyTimelineProps = {
  filter: TimelineFilter;
  isBoardEmpty: boolean;
  onClearFilter: () => void;
};

function TimelineContent({ symbols, ...props }: EmptyTimelineProps & { symbols: string[] }) {
  const timeline = useTimeline(props.filter, symbols);
  useMarketSubscription(...symbols);
  const skeleton = (
    <>
      <Skeleton className="mx-1 mb-2 mt-4 h-3 w-32" />
      <SkeletonRows rowCount={7} />
    </>
  );
  return (
    <>
      {timeline.reads.length > 0 && <LastUpdatedBanner query={timeline.query} className="mt-1" />}
      <TimelineList
        timeline={timeline}
        empty={
          <QueryView query={timeline.query} skeleton={skeleton}>
            {() => <EmptyTimeline {...props} />}
          </QueryView>
        }
      />
    </>
  );
}

function EmptyTimeline({ filter, isBoardEmpty, onClearFilter }: EmptyTimelineProps) {
  if (isBoardEmpty && !filter.symbol) {
    return (
      <EmptyState
        icon="pin"
        title="No markets to follow yet"
        message="Pin a market, and its reads will appear here as they post."
      >
        <Button icon="add" label="Add market" onPress={() => router.push('/search')} />
      </EmptyState>
    );
  }
  if (filter.kind ?? filter.symbol) {
    return (
      <EmptyState icon="search" title="No reads match" message="Try another kind or market.">
        <Button variant="secondary" label="Show all reads" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="clock"
      title="No reads yet"
      message="When news weighs on one of your markets, the read appears here at once."
    />
  );
}
