import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';

const BULLISH = { label: 'Bullish', icon: 'bull', tone: 'bull' } as const;
const BEARISH = { label: 'Bearish', icon: 'bear', tone: 'bear' } as const;

/** The word, arrow and color of each market lean and each headline or read direction. */
export const LEAN_STYLES = {
  bullish: BULLISH,
  bearish: BEARISH,
  mixed: { label: 'Mixed', icon: 'mixed', tone: 'muted' },
  quiet: { label: 'Quiet', icon: 'quiet', tone: 'muted' },
  bull: BULLISH,
  bear: BEARISH,
  neutral: { label: 'Neutral', icon: 'quiet', tone: 'muted' },
} as const;

const SIZES = {
  compact: { variant: 'compact', weight: 'semibold', iconSize: 15, gap: 'gap-1' },
  body: { variant: 'body', weight: 'semibold', iconSize: 15, gap: 'gap-1' },
  title: { variant: 'title', weight: 'extrabold', iconSize: 26, gap: 'gap-2' },
} as const;

export function getSignTone(value: number): Tone {
  if (value === 0) return 'muted';
  return value > 0 ? 'bull' : 'bear';
}

type LeanLabelProps = {
  lean: keyof typeof LEAN_STYLES;
  strength?: number;
  size?: keyof typeof SIZES;
  /** Overrides the lean's color, such as `muted` on a paused market. */
  tone?: Tone;
  className?: string;
};

export function LeanLabel({
  lean,
  strength,
  size = 'body',
  tone = LEAN_STYLES[lean].tone,
  className,
}: LeanLabelProps) {
  const { label, icon } = LEAN_STYLES[lean];
  const { variant, weight, iconSize, gap } = SIZES[size];
  return (
    <View className={clsx('flex-row items-center', gap, className)}>
      <Icon name={icon} size={iconSize} tone={tone} />
      <Text variant={variant} weight={weight} tone={tone} isTabular>
        {strength === undefined ? label : `${label} ${strength}`}
      </Text>
    </View>
  );
}
