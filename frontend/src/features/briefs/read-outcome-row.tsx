import { router } from 'expo-router';
import { View } from 'react-native';

import type { ReadOutcome } from '@/generated';
import { Badge, LeanLabel, Row, Text } from '@/components/ui';
import { formatMove, RESULT_STYLES } from '@/features/record/record-presenter';
import { useTimeFormat } from '@/hooks/use-time-format';

export function ReadOutcomeRow({ outcome: { read, result, movePct } }: { outcome: ReadOutcome }) {
  const { formatDateTime } = useTimeFormat();
  return (
    <Row onPress={result ? () => router.push(`/record/reads/${read.id}`) : undefined}>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="symbol">{read.symbol}</Text>
          <LeanLabel lean={read.direction} strength={read.strength} size="compact" />
        </View>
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
