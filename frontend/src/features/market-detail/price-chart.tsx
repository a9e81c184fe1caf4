import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { MarketChart, MarketRow, PricedEvent } from '@/generated';
import { LEAN_STYLES, ScrubArea, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { playHaptic } from '@/lib/haptics';
import { openHeadline } from '@/lib/navigation';
import { layout } from '@/theme/tokens';

import {
  calculateGeometry,
  calculateX,
  findMarkerNear,
  findNearestIndex,
  interpolateY,
  type Marker,
} from './chart-geometry';
import { ChartPlot } from './chart-plot';
import { describeChart, describePoint, describePriceRange, listTickLabels } from './chart-text';

const MARKER_TARGET = { width: 32, height: 44 };
const CURSOR_DOT_SIZE = 10;
const TICK_LABEL_WIDTH = 78;
/** A screen reader crosses the chart in this many steps. */
const ACCESSIBILITY_STEP_COUNT = 12;

type PriceChartProps = {
  chart: MarketChart;
  market: MarketRow;
  /** Called when the cursor reaches an event's marker. */
  onSelectEvent: (event: PricedEvent) => void;
};

export function PriceChart({ chart, market, onSelectEvent }: PriceChartProps) {
  const timeFormat = useTimeFormat();
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  // A time, because a refetch shifts the points' indexes.
  const [cursorTime, setCursorTime] = useState<string>();
  const width = measuredWidth ?? Math.min(window.width, layout.maxContentWidth) - 2 * layout.gutter;
  const { points } = chart;
  const precision = market.pricePrecision;
  const baselinePrice = chart.range === '1d' ? market.previousClose : null;
  const geometry = calculateGeometry(chart, baselinePrice, width);

  const cursorIndex = points.findIndex(({ time }) => time === cursorTime);
  const hasCursor = cursorIndex >= 0;
  const valueIndex = hasCursor ? cursorIndex : points.length - 1;
  const valueText = describePoint(points, valueIndex, precision, timeFormat);
  const cursorX = calculateX(valueIndex, points.length, width);

  const moveCursor = (x: number) => {
    setCursorTime(points[findNearestIndex(x, points.length, width)].time);
    const marker = findMarkerNear(geometry.markers, x);
    if (!marker) return;
    if (marker !== findMarkerNear(geometry.markers, cursorX)) playHaptic('selection');
    onSelectEvent(marker.event);
  };
  const tickCount = Math.max(2, Math.floor(width / (TICK_LABEL_WIDTH * window.fontScale)));

  return (
    <View onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width || undefined)}>
      <Text variant="secondary" tone={hasCursor ? 'text' : 'muted'} isTabular className="mx-1">
        {hasCursor ? valueText : describePriceRange(points, precision)}
      </Text>
      <ScrubArea
        testID="price-chart"
        dragTestId="price-chart-drag"
        aria-label={describeChart(chart, precision, geometry.markers.length)}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={valueIndex}
        aria-valuetext={valueText}
        style={{ height: geometry.height }}
        onScrub={moveCursor}
        onStep={(step) => moveCursor(cursorX + (step * width) / ACCESSIBILITY_STEP_COUNT)}
        renderControls={(isDragging) =>
          geometry.markers.map((marker) => (
            <MarkerButton
              key={marker.event.id}
              marker={marker}
              onPress={() => !isDragging() && openHeadline(marker.event.headlineId, chart.symbol)}
            />
          ))
        }
      >
        {() => (
          <>
            <ChartPlot geometry={geometry} tone={market.isPaused ? 'muted' : 'accent'} />
            <Text
              variant="caption"
              allowFontScaling={false}
              selectable={false}
              className="absolute left-1"
              style={{ top: geometry.priceHeight - 2 }}
            >
              Net weight
            </Text>
            {hasCursor && <Cursor x={cursorX} y={interpolateY(geometry.line, cursorX)} />}
          </>
        )}
      </ScrubArea>
      <View aria-hidden className="mx-1 flex-row justify-between">
        {listTickLabels(chart, tickCount, timeFormat).map((label, index) => (
          <Text key={index} variant="caption" isTabular>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Cursor({ x, y }: { x: number; y: number }) {
  const offset = CURSOR_DOT_SIZE / 2;
  return (
    <>
      <View className="absolute inset-y-0 w-px bg-muted" style={{ left: x - 0.5 }} />
      <View
        className="absolute rounded-full border-2 border-canvas bg-text"
        style={{
          left: x - offset,
          top: y - offset,
          width: CURSOR_DOT_SIZE,
          height: CURSOR_DOT_SIZE,
        }}
      />
    </>
  );
}

function MarkerButton({
  marker: { event, x, y },
  onPress,
}: {
  marker: Marker;
  onPress: () => void;
}) {
  const { formatRecentTime } = useTimeFormat();
  const kind = `${LEAN_STYLES[event.direction].label} ${event.isMajor ? 'major event' : 'event'}`;
  return (
    <Pressable
      testID="chart-marker"
      role="button"
      aria-label={`${kind}, ${formatRecentTime(event.firstPublishedAt)}: ${event.title}`}
      hitSlop={{ left: 6, right: 6 }}
      className="absolute rounded-full active:bg-text/20"
      style={{
        ...MARKER_TARGET,
        left: x - MARKER_TARGET.width / 2,
        top: y - MARKER_TARGET.height / 2,
      }}
      onPress={onPress}
    />
  );
}
