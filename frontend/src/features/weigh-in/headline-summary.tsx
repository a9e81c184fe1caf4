import { View } from 'react-native';

import type { ScaleBlock } from '@/generated';
import { LeanLabel, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';

import { describeBlockSource, formatSharePct } from './scale-text';

type HeadlineSummaryProps = { block: ScaleBlock; titleLineCount?: number };

/** A block's headline as a row's content, for the drag preview and the list. */
export function HeadlineSummary({ block, titleLineCount }: HeadlineSummaryProps) {
  const timeFormat = useTimeFormat();
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-center justify-between">
        <LeanLabel lean={block.direction} size="compact" />
        <Text variant="compact" isTabular>
          {formatSharePct(block.sharePct)}
        </Text>
      </View>
      <Text numberOfLines={titleLineCount}>{block.title}</Text>
      <Text variant="secondary" numberOfLines={1}>
        {describeBlockSource(block, timeFormat)}
      </Text>
    </View>
  );
}
