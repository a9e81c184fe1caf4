import Svg, { Circle, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { ChartPoint, DayChart, SessionBand, TradingSession } from '@/generated';
import { colors, fonts, textStyles, type Tone } from '@/theme/tokens';

import { buildStepPath, calculateX, calculateY, CHART_HEIGHT } from './chart-geometry';

const SESSION_STYLES: Record<
  TradingSession,
  { label: string; tone: Tone; anchor: 'start' | 'end' }
> = {
  asia: { label: 'Asia', tone: 'pro', anchor: 'start' },
  london: { label: 'London', tone: 'accent', anchor: 'start' },
  // New York opens inside London's band, so its name goes at its close.
  new_york: { label: 'New York', tone: 'warning', anchor: 'end' },
};
const BAND_OPACITY = 0.08;
const MIN_LABELED_BAND_WIDTH = 40;
const LABEL_INSET = 6;
const LABEL_BASELINE = 15;
const MARKER_RADIUS = 4;

type DayPlotProps = {
  chart: DayChart;
  width: number;
  tone: Tone;
  markedPoint: ChartPoint;
  hasCursor: boolean;
};

export function DayPlot({ chart, width, tone, markedPoint, hasCursor }: DayPlotProps) {
  const zeroY = calculateY(0);
  const markerX = Math.min(
    width - MARKER_RADIUS,
    Math.max(MARKER_RADIUS, calculateX(chart, markedPoint.time, width)),
  );
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {chart.bands.map((band) => (
        <Band key={band.startsAt} band={band} chart={chart} width={width} />
      ))}
      <Line x2={width} y1={zeroY} y2={zeroY} stroke={colors.axis} strokeDasharray="3 3" />
      {hasCursor && <Line x1={markerX} x2={markerX} y2={CHART_HEIGHT} stroke={colors.muted} />}
      <Path
        d={buildStepPath(chart, width)}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle
        cx={markerX}
        cy={calculateY(markedPoint.netWeight)}
        r={MARKER_RADIUS}
        fill={colors[hasCursor ? 'text' : tone]}
      />
    </Svg>
  );
}

function Band({ band, chart, width }: { band: SessionBand; chart: DayChart; width: number }) {
  const { label, tone, anchor } = SESSION_STYLES[band.session];
  const startX = calculateX(chart, band.startsAt, width);
  const endX = calculateX(chart, band.endsAt, width);
  return (
    <>
      <Rect
        x={startX}
        width={endX - startX}
        height={CHART_HEIGHT}
        fill={colors[tone]}
        opacity={BAND_OPACITY}
      />
      {endX - startX >= MIN_LABELED_BAND_WIDTH && (
        <SvgText
          x={anchor === 'start' ? startX + LABEL_INSET : endX - LABEL_INSET}
          y={LABEL_BASELINE}
          textAnchor={anchor}
          fill={colors[tone]}
          fontFamily={fonts.semibold}
          fontSize={textStyles.caption.fontSize}
        >
          {label}
        </SvgText>
      )}
    </>
  );
}
