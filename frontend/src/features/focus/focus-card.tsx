import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { CalendarItem, ChartPoint, EventDigest, FocusItem } from '@/generated';
import { Badge, Card, getSignTone, Icon, LEAN_STYLES, LeanPill, Row, Text } from '@/components/ui';
import { UpNextRow } from '@/features/calendar';
import { buildReportDigest, describePublishers, EventContent } from '@/features/events';
import { openHeadline, openMarket } from '@/lib/navigation';
import { formatSigned, formatSignedPercent } from '@/lib/number-format';
import { useServerNow } from '@/lib/server-clock';
import { useTimeFormat } from '@/hooks/use-time-format';

import { findStepBehind } from './chart-geometry';
import { describeStepCause, formatPoints } from './chart-text';
import { ScrubbableChart } from './scrubbable-chart';

export function FocusCard({ item }: { item: FocusItem }) {
  const { symbol, chart, nextRelease } = item;
  // A refetch replaces the points, so the selection is matched by its values.
  const [selection, setSelection] = useState<ChartPoint>();
  const selectedPoint = chart.points.find(
    ({ time, netWeight }) => time === selection?.time && netWeight === selection.netWeight,
  );
  return (
    <Card isPadded={false} testID={`focus-card-${symbol}`} className="mt-3">
      <CardHeading item={item} />
      {listEvents(item).map((event) => (
        <EventLink key={event.headlineId} event={event} symbol={symbol} />
      ))}
      <Text tone={item.leadHeadline ? 'muted' : 'text'} className="px-4 pb-3 pt-1">
        {item.reason}
      </Text>
      <View className="pb-2.5">
        <ScrubbableChart item={item} selectedPoint={selectedPoint} onSelect={setSelection} />
      </View>
      {selectedPoint && <StepRow item={item} point={selectedPoint} />}
      {nextRelease && <NextRelease release={nextRelease} symbol={symbol} />}
    </Card>
  );
}

/** The lead headline stands in when it reports an event that began before the shift. */
function listEvents({ events, leadHeadline }: FocusItem): EventDigest[] {
  if (events.length > 0 || !leadHeadline) return events;
  const { headlineId, title, source, publishedAt } = leadHeadline;
  return [
    buildReportDigest({ headlineId, title, firstPublishedAt: publishedAt, publishers: [source] }),
  ];
}

function CardHeading({ item }: { item: FocusItem }) {
  const { symbol, netChange, netWeight, previousNetWeight } = item;
  return (
    <Pressable
      role="button"
      accessibilityHint={`Opens ${symbol}`}
      className="flex-row gap-3 px-4 pb-1.5 pt-3.5 active:bg-raised"
      onPress={() => openMarket(symbol)}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="symbol">{symbol}</Text>
          <LeanPill lean={item.lean} strength={item.lean === 'quiet' ? undefined : item.strength} />
          {item.isPaused && <Badge label="Paused" />}
        </View>
        <Text variant="secondary" numberOfLines={2}>
          {item.isThin ? `${item.name} · on little news` : item.name}
        </Text>
      </View>
      <View className="items-end gap-0.5">
        <Text variant="symbol" tone={getSignTone(netChange)} isTabular className="py-px">
          {formatPoints(netChange)}
        </Text>
        <Text variant="secondary" isTabular>
          {`Net ${formatSigned(previousNetWeight)} to ${formatSigned(netWeight)}`}
        </Text>
      </View>
    </Pressable>
  );
}

function EventLink({ event, symbol }: { event: EventDigest; symbol: string }) {
  const { formatRecentTime } = useTimeFormat();
  const reaction = event.markets.at(0);
  const changePct = reaction?.changePct ?? null;
  return (
    <Pressable
      role="button"
      className="min-h-11 flex-row items-center gap-2 px-4 py-1.5 active:bg-raised"
      onPress={() => openHeadline(event.headlineId, symbol)}
    >
      <View className="flex-1">
        <EventContent
          event={event}
          details={[
            reaction && LEAN_STYLES[reaction.direction].label,
            formatRecentTime(event.firstPublishedAt),
            describePublishers(event.publishers),
          ]}
        >
          {changePct !== null && (
            <Text variant="secondary">
              Price{' '}
              <Text variant="secondary" weight="semibold" tone={getSignTone(changePct)} isTabular>
                {formatSignedPercent(changePct)}
              </Text>{' '}
              since
            </Text>
          )}
        </EventContent>
      </View>
      <Icon name="next" size={18} tone="muted" />
    </Pressable>
  );
}

/** What set the net at `point`. Its height holds two lines, so scrubbing does not move the layout. */
function StepRow({ item: { symbol, chart }, point }: { item: FocusItem; point: ChartPoint }) {
  const { formatRecentTime } = useTimeFormat();
  const step = findStepBehind(chart, point);
  const headlineId = step?.headlineId;
  return (
    <Row
      className="min-h-[76px] border-t border-border"
      onPress={headlineId ? () => openHeadline(headlineId, symbol) : undefined}
    >
      <View className="flex-1 pl-0.5">
        <Text variant="secondary" numberOfLines={1}>
          {step
            ? `${formatRecentTime(step.time)} · moved the net ${formatSigned(step.netChange)}`
            : `Since ${formatRecentTime(chart.startsAt)}`}
        </Text>
        <Text variant="compact" weight="medium" numberOfLines={2}>
          {step ? describeStepCause(step) : 'No news had moved the net yet.'}
        </Text>
      </View>
      {headlineId && <Icon name="next" size={18} tone="muted" />}
    </Row>
  );
}

function NextRelease({ release, symbol }: { release: CalendarItem; symbol: string }) {
  const now = useServerNow();
  return (
    <View className="border-t border-border px-0.5">
      <Text variant="label" className="-mb-2 px-3.5 pt-2.5">
        Up next
      </Text>
      <UpNextRow item={release} symbol={symbol} now={now} />
    </View>
  );
}
