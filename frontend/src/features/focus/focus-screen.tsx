import { View } from 'react-native';

import type { Focus } from '@/generated';
import {
  Banner,
  Card,
  DeskStatusBanners,
  Disclaimer,
  EmptyState,
  QueryView,
  Screen,
  Skeleton,
  TabHeader,
  Text,
  TextButton,
} from '@/components/ui';
import { EmptyBoardState } from '@/features/board';
import { openMarket } from '@/lib/navigation';

import { formatPoints } from './chart-text';
import { FocusCard } from './focus-card';
import { useFocus } from './queries';

export function FocusScreen() {
  const query = useFocus();
  return (
    <Screen header={<TabHeader title="In Focus" />} onRefresh={query.refetch}>
      <Text tone="muted">Where news weight moved most in the last 4 hours</Text>
      <QueryView query={query} bannerClassName="mt-3" skeleton={<FocusSkeleton />}>
        {(focus) => (
          <>
            <DeskStatusBanners {...focus} />
            {focus.items.length > 0 ? <FocusCards focus={focus} /> : <EmptyFocus focus={focus} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function FocusCards({ focus: { items, sharedDriver } }: { focus: Focus }) {
  return (
    <>
      {sharedDriver && (
        <Banner
          icon="link"
          title={sharedDriver.text}
          message={sharedDriver.symbols.join(', ')}
          className="mt-3"
        />
      )}
      {items.map((item) => (
        <FocusCard key={item.symbol} item={item} />
      ))}
      <Disclaimer note="Drag along a chart to see what moved it." />
    </>
  );
}

function EmptyFocus({ focus: { marketCount, nearest, thresholdPoints } }: { focus: Focus }) {
  if (marketCount === 0) {
    return (
      <EmptyBoardState
        icon="focus"
        title="Nothing to watch yet"
        message="Pin a market, and it appears here whenever its news shifts."
      />
    );
  }
  return (
    <EmptyState
      icon="focus"
      title="Nothing is shifting"
      message={`A market appears here when its net weight moves ${thresholdPoints} points or more in 4 hours.`}
    >
      {nearest && (
        <TextButton
          label={`Closest: ${nearest.symbol}, ${formatPoints(nearest.netChange)}`}
          className="self-center"
          onPress={() => openMarket(nearest.symbol)}
        />
      )}
    </EmptyState>
  );
}

function FocusSkeleton() {
  return [0, 1].map((index) => (
    <Card key={index} className="mt-3 gap-3">
      <View className="flex-row justify-between">
        <Skeleton className="h-9 w-24" />
        <Skeleton className="h-9 w-16" />
      </View>
      <Skeleton className="h-9" />
      <Skeleton className="h-40" />
    </Card>
  ));
}
