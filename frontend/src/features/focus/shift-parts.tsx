import { Pressable, View } from 'react-native';

import type { HeadlineLink, ShiftSummary } from '@/generated';
import { getSignTone, Icon, LeanLabel, Row, Text } from '@/components/ui';
import { openHeadline, openMarket } from '@/lib/navigation';
import { formatSigned } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';

/** A market's change and its reason. It opens Market Detail. */
export function ShiftHeading({ shift }: { shift: ShiftSummary }) {
  const { symbol, netChange, netWeight, previousNetWeight } = shift;
  const unit = Math.abs(netChange) === 1 ? 'pt' : 'pts';
  return (
    <Pressable
      role="button"
      accessibilityHint={`Opens ${symbol}`}
      className="gap-2 px-4 pb-3 pt-3.5 active:bg-raised"
      onPress={() => openMarket(symbol)}
    >
      <View className="flex-row gap-3">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="symbol">{symbol}</Text>
            <LeanLabel lean={shift.lean} size="compact" />
          </View>
          <Text variant="secondary" numberOfLines={1}>
            {shift.name}
          </Text>
        </View>
        <View className="items-end">
          <Text variant="symbol" tone={getSignTone(netChange)} isTabular>
            {netChange === 0 ? 'Steady' : `${formatSigned(netChange)} ${unit}`}
          </Text>
          <Text variant="secondary" isTabular>
            {netChange === 0 ? 'at' : `${formatSigned(previousNetWeight)} to`}{' '}
            {formatSigned(netWeight)}
          </Text>
        </View>
      </View>
      <Text>{shift.reason}</Text>
    </Pressable>
  );
}

type CauseRowProps = { symbol: string; caption: string; title: string; headlineId?: string | null };

/** What caused a change. Its height holds two lines, so scrubbing does not move the layout. */
export function CauseRow({ symbol, caption, title, headlineId }: CauseRowProps) {
  return (
    <Row
      className="min-h-[76px] border-t border-border"
      onPress={headlineId ? () => openHeadline(headlineId, symbol) : undefined}
    >
      <View className="flex-1 pl-0.5">
        <Text variant="secondary" numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="compact" weight="medium" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {headlineId && <Icon name="next" size={18} tone="muted" />}
    </Row>
  );
}

export function LeadHeadlineRow({ symbol, headline }: { symbol: string; headline: HeadlineLink }) {
  const { formatRecentTime } = useTimeFormat();
  return (
    <CauseRow
      symbol={symbol}
      caption={`${formatRecentTime(headline.publishedAt)} · ${headline.source}`}
      title={headline.title}
      headlineId={headline.headlineId}
    />
  );
}
