import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScrubArea, Text } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';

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

  return (
    <View className="gap-1">
      <ScrubArea
        dragTestId="record-chart-drag"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={currentIndex}
        aria-valuetext={description}
        onScrub={(x, width) => selectIndex(Math.floor((x / width) * columns.length))}
        onStep={(step) => selectIndex(currentIndex + step)}
      >
        {(width) => renderPlot({ width, selectedIndex })}
      </ScrubArea>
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
