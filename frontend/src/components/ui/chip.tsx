import { clsx } from 'clsx';
import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type PressableProps,
} from 'react-native';

import { layout } from '@/theme/tokens';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

type ChipProps = Omit<PressableProps, 'children'> & {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
};

/** A 36-point pill inside a 44-point touch target. */
export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  className,
  ...props
}: ChipProps) {
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className={clsx('py-1 active:opacity-60', className)}
      {...props}
    >
      <View
        className={clsx(
          'min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3.5 py-2',
          isSelected ? 'border-accent bg-accent/10' : 'border-border',
        )}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="compact" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
      </View>
    </Pressable>
  );
}

const TRAILING_WIDTH = 80;

type ChipRowProps<Value> = {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Scrolls with the options, after them. */
  children?: ReactNode;
  /** A short chip, such as "Edit", that stays in view beside the options. */
  trailing?: ReactNode;
};

/** A single-choice group that scrolls horizontally through the screen's gutters. */
export function ChipRow<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  children,
  trailing,
}: ChipRowProps<Value>) {
  const scrollView = useRef<ScrollView>(null);
  const { width, fontScale } = useWindowDimensions();
  const trailingWidth = trailing ? TRAILING_WIDTH * fontScale : 0;
  const rowWidth = Math.min(width, layout.maxContentWidth) - trailingWidth;
  const scrollChipIntoView = ({ nativeEvent: { layout: chip } }: LayoutChangeEvent) => {
    const overflowWidth = chip.x + chip.width + 2 * layout.gutter - rowWidth;
    if (overflowWidth > 0) scrollView.current?.scrollTo({ x: overflowWidth, animated: false });
  };
  return (
    <View className="-mx-4 flex-row">
      <ScrollView
        ref={scrollView}
        horizontal
        className="grow-0"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={clsx('gap-2 pl-4', !trailing && 'pr-4')}
      >
        <View role="radiogroup" aria-label={label} className="flex-row gap-2">
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onLayout={option.value === value ? scrollChipIntoView : undefined}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
        {children}
      </ScrollView>
      {trailing && <View className="pl-2 pr-4">{trailing}</View>}
    </View>
  );
}
