import { focusManager } from '@tanstack/react-query';
import { FakeSocket } from '@tests/fake-socket';
import { createUser, renderScreen } from '@tests/render';
import { advanceTime } from '@tests/timers';
import { act, screen } from 'expo-router/testing-library';

import { useMe } from '@/hooks/me';
import { Text } from '@/components/ui';

import { useMarketSubscription } from '@/api/socket/subscriptions';
import { POLL_INTERVAL_MS, useSocketConnection } from './use-socket-connection';

function LiveScreen() {
  useSocketConnection();
  useMarketSubscription('WTI', 'NVDA');
  useMarketSubscription('WTI');
  return <Text>{useMe().data?.plan}</Text>;
}

async function renderConnectedScreen() {
  const runtime = await renderScreen(<LiveScreen />);
  act(() => FakeSocket.getLatest().completeHandshake());
  await advanceTime();
  runtime.api.routes['GET /me'] = createUser({ plan: 'pro' });
  return runtime;
}

beforeEach(FakeSocket.install);

test('subscribes once to each requested market', async () => {
  await renderConnectedScreen();

  expect(FakeSocket.getLatest().url).toBe('ws://api.test/ws');
  expect(FakeSocket.getLatest().sentMessages.slice(1)).toEqual([
    { type: 'subscribe', marketIds: ['NVDA', 'WTI'] },
  ]);
});

test('does not poll while the socket is healthy', async () => {
  await renderConnectedScreen();

  for (let elapsedMs = 0; elapsedMs <= POLL_INTERVAL_MS; elapsedMs += 5000) {
    await advanceTime(5000);
    FakeSocket.getLatest().receive({ type: 'pong' });
  }

  expect(screen.getByText('free')).toBeOnTheScreen();
});

test('polls after 60 seconds without a socket', async () => {
  const { api } = await renderConnectedScreen();
  api.routes['GET /me'] = createUser();
  act(() => FakeSocket.getLatest().disconnect());
  await advanceTime();
  api.routes['GET /me'] = createUser({ plan: 'pro' });

  await advanceTime(POLL_INTERVAL_MS - 1);
  expect(screen.getByText('free')).toBeOnTheScreen();
  await advanceTime(10);
  expect(screen.getByText('pro')).toBeOnTheScreen();
});

test('closes in the background, then reconnects and refetches in the foreground', async () => {
  await renderConnectedScreen();

  act(() => focusManager.setFocused(false));
  expect(FakeSocket.getLatest().isClosed).toBe(true);
  act(() => focusManager.setFocused(true));
  expect(FakeSocket.instances).toHaveLength(2);
  act(() => FakeSocket.getLatest().completeHandshake());

  expect(await screen.findByText('pro')).toBeOnTheScreen();
});
