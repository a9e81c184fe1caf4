import { focusManager, onlineManager } from '@tanstack/react-query';
import { createBoard } from '@tests/board-factory';
import { createAlert, createFakePushService } from '@tests/fake-push-service';
import { renderApp, renderScreen } from '@tests/render';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { operationQueued, operationRemoved } from '@/store/board-queue-slice';

import { usePushSetup } from './use-push-setup';

const GOLD = { symbol: 'XAUUSD', name: 'Gold', assetClass: 'metals' };

function PushSetup() {
  usePushSetup();
  return null;
}

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(0));

async function renderSetup(push) {
  const runtime = await renderScreen(<PushSetup />, { services: { push } });
  await flushUpdates();
  return runtime;
}

async function pinMarket(store) {
  const operation = operationQueued('pin', GOLD);
  await act(async () => store.dispatch(operation));
  await act(async () => store.dispatch(operationRemoved(operation.payload.id)));
  await flushUpdates();
}

test('permission is not requested at launch', async () => {
  const push = createFakePushService('askable');

  await renderSetup(push);

  expect(push.requestPermission).not.toHaveBeenCalled();
  expect(push.registerToken).not.toHaveBeenCalled();
});

test('the first pin requests permission, and a grant registers the token', async () => {
  const push = createFakePushService('askable');
  const { store } = await renderSetup(push);

  await pinMarket(store);

  await waitFor(() => expect(push.registerToken).toHaveBeenCalledTimes(1));
  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test('a refusal is not followed by a second prompt, even where the system allows one', async () => {
  const push = createFakePushService('askable', 'askable');
  const { store } = await renderSetup(push);

  await pinMarket(store);
  await pinMarket(store);

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

test('a failed registration is silent, and is retried in the foreground', async () => {
  const push = createFakePushService('granted');
  push.registerToken.mockRejectedValueOnce(new Error('No token on this device'));
  await renderSetup(push);
  await waitFor(() => expect(push.registerToken).toHaveBeenCalledTimes(1));

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  expect(push.registerToken).toHaveBeenCalledTimes(2);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('registration waits for a connection', async () => {
  const push = createFakePushService('granted');
  onlineManager.setOnline(false);
  await renderSetup(push);
  expect(push.registerToken).not.toHaveBeenCalled();

  await act(async () => onlineManager.setOnline(true));

  await waitFor(() => expect(push.registerToken).toHaveBeenCalledTimes(1));
});

test('a tap on a notification opens its market', async () => {
  const push = createFakePushService('granted');
  await renderSetup(push);

  act(() => push.tap(createAlert({ symbol: 'BRK.B' })));

  expect(screen).toHavePathname('/markets/BRK.B');
});

test('a tap that launched the app opens its market above the Board', async () => {
  const push = Object.assign(createFakePushService('granted'), { launchAlert: createAlert() });

  await renderApp({
    routes: { 'GET /board': createBoard() },
    services: { push },
    overrides: { 'markets/[symbol]': () => null },
  });

  await waitFor(() => expect(screen).toHavePathname('/markets/XAUUSD'));
  await act(async () => router.back());
  expect(screen).toHavePathname('/');
});
