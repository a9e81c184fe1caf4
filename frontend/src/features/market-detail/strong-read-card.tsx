import { differenceInMinutes } from 'date-fns';
import { Pressable, View } from 'react-native';

import type { LockedRead, MarketDetail, MarketRow, VisibleRead } from '@/generated';
import {
  Badge,
  Card,
  CHASE_BADGES,
  ChaseBadge,
  Icon,
  LEAN_STYLES,
  LeanLabel,
  Meter,
  Text,
  TextButton,
} from '@/components/ui';
import { openHeadline, openPaywall } from '@/lib/navigation';
import { formatSignedPercent } from '@/lib/number-format';
import { useServerNow } from '@/lib/server-clock';
import { useIsLargeText } from '@/lib/use-is-large-text';
import { useTimeFormat } from '@/hooks/use-time-format';

import { describeImpliedMove, explainChaseStatus, listReadCaveats } from './read-presenter';

export function StrongReadSection({ detail }: { detail: MarketDetail }) {
  const { market, strongRead, earlierStrongRead } = detail;
  return (
    <View className="mt-3 gap-2">
      {strongRead === null && <NoReadCard />}
      {strongRead?.isLocked === true && <LockedReadCard read={strongRead} />}
      {strongRead?.isLocked === false && <ReadCard read={strongRead} market={market} isLatest />}
      {earlierStrongRead && <ReadCard read={earlierStrongRead} market={market} isLatest={false} />}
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

type ReadCardProps = { read: VisibleRead; market: MarketRow; isLatest: boolean };

function ReadCard({ read, market, isLatest }: ReadCardProps) {
  const { formatRecentTime } = useTimeFormat();
  const { tone } = LEAN_STYLES[read.direction];
  const caveats = listReadCaveats(read, market);
  return (
    <Card isPadded={false} accentTone={isLatest ? tone : undefined}>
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
        {read.triggerType === 'expiry' && (
          <Text variant="secondary">
            Posted when older news left the 24-hour window. The heaviest headline on this side:
          </Text>
        )}
        <Text>{read.title}</Text>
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
