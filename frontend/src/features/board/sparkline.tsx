import Svg, { Path } from 'react-native-svg';

import { buildAreaPath, buildLinePath, createVerticalScale } from '@/lib/chart-paths';
import { colors, getTranslucentColor, type Tone } from '@/theme/tokens';

/** The drawing's width, and the most that it takes. It is squeezed into a narrower parent. */
export const SPARKLINE_WIDTH = 64;
const HEIGHT = 26;
const INSET = 2;

type SparklineProps = {
  prices: number[];
  /** Drawn as a dashed line. */
  previousClose: number | null | undefined;
  tone: Tone;
};

/** Decorative: the row states the day change. */
export function Sparkline({ prices, previousClose, tone }: SparklineProps) {
  if (prices.length < 2) return null;

  const calculateY = createVerticalScale(
    [...prices, previousClose ?? prices[0]],
    INSET,
    HEIGHT - INSET,
  );
  const points = prices.map((price, index) => ({
    x: (index * SPARKLINE_WIDTH) / (prices.length - 1),
    y: calculateY(price),
  }));
  return (
    <Svg
      aria-hidden
      testID="sparkline"
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${SPARKLINE_WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={buildAreaPath(points, HEIGHT)} fill={getTranslucentColor(tone, 0.1)} />
      {previousClose ? (
        <Path
          d={`M0 ${calculateY(previousClose)}H${SPARKLINE_WIDTH}`}
          stroke={getTranslucentColor('muted', 0.45)}
          strokeDasharray="2 3"
        />
      ) : null}
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={1.5}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
