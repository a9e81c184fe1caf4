import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { getTranslucentColor, type Tone } from '@/theme/tokens';

import { Text } from './text';

type BadgeProps = Omit<ViewProps, 'children' | 'style'> & { label: string; tone?: Tone };

export function Badge({ label, tone = 'muted', className, ...props }: BadgeProps) {
  return (
    <View
      className={clsx('max-w-full shrink rounded-full px-2 py-px', className)}
      style={{ backgroundColor: getTranslucentColor(tone, 0.15) }}
      {...props}
    >
      <Text variant="caption" weight="bold" tone={tone} numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}
