import { clsx } from 'clsx';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { openPaywall } from '@/lib/navigation';
import { useIsLargeText } from '@/lib/use-is-large-text';
import { colors, getTranslucentColor, type Tone } from '@/theme/tokens';

import { TextButton } from './button';
import { Card } from './card';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

export type Action = { label: string; onPress: () => void };

type BannerProps = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
  className?: string;
};

export function Banner({ title, message, icon, tone = 'accent', action, className }: BannerProps) {
  const isLargeText = useIsLargeText();
  const borderColor =
    tone === 'accent' || tone === 'muted' ? colors.border : getTranslucentColor(tone, 0.33);
  return (
    <Card className={clsx('flex-row items-center gap-3', className)} style={{ borderColor }}>
      {icon && <Icon name={icon} tone={tone} />}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {message && <Text variant="secondary">{message}</Text>}
        {action && isLargeText && <TextButton {...action} tone={tone} className="self-start" />}
      </View>
      {action && !isLargeText && <TextButton {...action} tone={tone} className="-my-3" />}
    </Card>
  );
}

type ErrorBannerProps = { error: unknown; title?: string; onRetry: () => void };

export function ErrorBanner({ error, title = "This didn't load", onRetry }: ErrorBannerProps) {
  return (
    <Banner
      icon="warning"
      tone="warning"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

type LockCardProps = Pick<BannerProps, 'title' | 'message' | 'className'> & { hasIcon?: boolean };

/** Stands in for Pro content on the free plan and opens the paywall. */
export function LockCard({ hasIcon = true, ...props }: LockCardProps) {
  return (
    <Banner
      icon={hasIcon ? 'lock' : undefined}
      tone="pro"
      action={{ label: 'Upgrade', onPress: openPaywall }}
      {...props}
    />
  );
}
