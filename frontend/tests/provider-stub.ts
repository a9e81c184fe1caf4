import { openAuthSessionAsync } from 'expo-web-browser';

export function createProviderOptions() {
  return {
    items: ['apple', 'google', 'telegram'].map((provider) => ({
      provider,
      authorizeUrl: `https://${provider}.test/authorize`,
      clientId: 'client-1',
      redirectUri: `http://api.test/auth/${provider}/callback`,
      scopes: ['openid'],
      usesPkce: provider !== 'apple',
      extraParameters: {},
    })),
  };
}

/** Makes the browser return with `parameters` and the request's state; null closes it instead. */
export function stubAuthorization(parameters) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUri) => {
    if (!parameters) return { type: 'cancel' };
    const state = new URL(url).searchParams.get('state');
    return {
      type: 'success',
      url: `${returnUri}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}
