import Constants from 'expo-constants';

declare global {
  /** End-to-end tests set it before the bundle loads. */
  var HEFT_API_URL: string | undefined;
}

const API_PORT = 8000;

/** Returns the host that serves the bundle, which a phone on the same network can reach. */
function getBundleHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  return globalThis.location?.hostname ?? new URL(`http://${hostUri}`).hostname;
}

export const apiUrl = globalThis.HEFT_API_URL ?? `http://${getBundleHostname()}:${API_PORT}`;
