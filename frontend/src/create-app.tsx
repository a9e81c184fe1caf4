import './global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { watchDeviceStatus } from '@/api/device-status';
import type { Services } from '@/services/services';
import { restoreSession } from '@/store/session';

import { createRuntime, RuntimeProvider } from './runtime';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Starts the app on `services` and returns its root component. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  watchDeviceStatus();
  const runtime = createRuntime(services);
  void runtime.store.dispatch(restoreSession());

  return function App() {
    return (
      <RuntimeProvider runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeProvider>
    );
  };
}
