import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { getTranslucentColor, type Tone } from '@/theme/tokens';

import { Button } from './button';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step, usually a `Button`. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center px-4 py-8">
      <View
        className="size-14 items-center justify-center rounded-2xl"
        style={{ backgroundColor: getTranslucentColor(tone, 0.12) }}
      >
        <Icon name={icon} size={26} tone={tone} />
      </View>
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-1.5 max-w-xs text-center">
        {message}
      </Text>
      {children && <View className="mt-5 min-w-44 gap-2">{children}</View>}
    </View>
  );
}

type ErrorStateProps = { error: unknown; title?: string; onRetry: () => void };

export function ErrorState({ error, title = "This didn't load", onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon="warning" tone="warning" title={title} message={getErrorMessage(error)}>
      <Button variant="secondary" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
