import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { isSessionError, isTransientError } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import { pinMarket, unpinMarket, type Board } from '@/generated';
import { hideToast, showToast } from '@/components/ui';
import { startRetrying } from '@/lib/backoff';
import { useIsForeground } from '@/lib/use-is-foreground';
import { useIsOnline } from '@/lib/use-is-online';
import {
  operationRemoved,
  selectNextOperation,
  type BoardOperation,
} from '@/store/board-queue-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { boardQueryOptions, receiveBoard, storeBoard } from './queries';
import { describeRefusals, type Refusal } from './refusal-text';

function sendOperation({ type, market }: BoardOperation): Promise<Board> {
  const send = type === 'pin' ? pinMarket : unpinMarket;
  return receiveBoard(send({ path: { symbol: market.symbol }, throwOnError: true }));
}

/** Sends queued operations one at a time. A transient failure retries; a refusal rolls back. */
export function useQueueReplay(): void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const operation = useAppSelector(selectNextOperation);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // Each toast replaces the last, so it repeats every refusal since the queue was last empty.
  const refusals = useRef<Refusal[]>([]);

  useEffect(() => {
    // Timers stop in the background, so the Undo toast is hidden to release its removal now.
    if (operation?.isDeferred && !isForeground) hideToast();
  }, [operation, isForeground]);

  useEffect(() => {
    if (!operation) refusals.current = [];
    if (!operation || operation.isDeferred || !isOnline) return;
    // Both routes are idempotent, so an aborted attempt is simply sent again later.
    return startRetrying((signal) =>
      sendOperation(operation).then(
        (board) => {
          if (signal.aborted) return;
          storeBoard(queryClient, board);
          dispatch(operationRemoved(operation.id));
        },
        (error: unknown) => {
          if (signal.aborted || isSessionError(error) || isTransientError(error)) throw error;
          refusals.current.push({ operation, reason: getErrorMessage(error) });
          showToast({ message: describeRefusals(refusals.current) });
          dispatch(operationRemoved(operation.id));
          void queryClient.invalidateQueries(boardQueryOptions);
        },
      ),
    );
  }, [operation, isOnline, dispatch, queryClient]);
}
