import { View } from 'react-native';

import type { Conflict, ConflictSide } from '@/generated';
import { Icon, LEAN_STYLES, ListCard, LockCard, Row, SectionLabel, Text } from '@/components/ui';
import { HeadlineSummary } from '@/features/weigh-in/headline-summary';
import { formatSharePct } from '@/features/weigh-in/scale-text';
import { openHeadline } from '@/lib/navigation';
import { formatCount } from '@/lib/number-format';
import { capitalizeLabel } from '@/lib/text-format';
import { colors } from '@/theme/tokens';

type ConflictSectionProps = { conflict: Conflict | null; symbol: string };

export function ConflictSection({ conflict, symbol }: ConflictSectionProps) {
  return (
    <>
      <SectionLabel>Where the news disagrees</SectionLabel>
      {conflict ? (
        <ListCard>
          <ConflictSummary conflict={conflict} />
          {[...conflict.bull.headlines, ...conflict.bear.headlines].map((block) => (
            <Row key={block.headlineId} onPress={() => openHeadline(block.headlineId, symbol)}>
              <HeadlineSummary block={block} titleLineCount={3} />
            </Row>
          ))}
        </ListCard>
      ) : (
        <LockCard
          title="Conflict breakdown"
          message="Each side's weight, drivers and leading headlines."
        />
      )}
    </>
  );
}

function ConflictSummary({ conflict }: { conflict: Conflict }) {
  const { bull, bear, neutralShare, neutralPct } = conflict;
  if (bull.headlineCount + bear.headlineCount === 0) {
    return (
      <Text tone="muted" className="px-3.5 py-3.5">
        No headline in the last 24 hours takes a side.
      </Text>
    );
  }
  const segments = [
    { tone: 'bull', share: bull.share },
    { tone: 'muted', share: neutralShare },
    { tone: 'bear', share: bear.share },
  ] as const;
  return (
    <View className="gap-2.5 px-3.5 py-3.5">
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {segments
          .filter(({ share }) => share > 0)
          .map(({ tone, share }) => (
            <View key={tone} style={{ flex: share * 100, backgroundColor: colors[tone] }} />
          ))}
      </View>
      <View className="flex-row gap-5">
        <SideColumn direction="bull" side={bull} />
        <SideColumn direction="bear" side={bear} />
      </View>
      {neutralShare > 0 && (
        <Text variant="secondary">{formatSharePct(neutralPct)} of the weight is neutral.</Text>
      )}
    </View>
  );
}

function SideColumn({ direction, side }: { direction: 'bull' | 'bear'; side: ConflictSide }) {
  const { label, icon, tone } = LEAN_STYLES[direction];
  const share = side.share > 0 ? formatSharePct(side.sharePct) : '0%';
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={15} tone={tone} />
        <Text weight="semibold" tone={tone} className="shrink">
          {share} {label.toLowerCase()}
        </Text>
      </View>
      <Text variant="secondary">
        {side.headlineCount > 0 ? formatCount(side.headlineCount, 'headline') : 'No headlines'}
      </Text>
      {side.drivers.map((driver) => (
        <View key={driver.label} className="flex-row justify-between gap-2">
          <Text variant="secondary" tone="text" className="shrink">
            {capitalizeLabel(driver.label)}
          </Text>
          <Text variant="secondary" isTabular>
            {formatSharePct(driver.sharePct)}
          </Text>
        </View>
      ))}
    </View>
  );
}
