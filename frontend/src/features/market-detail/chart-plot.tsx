import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { LEAN_STYLES } from '@/components/ui';
import { buildAreaPath, buildLinePath } from '@/lib/chart-paths';
import { colors, getTranslucentColor, type Tone } from '@/theme/tokens';

import { NET_HEIGHT, type ChartGeometry, type Marker, type NetBar } from './chart-geometry';

const MAX_BAR_HEIGHT = NET_HEIGHT / 2 - 2;
const MARKER_RADIUS = { ordinary: 5, major: 6 };

function buildBarsPath(bars: NetBar[], sign: number, zeroY: number): string {
  return bars
    .filter(({ netWeight }) => Math.sign(netWeight) === sign)
    .map(({ x, width, netWeight }) => {
      const height = Math.max(1, (Math.abs(netWeight) / 100) * MAX_BAR_HEIGHT);
      return `M${x} ${zeroY}h${width}v${-sign * height}H${x}Z`;
    })
    .join('');
}

type ChartPlotProps = { geometry: ChartGeometry; tone: Tone };

/** The price line with its event markers, above bars of the net weight from −100 to +100. */
export function ChartPlot({ geometry, tone }: ChartPlotProps) {
  const { width, height, priceHeight, line, baselineY, markers, netBars, closedSpans } = geometry;
  const zeroY = height - NET_HEIGHT / 2;
  const gradientId = useId();
  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[tone]} stopOpacity={0.25} />
          <Stop offset="1" stopColor={colors[tone]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {baselineY !== null && (
        <Path d={`M0 ${baselineY}H${width}`} stroke={colors.axis} strokeDasharray="2 4" />
      )}
      {line.length > 1 && (
        <>
          <Path d={buildAreaPath(line, priceHeight)} fill={`url(#${gradientId})`} />
          <Path
            d={buildLinePath(line)}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </>
      )}
      {closedSpans.map(({ startX, endX }) => (
        <Rect
          key={startX}
          x={startX}
          width={endX - startX}
          height={priceHeight}
          fill={getTranslucentColor('canvas', 0.6)}
        />
      ))}
      {line.length === 1 && <Circle cx={line[0].x} cy={line[0].y} r={3} fill={colors[tone]} />}
      <Path d={`M0 ${zeroY}H${width}`} stroke={colors.border} />
      <Path d={buildBarsPath(netBars, 1, zeroY)} fill={getTranslucentColor('bull', 0.75)} />
      <Path d={buildBarsPath(netBars, -1, zeroY)} fill={getTranslucentColor('bear', 0.75)} />
      {markers.map((marker) => (
        <MarkerDot key={marker.event.id} marker={marker} />
      ))}
    </Svg>
  );
}

function MarkerDot({ marker: { event, x, y } }: { marker: Marker }) {
  return (
    <Circle
      cx={x}
      cy={y}
      r={event.isMajor ? MARKER_RADIUS.major : MARKER_RADIUS.ordinary}
      fill={colors[LEAN_STYLES[event.direction].tone]}
      stroke={event.isMajor ? colors.warning : colors.canvas}
      strokeWidth={2}
    />
  );
}
