import { createHash } from 'node:crypto';

import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';

import { selectToken } from '@/store/session-slice';
import { createErrorResponse, NETWORK_FAILURE } from '@tests/api-stub';
import { stubAuthorization, createProviderOptions } from '@tests/provider-stub';
import { createUser, renderScreen } from '@tests/render';

import { AuthReturnScreen } from './auth-return-screen';
import { SignInScreen } from './sign-in-screen';

const SESSION = { token: 'new-token', user: createUser() };

function renderSignIn(routes = {}) {
  return renderScreen(<SignInScreen />, {
    user: null,
    routes: {
      'GET /auth/providers': createProviderOptions(),
      'POST /auth/google': SESSION,
      ...routes,
    },
  });
}

const pressGoogle = async () => fireEvent.press(await screen.findByText('Continue with Google'));
const findSignInRequest = (api) => api.requests.find(({ route }) => route === 'POST /auth/google');
const hashValue = (value, encoding) => createHash('sha256').update(value).digest(encoding);

beforeEach(() => jest.mocked(openAuthSessionAsync).mockReset());

test('sends the provider only digests, and the server the code with its secrets', async () => {
  stubAuthorization({ code: 'the-code' });
  const { api, store } = await renderSignIn();

  await pressGoogle();

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
  const [url, returnUri] = jest.mocked(openAuthSessionAsync).mock.calls[0];
  const { code, codeVerifier, nonce } = findSignInRequest(api).body;
  expect(code).toBe('the-code');
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    redirect_uri: 'http://api.test/auth/google/callback',
    state: expect.stringContaining(`.${returnUri}`),
    nonce: hashValue(nonce, 'hex'),
    code_challenge: hashValue(codeVerifier, 'base64url'),
  });
});

test.each([
  ['closes the browser', null],
  ['declines at the provider', { error: 'access_denied' }],
  ['declines at Apple', { error: 'user_cancelled_authorize' }],
])('shows nothing when the user %s', async (_action, parameters) => {
  stubAuthorization(parameters);
  const { api } = await renderSignIn();

  await pressGoogle();

  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByLabelText('Continue with Apple')).toBeEnabled());
  expect(screen.queryByText('Retry')).toBeNull();
  expect(findSignInRequest(api)).toBeUndefined();
});

test('discards a code that is returned with another state', async () => {
  stubAuthorization({ code: 'the-code', state: 'another-state' });
  const { api } = await renderSignIn();

  await pressGoogle();

  expect(await screen.findByText("Sign-in didn't finish.")).toBeVisible();
  expect(findSignInRequest(api)).toBeUndefined();
});

test('offers Retry when the server refuses, and Retry signs in', async () => {
  stubAuthorization({ code: 'the-code' });
  const { api, store } = await renderSignIn({
    'POST /auth/google': createErrorResponse(400, 'invalid_credential'),
  });
  await pressGoogle();
  await screen.findByText("We couldn't confirm that sign-in.");

  api.routes['POST /auth/google'] = SESSION;
  fireEvent.press(screen.getByText('Retry'));

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
});

test('explains a tap while the server is unreachable', async () => {
  await renderSignIn({ 'GET /auth/providers': NETWORK_FAILURE });

  await pressGoogle();

  expect(await screen.findByText(/Can't reach Heft/, {}, { timeout: 5000 })).toBeVisible();
});

test('leaves the public record open when no provider is configured', async () => {
  await renderSignIn({ 'GET /auth/providers': { items: [] } });
  await screen.findByText("Sign-in isn't available right now");

  fireEvent.press(screen.getByText('See the public record'));

  expect(screen).toHavePathname('/record');
});

test('the return deep link leaves its screen at once', async () => {
  await renderScreen(<AuthReturnScreen />, { user: null, route: 'auth', url: '/auth?code=c' });

  await waitFor(() => expect(screen).toHavePathname('/'));
});
