import { differenceInMinutes } from 'date-fns';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import type { LockedRead, MarketDetail, VisibleRead } from '@/generated';
import {
  Badge,
  Card,
  CHASE_BADGES,
  ChaseBadge,
  Icon,
  LEAN_STYLES,
  LeanLabel,
  Meter,
  Row,
  Text,
  TextButton,
} from '@/components/ui';
import { openHeadline, openPaywall } from '@/lib/navigation';
import { formatSignedPercent } from '@/lib/number-format';
import { useServerNow } from '@/lib/server-clock';
import { useIsLargeText } from '@/lib/use-is-large-text';
import { useTimeFormat } from '@/hooks/use-time-format';

import {
  describeImpliedMove,
  explainChaseStatus,
  isReadCurrent,
  LEAD_EVENT_CAPTION,
  listReadCaveats,
  TRIGGER_EXPLANATIONS,
} from './read-presenter';

export function StrongReadSection({ detail }: { detail: MarketDetail }) {
  const { strongRead, earlierStrongRead } = detail;
  return (
    <View className="mt-2 gap-2">
      {strongRead === null && <NoReadCard />}
      {strongRead?.isLocked === true && <LockedReadCard read={strongRead} />}
      {strongRead?.isLocked === false && <LatestRead read={strongRead} detail={detail} />}
      {earlierStrongRead && <ReadCard read={earlierStrongRead} detail={detail} isLatest={false} />}
    </View>
  );
}

function NoReadCard() {
  return (
    <Card className="gap-0.5">
      <Text weight="semibold">No strong read yet</Text>
      <Text variant="secondary">
        One posts when the net weight reaches +40 or −40, or swings clearly to the other side.
      </Text>
    </Card>
  );
}

type ReadProps = { read: VisibleRead; detail: MarketDetail };

function LatestRead({ read, detail }: ReadProps) {
  const { formatRecentTime } = useTimeFormat();
  if (isReadCurrent(read, useServerNow())) return <ReadCard read={read} detail={detail} isLatest />;
  const lean = `${LEAN_STYLES[read.direction].label} ${read.strength}`;
  return (
    <Card isPadded={false}>
      <Row onPress={() => router.push(`/reads/${read.id}`)}>
        <Text variant="secondary" className="flex-1">
          Last strong read: {lean} · {formatRecentTime(read.postedAt)}
          {read.isLeadWithdrawn && ' · headline withdrawn'}
        </Text>
        <Icon name="next" size={16} tone="muted" />
      </Row>
    </Card>
  );
}

function LockedReadCard({ read }: { read: LockedRead }) {
  const { formatTime } = useTimeFormat();
  const isLargeText = useIsLargeText();
  const upgradeButton = <TextButton label="Upgrade" tone="pro" onPress={openPaywall} />;
  const minuteCount = Math.max(1, differenceInMinutes(read.unlocksAt, useServerNow()));
  return (
    <Card accentTone="pro" className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Badge label="Strong read" tone="pro" />
        <Text variant="secondary" isTabular>
          in {minuteCount} min
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Icon name="lock" tone="pro" />
        <View className="flex-1">
          <Text variant="symbol">Unlocks at {formatTime(read.unlocksAt)}</Text>
          <Text variant="secondary">Free waits an hour. Pro sees it now.</Text>
        </View>
        {!isLargeText && upgradeButton}
      </View>
      {isLargeText && upgradeButton}
    </Card>
  );
}

function ReadCard({
  read,
  detail: { market, leadEvent },
  isLatest,
}: ReadProps & { isLatest: boolean }) {
  const { formatRecentTime } = useTimeFormat();
  const { tone } = LEAN_STYLES[read.direction];
  const trigger = TRIGGER_EXPLANATIONS[read.triggerType];
  const isTitleShownAbove = read.headlineId === leadEvent?.headlineId && !read.isLeadWithdrawn;
  const introduction = [trigger, !isTitleShownAbove && LEAD_EVENT_CAPTION]
    .filter(Boolean)
    .join(' ');
  const caveats = listReadCaveats(read, market);
  return (
    <Card isPadded={false} accentTone={isLatest && !leadEvent ? tone : undefined}>
      <Pressable
        role="button"
        accessibilityHint="Opens the headline"
        className="gap-2 px-4 py-3.5 active:bg-raised"
        onPress={() => openHeadline(read.headlineId, read.symbol)}
      >
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge
            label={isLatest ? 'Strong read' : 'Earlier read'}
            tone={isLatest ? tone : 'muted'}
          />
          <LeanLabel lean={read.direction} strength={read.strength} className="grow" />
          <Text variant="secondary" isTabular>
            {formatRecentTime(read.postedAt)}
          </Text>
        </View>
        {introduction !== '' && <Text variant="secondary">{introduction}</Text>}
        {!isTitleShownAbove && (
          <Text className={read.isLeadWithdrawn ? 'line-through' : undefined}>{read.title}</Text>
        )}
        {read.isLeadWithdrawn && (
          <Text variant="secondary" tone="warning">
            This headline was withdrawn after the read posted.
          </Text>
        )}
        <ImpliedMove read={read} />
        {caveats.length > 0 && <Text variant="secondary">{caveats.join(' ')}</Text>}
      </Pressable>
    </Card>
  );
}

export function ImpliedMove({ read }: { read: VisibleRead }) {
  const { impliedMoveUsedPct, chaseStatus } = read;
  if (impliedMoveUsedPct === null) {
    return <Text variant="secondary">{describeImpliedMove(read)}</Text>;
  }
  return (
    <View className="mt-1 gap-2">
      <Meter
        percent={impliedMoveUsedPct}
        tone={chaseStatus ? CHASE_BADGES[chaseStatus].tone : 'accent'}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">{formatSignedPercent(read.changePct)} since read</Text>
        <Text variant="secondary">{describeImpliedMove(read)}</Text>
      </View>
      {chaseStatus && (
        <View className="flex-row items-center gap-2">
          <ChaseBadge status={chaseStatus} />
          <Text variant="secondary" tone="text" className="flex-1">
            {explainChaseStatus(read)}
          </Text>
        </View>
      )}
    </View>
  );
}
