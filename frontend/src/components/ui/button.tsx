import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { colors, type Tone } from '@/theme/tokens';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

const VARIANTS = {
  primary: { background: 'bg-accent', tone: 'on-accent' },
  secondary: { background: 'bg-raised', tone: 'text' },
  pro: { background: 'bg-pro', tone: 'on-pro' },
  light: { background: 'bg-text', tone: 'canvas' },
  destructive: { background: 'bg-bear/15', tone: 'bear' },
} as const;

type BaseButtonProps = Omit<PressableProps, 'children' | 'disabled'> & {
  label: string;
  isDisabled?: boolean;
};

type ButtonProps = BaseButtonProps & {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Drawn before the label, for a mark that is not an icon. */
  leading?: ReactNode;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  leading,
  isLoading = false,
  isDisabled = false,
  className,
  ...props
}: ButtonProps) {
  const { background, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={clsx(
        'min-h-[50px] flex-row items-center justify-center gap-2 rounded-card px-5 py-2 active:opacity-70',
        background,
        isDisabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isLoading && leading}
      {!isLoading && icon && <Icon name={icon} tone={tone} />}
      <Text variant="symbol" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function TextButton({
  label,
  tone = 'accent',
  isDisabled = false,
  className,
  ...props
}: BaseButtonProps & { tone?: Tone }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center active:opacity-60',
        isDisabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      <Text weight="semibold" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  tone = 'text',
  isDisabled = false,
  className,
  ...props
}: BaseButtonProps & { icon: IconName; tone?: Tone }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={clsx(
        'size-11 items-center justify-center rounded-card border border-border bg-surface active:bg-raised',
        isDisabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}

/** A borderless close icon inside a field or a banner. */
export function DismissButton({ label, onPress }: Pick<BaseButtonProps, 'label' | 'onPress'>) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="size-11 items-center justify-center active:opacity-60"
      onPress={onPress}
    >
      <Icon name="close" size={18} tone="muted" />
    </Pressable>
  );
}
