import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HeadlineDetail, MarketWeighing } from '@/generated';
import {
  Banner,
  Card,
  LEAN_STYLES,
  LeanLabel,
  ListCard,
  ListRow,
  MajorEventBadge,
  Meter,
  SectionLabel,
  Text,
} from '@/components/ui';
import { formatSharePct } from '@/features/weigh-in/scale-text';
import { formatCount, formatNumber, formatShare } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';
import { getTranslucentColor } from '@/theme/tokens';

import { OtherReports } from './other-reports';

export function HeadlineContent({ headline }: { headline: HeadlineDetail }) {
  const { formatDateTime } = useTimeFormat();
  const score = headline.scores.at(0);
  const { sourceCount } = headline;
  const byline = [headline.source, formatDateTime(headline.publishedAt)];
  if (sourceCount > 1) byline.push(`also in ${formatCount(sourceCount - 1, 'other source')}`);

  return (
    <>
      <CorrectionBanner headline={headline} />
      <View className="mx-1 mb-1.5 mt-3 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {headline.isMajorEvent && <MajorEventBadge />}
        <Text variant="secondary" className="shrink">
          {byline.join(' · ')}
        </Text>
      </View>
      {score ? (
        <Weighing
          score={score}
          sharePct={headline.sharePct}
          isLaterReport={hasEarlierReport(headline)}
        />
      ) : (
        <View className="mx-1 gap-2">
          <Text
            role="heading"
            variant="headline"
            tone={headline.isWithdrawalNotice ? 'muted' : 'text'}
          >
            {headline.title}
          </Text>
          <Text variant="secondary">It weighs on no market.</Text>
        </View>
      )}
      <OtherReports headline={headline} />
      {headline.scores.length > 1 && <OtherMarkets scores={headline.scores.slice(1)} />}
    </>
  );
}

function hasEarlierReport({ otherReports, publishedAt }: HeadlineDetail): boolean {
  return otherReports.some((report) => Date.parse(report.publishedAt) < Date.parse(publishedAt));
}

function CorrectionBanner({ headline }: { headline: HeadlineDetail }) {
  const { correctedById, isWithdrawn, isWithdrawalNotice } = headline;
  if (correctedById) {
    return (
      <Banner
        icon="info"
        tone="warning"
        title={`This headline was ${isWithdrawn ? 'withdrawn' : 'corrected'}`}
        message="It no longer counts on the scale."
        action={{
          label: 'See update',
          onPress: () => router.setParams({ headlineId: correctedById }),
        }}
      />
    );
  }
  if (!isWithdrawalNotice) return null;
  return (
    <Banner
      icon="info"
      tone="warning"
      title="The source withdrew its earlier report"
      message="This is its notice."
    />
  );
}

type WeighingProps = { score: MarketWeighing; sharePct: number | null; isLaterReport: boolean };

function Weighing({ score, sharePct, isLaterReport }: WeighingProps) {
  return (
    <>
      <HighlightedTitle score={score} />
      <View className="mt-4 flex-row flex-wrap gap-2">
        <Figure label="Direction">
          <LeanLabel lean={score.direction} className="min-h-[22px]" />
        </Figure>
        <Figure label="Strength">
          <Text variant="heading" isTabular>
            {score.strength}
          </Text>
        </Figure>
        <Figure label="Relevance">
          <Text variant="heading" isTabular>
            {score.relevance > 0 && score.relevance < 0.01 ? '<1%' : formatShare(score.relevance)}
          </Text>
        </Figure>
      </View>
      <SectionLabel>Why it weighs this way</SectionLabel>
      <Reasoning score={score} sharePct={sharePct} isLaterReport={isLaterReport} />
    </>
  );
}

function HighlightedTitle({ score }: { score: MarketWeighing }) {
  const backgroundColor = getTranslucentColor(LEAN_STYLES[score.direction].tone, 0.2);
  return (
    <Text role="heading" variant="headline" className="mx-1">
      {score.phrases.map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text key={index} variant="headline" style={{ backgroundColor, borderRadius: 4 }}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Card accessible isPadded={false} className="grow basis-[88px] items-center px-2 py-3">
      <Text variant="secondary">{label}</Text>
      {children}
    </Card>
  );
}

function Reasoning({ score, sharePct, isLaterReport }: WeighingProps) {
  const weight = `Weight ${formatNumber(score.weight)}`;
  return (
    <Card>
      <Text>{score.explanation}</Text>
      {isLaterReport && score.relevance < 1 && (
        <Text variant="secondary" className="mt-1.5">
          This event was already reported, and further reports usually get less relevance.
        </Text>
      )}
      {sharePct !== null && (
        <Meter percent={sharePct} tone={LEAN_STYLES[score.direction].tone} className="mt-3" />
      )}
      <Text variant="secondary" className="mt-1.5">
        {sharePct === null
          ? `${weight} · not on the current ${score.symbol} scale`
          : `${weight} · ${formatSharePct(sharePct)} of the ${score.symbol} scale`}
      </Text>
    </Card>
  );
}

function OtherMarkets({ scores }: { scores: MarketWeighing[] }) {
  return (
    <>
      <SectionLabel>Also weighs on</SectionLabel>
      <ListCard>
        {scores.map(({ symbol, name, direction, strength }) => (
          <ListRow
            key={symbol}
            title={symbol}
            subtitle={name}
            accessibilityHint={`Shows how this headline weighs on ${name}`}
            trailing={
              <LeanLabel
                lean={direction}
                strength={direction === 'neutral' ? undefined : strength}
              />
            }
            onPress={() => router.setParams({ symbol })}
          />
        ))}
      </ListCard>
    </>
  );
}
