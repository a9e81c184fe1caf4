import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { getBoard, updateBoardEntry, type Board, type MarketRow } from '@/generated';
import { getBoardOptions } from '@/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '@/api/query-cache';
import { addSocketListener } from '@/api/socket';
import { showErrorToast } from '@/components/ui';
import { selectBoardQueue } from '@/store/board-queue-slice';
import { useAppSelector } from '@/store/hooks';

import { applyMarketRow, buildBoardView } from './board-view';

/** Calls `handler` with the row of each `state` and `price` event. Returns a function that removes it. */
export function addRowListener(handler: (row: MarketRow) => void): () => void {
  const removers = (['state', 'price'] as const).map((type) =>
    addSocketListener(type, ({ row }) => handler(row)),
  );
  return () => removers.forEach((removeListener) => removeListener());
}

/** Awaits `response` and reapplies the rows that the socket delivered meanwhile, which may be newer. */
export async function receiveBoard(response: Promise<{ data: Board }>): Promise<Board> {
  const rows: MarketRow[] = [];
  const removeListener = addRowListener((row) => rows.push(row));
  const { data: board } = await response.finally(removeListener);
  return rows.reduce(applyMarketRow, board);
}

export const boardQueryOptions = queryOptions({
  ...getBoardOptions(),
  ...PERSISTED_QUERY,
  queryFn: ({ signal }) => receiveBoard(getBoard({ signal, throwOnError: true })),
});

/** Stores the board that a mutation returned, discarding an older fetch that is still in flight. */
export function storeBoard(queryClient: QueryClient, board: Board): void {
  void queryClient.cancelQueries(boardQueryOptions);
  queryClient.setQueryData(boardQueryOptions.queryKey, board);
}

/** The user's board, with pins and removals applied before the server confirms them. */
export function useBoard() {
  const operations = useAppSelector(selectBoardQueue);
  return useQuery({ ...boardQueryOptions, select: (board) => buildBoardView(board, operations) });
}

export function useSetAlerts(symbol: string) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    // One at a time, so that an earlier response cannot overwrite a later one.
    scope: { id: 'board-alerts' },
    mutationFn: (alertsOn: boolean) =>
      receiveBoard(updateBoardEntry({ path: { symbol }, body: { alertsOn }, throwOnError: true })),
    onSuccess: (board) => storeBoard(queryClient, board),
    onError: (error, alertsOn): void => showErrorToast(error, () => mutation.mutate(alertsOn)),
  });
  return mutation;
}
