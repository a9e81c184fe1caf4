import { clsx } from 'clsx';
import { Keyboard, Pressable, View } from 'react-native';

import type { MarketSummary } from '@/generated';
import { Badge, Icon, Row, Text } from '@/components/ui';
import { usePinMarket, useUnpinMarket } from '@/features/board';
import { DESK_LABELS } from '@/lib/market-labels';
import { openMarket } from '@/lib/navigation';
import { useSinglePress } from '@/lib/use-single-press';

type MarketResultRowProps = { market: MarketSummary; isPinned: boolean };

/** Opens the market's detail; the trailing button pins or removes it. */
export function MarketResultRow({ market, isPinned }: MarketResultRowProps) {
  const { symbol, name, assetClass, desk } = market;
  const pinMarket = usePinMarket();
  const unpinMarket = useUnpinMarket();

  function openDetail() {
    Keyboard.dismiss();
    openMarket(symbol);
  }

  const togglePin = useSinglePress(() => {
    // The keyboard would cover the toast that offers Undo or reports a full board.
    Keyboard.dismiss();
    const changePin = isPinned ? unpinMarket : pinMarket;
    changePin({ symbol, name, assetClass });
  });

  return (
    <View className="flex-row">
      <Row
        aria-label={`${symbol}, ${name}, ${DESK_LABELS[desk]} desk${isPinned ? ', pinned' : ''}`}
        className="flex-1"
        onPress={openDetail}
      >
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="symbol">{symbol}</Text>
            {isPinned && <Badge label="Pinned" tone="accent" />}
          </View>
          <Text variant="secondary" numberOfLines={2}>
            {name} · {DESK_LABELS[desk]}
          </Text>
        </View>
      </Row>
      <Pressable
        role="button"
        aria-label={`${isPinned ? 'Remove' : 'Pin'} ${symbol}`}
        className="justify-center px-3.5 active:bg-raised"
        onPress={togglePin}
      >
        <View
          className={clsx(
            'size-8 items-center justify-center rounded-full',
            isPinned ? 'bg-accent' : 'bg-raised',
          )}
        >
          <Icon
            name={isPinned ? 'check' : 'add'}
            size={18}
            tone={isPinned ? 'on-accent' : 'accent'}
          />
        </View>
      </Pressable>
    </View>
  );
}
