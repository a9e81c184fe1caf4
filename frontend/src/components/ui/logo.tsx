import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/theme/tokens';

export function Logo({ size = 84 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 84 84">
      <Rect
        x={0.5}
        y={0.5}
        width={83}
        height={83}
        rx={20}
        fill={colors.surface}
        stroke={colors.border}
      />
      <Rect x={30} y={15} width={24} height={9} rx={3} fill={colors.bull} opacity={0.6} />
      <Rect x={23} y={27} width={38} height={16} rx={4} fill={colors.bull} />
      <Rect x={13} y={47} width={58} height={4} rx={2} fill={colors.text} />
      <Rect x={27} y={55} width={30} height={12} rx={4} fill={colors.bear} />
    </Svg>
  );
}
