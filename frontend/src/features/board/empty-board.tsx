import { router } from 'expo-router';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  SectionLabel,
  TextButton,
} from '@/components/ui';
import type { PinnableMarket } from '@/store/board-queue-slice';

import { usePinMarket } from './board-actions';

const SUGGESTED_MARKETS: PinnableMarket[] = [
  { symbol: 'EURUSD', name: 'Euro / US dollar', assetClass: 'fx' },
  { symbol: 'XAUUSD', name: 'Gold', assetClass: 'metals' },
  { symbol: 'SPX', name: 'S&P 500', assetClass: 'indices' },
  { symbol: 'NVDA', name: 'Nvidia', assetClass: 'stocks' },
];

export function EmptyBoard() {
  const pinMarket = usePinMarket();
  return (
    <View>
      <EmptyState
        icon="pin"
        title="Pin your first market"
        message="See which way the news leans on the markets you follow."
      >
        <Button icon="add" label="Add" onPress={() => router.push('/search')} />
        <TextButton
          label="Import a watchlist"
          className="-mb-8"
          onPress={() => router.push('/import')}
        />
      </EmptyState>
      <SectionLabel>Suggestions</SectionLabel>
      <ListCard>
        {SUGGESTED_MARKETS.map((market) => (
          <ListRow
            key={market.symbol}
            aria-label={`Pin ${market.symbol}, ${market.name}`}
            title={market.symbol}
            subtitle={market.name}
            trailing={<Icon name="add" tone="accent" />}
            onPress={() => pinMarket(market)}
          />
        ))}
      </ListCard>
    </View>
  );
}
