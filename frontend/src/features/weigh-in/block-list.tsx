import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScaleBlock } from '@/generated';
import {
  EmptyState,
  PagingStatus,
  RecycledCell,
  SectionQueryView,
  SkeletonRows,
} from '@/components/ui';
import { layout } from '@/theme/tokens';

import { useBlockPages, type BlockFilter } from './queries';

type BlockListProps = {
  symbol: string;
  filter: BlockFilter;
  renderBlock: (block: ScaleBlock, position: { isFirst: boolean; isLast: boolean }) => ReactElement;
};

/** A scale's blocks, heaviest first, loaded a page at a time. */
export function BlockList({ symbol, filter, renderBlock }: BlockListProps) {
  const { query, paging } = useBlockPages(symbol, filter);
  const renderList = (blocks: ScaleBlock[]) => (
    <FlashList
      CellRendererComponent={RecycledCell}
      data={blocks}
      keyExtractor={(block) => block.headlineId}
      contentContainerStyle={{ paddingBottom: layout.gutter }}
      onEndReached={paging.hasFailed ? undefined : paging.loadNextPage}
      onEndReachedThreshold={2}
      onStartReached={paging.releaseDeepPages}
      ListEmptyComponent={
        <EmptyState
          icon="scale"
          tone="muted"
          title="No headlines here"
          message="None in the last 24 hours. New ones appear as they land."
        />
      }
      ListFooterComponent={
        paging.hasNextPage ? (
          <View className="min-h-14 items-center justify-center pt-3">
            <PagingStatus paging={paging} endMessage="" itemName="headlines" />
          </View>
        ) : null
      }
      renderItem={({ item, index }) =>
        renderBlock(item, { isFirst: index === 0, isLast: index === blocks.length - 1 })
      }
    />
  );
  return (
    <View className="mt-2 flex-1">
      <SectionQueryView query={query} skeleton={<SkeletonRows rowCount={7} />}>
        {({ pages }) => renderList(pages.flatMap(({ items }) => items))}
      </SectionQueryView>
    </View>
  );
}
