import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { createScrubGesture } from '@/lib/scrub-gesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ChartScrubberProps<Column> = {
  label: string;
  /** Drawn from left to right at equal widths. */
  columns: Column[];
  describeColumn: (column: Column) => string;
  /** Spread along the bottom until a column is selected, whose description then replaces them. */
  axisLabels: string[];
  children: (plot: { width: number; selectedIndex: number | null }) => ReactNode;
};

/** Selects a chart's column by tap, drag or screen reader, and describes it below the chart. */
export function ChartScrubber<Column>({
  label,
  columns,
  describeColumn,
  axisLabels,
  children: renderPlot,
}: ChartScrubberProps<Column>) {
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const lastIndex = columns.length - 1;
  const currentIndex = Math.min(selectedIndex ?? lastIndex, lastIndex);
  const description = describeColumn(columns[currentIndex]);

  const selectIndex = (index: number) => {
    const clampedIndex = Math.min(lastIndex, Math.max(0, index));
    if (clampedIndex === selectedIndex) return;
    playHaptic('selection');
    setSelectedIndex(clampedIndex);
  };
  const gesture = createScrubGesture('record-chart-drag', ({ x }) =>
    selectIndex(Math.floor((x / width) * columns.length)),
  );

  return (
    <View className="gap-1">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={currentIndex}
          aria-valuetext={description}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {renderPlot({ width, selectedIndex })}
        </View>
      </GestureDetector>
      {selectedIndex === null ? (
        <View className="flex-row justify-between gap-2">
          {axisLabels.map((axisLabel) => (
            <Text key={axisLabel} variant="caption" className="shrink">
              {axisLabel}
            </Text>
          ))}
        </View>
      ) : (
        <Text variant="caption" tone="text" weight="medium" isTabular className="text-center">
          {description}
        </Text>
      )}
    </View>
  );
}
