import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, RefreshControl, View } from 'react-native';

import type { Paging } from '@/lib/use-paging';
import { useRefresh } from '@/lib/use-refresh';
import { useTimeFormat } from '@/hooks/use-time-format';
import { colors, layout } from '@/theme/tokens';

import { TextButton } from './button';
import { ListCell, SectionLabel } from './list';
import { RecycledCell } from './recycled-cell';
import { Text } from './text';

type DayListProps<Item> = Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'onRefresh'> & {
  ref?: Ref<FlashListRef<Item>>;
  /** Newest first. */
  items: Item[];
  getTime: (item: Item) => string | number;
  renderRow: (item: Item) => ReactNode;
  paging: Paging;
  onRefresh: () => Promise<unknown>;
  /** Shown below the last item of the last page. */
  endMessage: string;
  /** What the paging messages call the items. */
  itemName?: string;
};

/** A virtualized, paged list with one card for each day. */
export function DayList<Item extends { id: string }>({
  items,
  getTime,
  renderRow,
  paging,
  onRefresh,
  endMessage,
  itemName = 'reads',
  ...props
}: DayListProps<Item>) {
  const refreshProps = useRefresh(onRefresh);
  const { formatDayLabel } = useTimeFormat();
  // Only rendered rows are formatted, so an update costs the same however many items there are.
  const getDayLabel = (item: Item | undefined) => item && formatDayLabel(getTime(item));

  return (
    <FlashList
      CellRendererComponent={RecycledCell}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const dayLabel = getDayLabel(item);
        const isFirst = dayLabel !== getDayLabel(items[index - 1]);
        return (
          <>
            {isFirst && <SectionLabel>{dayLabel}</SectionLabel>}
            <ListCell isFirst={isFirst} isLast={dayLabel !== getDayLabel(items[index + 1])}>
              {renderRow(item)}
            </ListCell>
          </>
        );
      }}
      // FlashList reports its end again whenever `data` changes, which would retry without limit.
      onEndReached={items.length > 0 && !paging.hasFailed ? paging.loadNextPage : undefined}
      onEndReachedThreshold={2}
      onStartReached={paging.releaseDeepPages}
      ListFooterComponent={
        items.length > 0 ? (
          <View className="min-h-14 items-center justify-center pt-3">
            <PagingStatus paging={paging} endMessage={endMessage} itemName={itemName} />
          </View>
        ) : null
      }
      refreshControl={<RefreshControl {...refreshProps} />}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: layout.gutter }}
      {...props}
    />
  );
}

type PagingStatusProps = { paging: Paging; endMessage: string; itemName: string };

export function PagingStatus({ paging, endMessage, itemName }: PagingStatusProps) {
  if (!paging.hasNextPage || paging.isOffline) {
    return (
      <Text variant="secondary" className="text-center">
        {paging.hasNextPage ? `Older ${itemName} will load when you're back online.` : endMessage}
      </Text>
    );
  }
  if (paging.hasFailed) {
    return (
      <TextButton label={`Couldn't load older ${itemName}. Retry`} onPress={paging.loadNextPage} />
    );
  }
  return (
    <ActivityIndicator accessibilityLabel={`Loading older ${itemName}`} color={colors.muted} />
  );
}
