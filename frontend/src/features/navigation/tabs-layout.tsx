import { Redirect, Stack } from 'expo-router';
import { useState } from 'react';

import { useIsSignedIn } from '@/store/hooks';

import { TabNavigator } from './tab-navigator';

/** A visitor gets Record without a tab bar, and Sign-in in place of every other tab. */
export function TabsLayout() {
  const isSignedIn = useIsSignedIn();
  const [hasBeenSignedIn, setHasBeenSignedIn] = useState(isSignedIn);
  if (isSignedIn && !hasBeenSignedIn) setHasBeenSignedIn(true);

  if (isSignedIn) return <TabNavigator />;
  // Signing out leads to Sign-in even from the Record tab.
  if (hasBeenSignedIn) return <Redirect href="/sign-in" />;
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        route.name === 'record' ? children : <Redirect href="/sign-in" />
      }
    />
  );
}
