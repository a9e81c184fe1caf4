import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { useMe } from '@/hooks/me';
import { Chip, ChipRow, IconButton, QueryView, Screen, StackHeader } from '@/components/ui';
import { useBoard, type BoardView } from '@/features/board';
import { useRouteSymbol } from '@/lib/navigation';
import { formatCount } from '@/lib/number-format';

import { MarketPicker } from './market-picker';
import { ScalePanel, ScaleSkeleton } from './scale-panel';
import { SelectionOffer } from './selection-offer';
import { FirstVisitTour, Tour } from './tour';

export function WeighInScreen() {
  const symbol = useRouteSymbol();
  const queryClient = useQueryClient();
  const boardQuery = useBoard();
  const [isTourOpen, setIsTourOpen] = useState(false);
  const board = boardQuery.data;

  const header = (
    <StackHeader
      title="Weigh-In"
      subtitle={describeMarket(symbol, board)}
      action={
        <IconButton
          icon="help"
          tone="muted"
          label="How the scale works"
          onPress={() => setIsTourOpen(true)}
        />
      }
    />
  );
  return (
    <Screen header={header} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      {board ? (
        <WeighInContent symbol={symbol} board={board} />
      ) : (
        <QueryView query={boardQuery} skeleton={<ScaleSkeleton />}>
          {() => null}
        </QueryView>
      )}
      {isTourOpen && <Tour onClose={() => setIsTourOpen(false)} />}
    </Screen>
  );
}

function describeMarket(symbol: string, board: BoardView | undefined): string {
  const entry = board?.entries.find((candidate) => candidate.symbol === symbol);
  if (entry?.status !== 'active') return entry?.name ?? symbol;
  const period = entry.isPaused ? 'Friday' : '24h';
  return `${entry.name} · ${formatCount(entry.headlineCount, 'headline')} · ${period}`;
}

function showMarket(symbol: string): void {
  router.setParams({ symbol });
}

function WeighInContent({ symbol, board }: { symbol: string; board: BoardView }) {
  const { data: user } = useMe();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { weighInSymbols } = board;
  const openPicker = () => setIsPickerOpen(true);
  const isSelected = weighInSymbols.includes(symbol);
  // Tells a market that was removed while shown from one that was opened without being selected.
  const [shownSymbol, setShownSymbol] = useState<string>();
  if (isSelected && shownSymbol !== symbol) setShownSymbol(symbol);

  const showSavedMarket = (symbols: string[]) => {
    if (!symbols.includes(symbol)) showMarket(symbols[0]);
  };
  return (
    <>
      {weighInSymbols.length > 0 && (
        <ChipRow
          label="Market"
          options={weighInSymbols.map((value) => ({ value, label: value }))}
          value={symbol}
          onChange={showMarket}
          trailing={<Chip label="Edit" aria-label="Edit markets" onPress={openPicker} />}
        />
      )}
      {isSelected ? (
        <ScalePanel key={symbol} symbol={symbol} />
      ) : (
        <SelectionOffer
          key={symbol}
          symbol={symbol}
          board={board}
          wasRemoved={shownSymbol === symbol}
          onEdit={openPicker}
        />
      )}
      {isPickerOpen && (
        <MarketPicker
          board={board}
          onSaved={showSavedMarket}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {user && isSelected && !isPickerOpen && <FirstVisitTour isSeenOnServer={user.tourSeen} />}
    </>
  );
}
