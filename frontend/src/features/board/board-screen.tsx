import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import {
  Badge,
  Disclaimer,
  Icon,
  IconButton,
  ListCard,
  QueryView,
  Screen,
  Skeleton,
  TabHeader,
  Text,
} from '@/components/ui';
import { UpNextStrip } from '@/features/calendar';
import { playHaptic } from '@/lib/haptics';
import { groupByAssetClass } from '@/lib/market-labels';
import { compactRowsToggled, selectHasCompactRows } from '@/store/board-layout-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { FrozenBanner, FullBoardBanner, StatusBanners } from './board-banners';
import { BoardSection } from './board-section';
import type { BoardView } from './board-view';
import { EmptyBoard } from './empty-board';
import { useBoard } from './queries';

const SKELETON_ROW_COUNTS = [2, 1, 2];
/** Only a fetch advances the sparklines. A query's own interval restarts at each live update. */
const SPARKLINE_REFRESH_INTERVAL_MS = 15 * millisecondsInMinute;

export function BoardScreen() {
  const query = useBoard();
  const { refetch } = query;
  useEffect(() => {
    const timer = setInterval(refetch, SPARKLINE_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refetch]);

  const header = (
    <TabHeader title="Board" badge={query.data && <BoardCounter board={query.data} />} />
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      <View className="mt-1 flex-row items-center gap-2">
        <AddMarketButton />
        {query.data && query.data.entries.length > 0 && <CompactRowsSwitch />}
      </View>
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
      className="min-h-11 flex-1 flex-row items-center gap-2 rounded-card border border-border bg-surface px-3.5 active:bg-raised"
      onPress={() => router.push('/search')}
    >
      <Icon name="search" size={18} tone="muted" />
      <Text variant="callout" tone="muted">
        Add market
      </Text>
    </Pressable>
  );
}

function CompactRowsSwitch() {
  const dispatch = useAppDispatch();
  const isCompact = useAppSelector(selectHasCompactRows);
  const toggleCompactRows = () => {
    playHaptic('selection');
    dispatch(compactRowsToggled());
  };
  return (
    <IconButton
      role="switch"
      aria-checked={isCompact}
      label="Compact rows"
      icon="compactRows"
      tone={isCompact ? 'accent' : 'muted'}
      onPress={toggleCompactRows}
    />
  );
}

function BoardContent({ board }: { board: BoardView }) {
  return (
    <>
      <UpNextStrip />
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
      <ListCard>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} className="gap-2.5 px-3.5 py-3.5">
            <View className="flex-row justify-between">
              <Skeleton className="h-5 w-36" />
              <Skeleton className="h-5 w-20" />
            </View>
            <Skeleton className="h-3 w-4/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        ))}
      </ListCard>
    </View>
  ));
}
