import { meQueryOptions } from '@/api/me-query';
import { confirmAction, hideToast, showToast } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { openPaywall } from '@/lib/navigation';
import { PRO_BOARD_LIMIT } from '@/lib/plan-limits';
import {
  operationQueued,
  operationReleased,
  operationRemoved,
  selectBoardQueue,
  type PinnableMarket,
} from '@/store/board-queue-slice';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/store';

import { buildBoardView } from './board-view';
import { boardQueryOptions } from './queries';

async function promptUpgrade(boardLimit: number, symbol: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Your board is full',
    message: `Free holds ${boardLimit} markets and Pro holds ${PRO_BOARD_LIMIT}. Upgrade to add ${symbol}, or remove a market first.`,
    confirmLabel: 'Upgrade',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) openPaywall();
}

function queuePin(market: PinnableMarket): AppThunk<boolean> {
  return (dispatch, getState, { queryClient }) => {
    const board = queryClient.getQueryData(boardQueryOptions.queryKey);
    const view = board && buildBoardView(board, selectBoardQueue(getState()));
    if (view?.entries.some(({ symbol }) => symbol === market.symbol)) return true;

    if (view?.isFull) {
      playHaptic('warning');
      if (queryClient.getQueryData(meQueryOptions.queryKey)?.plan === 'pro') {
        showToast({ message: `Your board is full. Remove a market to add ${market.symbol}.` });
      } else {
        void promptUpgrade(view.boardLimit, market.symbol);
      }
      return false;
    }

    // Hiding an Undo toast releases its removal, which would otherwise delay this pin.
    hideToast();
    dispatch(operationQueued('pin', market));
    playHaptic('success');
    return true;
  };
}

// The request waits for the toast, so Undo keeps the entry's position, alerts and Weigh-In selection.
function queueUnpin(market: PinnableMarket): AppThunk<void> {
  return (dispatch) => {
    const { id } = dispatch(operationQueued('unpin', market)).payload;
    playHaptic('impact');
    showToast({
      message: `${market.symbol} removed`,
      action: { label: 'Undo', onPress: () => dispatch(operationRemoved(id)) },
      onDismiss: () => dispatch(operationReleased(id)),
    });
  };
}

/** Returns a function that pins a market. On a full board it prompts instead and returns false. */
export function usePinMarket(): (market: PinnableMarket) => boolean {
  const dispatch = useAppDispatch();
  return (market) => dispatch(queuePin(market));
}

/** Returns a function that removes a market and offers Undo. */
export function useUnpinMarket(): (market: PinnableMarket) => void {
  const dispatch = useAppDispatch();
  return (market) => dispatch(queueUnpin(market));
}
