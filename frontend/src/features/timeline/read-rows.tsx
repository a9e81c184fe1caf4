import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import type { GradeResult, MarketRow, VisibleRead } from '@/generated';
import { Badge, ChaseBadge, Icon, IconPill, LEAN_STYLES, Text } from '@/components/ui';
import { STRUCK_STYLE, TimedRow, TimedRowFooter } from '@/features/events';
import { RESULT_STYLES } from '@/features/record/record-presenter';
import { openPaywall, openRead } from '@/lib/navigation';
import { useTimeFormat } from '@/hooks/use-time-format';

import type { FoldEntry, LockedEntry } from './entries';
import {
  describeChange,
  describeFold,
  describeRead,
  getLiveFigures,
  listReadNotes,
} from './read-presenter';
import { SupersededLink } from './superseded-link';

export type ReadProps = { read: VisibleRead; result?: GradeResult; market?: MarketRow };

function openReadOrGrade({ read, result }: ReadProps): void {
  if (result) router.push(`/record/reads/${read.id}`);
  else openRead(read.id);
}

export function GradeBadge({ result }: { result: GradeResult }) {
  const { label, tone } = RESULT_STYLES[result];
  return <Badge label={`Graded: ${label}`} tone={tone} />;
}

function ReadHeading({ read }: { read: VisibleRead }) {
  const { icon, tone } = LEAN_STYLES[read.direction];
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <Text variant="compact" weight="bold" tone={read.supersededAt ? 'muted' : 'text'}>
        {read.symbol}
      </Text>
      {read.supersededAt ? (
        <Text variant="secondary" accessibilityHint="Superseded" style={STRUCK_STYLE}>
          {describeRead(read)}
        </Text>
      ) : (
        <IconPill size="small" icon={icon} tone={tone} label={describeRead(read)} />
      )}
    </View>
  );
}

function ReadStatus({ read, result, market }: ReadProps) {
  const { changePct, chaseStatus } = getLiveFigures(read, market);
  const details = [describeChange(changePct, 'since read', market), ...listReadNotes(read)]
    .filter(Boolean)
    .join(' · ');
  if (details === '' && !result) return null;
  return (
    <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      {details !== '' && (
        <Text variant="secondary" className="shrink">
          {details}
        </Text>
      )}
      {chaseStatus && <ChaseBadge status={chaseStatus} />}
      {result && <GradeBadge result={result} />}
    </View>
  );
}

/** A strong read under the event that caused it. */
export function ReadLine(props: ReadProps) {
  return (
    <View className="border-t border-border">
      <Pressable
        role="button"
        className="min-h-11 flex-row items-center gap-1 py-2 active:opacity-60"
        onPress={() => openReadOrGrade(props)}
      >
        <View className="flex-1">
          <ReadHeading read={props.read} />
          <ReadStatus {...props} />
        </View>
        <Icon name="next" size={16} tone="muted" />
      </Pressable>
      <SupersededLink read={props.read} className="-mt-4" />
    </View>
  );
}

/** A strong read that no new event accounts for. */
export function ReadRow(props: ReadProps) {
  const { read } = props;
  const isStruck = read.supersededAt !== null || read.isLeadWithdrawn;
  return (
    <>
      <TimedRow time={read.postedAt} onPress={() => openReadOrGrade(props)}>
        <ReadHeading read={read} />
        <ReadStatus {...props} />
        <Text variant="secondary" numberOfLines={2} className="mt-0.5">
          Led by{' '}
          <Text
            variant="secondary"
            tone={isStruck ? 'muted' : 'text'}
            style={isStruck && STRUCK_STYLE}
          >
            {read.title}
          </Text>
        </Text>
      </TimedRow>
      {read.supersededAt && (
        <TimedRowFooter>
          <SupersededLink read={read} className="-mt-2" />
        </TimedRowFooter>
      )}
    </>
  );
}

export function LockedRow({ entry: { time, read } }: { entry: LockedEntry }) {
  const { formatTime } = useTimeFormat();
  return (
    <TimedRow time={time} onPress={openPaywall}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        <Text variant="compact" weight="bold">
          {read.symbol}
        </Text>
        <IconPill size="small" icon="lock" tone="pro" label="Strong read" />
      </View>
      <View className="mt-0.5 flex-row flex-wrap justify-between gap-x-2">
        <Text variant="secondary">Unlocks at {formatTime(read.unlocksAt)}</Text>
        <Text variant="secondary" weight="semibold" tone="pro">
          Upgrade
        </Text>
      </View>
    </TimedRow>
  );
}

export function FoldRow({ entry, onToggle }: { entry: FoldEntry; onToggle: () => void }) {
  const symbols = [...new Set(entry.reads.map(({ symbol }) => symbol))];
  return (
    <TimedRow time={entry.time} aria-expanded={entry.isOpen} onPress={onToggle}>
      <View className="mt-0.5 flex-row items-center gap-1">
        <Text variant="secondary" numberOfLines={2} className="flex-1">
          {`${describeFold(entry.reads)} · ${symbols.join(', ')}`}
        </Text>
        <Icon name={entry.isOpen ? 'expand' : 'next'} size={16} tone="muted" />
      </View>
    </TimedRow>
  );
}
