import { onlineManager } from '@tanstack/react-query';

import { getErrorCode, isTransientError } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import { revokeSession } from '@/api/revoke-session';
import { confirmAction, hideToast, showToast } from '@/components/ui';
import { deleteMe } from '@/generated';
import { formatList } from '@/lib/list-format';
import { selectBoardQueue, type BoardOperation } from '@/store/board-queue-slice';
import { addUnrevokedToken } from '@/store/device-storage';
import { endSession } from '@/store/session';
import { selectToken } from '@/store/session-slice';
import type { AppThunk } from '@/store/store';

const QUEUE_TIMEOUT_MS = 3000;
const QUEUE_POLL_INTERVAL_MS = 100;

/** "AAPL and WTI" */
function formatQueuedSymbols(operations: BoardOperation[]): string {
  return formatList([...new Set(operations.map(({ market }) => market.symbol))]);
}

/** Lets the board's queue empty, and resolves to the operations that are still unsent. */
function waitForQueue(): AppThunk<Promise<BoardOperation[]>> {
  return async (_dispatch, getState) => {
    // Hiding an Undo toast releases its removal.
    hideToast();
    const deadline = performance.now() + (onlineManager.isOnline() ? QUEUE_TIMEOUT_MS : 0);
    while (selectBoardQueue(getState()).length > 0 && performance.now() < deadline) {
      await new Promise((resolve) => setTimeout(resolve, QUEUE_POLL_INTERVAL_MS));
    }
    return selectBoardQueue(getState());
  };
}

function confirmOfflineSignOut(unsentOperations: BoardOperation[]): Promise<boolean> {
  const queueWarning =
    unsentOperations.length > 0
      ? ` Your unsent board changes will be lost: ${formatQueuedSymbols(unsentOperations)}.`
      : '';
  return confirmAction({
    title: "Can't reach Heft",
    message: `You can sign out on this device now. Its alerts stop the next time the app is open and connected.${queueWarning}`,
    confirmLabel: 'Sign out anyway',
  });
}

/** Revokes the session now or, once the user confirms, when the server is next reachable. */
export function signOut(): AppThunk {
  return async (dispatch, getState) => {
    const unsentOperations = await dispatch(waitForQueue());
    const token = selectToken(getState());
    if (!token) return;
    const isRevoked =
      unsentOperations.length === 0 &&
      (await revokeSession(token).then(
        () => true,
        () => false,
      ));
    // If only the response was lost, another request's 401 may have ended the session already.
    if (!isRevoked && selectToken(getState())) {
      if (!(await confirmOfflineSignOut(unsentOperations))) return;
      await addUnrevokedToken(token);
    }
    await dispatch(endSession());
    // A request in flight may have reported the revocation as an ended session.
    hideToast();
  };
}

/** A transient rejection means that the result of the deletion is unknown. */
export function deleteAccount(): AppThunk {
  return async (dispatch, getState) => {
    try {
      // After a lost response, the second request gets `account_deleted`, which ends the session.
      await deleteMe({ throwOnError: true }).catch((error: unknown) => {
        if (!isTransientError(error)) throw error;
        return deleteMe({ throwOnError: true });
      });
    } catch (error) {
      // `endRejectedSession` has reported the result, which any request may have received.
      if (!selectToken(getState())) return;
      throw error;
    }
    await dispatch(endSession());
    showToast({ message: 'Your account is deleted.' });
  };
}

/** Ends the session that the server rejected with `error`, and tells the user why. */
export function endRejectedSession(error: unknown): AppThunk {
  return (dispatch, getState) => {
    const operations = selectBoardQueue(getState());
    const queueNote =
      operations.length > 0 && getErrorCode(error) !== 'account_deleted'
        ? ` These board changes weren't saved: ${formatQueuedSymbols(operations)}.`
        : '';
    showToast({ message: `${getErrorMessage(error)}${queueNote}` });
    return dispatch(endSession());
  };
}
