import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { getErrorCode } from '@/api/api-error';
import {
  Button,
  DeskStatusBanners,
  Disclaimer,
  EmptyState,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
} from '@/components/ui';
import { UpNextSection } from '@/features/calendar';
import { DESK_LABELS } from '@/lib/market-labels';
import { useRouteSymbol } from '@/lib/navigation';

import { AlertsButton, BoardStatusBanner } from './board-controls';
import { ChartSection } from './chart-section';
import { ConflictSection } from './conflict-section';
import { FramesSection } from './frames-section';
import { MajorEventsSection } from './major-events-section';
import { MarketSummary } from './market-summary';
import { NoteSection } from './note-section';
import { useMarketDetail } from './queries';
import { StoriesSection } from './stories-section';
import { StrongReadSection } from './strong-read-card';

export function MarketDetailScreen() {
  const routeSymbol = useRouteSymbol();
  const queryClient = useQueryClient();
  const query = useMarketDetail(routeSymbol);
  const market = query.data?.market;

  if (getErrorCode(query.error) === 'market_not_covered') {
    return <NotCoveredScreen symbol={routeSymbol} />;
  }
  const header = (
    <StackHeader
      title={market?.symbol ?? routeSymbol}
      subtitle={market && `${market.name} · ${DESK_LABELS[market.desk]} desk`}
      action={market && <AlertsButton market={market} />}
    />
  );
  const footer = market && (
    <Button
      label="Weigh-In"
      icon="scale"
      onPress={() => router.push(`/weigh-in/${market.symbol}`)}
    />
  );
  return (
    <Screen
      header={header}
      footer={footer}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryView query={query} skeleton={<MarketDetailSkeleton />}>
        {(detail) => (
          <>
            <MarketSummary market={detail.market} />
            <DeskStatusBanners {...detail.market} />
            <ChartSection detail={detail} />
            <StrongReadSection detail={detail} />
            <BoardStatusBanner market={detail.market} />
            <MajorEventsSection events={detail.otherMajorEvents} symbol={detail.market.symbol} />
            <UpNextSection symbol={detail.market.symbol} />
            <FramesSection detail={detail} />
            <ConflictSection conflict={detail.conflict} symbol={detail.market.symbol} />
            <NoteSection detail={detail} />
            <StoriesSection stories={detail.stories} symbol={detail.market.symbol} />
            <Disclaimer />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function NotCoveredScreen({ symbol }: { symbol: string }) {
  return (
    <Screen header={<StackHeader title={symbol} />}>
      <EmptyState icon="search" title="Not covered yet" message="No Heft desk follows this market.">
        <Button label="Search markets" onPress={() => router.replace('/search')} />
      </EmptyState>
    </Screen>
  );
}

function MarketDetailSkeleton() {
  return (
    <View className="mt-2 gap-4">
      <View className="flex-row justify-between px-1">
        <Skeleton className="h-11 w-36" />
        <Skeleton className="h-11 w-20" />
      </View>
      <Skeleton className="h-56" />
      <Skeleton className="h-9 w-56" />
      <Skeleton className="h-28" />
    </View>
  );
}
