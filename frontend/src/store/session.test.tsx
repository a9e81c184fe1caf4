import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorResponse, NETWORK_FAILURE } from '@tests/api-stub';
import { createBoard, createBoardRow } from '@tests/board-factory';
import { createUser, startRuntime, TEST_TOKEN } from '@tests/render';

import { getMe } from '@/generated';
import { boardQueryOptions } from '@/features/board';

import { operationQueued, selectBoardQueue } from './board-queue-slice';
import { loadCredentials } from './device-storage';
import { endSession, startSession } from './session';
import { selectToken } from './session-slice';
import { selectIsTourSeen, tourSeen } from './tour-slice';

const BOARD = createBoard([createBoardRow()]);

const flushStorage = () => jest.advanceTimersByTimeAsync(3000);
const restartApp = () => startRuntime({ user: null });

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function startWithBoard() {
  const runtime = await startRuntime({ routes: { 'GET /board': BOARD } });
  await runtime.queryClient.fetchQuery(boardQueryOptions);
  return runtime;
}

test('requests carry the bearer token', async () => {
  const { api } = await startWithBoard();

  expect(api.requests[0].authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

test('a restart restores the session, the queue, the tour flag and persisted queries only', async () => {
  const previous = await startWithBoard();
  previous.queryClient.setQueryData(['transient'], 'value');
  previous.store.dispatch(operationQueued('unpin', createBoardRow()));
  previous.store.dispatch(tourSeen());
  await flushStorage();

  const { store, queryClient } = await restartApp();

  expect(selectToken(store.getState())).toBe(TEST_TOKEN);
  expect(selectIsTourSeen(store.getState())).toBe(true);
  expect(selectBoardQueue(store.getState())).toMatchObject([{ type: 'unpin', isDeferred: false }]);
  expect(queryClient.getQueryData(boardQueryOptions.queryKey)).toEqual(BOARD);
  expect(queryClient.getQueryData(['transient'])).toBeUndefined();
});

test('a failed refetch keeps the saved data and stores no token with it', async () => {
  const { api, queryClient } = await startWithBoard();
  api.routes['GET /board'] = NETWORK_FAILURE;

  await queryClient.prefetchQuery({ ...boardQueryOptions, staleTime: 0, retry: false });
  await flushStorage();

  expect(await readStorage()).toContain('XAUUSD');
  expect(await readStorage()).not.toContain(TEST_TOKEN);
});

test('a corrupt cache does not block the start', async () => {
  await startRuntime();
  await flushStorage();
  await AsyncStorage.setItem('heft.queries.user-1', '{');
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const { store } = await restartApp();

  expect(selectToken(store.getState())).toBe(TEST_TOKEN);
});

test('a corrupt queue does not block the start', async () => {
  await startRuntime();
  await flushStorage();
  await AsyncStorage.setItem('heft.state.user-1', '{');

  const { store } = await restartApp();

  expect(selectToken(store.getState())).toBe(TEST_TOKEN);
});

test('signing out erases the account, including a write that was still throttled', async () => {
  const { store, queryClient } = await startWithBoard();
  store.dispatch(operationQueued('unpin', createBoardRow()));

  await store.dispatch(endSession());
  await flushStorage();

  expect(await loadCredentials()).toBeNull();
  expect(await readStorage()).not.toMatch(/user-1|XAUUSD/);
  expect(queryClient.getQueryData(boardQueryOptions.queryKey)).toBeUndefined();
  expect(selectBoardQueue(store.getState())).toEqual([]);
});

test('a 401 ends the session', async () => {
  const { store } = await startRuntime({
    routes: { 'GET /me': createErrorResponse(401, 'invalid_token') },
  });

  await expect(getMe()).rejects.toMatchObject({ code: 'invalid_token', status: 401 });

  expect(selectToken(store.getState())).toBeNull();
});

test('a late 401 for a previous token leaves the new session', async () => {
  const { api, store } = await startRuntime();
  api.routes['GET /me'] = async () => {
    await store.dispatch(startSession({ token: 'new-token', user: createUser({ id: 'user-2' }) }));
    return createErrorResponse(401, 'invalid_token');
  };

  await expect(getMe()).rejects.toMatchObject({ status: 401 });

  expect(selectToken(store.getState())).toBe('new-token');
});
