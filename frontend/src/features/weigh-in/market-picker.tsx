import { useState } from 'react';

import { getErrorMessage } from '@/api/error-messages';
import { useIsPro } from '@/hooks/me';
import { Button, ListCard, ListRow, SelectionMark, Sheet, Text } from '@/components/ui';
import { listActiveEntries, type BoardView } from '@/features/board';
import { openPaywall } from '@/lib/navigation';
import { useProLimit } from '@/hooks/plans';

import { useSelectWeighInMarkets } from './queries';

type MarketPickerProps = {
  board: BoardView;
  onSaved: (symbols: string[]) => void;
  /** Called once the sheet has left the screen. */
  onDismiss: () => void;
};

/** A sheet that chooses the Weigh-In markets from the board. Mount it to open it. */
export function MarketPicker({ board, onSaved, onDismiss }: MarketPickerProps) {
  const [symbols, setSymbols] = useState(board.weighInSymbols);
  const [closeReason, setCloseReason] = useState<'done' | 'upgrade'>();
  const selectMarkets = useSelectWeighInMarkets();
  const isPro = useIsPro();
  const proLimit = useProLimit('weighInLimit');
  const isSingleChoice = board.weighInLimit === 1;
  const isFull = !isSingleChoice && symbols.length >= board.weighInLimit;

  const toggleSymbol = (symbol: string) => {
    if (isSingleChoice) setSymbols([symbol]);
    else if (symbols.includes(symbol)) setSymbols(symbols.filter((other) => other !== symbol));
    else setSymbols([...symbols, symbol]);
  };
  const finishSaving = () => {
    setCloseReason('done');
    onSaved(symbols);
  };
  const handleDismiss = () => {
    onDismiss();
    if (closeReason === 'upgrade') openPaywall();
  };

  const footer = (
    <>
      {selectMarkets.isError && (
        <Text role="alert" tone="warning" className="text-center">
          {getErrorMessage(selectMarkets.error)}
        </Text>
      )}
      <Button
        label="Save"
        isDisabled={symbols.length === 0}
        isLoading={selectMarkets.isPending}
        onPress={() => selectMarkets.mutate({ body: { symbols } }, { onSuccess: finishSaving })}
      />
      {!isPro && (
        <Button
          variant="secondary"
          icon="lock"
          label={`Weigh ${proLimit} with Pro`}
          onPress={() => setCloseReason('upgrade')}
        />
      )}
    </>
  );

  return (
    <Sheet
      isVisible={closeReason === undefined}
      title="Markets in Weigh-In"
      subtitle={`${symbols.length} of ${board.weighInLimit} chosen from your board`}
      footer={footer}
      onClose={() => setCloseReason('done')}
      onDismiss={handleDismiss}
    >
      <ListCard role={isSingleChoice ? 'radiogroup' : 'group'} aria-label="Board markets">
        {listActiveEntries(board.entries).map(({ symbol, name }) => {
          const isSelected = symbols.includes(symbol);
          const isDisabled = isFull && !isSelected;
          return (
            <ListRow
              key={symbol}
              role={isSingleChoice ? 'radio' : 'checkbox'}
              aria-checked={isSelected}
              title={symbol}
              subtitle={name}
              tone={isDisabled ? 'muted' : undefined}
              disabled={isDisabled}
              trailing={<SelectionMark isSelected={isSelected} />}
              onPress={() => toggleSymbol(symbol)}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
