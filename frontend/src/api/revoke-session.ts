import { signOut } from '@/generated';

import { isTransientError } from './api-error';

/** Revokes the session of `token` with its push token. Rejects only when a retry may succeed. */
export async function revokeSession(token: string): Promise<void> {
  try {
    await signOut({ headers: { Authorization: `Bearer ${token}` }, throwOnError: true });
  } catch (error) {
    if (isTransientError(error)) throw error;
  }
}
