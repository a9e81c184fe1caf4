import type { ActiveBoardRow, Board, FrozenBoardRow, MarketRow } from '@/generated';
import type { BoardOperation, PinnableMarket } from '@/store/board-queue-slice';

export type ActiveEntry = ActiveBoardRow & { status: 'active' };
type FrozenEntry = FrozenBoardRow & { status: 'frozen' };
/** A queued pin, which becomes active once the server confirms it. */
type PendingEntry = PinnableMarket & { status: 'pending'; isFrozen: false; alertsOn: boolean };

export type BoardEntry = ActiveEntry | FrozenEntry | PendingEntry;

/** The server's board with the queued operations applied. */
export type BoardView = Omit<Board, 'entries'> & { entries: BoardEntry[]; isFull: boolean };

function createPendingEntry(market: PinnableMarket): PendingEntry {
  return { ...market, status: 'pending', isFrozen: false, alertsOn: true };
}

function applyOperation(entries: BoardEntry[], { type, market }: BoardOperation): BoardEntry[] {
  if (type === 'unpin') return entries.filter(({ symbol }) => symbol !== market.symbol);
  const isPinned = entries.some(({ symbol }) => symbol === market.symbol);
  return isPinned ? entries : [...entries, createPendingEntry(market)];
}

export function buildBoardView(board: Board, operations: BoardOperation[]): BoardView {
  const confirmedEntries = board.entries.map((row): BoardEntry =>
    row.isFrozen ? { ...row, status: 'frozen' } : { ...row, status: 'active' },
  );
  const entries = operations.reduce(applyOperation, confirmedEntries);
  return { ...board, entries, isFull: entries.length >= board.boardLimit };
}

/** "a market" on a full board, and "8 markets" at 12 of 5: what must go before a pin fits. */
export function describeRequiredRemovals({ entries, boardLimit }: BoardView): string {
  const removalCount = entries.length - boardLimit + 1;
  return removalCount > 1 ? `${removalCount} markets` : 'a market';
}

/** Returns `board` with the live data of `row`. A frozen entry takes no live data. */
export function applyMarketRow(board: Board, row: MarketRow): Board {
  return {
    ...board,
    entries: board.entries.map((entry) =>
      entry.symbol === row.symbol && !entry.isFrozen ? { ...entry, ...row } : entry,
    ),
  };
}

export function listActiveEntries(entries: BoardEntry[]): ActiveEntry[] {
  return entries.filter((entry) => entry.status === 'active');
}
