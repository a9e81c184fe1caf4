import { View } from 'react-native';

import type { Watchlist } from '@/generated';
import {
  Badge,
  Card,
  confirmAction,
  IconButton,
  SectionLabel,
  showErrorToast,
  Text,
} from '@/components/ui';
import { formatNumber } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';

import { useDeleteWatchlist } from './queries';

const MAX_LISTED_SPELLING_COUNT = 40;

type WatchlistProps = { watchlist: Watchlist };

export function WatchlistSummary({ watchlist }: WatchlistProps) {
  const { fileName, uploadedAt, matches, notCovered } = watchlist;
  const { formatDateTime } = useTimeFormat();
  const deleteWatchlist = useDeleteWatchlist();

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: 'Remove this file?',
      message: 'Markets you pinned from it stay on your board.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) deleteWatchlist.mutate({}, { onError: (error) => showErrorToast(error) });
  }

  return (
    <Card accentTone="accent" className="mt-1 flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="heading" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="secondary">{formatDateTime(uploadedAt)}</Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <Badge label={`${matches.length} matched`} tone="accent" />
          {notCovered.length > 0 && (
            <Badge label={`${formatNumber(notCovered.length)} not covered`} />
          )}
        </View>
      </View>
      <IconButton
        icon="trash"
        tone="muted"
        label="Remove file"
        isDisabled={deleteWatchlist.isPending}
        onPress={confirmRemoval}
      />
    </Card>
  );
}

export function NotCoveredSection({ watchlist: { notCovered } }: WatchlistProps) {
  if (notCovered.length === 0) return null;
  const unlistedCount = notCovered.length - MAX_LISTED_SPELLING_COUNT;
  return (
    <>
      <SectionLabel>Not covered yet</SectionLabel>
      <Card className="flex-row flex-wrap items-center gap-2">
        {notCovered.slice(0, MAX_LISTED_SPELLING_COUNT).map((spelling) => (
          <Badge key={spelling} label={spelling} />
        ))}
        {unlistedCount > 0 && (
          <Text variant="secondary">and {formatNumber(unlistedCount)} more</Text>
        )}
      </Card>
    </>
  );
}
