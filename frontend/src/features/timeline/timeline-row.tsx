import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { GradeResult, LockedRead, VisibleRead } from '@/generated';
import { Badge, ChaseBadge, Icon, LEAN_STYLES, Row, Text } from '@/components/ui';
import { RESULT_STYLES } from '@/features/record/record-presenter';
import { openHeadline, openPaywall } from '@/lib/navigation';
import { formatSignedPercent } from '@/lib/number-format';
import { useTimeFormat } from '@/hooks/use-time-format';

import { getPostedTime, type TimelineRead } from './live-reads';
import { describeRead, listReadNotes } from './read-presenter';
import { SupersededLink } from './superseded-link';

const TIME_COLUMN_WIDTH = 36;

export function TimelineRow({ read, result }: { read: TimelineRead; result?: GradeResult }) {
  return read.isLocked ? <LockedRow read={read} /> : <VisibleRow read={read} result={result} />;
}

function LockedRow({ read }: { read: LockedRead }) {
  const { formatTime } = useTimeFormat();
  return (
    <ReadFrame read={read} badge={<Badge label="Strong read" tone="pro" />} onPress={openPaywall}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink flex-row items-center gap-1.5">
          <Icon name="lock" size={15} tone="muted" />
          <Text tone="muted" className="shrink">
            Unlocks at {formatTime(read.unlocksAt)}
          </Text>
        </View>
        <Text weight="semibold" tone="pro">
          Upgrade
        </Text>
      </View>
    </ReadFrame>
  );
}

function VisibleRow({ read, result }: { read: VisibleRead; result?: GradeResult }) {
  const isSuperseded = read.supersededAt !== null;
  const direction = LEAN_STYLES[read.direction];
  const chaseStatus = isSuperseded ? null : read.chaseStatus;
  const hasChange = read.kind === 'strong' && !isSuperseded && read.changePct !== null;
  const details = [
    ...(isSuperseded ? [describeRead(read)] : []),
    ...(hasChange ? [`${formatSignedPercent(read.changePct)} since read`] : []),
    ...listReadNotes(read),
  ].join(' · ');

  const openRead = () => {
    if (result) router.push(`/record/reads/${read.id}`);
    else if (read.kind === 'strong') router.push(`/reads/${read.id}`);
    else openHeadline(read.headlineId, read.symbol);
  };
  const badge = isSuperseded ? (
    <Badge label="Superseded" />
  ) : (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={direction.icon} size={14} tone={direction.tone} />
      {read.kind === 'strong' ? (
        <Badge label={describeRead(read)} tone={direction.tone} />
      ) : (
        <Text variant="caption" weight="semibold" tone={direction.tone} className="shrink">
          {describeRead(read)}
        </Text>
      )}
    </View>
  );

  return (
    <ReadFrame
      read={read}
      badge={badge}
      footer={isSuperseded && <SupersededLink read={read} />}
      onPress={openRead}
    >
      <Text
        tone={isSuperseded ? 'muted' : 'text'}
        numberOfLines={3}
        style={isSuperseded && { textDecorationLine: 'line-through' }}
      >
        {read.title}
      </Text>
      {(details !== '' || chaseStatus || result) && (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          {details !== '' && (
            <Text variant="secondary" className="shrink">
              {details}
            </Text>
          )}
          {chaseStatus && <ChaseBadge status={chaseStatus} />}
          {result && (
            <Badge
              label={`Graded: ${RESULT_STYLES[result].label}`}
              tone={RESULT_STYLES[result].tone}
            />
          )}
        </View>
      )}
    </ReadFrame>
  );
}

type ReadFrameProps = {
  read: TimelineRead;
  badge: ReactNode;
  /** A second touch target, outside the row's own. */
  footer?: ReactNode;
  onPress: () => void;
  children: ReactNode;
};

function ReadFrame({ read, badge, footer, onPress, children }: ReadFrameProps) {
  const { formatClock } = useTimeFormat();
  const { fontScale } = useWindowDimensions();
  const timeColumnStyle = { minWidth: TIME_COLUMN_WIDTH * Math.min(fontScale, 2) };
  return (
    <>
      <Row onPress={onPress}>
        <Text variant="secondary" isTabular className="mt-0.5 self-start" style={timeColumnStyle}>
          {formatClock(getPostedTime(read))}
        </Text>
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-1">
            <Text variant="symbol">{read.symbol}</Text>
            {badge}
          </View>
          {children}
        </View>
      </Row>
      {footer && (
        <View className="-mt-4 flex-row gap-3 px-3.5">
          <View style={timeColumnStyle} />
          <View className="flex-1">{footer}</View>
        </View>
      )}
    </>
  );
}
