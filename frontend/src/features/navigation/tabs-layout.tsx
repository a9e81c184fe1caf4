import { Redirect, Stack } from 'expo-router';

import { useIsSignedIn } from '@/store/hooks';

import { TabNavigator } from './tab-navigator';

/** A visitor gets Record without a tab bar, and Sign-in in place of every other tab. */
export function TabsLayout() {
  const isSignedIn = useIsSignedIn();
  if (isSignedIn) return <TabNavigator />;
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        route.name === 'record' ? children : <Redirect href="/sign-in" />
      }
    />
  );
}
