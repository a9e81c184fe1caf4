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
  Meter,
  SectionLabel,
  Text,
} from '@/components/ui';
import { formatBlockShare } from '@/features/weigh-in/scale-text';
import { formatCount, formatNumber, formatShare } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';
import { getTranslucentColor } from '@/theme/tokens';

export function HeadlineContent({ headline }: { headline: HeadlineDetail }) {
  const { formatDateTime } = useTimeFormat();
  const [score, ...otherScores] = headline.scores;
  const { correctedById, sourceCount } = headline;
  const byline = [headline.source, formatDateTime(headline.publishedAt)];
  if (sourceCount > 1) byline.push(`also in ${formatCount(sourceCount - 1, 'other source')}`);

  return (
    <>
      {correctedById && (
        <Banner
          icon="info"
          tone="warning"
          title="This headline was corrected"
          message="It no longer counts on the scale."
          action={{
            label: 'See update',
            onPress: () => router.setParams({ headlineId: correctedById }),
          }}
        />
      )}
      <Text variant="secondary" className="mx-1 mb-1.5 mt-3">
        {byline.join(' · ')}
      </Text>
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
            {formatShare(score.relevance)}
          </Text>
        </Figure>
      </View>
      <SectionLabel>Why it weighs this way</SectionLabel>
      <Reasoning score={score} weightShare={headline.weightShare} />
      {otherScores.length > 0 && <OtherMarkets scores={otherScores} />}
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

function Reasoning({ score, weightShare }: { score: MarketWeighing; weightShare: number | null }) {
  const weight = `Weight ${formatNumber(score.weight)}`;
  return (
    <Card>
      <Text>{score.explanation}</Text>
      {weightShare !== null && (
        <Meter
          percent={weightShare * 100}
          tone={LEAN_STYLES[score.direction].tone}
          className="mt-3"
        />
      )}
      <Text variant="secondary" className="mt-1.5">
        {weightShare === null
          ? `${weight} · not on the current ${score.symbol} scale`
          : `${weight} · ${formatBlockShare(weightShare)} of the ${score.symbol} scale`}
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
