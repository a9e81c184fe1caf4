import type { ActiveBoardRow, Board, FrozenBoardRow, MarketRow } from '@/generated';
import type { BoardOperation, PinnableMarket } from '@/store/board-queue-slice';

export type ActiveEntry = ActiveBoardRow & { status: 'active' };
type FrozenEntry = FrozenBoardRow & { status: 'frozen' };
/** An entry that becomes active once the server confirms the queued operations. */
type PendingEntry = PinnableMarket & { status: 'pending'; isFrozen: false; alertsOn: boolean };

export type BoardEntry = ActiveEntry | FrozenEntry | PendingEntry;

/** The server's board with the queued operations applied. */
export type BoardView = Omit<Board, 'entries'> & { entries: BoardEntry[]; isFull: boolean };

function createPendingEntry(
  { symbol, name, assetClass }: PinnableMarket,
  alertsOn = true,
): PendingEntry {
  return { symbol, name, assetClass, status: 'pending', isFrozen: false, alertsOn };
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
  const entries = operations
    .reduce(applyOperation, confirmedEntries)
    .map((entry, index) =>
      entry.isFrozen && index < board.boardLimit
        ? createPendingEntry(entry, entry.alertsOn)
        : entry,
    );
  return { ...board, entries, isFull: entries.length >= board.boardLimit };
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
