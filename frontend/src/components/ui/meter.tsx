import { clsx } from 'clsx';
import { View } from 'react-native';

import { colors, type Tone } from '@/theme/tokens';

type MeterProps = { percent: number; tone?: Tone; className?: string };

/** A decorative bar, filled to `percent` clamped to 0..100. Adjacent text states the value. */
export function Meter({ percent, tone = 'accent', className }: MeterProps) {
  const clampedPercent = Math.min(100, Math.max(0, percent));
  return (
    <View aria-hidden className={clsx('h-1 rounded-full bg-border', className)}>
      <View
        className="h-1 rounded-full"
        style={{ width: `${clampedPercent}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}
