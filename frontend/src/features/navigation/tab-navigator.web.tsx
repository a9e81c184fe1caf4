import { Tabs } from 'expo-router/js-tabs';

import { Icon } from '@/components/ui';
import { colors, fonts, textStyles } from '@/theme/tokens';

import { TABS } from './tabs';

export function TabNavigator() {
  return (
    <Tabs
      detachInactiveScreens
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...textStyles.caption, fontFamily: fonts.semibold },
        tabBarStyle: { height: 62, paddingTop: 3 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} tone={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
