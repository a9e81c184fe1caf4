import { View, type ViewProps } from 'react-native';

import { getTranslucentColor, type Tone } from '@/theme/tokens';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { LEAN_STYLES } from './lean-label';
import { Text } from './text';

const SIZES = {
  regular: { variant: 'secondary', iconSize: 13, padding: 'gap-1 py-[3px] pl-[7px] pr-[9px]' },
  small: { variant: 'caption', iconSize: 11, padding: 'gap-[3px] py-0.5 pl-1.5 pr-2' },
} as const;

type IconPillProps = Pick<ViewProps, 'accessible' | 'role' | 'aria-label'> & {
  icon: IconName;
  label: string;
  tone: Tone;
  size?: keyof typeof SIZES;
};

export function IconPill({ icon, label, tone, size = 'regular', ...props }: IconPillProps) {
  const { variant, iconSize, padding } = SIZES[size];
  return (
    <View
      className={`flex-row items-center rounded-full ${padding}`}
      style={{ backgroundColor: getTranslucentColor(tone, 0.15) }}
      {...props}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
      <Text variant={variant} weight="bold" tone={tone} isTabular numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

type LeanPillProps = {
  lean: keyof typeof LEAN_STYLES;
  strength?: number;
  /** Overrides the lean's color, such as `muted` on a paused market. */
  tone?: Tone;
  size?: keyof typeof SIZES;
};

/** An arrow, a word and a strength: "↗ Bullish 34". */
export function LeanPill({ lean, strength, tone = LEAN_STYLES[lean].tone, size }: LeanPillProps) {
  const { label, icon } = LEAN_STYLES[lean];
  return (
    <IconPill
      icon={icon}
      tone={tone}
      size={size}
      label={strength === undefined ? label : `${label} ${strength}`}
    />
  );
}

type MarketChipProps = { symbol: string; direction: keyof typeof LEAN_STYLES };

/** The direction of an event on one market: "↗ EURUSD". */
export function MarketChip({ symbol, direction }: MarketChipProps) {
  const { label, icon, tone } = LEAN_STYLES[direction];
  return (
    <IconPill
      accessible
      role="img"
      aria-label={`${symbol} ${label.toLowerCase()}`}
      size="small"
      icon={icon}
      tone={tone}
      label={symbol}
    />
  );
}
