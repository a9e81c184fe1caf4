import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmDialogHost, ToastHost } from '@/components/ui';
import { AlertBannerHost } from '@/features/alerts/alert-banner';
import { useSessionRevocation } from '@/hooks/use-session-revocation';
import { useAppSelector, useIsSignedIn } from '@/store/hooks';
import { selectIsSessionRestored } from '@/store/session-slice';
import { fontAssets } from '@/theme/font-assets';
import { colors } from '@/theme/tokens';

import { SignedInEffects } from './signed-in-effects';
import { useLinkAfterSignIn } from './use-link-after-sign-in';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.canvas,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
};

const MODAL_OPTIONS = { presentation: 'modal' } as const;

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const isSignedIn = useIsSignedIn();
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useLinkAfterSignIn();
  useSessionRevocation();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={NAVIGATION_THEME}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Screen name="auth" />
          <Stack.Screen name="record/[desk]" />
          <Stack.Screen name="record/method" />
          <Stack.Screen name="record/reads/[readId]" />
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="search" options={MODAL_OPTIONS} />
            <Stack.Screen name="import" />
            <Stack.Screen name="markets/[symbol]" />
            <Stack.Screen name="weigh-in/[symbol]/index" />
            <Stack.Screen name="weigh-in/[symbol]/headlines" />
            <Stack.Screen name="headlines/[headlineId]" options={MODAL_OPTIONS} />
            <Stack.Screen name="reads/[readId]" />
            <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
            <Stack.Screen name="settings" />
            <Stack.Screen name="calendar" />
            <Stack.Screen name="briefs/index" />
            <Stack.Screen name="briefs/[briefId]" />
          </Stack.Protected>
        </Stack>
        {isSignedIn && <SignedInEffects />}
        {isSignedIn && <AlertBannerHost />}
        <ConfirmDialogHost />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
