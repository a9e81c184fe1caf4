import { isAxiosError } from 'axios';

/** A failed request. It omits the request config, so that persisting it stores no token. */
export class ApiError extends Error {
  constructor(
    /** The server's error code, or `network_error` when no response arrived. */
    readonly code: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<{ code?: string; message?: string } | null>(error)) return error;
  if (!error.response) return new ApiError('network_error', error.message);
  const { data, status } = error.response;
  return new ApiError(data?.code ?? 'server_error', data?.message ?? error.message, status);
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** Returns true when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { status } = error;
  return status === undefined || status === 408 || status === 429 || status >= 500;
}

/** Returns true for a rejected session, which the HTTP client has already reported. */
export function isSessionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
