import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/lib/navigation';
import { useIsSignedIn } from '@/store/hooks';

import { IconButton, TextButton } from './button';
import { Text } from './text';

type TabHeaderProps = { title: string; badge?: ReactNode };

export function TabHeader({ title, badge }: TabHeaderProps) {
  const isSignedIn = useIsSignedIn();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {badge}
      </View>
      {isSignedIn ? (
        <>
          <IconButton
            icon="brief"
            tone="pro"
            label="Briefs"
            onPress={() => router.push('/briefs')}
          />
          <IconButton
            icon="settings"
            tone="accent"
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        </>
      ) : (
        <TextButton label="Sign in" onPress={() => router.dismissTo('/sign-in')} />
      )}
    </View>
  );
}

type StackHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** An `IconButton` on the trailing side. */
  action?: ReactNode;
};

export function StackHeader({ title, subtitle, isModal = false, action }: StackHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      {isModal ? (
        <IconButton icon="close" tone="muted" label="Close" onPress={goBack} />
      ) : (
        <IconButton icon="back" label="Back" onPress={goBack} />
      )}
      <View className="flex-1">
        {title && (
          <Text role="heading" variant="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="secondary" numberOfLines={2} className="text-center">
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  );
}
