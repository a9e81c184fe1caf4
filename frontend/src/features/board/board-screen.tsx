import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import {
  Badge,
  Disclaimer,
  Icon,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  TabHeader,
  Text,
} from '@/components/ui';
import { groupByAssetClass } from '@/lib/market-labels';

import { FrozenBanner, FullBoardBanner, StatusBanners } from './board-banners';
import { BoardSection } from './board-section';
import type { BoardView } from './board-view';
import { EmptyBoard } from './empty-board';
import { useBoard } from './queries';

const SKELETON_ROW_COUNTS = [2, 1, 2];

export function BoardScreen() {
  const query = useBoard();
  const header = (
    <TabHeader title="Board" badge={query.data && <BoardCounter board={query.data} />} />
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <AddMarketButton />
      <QueryView query={query} bannerClassName="mt-3" skeleton={<BoardSkeleton />}>
        {(board) => (board.entries.length === 0 ? <EmptyBoard /> : <BoardContent board={board} />)}
      </QueryView>
    </Screen>
  );
}

function BoardCounter({ board: { entries, boardLimit, isFull } }: { board: BoardView }) {
  return (
    <Badge
      accessible
      role="status"
      aria-label={`${entries.length} of ${boardLimit} markets pinned`}
      label={`${entries.length}/${boardLimit}`}
      tone={isFull ? 'warning' : 'accent'}
    />
  );
}

function AddMarketButton() {
  return (
    <Pressable
      role="button"
      aria-label="Add market"
      className="mt-1 min-h-11 flex-row items-center gap-2 rounded-card border border-border bg-surface px-3.5 active:bg-raised"
      onPress={() => router.push('/search')}
    >
      <Icon name="search" size={18} tone="muted" />
      <Text variant="callout" tone="muted">
        Add market
      </Text>
    </Pressable>
  );
}

function BoardContent({ board }: { board: BoardView }) {
  return (
    <>
      <StatusBanners board={board} />
      <FrozenBanner board={board} />
      {groupByAssetClass(board.entries).map(({ title, markets }) => (
        <BoardSection key={title} title={title} entries={markets} />
      ))}
      <FullBoardBanner board={board} />
      <Disclaimer note="Swipe a row left to remove it." />
    </>
  );
}

function BoardSkeleton() {
  return SKELETON_ROW_COUNTS.map((rowCount, index) => (
    <View key={index}>
      <Skeleton className="mx-1 mb-2 mt-4 h-3 w-14" />
      <SkeletonRows rowCount={rowCount} />
    </View>
  ));
}
