import { View } from 'react-native';

import type { CalendarItem, Impact } from '@/generated';
import { Badge, Icon, Row, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { openHeadline } from '@/lib/navigation';
import { useServerNow } from '@/lib/server-clock';
import type { Tone } from '@/theme/tokens';

import { formatCountdown, formatFigure } from './calendar-text';

const MAX_LISTED_SYMBOL_COUNT = 3;
const IMPACT_BADGES: Record<Impact, { label: string; tone: Tone }> = {
  high: { label: 'High', tone: 'warning' },
  medium: { label: 'Medium', tone: 'accent' },
  low: { label: 'Low', tone: 'muted' },
  holiday: { label: 'Holiday', tone: 'muted' },
};

function formatSymbols(symbols: string[]): string {
  const otherCount = symbols.length - MAX_LISTED_SYMBOL_COUNT;
  const listed = symbols.slice(0, MAX_LISTED_SYMBOL_COUNT).join(', ');
  return otherCount > 0 ? `${listed} +${otherCount}` : listed;
}

/** One entry. Once the news has reported it, it opens that report. */
export function CalendarRow({ item }: { item: CalendarItem }) {
  const { formatClock } = useTimeFormat();
  const countdown = formatCountdown(item.scheduledAt, useServerNow());
  const { event, impact } = item;
  return (
    <Row onPress={event ? () => openHeadline(event.headlineId, item.symbols[0]) : undefined}>
      <View className="min-w-10 self-start pt-0.5">
        <Text variant="secondary" isTabular>
          {formatClock(item.scheduledAt)}
        </Text>
        <Text variant="caption" weight="bold" tone="text">
          {item.currency}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row items-start gap-2">
          <Text weight="semibold" className="flex-1">
            {item.title}
          </Text>
          <Badge {...IMPACT_BADGES[impact]} className="mt-px" />
        </View>
        <Figures item={item} />
        <Text variant="secondary">
          {impact === 'high' && countdown && (
            <Text variant="secondary" weight="semibold" tone="warning">{`${countdown} · `}</Text>
          )}
          {formatSymbols(item.symbols)}
        </Text>
        {event && (
          <View className="flex-row items-center gap-1">
            <Text variant="compact" tone="accent" numberOfLines={2} className="flex-1">
              {event.title}
            </Text>
            <Icon name="next" size={16} tone="accent" />
          </View>
        )}
      </View>
    </Row>
  );
}

function Figures({ item: { actual, forecast, previous } }: { item: CalendarItem }) {
  if (!(actual ?? forecast ?? previous)) return null;
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {Object.entries({ Actual: actual, Forecast: forecast, Previous: previous }).map(
        ([name, figure]) =>
          figure && (
            <Text key={name} variant="secondary">
              {name}{' '}
              <Text
                variant="secondary"
                tone="text"
                weight={name === 'Actual' ? 'bold' : undefined}
                isTabular
              >
                {formatFigure(figure)}
              </Text>
            </Text>
          ),
      )}
    </View>
  );
}
