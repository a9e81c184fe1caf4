import { router } from 'expo-router';
import { View } from 'react-native';

import type { MaturedRead, VisibleRead } from '@/generated';
import { Badge, LeanLabel, Row, Text } from '@/components/ui';
import { formatMove, RESULT_STYLES } from '@/features/record/record-presenter';
import { openHeadline } from '@/lib/navigation';
import { useTimeFormat } from '@/hooks/use-time-format';

function ReadIdentity({ read }: { read: VisibleRead }) {
  return (
    <View className="shrink grow flex-row flex-wrap items-center gap-x-2">
      <Text variant="symbol">{read.symbol}</Text>
      <LeanLabel lean={read.direction} strength={read.strength} size="compact" />
    </View>
  );
}

export function PostedReadRow({ read }: { read: VisibleRead }) {
  const { formatTime } = useTimeFormat();
  return (
    <Row onPress={() => openHeadline(read.headlineId, read.symbol)}>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <ReadIdentity read={read} />
          <Text variant="secondary" isTabular>
            {formatTime(read.postedAt)}
          </Text>
        </View>
        <Text numberOfLines={3}>{read.title}</Text>
        {read.triggerType === 'expiry' && (
          <Text variant="secondary">Posted when older news left the 24-hour window.</Text>
        )}
      </View>
    </Row>
  );
}

export function MaturedReadRow({ matured: { read, result, movePct } }: { matured: MaturedRead }) {
  const { formatDateTime } = useTimeFormat();
  return (
    <Row onPress={result ? () => router.push(`/record/reads/${read.id}`) : undefined}>
      <View className="flex-1 gap-0.5">
        <ReadIdentity read={read} />
        <Text variant="secondary">{formatDateTime(read.postedAt)}</Text>
      </View>
      {result && movePct !== null ? (
        <View className="items-end gap-0.5">
          <Text weight="bold" isTabular>
            {formatMove(movePct)}
          </Text>
          <Badge label={RESULT_STYLES[result].label} tone={RESULT_STYLES[result].tone} />
        </View>
      ) : (
        <Badge label="Pending" />
      )}
    </Row>
  );
}
