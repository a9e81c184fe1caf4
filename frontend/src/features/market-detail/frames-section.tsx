import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import type { Frame, FrameName, MarketDetail } from '@/generated';
import {
  Card,
  ChipRow,
  Icon,
  LEAN_STYLES,
  LeanLabel,
  LockCard,
  SectionLabel,
  SectionQueryView,
  Skeleton,
  Text,
} from '@/components/ui';
import { formatCount, formatSigned, MISSING_VALUE } from '@/lib/number-format';
import { useIsLargeText } from '@/lib/use-is-large-text';

import { useFrame } from './queries';

const FRAME_DURATIONS: Record<FrameName, string> = {
  '15m': '15 minutes',
  '1h': 'hour',
  '4h': '4 hours',
  '1d': '24 hours',
};
const FRAME_OPTIONS = (['15m', '1h', '4h', '1d'] as const).map((value) => ({
  value,
  label: value,
}));

export function FramesSection({ detail: { frames, market } }: { detail: MarketDetail }) {
  const [selectedName, setSelectedName] = useState(frames[0].name);
  return (
    <>
      <SectionLabel>{market.isPaused ? 'Frames · at the pause' : 'Frames'}</SectionLabel>
      {frames.length > 1 ? (
        <View className="flex-row flex-wrap gap-1.5">
          {frames.map((frame) => (
            <FrameTile key={frame.name} frame={frame} />
          ))}
        </View>
      ) : (
        <View className="gap-2">
          <ChipRow
            label="Frame"
            options={FRAME_OPTIONS}
            value={selectedName}
            onChange={setSelectedName}
          />
          {selectedName === frames[0].name ? (
            <SingleFrame frame={frames[0]} />
          ) : (
            <RequestedFrame symbol={market.symbol} name={selectedName} />
          )}
          <LockCard title="All four frames at once" message="See a shift as it starts." />
        </View>
      )}
    </>
  );
}

function RequestedFrame({ symbol, name }: { symbol: string; name: FrameName }) {
  return (
    <SectionQueryView query={useFrame(symbol, name)} skeleton={<Skeleton className="h-[67px]" />}>
      {(frame) => <SingleFrame frame={frame} />}
    </SectionQueryView>
  );
}

function describeHeadlineCount({ name, headlineCount }: Frame): string {
  const count = headlineCount === 0 ? 'No news' : formatCount(headlineCount, 'headline');
  return `${count} in the last ${FRAME_DURATIONS[name]}`;
}

function formatNet({ headlineCount, netWeight }: Frame): string {
  return headlineCount === 0 ? MISSING_VALUE : formatSigned(netWeight);
}

function FrameTile({ frame }: { frame: Frame }) {
  const { label, icon, tone } = LEAN_STYLES[frame.lean];
  const isLargeText = useIsLargeText();
  const hasNews = frame.headlineCount > 0;
  const reading = hasNews ? `. ${label}, net ${formatNet(frame)}` : '';
  return (
    <Card
      accessible
      role="group"
      aria-label={`${describeHeadlineCount(frame)}${reading}`}
      isPadded={false}
      className={clsx('grow items-center px-0.5 py-2.5', isLargeText ? 'basis-2/5' : 'basis-0')}
    >
      <Text variant="secondary">{frame.name}</Text>
      <View className="flex-row flex-wrap items-center justify-center gap-x-0.5">
        {frame.lean !== 'quiet' && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="symbol" tone={tone} isTabular>
          {formatNet(frame)}
        </Text>
      </View>
      <Text variant="caption" className="text-center">
        {hasNews ? formatCount(frame.headlineCount, 'headline') : 'no news'}
      </Text>
    </Card>
  );
}

function SingleFrame({ frame }: { frame: Frame }) {
  return (
    <Card className="flex-row items-center gap-3">
      <View className="flex-1">
        <LeanLabel lean={frame.lean} />
        <Text variant="secondary">{describeHeadlineCount(frame)}</Text>
      </View>
      <Text variant="headline" tone={LEAN_STYLES[frame.lean].tone} isTabular>
        {formatNet(frame)}
      </Text>
    </Card>
  );
}
