import { useState } from 'react';

import type { WatchlistMatch } from '@/generated';
import { showToast } from '@/components/ui';
import { describeRequiredRemovals, type BoardView } from '@/features/board';
import { playHaptic } from '@/lib/haptics';

/** Tracks which of `matches` to pin. It starts with as many as fit on `board`, in file order. */
export function useImportSelection(matches: WatchlistMatch[], board: BoardView) {
  const [chosenSymbols, setChosenSymbols] = useState<string[]>();

  const pinnedSymbols = new Set(board.entries.map(({ symbol }) => symbol));
  const freeSlotCount = Math.max(board.boardLimit - board.entries.length, 0);
  const unpinnedSymbols = matches
    .map(({ market }) => market.symbol)
    .filter((symbol) => !pinnedSymbols.has(symbol));
  const selectedSymbols = unpinnedSymbols
    .filter((symbol) => chosenSymbols?.includes(symbol) ?? true)
    .slice(0, freeSlotCount);

  function toggleSymbol(symbol: string) {
    if (selectedSymbols.includes(symbol)) {
      playHaptic('selection');
      setChosenSymbols(selectedSymbols.filter((selectedSymbol) => selectedSymbol !== symbol));
    } else if (selectedSymbols.length < freeSlotCount) {
      playHaptic('selection');
      setChosenSymbols([...selectedSymbols, symbol]);
    } else {
      playHaptic('warning');
      const remedy =
        freeSlotCount > 0 ? 'Deselect another market' : `Remove ${describeRequiredRemovals(board)}`;
      showToast({ message: `No room on your board for ${symbol}. ${remedy} first.` });
    }
  }

  return {
    pinnedSymbols,
    selectedSymbols,
    toggleSymbol,
    /** The number of matched markets that cannot fit on the board. */
    overflowCount: Math.max(unpinnedSymbols.length - freeSlotCount, 0),
  };
}
