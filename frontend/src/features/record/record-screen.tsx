import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import type { DeskSummary } from '@/generated';
import {
  Badge,
  Card,
  Disclaimer,
  Icon,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  Skeleton,
  TabHeader,
  Text,
} from '@/components/ui';
import { DESK_LABELS } from '@/lib/market-labels';
import { formatCount } from '@/lib/number-format';

import { useRecordOverview } from './queries';
import {
  countGrades,
  describeResultCounts,
  formatInterval,
  formatRate,
  VERDICT_STYLES,
} from './record-presenter';
import { ResultBars } from './result-chart';
import { ResultCountsRow } from './summary-card';

export function RecordScreen() {
  const query = useRecordOverview();
  return (
    <Screen header={<TabHeader title="Record" />} onRefresh={query.refetch}>
      <Text tone="muted" className="mb-1">
        Every strong read, graded at 24 hours. Misses stay.
      </Text>
      <QueryView
        query={query}
        skeleton={Object.keys(DESK_LABELS).map((desk) => (
          <Skeleton key={desk} className="mt-2.5 h-40" />
        ))}
      >
        {({ desks }) => desks.map((summary) => <DeskCard key={summary.desk} summary={summary} />)}
      </QueryView>
      <ListCard className="mt-2.5">
        <ListRow
          icon="help"
          title="How reads are graded"
          onPress={() => router.push('/record/method')}
        />
      </ListCard>
      <Disclaimer />
    </Screen>
  );
}

function DeskCard({ summary }: { summary: DeskSummary }) {
  const { desk, marketCount, hitRate, interval, alwaysBullishRate, verdict, chart } = summary;
  const comparison = interval
    ? `Likely range ${formatInterval(interval)} · Always bullish ${formatRate(alwaysBullishRate)}`
    : 'No hits or misses yet';
  const label = [
    `${DESK_LABELS[desk]} record`,
    ...(interval ? [`hit rate ${formatRate(hitRate)}`] : []),
    VERDICT_STYLES[verdict].label,
    comparison,
    describeResultCounts(summary),
    `${summary.pendingCount} pending`,
  ].join(', ');
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="mt-2.5 active:opacity-70"
      onPress={() => router.push(`/record/${desk}`)}
    >
      <Card className="gap-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="heading">{DESK_LABELS[desk]}</Text>
            <Text variant="secondary">{formatCount(marketCount, 'market')}</Text>
          </View>
          <Icon name="next" size={18} tone="muted" />
        </View>
        <View className="flex-row items-center gap-4">
          <View className="min-w-36 shrink items-start gap-0.5">
            <View className="flex-row items-baseline gap-1.5">
              <Text variant="title" tone={verdict === 'too_few' ? 'muted' : 'text'} isTabular>
                {formatRate(hitRate)}
              </Text>
              <Text variant="secondary">hit rate</Text>
            </View>
            <Badge {...VERDICT_STYLES[verdict]} />
          </View>
          <View className="flex-1">
            {countGrades(summary) > 0 && <ResultBars buckets={chart} halfHeight={26} />}
          </View>
        </View>
        <Text variant="secondary">{comparison}</Text>
        <ResultCountsRow summary={summary} />
      </Card>
    </Pressable>
  );
}
