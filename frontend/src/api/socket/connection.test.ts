import { FakeSocket } from '@tests/fake-socket';

import {
  HANDSHAKE_TIMEOUT_MS,
  PING_INTERVAL_MS,
  PONG_TIMEOUT_MS,
  SocketConnection,
} from './connection';

function openConnection() {
  const options = {
    url: 'ws://api.test/ws',
    token: 'secret',
    getMarketIds: jest.fn(() => ['XAUUSD']),
    onEvent: jest.fn(),
    onConnectedChange: jest.fn(),
    onConnectionLost: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const connection = new SocketConnection(options);
  connection.open();
  return { connection, socket: FakeSocket.getLatest(), ...options };
}

function measureReconnectDelay() {
  const startTime = Date.now();
  FakeSocket.getLatest().disconnect();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  FakeSocket.install();
});

test('authenticates, then subscribes', () => {
  const { socket } = openConnection();

  socket.completeHandshake();

  expect(socket.sentMessages).toEqual([
    { type: 'auth', token: 'secret' },
    { type: 'subscribe', marketIds: ['XAUUSD'] },
  ]);
});

test('resubscribes only when the markets change', () => {
  const { connection, socket, getMarketIds } = openConnection();
  socket.completeHandshake();

  connection.updateSubscription();
  getMarketIds.mockReturnValue(['WTI']);
  connection.updateSubscription();

  expect(socket.sentMessages.slice(2)).toEqual([{ type: 'subscribe', marketIds: ['WTI'] }]);
});

test('stays open while pongs arrive', () => {
  const { socket } = openConnection();
  socket.completeHandshake();

  jest.advanceTimersByTime(PING_INTERVAL_MS);
  socket.receive({ type: 'pong' });
  jest.advanceTimersByTime(PONG_TIMEOUT_MS);

  expect(socket.sentMessages.at(-1)).toEqual({ type: 'ping' });
  expect(socket.isClosed).toBe(false);
});

test('replaces a socket whose ping times out, and subscribes again', () => {
  const { socket, onConnectedChange } = openConnection();
  socket.completeHandshake();

  jest.advanceTimersByTime(PING_INTERVAL_MS + PONG_TIMEOUT_MS);
  expect(socket.isClosed).toBe(true);
  expect(onConnectedChange).toHaveBeenLastCalledWith(false);

  jest.advanceTimersToNextTimer();
  FakeSocket.getLatest().completeHandshake();
  expect(FakeSocket.instances).toHaveLength(2);
  expect(FakeSocket.getLatest().sentMessages).toEqual(socket.sentMessages.slice(0, 2));
});

test('abandons a socket that never opens', () => {
  const { socket } = openConnection();

  jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS);

  expect(socket.isClosed).toBe(true);
});

test('doubles the reconnect delay up to a ceiling', () => {
  openConnection();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('jitters the reconnect delay', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  openConnection();

  expect(measureReconnectDelay()).toBe(750);
});

test('resets the reconnect delay after a heartbeat', () => {
  openConnection();
  measureReconnectDelay();
  FakeSocket.getLatest().completeHandshake();
  FakeSocket.getLatest().receive({ type: 'pong' });

  expect(measureReconnectDelay()).toBe(500);
});

test.each([
  [4401, 1],
  [1013, 0],
])('close code %d reports an unauthorized token %d time(s)', (code, expectedCallCount) => {
  const { socket, onUnauthorized } = openConnection();

  socket.disconnect(code);

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

test('close cancels a scheduled reconnect', () => {
  const { connection, socket } = openConnection();
  socket.disconnect();

  connection.close();

  expect(jest.getTimerCount()).toBe(0);
});
