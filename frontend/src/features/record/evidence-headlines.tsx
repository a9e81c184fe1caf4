import { View } from 'react-native';

import type { EvidenceHeadline, GradeEvidence } from '@/generated';
import {
  Icon,
  LEAN_STYLES,
  LeanLabel,
  ListCard,
  Meter,
  Row,
  SectionLabel,
  Text,
} from '@/components/ui';
import { formatSharePct } from '@/features/weigh-in/scale-text';
import { formatCount, formatSigned } from '@/lib/number-format';
import { openOriginal } from '@/actions/open-original';
import { useTimeFormat } from '@/hooks/use-time-format';

export function EvidenceHeadlines({ evidence }: { evidence: GradeEvidence }) {
  const { headlines, headlineCount, netWeight, bullPct, bearPct, neutralPct } = evidence;
  const shares = [
    `${bullPct}% bullish`,
    `${bearPct}% bearish`,
    ...(neutralPct > 0 ? [`${neutralPct}% neutral`] : []),
  ];
  return (
    <>
      <SectionLabel>The news at posting</SectionLabel>
      <ListCard>
        <Row accessible>
          <View className="flex-1">
            <Text weight="semibold">
              Net weight {formatSigned(netWeight)} from {formatCount(headlineCount, 'headline')}
            </Text>
            <Text variant="secondary">{shares.join(' · ')}</Text>
          </View>
        </Row>
        {headlines.map((headline) => (
          <HeadlineRow key={headline.id} headline={headline} />
        ))}
      </ListCard>
      {headlineCount > headlines.length && (
        <Text variant="secondary" className="mx-1 mt-1.5">
          Showing the {headlines.length} heaviest.
        </Text>
      )}
    </>
  );
}

function HeadlineRow({ headline }: { headline: EvidenceHeadline }) {
  const { title, source, url, publishedAt, direction, weightShare, sharePct } = headline;
  const { formatDateTime } = useTimeFormat();
  return (
    <Row role="link" onPress={() => openOriginal(url)}>
      <View className="flex-1 gap-1">
        <Text>{title}</Text>
        <Text variant="secondary">
          {source} · {formatDateTime(publishedAt)}
        </Text>
        <View className="flex-row items-center gap-2">
          <LeanLabel lean={direction} size="compact" className="min-w-[72px]" />
          <Meter
            percent={weightShare * 100}
            tone={LEAN_STYLES[direction].tone}
            className="flex-1"
          />
          <Text variant="secondary" isTabular className="min-w-9 text-right">
            {formatSharePct(sharePct)}
          </Text>
        </View>
      </View>
      <Icon name="external" size={16} tone="muted" />
    </Row>
  );
}
