import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildAreaPath, buildLinePath, createVerticalScale } from '@/lib/chart-paths';
import { colors, getTranslucentColor, type Tone } from '@/theme/tokens';

const HEIGHT = 26;
const INSET = 2;

type SparklineProps = {
  prices: number[];
  /** Drawn as a dashed line. */
  previousClose: number | null | undefined;
  tone: Tone;
  width: number;
};

/** Decorative: the row states the day change. It keeps its size without enough prices to draw. */
export function Sparkline({ prices, previousClose, tone, width }: SparklineProps) {
  const size = { width, height: HEIGHT };
  if (prices.length < 2) return <View style={size} />;

  const calculateY = createVerticalScale(
    [...prices, previousClose ?? prices[0]],
    INSET,
    HEIGHT - INSET,
  );
  const points = prices.map((price, index) => ({
    x: (index * width) / (prices.length - 1),
    y: calculateY(price),
  }));
  return (
    <Svg aria-hidden testID="sparkline" {...size}>
      <Path d={buildAreaPath(points, HEIGHT)} fill={getTranslucentColor(tone, 0.1)} />
      {previousClose ? (
        <Path
          d={`M0 ${calculateY(previousClose)}H${width}`}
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
      />
    </Svg>
  );
}
