import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import type { GradeEvidence } from '@/generated';
import { Text } from '@/components/ui';
import { formatNumber } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';
import { colors, getTranslucentColor, type Tone } from '@/theme/tokens';

import { ChartScrubber } from './chart-scrubber';
import { layOutPricePath, listPrices } from './price-path-geometry';
import { RESULT_STYLES } from './record-presenter';

const CHART_HEIGHT = 150;
const ZONE_OPACITY = 0.13;

export function PricePathChart({ evidence }: { evidence: GradeEvidence }) {
  const { pricePath: path, start, end, market } = evidence;
  const { formatTime, formatPattern } = useTimeFormat();
  const prices = listPrices(path);
  const formatDayTime = (time: string) => `${formatPattern(time, 'EEE')} ${formatTime(time)}`;
  const formatPrice = (price: number | null) =>
    price === null ? 'no price' : formatNumber(price, market.pricePrecision);

  return (
    <View className="gap-1">
      <Text variant="caption" isTabular className="text-right">
        Low {formatPrice(Math.min(...prices))} · High {formatPrice(Math.max(...prices))}
      </Text>
      <ChartScrubber
        label="Price over 24 hours"
        columns={path}
        describeColumn={({ time, price, isMarketClosed }) =>
          `${formatDayTime(time)}: ${formatPrice(price)}${isMarketClosed ? ' · market closed' : ''}`
        }
        axisLabels={[formatDayTime(start.time), formatDayTime(end.time)]}
      >
        {(plot) => (
          <View className="overflow-hidden rounded-md" style={{ height: CHART_HEIGHT }}>
            {plot.width > 0 && <Plot evidence={evidence} {...plot} />}
          </View>
        )}
      </ChartScrubber>
      <View aria-hidden className="mt-1 flex-row flex-wrap gap-x-3">
        <LegendItem tone="bull" label="Hit zone" />
        <LegendItem tone="bear" label="Miss zone" />
        {path.some((point) => point.isMarketClosed) && (
          <LegendItem tone="canvas" label="Market closed" />
        )}
        {path.some((point) => point.price === null) && (
          <Text variant="caption">Dotted: no price</Text>
        )}
      </View>
    </View>
  );
}

type PlotProps = { evidence: GradeEvidence; width: number; selectedIndex: number | null };

function Plot({ evidence, width, selectedIndex }: PlotProps) {
  const { points, line, gapLine, closedBands, baselineY, flatTopY, flatBottomY } = layOutPricePath({
    path: evidence.pricePath,
    startPrice: evidence.start.price,
    flatMovePct: evidence.flatMovePct,
    width,
    height: CHART_HEIGHT,
  });
  const [upperTone, lowerTone] =
    evidence.direction === 'bull' ? (['bull', 'bear'] as const) : (['bear', 'bull'] as const);
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  const selectedPoint = selectedIndex === null ? null : points[selectedIndex];

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Rect width={width} height={flatTopY} fill={colors[upperTone]} opacity={ZONE_OPACITY} />
      <Rect
        y={flatBottomY}
        width={width}
        height={CHART_HEIGHT - flatBottomY}
        fill={colors[lowerTone]}
        opacity={ZONE_OPACITY}
      />
      <Path d={closedBands} fill={colors.canvas} opacity={0.6} />
      <Line x2={width} y1={baselineY} y2={baselineY} stroke={colors.axis} strokeDasharray="3 3" />
      <Path
        d={gapLine}
        fill="none"
        stroke={colors.muted}
        strokeWidth={1.5}
        strokeDasharray="1 4"
        strokeLinecap="round"
      />
      <Path d={line} fill="none" stroke={colors.text} strokeWidth={2} strokeLinejoin="round" />
      {firstPoint && <Circle cx={firstPoint.x} cy={firstPoint.y} r={3.5} fill={colors.text} />}
      {lastPoint && (
        <Circle
          cx={lastPoint.x}
          cy={lastPoint.y}
          r={5}
          fill={colors[RESULT_STYLES[evidence.result].tone]}
        />
      )}
      {selectedPoint && (
        <>
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y2={CHART_HEIGHT}
            stroke={colors.accent}
          />
          <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={4} fill={colors.accent} />
        </>
      )}
    </Svg>
  );
}

function LegendItem({ tone, label }: { tone: Tone; label: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <View
        className="size-2.5 rounded-sm border border-axis"
        style={{ backgroundColor: getTranslucentColor(tone, 0.5) }}
      />
      <Text variant="caption">{label}</Text>
    </View>
  );
}
