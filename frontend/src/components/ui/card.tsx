import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { colors, type Tone } from '@/theme/tokens';

type CardProps = ViewProps & {
  /** Draws the 2-point top edge that marks a screen's lead card. */
  accentTone?: Tone;
  isPadded?: boolean;
};

export function Card({ accentTone, isPadded = true, className, style, ...props }: CardProps) {
  // Not memoized, for the same reason as `Text`.
  'use no memo';
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card border border-border bg-surface',
        isPadded && 'px-4 py-3.5',
        className,
      )}
      style={[accentTone && { borderTopWidth: 2, borderTopColor: colors[accentTone] }, style]}
      {...props}
    />
  );
}
