import { View } from 'react-native';

import type { RecordBreakdown, RecordStats } from '@/generated';
import { ListCard, Row, SectionLabel, Text } from '@/components/ui';

import { RateGauge } from './rate-gauge';
import {
  countGrades,
  describeResultCounts,
  formatInterval,
  formatRate,
  VERDICT_STYLES,
} from './record-presenter';

type MarketBreakdownProps = {
  markets: RecordBreakdown['byMarket'];
  onSelect: (symbol: string) => void;
};

export function MarketBreakdown({ markets, onSelect }: MarketBreakdownProps) {
  return (
    <>
      <SectionLabel>By market · most reads first</SectionLabel>
      <ListCard>
        {markets.map((market) => (
          <StatsRow
            key={market.symbol}
            title={market.symbol}
            subtitle={market.name}
            stats={market}
            onPress={() => onSelect(market.symbol)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function GroupBreakdown({ breakdown }: { breakdown: RecordBreakdown }) {
  const sections = [
    {
      title: 'By strength',
      note: 'Strength is how one-sided and how heavy the news was.',
      groups: breakdown.byStrength
        .map((band) => ({ title: `Strength ${band.minStrength}–${band.maxStrength}`, stats: band }))
        .reverse(),
    },
    {
      title: 'By direction',
      groups: [
        { title: 'Bullish reads', stats: breakdown.bullish },
        { title: 'Bearish reads', stats: breakdown.bearish },
      ],
    },
    {
      title: 'By trading hours',
      note: 'Closed means at posting or 24 hours later, when nobody could trade at that price.',
      groups: [
        { title: 'Market open', stats: breakdown.marketOpen },
        { title: 'Market closed', stats: breakdown.marketClosed },
      ],
    },
    {
      title: 'Repeats',
      note: 'A repeat points the same way as the read before it, within 24 hours.',
      groups: [
        { title: 'First reads', stats: breakdown.firstReads },
        { title: 'Repeated reads', stats: breakdown.repeats },
      ],
    },
  ];
  return sections.map(({ title, note, groups }) => (
    <View key={title}>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {groups.map((group) => (
          <StatsRow key={group.title} {...group} />
        ))}
      </ListCard>
      {note && (
        <Text variant="secondary" className="mx-1 mt-1.5">
          {note}
        </Text>
      )}
    </View>
  ));
}

type StatsRowProps = { title: string; subtitle?: string; stats: RecordStats; onPress?: () => void };

function StatsRow({ title, subtitle, stats, onPress }: StatsRowProps) {
  const hasGrades = countGrades(stats) > 0;
  const isTooFew = stats.verdict === 'too_few';
  return (
    <Row accessible onPress={onPress}>
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <Text weight="bold">{title}</Text>
          <Text variant="secondary" numberOfLines={1} className="flex-1">
            {subtitle}
          </Text>
          <Text variant="symbol" tone={isTooFew ? 'muted' : 'text'} isTabular>
            {formatRate(stats.hitRate)}
          </Text>
        </View>
        {hasGrades && <RateGauge stats={stats} />}
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="secondary" isTabular>
            {hasGrades ? describeResultCounts(stats) : 'No graded reads'}
          </Text>
          {hasGrades && (
            <Text variant="secondary" isTabular>
              {isTooFew ? VERDICT_STYLES.too_few.label : `Likely ${formatInterval(stats.interval)}`}
            </Text>
          )}
        </View>
      </View>
    </Row>
  );
}
