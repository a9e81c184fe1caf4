import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { Desk } from '@/generated';
import { ChipRow, ListCard, ListRow, QueryView, SkeletonRows } from '@/components/ui';
import { DESK_LABELS, groupByAssetClass } from '@/lib/market-labels';

import { MarketList } from './market-list';
import { useCatalog } from './queries';

const DESKS: Desk[] = ['macro', 'indices', 'stocks'];
const DESK_OPTIONS = DESKS.map((desk) => ({ value: desk, label: DESK_LABELS[desk] }));

/** Lists one desk's markets while the search field is empty. */
export function CatalogBrowser() {
  const [desk, setDesk] = useState<Desk>('macro');
  const query = useCatalog();
  return (
    <>
      <ChipRow label="Desk" options={DESK_OPTIONS} value={desk} onChange={setDesk} />
      <QueryView query={query} skeleton={<MarketListSkeleton />}>
        {(catalog) => (
          <MarketList
            key={desk}
            header={<ImportLink />}
            sections={groupByAssetClass(catalog.filter((market) => market.desk === desk))}
          />
        )}
      </QueryView>
    </>
  );
}

export function MarketListSkeleton() {
  return (
    <View className="mt-2">
      <SkeletonRows rowCount={5} />
    </View>
  );
}

function ImportLink() {
  return (
    <ListCard className="mt-2">
      <ListRow
        icon="upload"
        title="Import a watchlist"
        subtitle="TradingView, MetaTrader or CSV"
        onPress={() => router.push('/import')}
      />
    </ListCard>
  );
}
