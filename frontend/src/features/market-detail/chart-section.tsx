import { useState } from 'react';
import { View } from 'react-native';

import type { ChartRange, MarketChart, MarketDetail, PricedEvent } from '@/generated';
import { ChipRow, SectionQueryView, Skeleton } from '@/components/ui';

import { RANGE_LABELS } from './chart-text';
import { EventCard } from './event-card';
import { PriceChart } from './price-chart';
import { useMarketChart } from './queries';

const RANGE_OPTIONS = (['1d', '1w', '1m'] as const).map((value) => ({
  value,
  label: RANGE_LABELS[value],
}));

/** Ranks `leadEvent` first on a day's chart, so that the card's event always has a marker. */
function promoteLeadEvent(chart: MarketChart, leadEvent: PricedEvent | null): MarketChart {
  if (!leadEvent || chart.range !== '1d') return chart;
  return { ...chart, events: [leadEvent, ...chart.events.filter(({ id }) => id !== leadEvent.id)] };
}

/** The chart, above a card for the leading event or the one that the cursor last reached. */
export function ChartSection({ detail: { market, leadEvent } }: { detail: MarketDetail }) {
  const [range, setRange] = useState<ChartRange>('1d');
  const [selectedId, setSelectedId] = useState<string>();
  const query = useMarketChart(market.symbol, range);
  const candidates = [leadEvent, ...(query.data?.events ?? [])];
  const event = candidates.find((candidate) => candidate?.id === selectedId) ?? leadEvent;
  const changeRange = (value: ChartRange) => {
    setRange(value);
    setSelectedId(undefined);
  };
  return (
    <>
      <View className="mb-1.5 mt-3" style={{ opacity: query.isPlaceholderData ? 0.5 : 1 }}>
        <SectionQueryView query={query} skeleton={<Skeleton className="h-60" />}>
          {(chart) => (
            <PriceChart
              key={chart.range}
              chart={promoteLeadEvent(chart, leadEvent)}
              market={market}
              onSelectEvent={({ id }) => setSelectedId(id)}
            />
          )}
        </SectionQueryView>
      </View>
      <ChipRow label="Chart range" options={RANGE_OPTIONS} value={range} onChange={changeRange} />
      {event && <EventCard event={event} symbol={market.symbol} />}
    </>
  );
}
