import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ChartPoint, DayChart, FocusItem } from '@/api/generated';
import { getSignTone, Text } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { createScrubGesture } from '@/lib/scrub-gesture';
import { useTimeFormat } from '@/lib/use-time-format';

import {
  calculateX,
  CHART_HEIGHT,
  findNearestPoint,
  isStep,
  listTickTimes,
} from './chart-geometry';
import { describeChart, describePoint, formatPointValues } from './chart-text';
import { DayPlot } from './day-plot';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ScrubbableChartProps = {
  item: FocusItem;
  selectedPoint: ChartPoint | undefined;
  onSelect: (point: ChartPoint | undefined) => void;
};

export function ScrubbableChart({ item, selectedPoint, onSelect }: ScrubbableChartProps) {
  const { chart } = item;
  const timeFormat = useTimeFormat();
  const [width, setWidth] = useState(0);
  const shownPoint = selectedPoint ?? chart.points[chart.points.length - 1];

  const selectAt = ({ x }: { x: number }) => {
    const point = findNearestPoint(chart, x, width);
    if (point === selectedPoint) return;
    if (isStep(point)) playHaptic('selection');
    onSelect(point);
  };
  const selectAdjacentStep = ({ nativeEvent }: AccessibilityActionEvent) => {
    const index = chart.points.indexOf(shownPoint);
    onSelect(
      nativeEvent.actionName === 'increment'
        ? chart.points.slice(index + 1).find(isStep)
        : (chart.points.slice(0, index).findLast(isStep) ?? chart.points[0]),
    );
  };
  const gesture = createScrubGesture(`chart-drag-${item.symbol}`, selectAt);

  return (
    <View className="gap-1 px-4">
      <View aria-hidden className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="secondary" tone={selectedPoint ? 'text' : 'muted'} isTabular>
          {timeFormat.formatRecentTime(shownPoint.time)}
        </Text>
        <Text variant="secondary" tone={selectedPoint ? 'text' : 'muted'} isTabular>
          {formatPointValues(shownPoint, item.pricePrecision)}
        </Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={describeChart(item, timeFormat)}
          aria-valuemin={-100}
          aria-valuemax={100}
          aria-valuenow={shownPoint.netWeight}
          aria-valuetext={describePoint(shownPoint, item, timeFormat)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={selectAdjacentStep}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: CHART_HEIGHT }}
        >
          {width > 0 && (
            <DayPlot
              chart={chart}
              width={width}
              tone={getSignTone(item.netChange)}
              markedPoint={shownPoint}
              hasCursor={selectedPoint !== undefined}
            />
          )}
        </View>
      </GestureDetector>
      <TimeAxis chart={chart} />
    </View>
  );
}

function TimeAxis({ chart }: { chart: DayChart }) {
  const { formatClock, timeZone } = useTimeFormat();
  return (
    <View aria-hidden className="items-end">
      {listTickTimes(chart).map((time) => (
        <Text
          key={time}
          variant="caption"
          isTabular
          maxFontSizeMultiplier={1.2}
          style={{ position: 'absolute', left: `${calculateX(chart, time, 100)}%` }}
        >
          {formatClock(time)}
        </Text>
      ))}
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {timeZone === 'ET' ? 'ET' : ' '}
      </Text>
    </View>
  );
}
