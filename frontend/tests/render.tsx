import axios from 'axios';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { hideToast, ToastHost } from '@/components/ui';
import { syncServerClock } from '@/lib/server-clock';
import { createRuntime, RuntimeProvider } from '@/runtime';
import { unavailableBillingService } from '@/services/billing-service';
import { unsupportedPushService } from '@/services/push-service';
import { restoreSession, startSession } from '@/store/session';

import { createApiStub, SERVER_TIME } from './api-stub';
import { PLANS } from './billing-factory';
import { FakeSocket } from './fake-socket';

export const TEST_TOKEN = 'test-token';

export function createUser(overrides = {}) {
  return {
    id: 'user-1',
    plan: 'free',
    planExpiresAt: null,
    trialEndsAt: null,
    createdAt: SERVER_TIME,
    timeZone: 'ET',
    tourSeen: true,
    ...overrides,
  };
}

function createServices(overrides) {
  return {
    apiUrl: 'http://api.test',
    billing: unavailableBillingService,
    push: unsupportedPushService,
    ...overrides,
  };
}

/**
 * Starts a runtime on a stub API, with fake timers.
 * `user` overrides fields of the signed-in user. With `user: null` it restores what the device has
 * saved, which is a visitor unless the test signed in earlier.
 */
export async function startRuntime({ routes = {}, user = {}, services = {} } = {}) {
  jest.useFakeTimers();
  syncServerClock(SERVER_TIME);
  hideToast();
  const api = createApiStub({ 'GET /me': createUser(user), 'GET /plans': PLANS, ...routes });
  axios.defaults.adapter = api.adapter;
  const runtime = createRuntime(createServices(services));
  await runtime.store.dispatch(
    user ? startSession({ token: TEST_TOKEN, user: createUser(user) }) : restoreSession(),
  );
  return { ...runtime, api };
}

function renderRoutes(runtime, context, url) {
  renderRouter(context, {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
  });
}

/**
 * Renders `element` as the screen of `route`, opened at `url`, inside the app's providers.
 * Every other path renders nothing, so `expect(screen).toHavePathname(...)` checks navigation.
 */
export async function renderScreen(element, { route = 'index', url = '/', ...options } = {}) {
  const runtime = await startRuntime(options);
  const Layout = () => (
    <GestureHandlerRootView>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </GestureHandlerRootView>
  );
  renderRoutes(
    runtime,
    { _layout: Layout, index: () => null, '[...path]': () => null, [route]: () => element },
    url,
  );
  return runtime;
}

/** Renders the whole app at `url`. `overrides` replaces route files, keyed by their path. */
export async function renderApp({ url = '/', overrides = {}, ...options } = {}) {
  FakeSocket.install();
  const runtime = await startRuntime(options);
  renderRoutes(runtime, { appDir: './src/app', overrides }, url);
  return runtime;
}
