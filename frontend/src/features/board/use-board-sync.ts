import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Board } from '@/generated';
import { useMarketSubscription, useSocketEvent } from '@/api/socket';

import { applyMarketRow } from './board-view';
import { addRowListener, boardQueryOptions } from './queries';

function listActiveSymbols(board: Board): string[] {
  return board.entries.filter((entry) => !entry.isFrozen).map((entry) => entry.symbol);
}

/** Subscribes to the board's active markets and writes their events to the cached board. */
export function useBoardSync(): void {
  const queryClient = useQueryClient();
  const { data: symbols = [] } = useQuery({ ...boardQueryOptions, select: listActiveSymbols });

  useMarketSubscription(...symbols);
  useSocketEvent('board', () => queryClient.invalidateQueries(boardQueryOptions));
  useEffect(
    () =>
      addRowListener((row) =>
        queryClient.setQueryData(
          boardQueryOptions.queryKey,
          (board) => board && applyMarketRow(board, row),
        ),
      ),
    [queryClient],
  );
}
