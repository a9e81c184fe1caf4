import { meQueryOptions } from '@/api/me-query';
import { plansQueryOptions } from '@/api/plans-query';
import { confirmAction, hideToast, showToast } from '@/components/ui';
import type { Plans } from '@/generated';
import { formatProLimit } from '@/hooks/plans';
import { playHaptic } from '@/lib/haptics';
import { openPaywall } from '@/lib/navigation';
import {
  operationQueued,
  operationReleased,
  operationRemoved,
  selectBoardQueue,
  type PinnableMarket,
} from '@/store/board-queue-slice';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/store';

import { buildBoardView, describeRequiredRemovals, type BoardView } from './board-view';
import { boardQueryOptions } from './queries';

async function promptUpgrade(board: BoardView, symbol: string, plans?: Plans): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Your board is full',
    message: `Free holds ${board.boardLimit} markets and Pro holds ${formatProLimit(plans, 'boardLimit')}. Upgrade to add ${symbol}, or remove ${describeRequiredRemovals(board)} first.`,
    confirmLabel: 'Upgrade',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) openPaywall();
}

function queuePins(markets: PinnableMarket[]): AppThunk<void> {
  return (dispatch) => {
    // Hiding an Undo toast releases its removal, which would otherwise delay these pins.
    hideToast();
    markets.forEach((market) => dispatch(operationQueued('pin', market)));
    playHaptic('success');
  };
}

function pinOrPrompt(market: PinnableMarket): AppThunk<boolean> {
  return (dispatch, getState, { queryClient }) => {
    const board = queryClient.getQueryData(boardQueryOptions.queryKey);
    const view = board && buildBoardView(board, selectBoardQueue(getState()));
    if (view?.entries.some(({ symbol }) => symbol === market.symbol)) return true;

    if (view?.isFull) {
      playHaptic('warning');
      if (queryClient.getQueryData(meQueryOptions.queryKey)?.plan === 'pro') {
        const removals = describeRequiredRemovals(view);
        showToast({ message: `Your board is full. Remove ${removals} to add ${market.symbol}.` });
      } else {
        void promptUpgrade(
          view,
          market.symbol,
          queryClient.getQueryData(plansQueryOptions.queryKey),
        );
      }
      return false;
    }

    dispatch(queuePins([market]));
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
  return (market) => dispatch(pinOrPrompt(market));
}

/** Returns a function that pins several markets. The caller passes no more than fit. */
export function usePinMarkets(): (markets: PinnableMarket[]) => void {
  const dispatch = useAppDispatch();
  return (markets) => dispatch(queuePins(markets));
}

/** Returns a function that removes a market and offers Undo. */
export function useUnpinMarket(): (market: PinnableMarket) => void {
  const dispatch = useAppDispatch();
  return (market) => dispatch(queueUnpin(market));
}
