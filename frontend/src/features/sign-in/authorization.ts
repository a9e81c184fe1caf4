import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { ApiError } from '@/api/api-error';
import type { ProviderCredential, ProviderOption } from '@/generated';

/** The OAuth errors with which a provider reports that the user declined. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/**
 * Runs the provider's authorization-code flow in the system browser.
 * Resolves to null when the user cancels.
 */
export async function requestAuthorization(
  option: ProviderOption,
): Promise<ProviderCredential | null> {
  const returnUri = makeRedirectUri({ native: 'heft://auth', path: 'auth' });
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId: option.clientId,
    redirectUri: option.redirectUri,
    scopes: option.scopes,
    usePKCE: option.usesPkce,
    // The provider redirects to the server, which reads the return URI from `state`.
    state: `${randomUUID()}.${returnUri}`,
    extraParams: {
      ...option.extraParameters,
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: option.authorizeUrl });

  // `request.promptAsync` would wait for `redirectUri`, which the app never receives.
  const browserResult = await openAuthSessionAsync(url, returnUri);
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'success') {
    return { code: result.params.code, codeVerifier: request.codeVerifier, nonce };
  }
  const errorCode = result.type === 'error' ? result.error?.code : undefined;
  if (errorCode && CANCELLATION_ERRORS.includes(errorCode)) return null;
  throw new ApiError('authorization_failed', `${option.provider} returned ${errorCode}.`);
}
