import { create, isAxiosError, type AxiosResponse } from 'axios';

import { syncServerClock } from '@/lib/server-clock';

import { convertToApiError } from './api-error';
import { client } from '@/generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

type HttpClientOptions = {
  apiUrl: string;
  getToken: () => string | null;
  onSessionRejected: (error: unknown) => void;
};

function readServerTime(response: AxiosResponse): AxiosResponse {
  const serverTime: unknown = response.headers['x-server-time'];
  if (typeof serverTime === 'string') syncServerClock(serverTime);
  return response;
}

/** Points the generated client at `apiUrl`. Its calls then reject with `ApiError`. */
export function configureHttpClient({
  apiUrl,
  getToken,
  onSessionRejected,
}: HttpClientOptions): void {
  const instance = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.request.use((config) => {
    const token = getToken();
    // A request may name its own token, as the revocation of a previous session does.
    if (token && !config.headers.hasAuthorization())
      config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });

  instance.interceptors.response.use(readServerTime, (error: unknown) => {
    // A late 401 for a previous token must not end the current session.
    const isCurrentTokenRejected =
      isAxiosError(error) &&
      error.status === 401 &&
      error.config?.headers.Authorization === `Bearer ${getToken()}`;
    const apiError = convertToApiError(error);
    if (isCurrentTokenRejected) onSessionRejected(apiError);
    throw apiError;
  });

  client.setConfig({ axios: instance, throwOnError: true });
}
