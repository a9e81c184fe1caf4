import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { getErrorCode } from '@/api/api-error';
import type { EvidencePrice, GradeEvidence } from '@/generated';
import {
  Button,
  Card,
  EmptyState,
  Icon,
  LeanLabel,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionLabel,
  Skeleton,
  SkeletonRows,
  StackHeader,
  Text,
} from '@/components/ui';
import { DESK_LABELS } from '@/lib/market-labels';
import { formatNumber } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';

import { EvidenceHeadlines } from './evidence-headlines';
import { describeOutcome, listCaveats } from './evidence-presenter';
import { PricePathChart } from './price-path-chart';
import { useGradeEvidence } from './queries';
import { ShareButton } from './record-actions';
import { formatMove, RESULT_STYLES } from './record-presenter';

const NOT_FOUND_CODES = ['grade_not_found', 'invalid_request'];

export function EvidenceScreen() {
  const { readId } = useLocalSearchParams<{ readId: string }>();
  const query = useGradeEvidence(readId);
  const market = query.data?.market;
  const header = (
    <StackHeader
      title={market?.symbol ?? 'Graded read'}
      subtitle={market?.name}
      action={
        market && (
          <ShareButton
            title={`Heft: graded read on ${market.symbol}`}
            path={`/record/reads/${readId}`}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      {NOT_FOUND_CODES.includes(getErrorCode(query.error) ?? '') ? (
        <EmptyState
          icon="clock"
          title="No grade here yet"
          message="A strong read is graded 24 hours after it posts. If this one is older, the link may be mistyped."
        >
          <Button label="Open the record" onPress={() => router.dismissTo('/record')} />
        </EmptyState>
      ) : (
        <QueryView query={query} skeleton={<EvidenceSkeleton />}>
          {(evidence) => <Evidence evidence={evidence} />}
        </QueryView>
      )}
    </Screen>
  );
}

export function Evidence({ evidence }: { evidence: GradeEvidence }) {
  const { market, start, end } = evidence;
  return (
    <>
      <OutcomeCard evidence={evidence} />
      <SectionLabel>The prices</SectionLabel>
      <ListCard>
        <PriceRow title="At posting" quote={start} precision={market.pricePrecision} />
        <PriceRow title="At 24 hours" quote={end} precision={market.pricePrecision} />
      </ListCard>
      {listCaveats(evidence).map((caveat) => (
        <View key={caveat} className="mx-1 mt-2 flex-row gap-1.5">
          <Icon name="info" size={16} tone="muted" />
          <Text variant="secondary" className="flex-1">
            {caveat}
          </Text>
        </View>
      ))}
      <EvidenceHeadlines evidence={evidence} />
      <ListCard className="mt-4">
        <ListRow
          icon="record"
          title={`${DESK_LABELS[market.desk]} record`}
          onPress={() => router.dismissTo(`/record/${market.desk}`)}
        />
        <ListRow
          icon="help"
          title="How reads are graded"
          onPress={() => router.push('/record/method')}
        />
      </ListCard>
    </>
  );
}

function OutcomeCard({ evidence }: { evidence: GradeEvidence }) {
  const { label, icon, tone } = RESULT_STYLES[evidence.result];
  return (
    <Card accentTone={tone} className="mt-1 gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="flex-row items-center gap-1.5">
            <Icon name={icon} size={28} tone={tone} />
            <Text role="heading" variant="title" tone={tone}>
              {label}
            </Text>
          </View>
          <Text variant="headline" isTabular>
            {formatMove(evidence.movePct)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <LeanLabel lean={evidence.direction} strength={evidence.strength} tone="text" />
          <Text variant="secondary">move in 24 hours</Text>
        </View>
        <Text tone="muted">{describeOutcome(evidence)}</Text>
      </View>
      {evidence.pricePath.length > 1 && <PricePathChart evidence={evidence} />}
    </Card>
  );
}

type PriceRowProps = { title: string; quote: EvidencePrice; precision: number };

function PriceRow({ title, quote, precision }: PriceRowProps) {
  const { formatDate, formatTime } = useTimeFormat();
  const isSameDay = formatDate(quote.quotedAt) === formatDate(quote.time);
  const quoteDay = isSameDay ? '' : `${formatDate(quote.quotedAt)} `;
  return (
    <ListRow
      accessible
      title={title}
      subtitle={`${formatDate(quote.time)} ${formatTime(quote.time)}`}
      trailing={
        <View className="max-w-[50%] items-end">
          <Text variant="symbol" isTabular>
            {formatNumber(quote.price, precision)}
          </Text>
          <Text variant="secondary" className="text-right">
            quoted {quoteDay}
            {formatTime(quote.quotedAt)}
          </Text>
        </View>
      }
    />
  );
}

function EvidenceSkeleton() {
  return (
    <View className="mt-1 gap-9">
      <Skeleton className="h-80" />
      <SkeletonRows rowCount={2} />
    </View>
  );
}
