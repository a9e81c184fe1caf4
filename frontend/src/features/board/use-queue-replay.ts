import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isTransientError } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import { pinMarket, unpinMarket, type Board } from '@/generated';
import { hideToast, showToast } from '@/components/ui';
import { calculateBackoffDelay } from '@/lib/backoff';
import { useIsForeground } from '@/lib/use-is-foreground';
import { useIsOnline } from '@/lib/use-is-online';
import {
  operationRemoved,
  selectNextOperation,
  type BoardOperation,
} from '@/store/board-queue-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { boardQueryOptions, receiveBoard, storeBoard } from './queries';

function sendOperation({ type, market }: BoardOperation): Promise<Board> {
  const send = type === 'pin' ? pinMarket : unpinMarket;
  return receiveBoard(send({ path: { symbol: market.symbol }, throwOnError: true }));
}

function describeRefusal({ type, market }: BoardOperation, error: unknown): string {
  return `${market.symbol} wasn't ${type === 'pin' ? 'added' : 'removed'}. ${getErrorMessage(error)}`;
}

/** Sends queued operations one at a time. A transient failure retries; a refusal rolls back. */
export function useQueueReplay(): void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const operation = useAppSelector(selectNextOperation);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    // Timers stop in the background, so the Undo toast is hidden to release its removal now.
    if (operation?.isDeferred && !isForeground) hideToast();
  }, [operation, isForeground]);

  useEffect(() => {
    if (!operation || operation.isDeferred || !isOnline) return;
    // Both routes are idempotent, so an abandoned attempt is simply sent again later.
    let isAbandoned = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const handleSuccess = (board: Board) => {
      if (isAbandoned) return;
      storeBoard(queryClient, board);
      dispatch(operationRemoved(operation.id));
    };
    const handleFailure = (error: unknown, failureCount: number) => {
      if (isAbandoned) return;
      if (isTransientError(error)) {
        retryTimer = setTimeout(
          () => attemptSend(failureCount + 1),
          calculateBackoffDelay(failureCount),
        );
        return;
      }
      dispatch(operationRemoved(operation.id));
      showToast({ message: describeRefusal(operation, error) });
      void queryClient.invalidateQueries(boardQueryOptions);
    };
    const attemptSend = (failureCount: number): Promise<void> =>
      sendOperation(operation).then(handleSuccess, (error) => handleFailure(error, failureCount));

    void attemptSend(0);
    return () => {
      isAbandoned = true;
      clearTimeout(retryTimer);
    };
  }, [operation, isOnline, dispatch, queryClient]);
}
