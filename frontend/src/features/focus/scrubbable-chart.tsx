import { View } from 'react-native';

import type { ChartPoint, DayChart, FocusItem } from '@/generated';
import { getSignTone, ScrubArea, Text } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { useTimeFormat } from '@/hooks/use-time-format';

import {
  calculateX,
  CHART_HEIGHT,
  findNearestPoint,
  isStep,
  listTickTimes,
} from './chart-geometry';
import { describeChart, describePoint, formatPointValues } from './chart-text';
import { DayPlot } from './day-plot';

type ScrubbableChartProps = {
  item: FocusItem;
  selectedPoint: ChartPoint | undefined;
  onSelect: (point: ChartPoint | undefined) => void;
};

export function ScrubbableChart({ item, selectedPoint, onSelect }: ScrubbableChartProps) {
  const { chart } = item;
  const timeFormat = useTimeFormat();
  const shownPoint = selectedPoint ?? chart.points[chart.points.length - 1];

  const selectAt = (x: number, width: number) => {
    const point = findNearestPoint(chart, x, width);
    if (point === selectedPoint) return;
    if (isStep(point)) playHaptic('selection');
    onSelect(point);
  };
  const selectAdjacentStep = (step: number) => {
    const index = chart.points.indexOf(shownPoint);
    onSelect(
      step > 0
        ? chart.points.slice(index + 1).find(isStep)
        : (chart.points.slice(0, index).findLast(isStep) ?? chart.points[0]),
    );
  };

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
      <ScrubArea
        dragTestId={`chart-drag-${item.symbol}`}
        aria-label={describeChart(item, timeFormat)}
        aria-valuemin={-100}
        aria-valuemax={100}
        aria-valuenow={shownPoint.netWeight}
        aria-valuetext={describePoint(shownPoint, item, timeFormat)}
        onScrub={selectAt}
        onStep={selectAdjacentStep}
        style={{ height: CHART_HEIGHT }}
      >
        {(width) =>
          width > 0 && (
            <DayPlot
              chart={chart}
              width={width}
              tone={getSignTone(item.netChange)}
              markedPoint={shownPoint}
              hasCursor={selectedPoint !== undefined}
            />
          )
        }
      </ScrubArea>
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
