import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { operationQueued } from '@/store/board-queue-slice';
import { loadUnrevokedTokens } from '@/store/device-storage';
import { startSession } from '@/store/session';
import { selectToken } from '@/store/session-slice';
import { pressAlertButton } from '@tests/alerts';
import { createErrorResponse, NETWORK_FAILURE } from '@tests/api-stub';
import { createBoard, createBoardRow } from '@tests/board-factory';
import { createUser, renderApp, TEST_TOKEN } from '@tests/render';
import { advanceTime } from '@tests/timers';

import { AccountSection } from './account-section';

const GOLD = createBoardRow();
const ACCOUNT_DELETED = createErrorResponse(401, 'account_deleted');
const SESSION_EXPIRED = createErrorResponse(401, 'unauthorized');

beforeEach(() => jest.spyOn(Alert, 'alert').mockReset());

async function openAccount(routes) {
  const runtime = await renderApp({
    routes: { 'GET /board': createBoard([GOLD]), ...routes },
    overrides: { settings: () => <AccountSection /> },
  });
  act(() => router.push('/settings'));
  await screen.findByText('Sign out');
  return runtime;
}

const waitForSignIn = () => waitFor(() => expect(screen).toHavePathname('/sign-in'));
const listRevocations = (api) =>
  api.requests
    .filter(({ route }) => route === 'DELETE /me/session')
    .map(({ authorization }) => authorization);

describe('signing out', () => {
  async function signOutOffline() {
    const runtime = await openAccount({ 'DELETE /me/session': NETWORK_FAILURE });
    act(() => onlineManager.setOnline(false));
    fireEvent.press(screen.getByText('Sign out'));
    await pressAlertButton('Sign out anyway');
    await waitForSignIn();
    runtime.api.requests.length = 0;
    return runtime;
  }

  test('revokes the session on the server', async () => {
    const { api } = await openAccount({ 'DELETE /me/session': null });

    fireEvent.press(screen.getByText('Sign out'));

    await waitForSignIn();
    expect(listRevocations(api)).toEqual([`Bearer ${TEST_TOKEN}`]);
  });

  test('offline revokes the session on reconnecting', async () => {
    const { api } = await signOutOffline();

    api.routes['DELETE /me/session'] = null;
    act(() => onlineManager.setOnline(true));
    await advanceTime();

    expect(listRevocations(api)).toEqual([`Bearer ${TEST_TOKEN}`]);
    expect(await loadUnrevokedTokens()).toEqual([]);
  });

  test('offline revokes the session after a restart, retrying until the server responds', async () => {
    await signOutOffline();
    screen.unmount();
    onlineManager.setOnline(true);
    const revoke = jest.fn(() => null).mockReturnValueOnce(NETWORK_FAILURE);

    await renderApp({ user: null, routes: { 'DELETE /me/session': revoke } });
    await advanceTime(1000);

    expect(revoke).toHaveBeenCalledTimes(2);
    expect(await loadUnrevokedTokens()).toEqual([]);
  });

  test("offline leaves the next user's session valid", async () => {
    const { api, store } = await signOutOffline();
    const user = createUser({ id: 'user-2' });
    await act(() => store.dispatch(startSession({ token: 'next-token', user })));

    api.routes['DELETE /me/session'] = SESSION_EXPIRED;
    act(() => onlineManager.setOnline(true));
    await advanceTime();

    expect(listRevocations(api)).toEqual([`Bearer ${TEST_TOKEN}`]);
    expect(selectToken(store.getState())).toBe('next-token');
  });

  test('first sends the queued changes', async () => {
    const { api, store } = await openAccount({
      'PUT /board/XAUUSD': () => new Promise((resolve) => setTimeout(resolve, 500, createBoard())),
      'DELETE /me/session': null,
    });
    act(() => void store.dispatch(operationQueued('pin', GOLD)));

    fireEvent.press(screen.getByText('Sign out'));
    await advanceTime(400);
    expect(listRevocations(api)).toEqual([]);

    await waitForSignIn();
    expect(Alert.alert).not.toHaveBeenCalled();
  });

  test('names the changes that would be lost, and can be cancelled', async () => {
    const { store } = await openAccount({ 'PUT /board/XAUUSD': NETWORK_FAILURE });
    act(() => void store.dispatch(operationQueued('pin', GOLD)));

    fireEvent.press(screen.getByText('Sign out'));

    expect(await pressAlertButton('Cancel')).toContain('board changes will be lost: XAUUSD.');
    expect(selectToken(store.getState())).toBe(TEST_TOKEN);
    expect(await loadUnrevokedTokens()).toEqual([]);
  });
});

describe('deleting the account', () => {
  async function confirmDeletion(response) {
    const runtime = await openAccount({ 'DELETE /me': response });
    fireEvent.press(screen.getByText('Delete account'));
    await pressAlertButton('Delete account');
    return runtime;
  }

  test.each([
    ['arrives', () => null],
    ['is lost', () => jest.fn(() => ACCOUNT_DELETED).mockReturnValueOnce(NETWORK_FAILURE)],
  ])('says that it is deleted when the response %s', async (_name, createResponse) => {
    await confirmDeletion(createResponse());

    await waitForSignIn();
    expect(screen.getByText('Your account is deleted.')).toBeVisible();
  });

  test('keeps the confirmation when its own request fails afterwards', async () => {
    const { api, queryClient } = await confirmDeletion(
      () => new Promise((resolve) => setTimeout(resolve, 500, NETWORK_FAILURE)),
    );

    api.routes['GET /me'] = ACCOUNT_DELETED;
    act(() => void queryClient.invalidateQueries());
    await advanceTime(1100);

    expect(screen.getByText('Your account is deleted.')).toBeVisible();
  });

  test('reports an unknown result as unknown, until any request finds it', async () => {
    const { api, queryClient } = await confirmDeletion(NETWORK_FAILURE);
    await screen.findByText("Can't reach Heft to confirm that your account is deleted.");

    api.routes['GET /me'] = ACCOUNT_DELETED;
    act(() => void queryClient.invalidateQueries());

    await waitForSignIn();
    expect(screen.getByText('Your account is deleted.')).toBeVisible();
  });
});

test('an expired session says so on Sign-in, with the changes that it lost', async () => {
  const { store } = await openAccount({ 'PUT /board/XAUUSD': SESSION_EXPIRED });

  act(() => void store.dispatch(operationQueued('pin', GOLD)));

  await waitForSignIn();
  expect(screen.getByText(/^You've been signed out\..+weren't saved: XAUUSD\.$/)).toBeVisible();
});
