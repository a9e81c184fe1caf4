import { router } from 'expo-router';
import { View } from 'react-native';

import type { GradedRead } from '@/generated';
import { Badge, Icon, LEAN_STYLES, Row, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';

import { formatMove, listReadMarks, RESULT_STYLES } from './record-presenter';

export function GradedReadRow({ read }: { read: GradedRead }) {
  const { formatTime } = useTimeFormat();
  const result = RESULT_STYLES[read.result];
  const direction = LEAN_STYLES[read.direction];
  const details = `${direction.label} ${read.strength} · ${formatTime(read.postedAt)}`;
  const marks = listReadMarks(read);
  const move = formatMove(read.movePct);
  return (
    <Row
      aria-label={[read.symbol, result.label, details, `${move} in 24 hours`, ...marks].join(', ')}
      onPress={() => router.push(`/record/reads/${read.id}`)}
    >
      <Icon name={result.icon} tone={result.tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="symbol">{read.symbol}</Text>
          {marks.length > 0 && <Text variant="caption">{marks.join(' · ')}</Text>}
        </View>
        <View className="flex-row items-center gap-1">
          <Icon name={direction.icon} size={13} tone="muted" />
          <Text variant="secondary" isTabular className="shrink">
            {details}
          </Text>
        </View>
      </View>
      <View className="items-end gap-0.5">
        <Text weight="bold" isTabular>
          {move}
        </Text>
        <Badge label={result.label} tone={result.tone} />
      </View>
    </Row>
  );
}
