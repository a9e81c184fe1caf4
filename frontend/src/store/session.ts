import type { Me } from '@/generated';
import { meQueryOptions } from '@/api/me-query';
import { openPersistedCache } from '@/api/query-cache';

import {
  deleteAccountState,
  deleteCredentials,
  loadAccountState,
  loadCredentials,
  saveCredentials,
} from './device-storage';
import { selectUserId, sessionEnded, sessionStarted } from './session-slice';
import type { AppThunk } from './store';

const VISITOR_ID = 'visitor';

function switchCache(ownerId: string): AppThunk {
  return async (_dispatch, _getState, context) => {
    await context.eraseCache?.();
    context.eraseCache = await openPersistedCache(context.queryClient, ownerId);
  };
}

/** Loads the saved session and its cache. The first screen renders after it. */
export function restoreSession(): AppThunk {
  return async (dispatch) => {
    // The keychain can be unreadable, for example after a restore to another device.
    const credentials = await loadCredentials().catch(() => null);
    await dispatch(switchCache(credentials?.userId ?? VISITOR_ID));
    if (credentials) {
      // An unreadable queue must not keep the app on its splash screen.
      const accountState = await loadAccountState(credentials.userId).catch(() => null);
      dispatch(sessionStarted({ credentials, accountState }));
    } else {
      dispatch(sessionEnded());
    }
  };
}

export function startSession({ token, user }: { token: string; user: Me }): AppThunk {
  return async (dispatch, _getState, { queryClient }) => {
    const credentials = { token, userId: user.id };
    await saveCredentials(credentials);
    await dispatch(switchCache(credentials.userId));
    queryClient.setQueryData(meQueryOptions.queryKey, user);
    dispatch(sessionStarted({ credentials, accountState: null }));
  };
}

/** Signs out on this device and erases the account's token, cache and queue. */
export function endSession(): AppThunk {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    dispatch(sessionEnded());
    await Promise.all([
      deleteCredentials(),
      deleteAccountState(userId),
      dispatch(switchCache(VISITOR_ID)),
    ]);
  };
}
