import { router, useLocalSearchParams } from 'expo-router';

import type { MarketRow } from '@/generated';
import { useIsPro } from '@/hooks/me';
import { getErrorCode } from '@/api/api-error';
import {
  Button,
  EmptyState,
  LastUpdatedBanner,
  QueryView,
  Screen,
  TabHeader,
} from '@/components/ui';
import { EmptyBoardState, listActiveEntries, useBoard } from '@/features/board';
import { EventSkeleton } from '@/features/events';

import type { TimelineFilter } from './live-reads';
import { useTimeline } from './queries';
import { parseKind, TimelineFilters } from './timeline-filters';
import { TimelineList } from './timeline-list';

export function TimelineScreen() {
  // The filter is in the route, so that a link to one market's reads replaces all of it.
  const params = useLocalSearchParams<{ symbol?: string; kind?: string }>();
  const symbol = params.symbol?.toUpperCase() || undefined;
  const kind = parseKind(params.kind);
  const board = useBoard().data;
  const isPro = useIsPro();
  const markets = listActiveEntries(board?.entries ?? []);
  const filter = { kind, symbol };
  const changeFilter = (newFilter: TimelineFilter) =>
    router.setParams({ symbol: newFilter.symbol, kind: newFilter.kind });

  return (
    <Screen header={<TabHeader title="Timeline" />} isScrollable={false}>
      <TimelineFilters filter={filter} markets={markets} onChange={changeFilter} />
      {/* A new key resets the scroll position, and drops the reads that arrived on another plan. */}
      <TimelineContent
        key={[kind, symbol, isPro].join()}
        filter={filter}
        markets={markets}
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

function TimelineContent({ markets, ...props }: EmptyTimelineProps & { markets: MarketRow[] }) {
  const timeline = useTimeline(props.filter);
  if (getErrorCode(timeline.query.error) === 'market_not_covered') {
    return (
      <EmptyState
        icon="search"
        title="Not covered yet"
        message={`Heft doesn't follow ${props.filter.symbol}.`}
      >
        <Button variant="secondary" label="Show all reads" onPress={props.onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <>
      {timeline.entries.length > 0 && <LastUpdatedBanner query={timeline.query} className="mt-1" />}
      <TimelineList
        timeline={timeline}
        markets={new Map(markets.map((market) => [market.symbol, market]))}
        canFold={props.filter.kind !== 'superseded'}
        empty={
          <QueryView query={timeline.query} skeleton={<EventSkeleton rowCount={6} />}>
            {() => <EmptyTimeline {...props} />}
          </QueryView>
        }
      />
    </>
  );
}

function EmptyTimeline({ filter, isBoardEmpty, onClearFilter }: EmptyTimelineProps) {
  if (isBoardEmpty && !filter.symbol) {
    return <EmptyBoardState message="Pin a market, and its reads will appear here as they post." />;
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
