import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import type { Direction, Scale } from '@/generated';
import {
  ChipRow,
  EmptyState,
  LEAN_STYLES,
  ListCell,
  QueryView,
  Row,
  Screen,
  SkeletonRows,
  StackHeader,
} from '@/components/ui';
import { openHeadline, useRouteSymbol } from '@/lib/navigation';
import { layout } from '@/theme/tokens';

import { HeadlineSummary } from './headline-summary';
import { useScale } from './queries';

const DIRECTIONS: Direction[] = ['bull', 'bear', 'neutral'];

export function HeadlineListScreen() {
  const symbol = useRouteSymbol();
  const query = useScale(symbol);
  const subtitle = `${query.data?.name ?? symbol} · heaviest first`;
  return (
    <Screen isScrollable={false} header={<StackHeader title="Headlines" subtitle={subtitle} />}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={7} />}>
        {(scale) => <HeadlineList scale={scale} />}
      </QueryView>
    </Screen>
  );
}

function HeadlineList({ scale }: { scale: Scale }) {
  const [direction, setDirection] = useState<Direction | null>(null);
  const filterBlocks = (value: Direction | null) =>
    scale.blocks.filter((block) => value === null || block.direction === value);
  const options = [null, ...DIRECTIONS].map((value) => ({
    value,
    label: `${value ? LEAN_STYLES[value].label : 'All'} ${filterBlocks(value).length}`,
  }));
  const blocks = filterBlocks(direction);
  return (
    <>
      <ChipRow label="Direction" options={options} value={direction} onChange={setDirection} />
      <View className="mt-2 flex-1">
        <FlashList
          key={direction}
          data={blocks}
          keyExtractor={(block) => block.headlineId}
          contentContainerStyle={{ paddingBottom: layout.gutter }}
          ListEmptyComponent={
            <EmptyState
              icon="scale"
              tone="muted"
              title="No headlines here"
              message="None in the last 24 hours. New ones appear as they land."
            />
          }
          renderItem={({ item, index }) => (
            <ListCell isFirst={index === 0} isLast={index === blocks.length - 1}>
              <Row onPress={() => openHeadline(item.headlineId, scale.symbol)}>
                <HeadlineSummary block={item} />
              </Row>
            </ListCell>
          )}
        />
      </View>
    </>
  );
}
