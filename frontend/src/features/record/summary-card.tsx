import { View } from 'react-native';

import type { DeskSummary } from '@/generated';
import { Badge, Card, Divider, Text } from '@/components/ui';
import { formatNumber, formatSignedPercent } from '@/lib/number-format';

import { RateGauge } from './rate-gauge';
import {
  countGrades,
  describeRateBasis,
  describeVerdict,
  formatInterval,
  formatRate,
  formatResultCounts,
  VERDICT_STYLES,
} from './record-presenter';
import { ResultChart } from './result-chart';

const GAUGE_LABELS = [
  { label: '0%', alignment: 'text-left' },
  { label: '50%', alignment: 'text-center' },
  { label: '100%', alignment: 'text-right' },
];

export function SummaryCard({ summary }: { summary: DeskSummary }) {
  const { hitRate, interval, alwaysBullishRate, averageMovePct, verdict, chart } = summary;
  return (
    <Card accentTone="accent" className="gap-3">
      <View className="gap-1.5">
        <Text variant="secondary" className="-mb-1.5">
          {describeRateBasis(summary)}
        </Text>
        <View className="flex-row flex-wrap items-end justify-between gap-x-3">
          <Text variant="hero" tone={verdict === 'too_few' ? 'muted' : 'text'} isTabular>
            {formatRate(hitRate)}
          </Text>
          <Badge {...VERDICT_STYLES[verdict]} className="mb-2.5" />
        </View>
        <View aria-hidden>
          <RateGauge stats={summary} />
          <View className="flex-row justify-between">
            {GAUGE_LABELS.map(({ label, alignment }) => (
              <Text key={label} variant="caption" className={`flex-1 ${alignment}`}>
                {label}
              </Text>
            ))}
          </View>
        </View>
        <Text variant="secondary">{describeVerdict(summary)}</Text>
      </View>
      {countGrades(summary) > 0 && <ResultChart key={summary.period} buckets={chart} />}
      <ResultCountsRow summary={summary} />
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-1.5 gap-y-2">
        <Figure label="Likely range" note="95% confidence" value={formatInterval(interval)} />
        <Figure label="Always bullish" note="same reads" value={formatRate(alwaysBullishRate)} />
        <Figure
          label="Average move"
          note="the read's way"
          value={formatSignedPercent(averageMovePct)}
        />
      </View>
    </Card>
  );
}

export function ResultCountsRow({ summary }: { summary: DeskSummary }) {
  const { hits, misses, flats } = formatResultCounts(summary);
  const counts = [
    { text: hits, tone: 'bull' },
    { text: misses, tone: 'bear' },
    { text: flats, tone: 'muted' },
    { text: `${formatNumber(summary.pendingCount)} pending`, tone: 'muted' },
  ] as const;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-1.5">
      {counts.map(({ text, tone }) => (
        <Text key={text} variant="secondary" weight="semibold" tone={tone} isTabular>
          {text}
        </Text>
      ))}
    </View>
  );
}

function Figure({ label, value, note }: { label: string; value: string; note: string }) {
  return (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="symbol" isTabular>
        {value}
      </Text>
      <Text variant="caption">{note}</Text>
    </View>
  );
}
