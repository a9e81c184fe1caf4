import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { Platform } from 'react-native';

import { ICON_SYMBOLS } from '@/components/ui';
import { colors, fonts, getTranslucentColor } from '@/theme/tokens';

import { TABS } from './tabs';

export function TabNavigator() {
  return (
    <NativeTabs
      disableTransparentOnScrollEdge
      backgroundColor={colors.surface}
      indicatorColor={getTranslucentColor('accent', 0.15)}
      labelVisibilityMode="labeled"
      iconColor={{ default: colors.muted, selected: colors.accent }}
      labelStyle={{
        default: { color: colors.muted, fontFamily: fonts.semibold },
        selected: { color: colors.accent, fontFamily: fonts.semibold },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        // On iOS, `Screen` already pads its content by the tab bar's height.
        <NativeTabs.Trigger
          key={name}
          name={name}
          disableAutomaticContentInsets={Platform.OS === 'ios'}
        >
          <NativeTabs.Trigger.Icon {...ICON_SYMBOLS[icon]} />
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
