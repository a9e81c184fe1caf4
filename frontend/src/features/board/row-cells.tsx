import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge, Icon, LEAN_STYLES, LeanLabel, Meter, Text, type IconName } from '@/components/ui';
import { formatSignedPercent } from '@/lib/number-format';
import type { Tone } from '@/theme/tokens';

import type { ActiveEntry, BoardEntry } from './board-view';
import { getChangeCaption, isLeanUnknown, listRowBadges, restsOnLittleNews } from './row-presenter';

/** The narrowest window, in points at 100% text size, that fits three columns. */
const THREE_COLUMN_MIN_WIDTH = 370;
/** The same for two columns. */
const TWO_COLUMN_MIN_WIDTH = 220;

type RowColumnsProps = { entry: BoardEntry; middle: ReactNode; trailing?: ReactNode };

/** Lays out a row. On a narrow window or with large text, the cells move under the market's name. */
export function RowColumns({ entry, middle, trailing }: RowColumnsProps) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < THREE_COLUMN_MIN_WIDTH;
  const isSingleColumn = width / fontScale < TWO_COLUMN_MIN_WIDTH;
  return (
    <>
      <View className={clsx('flex-1', isStacked ? 'gap-0.5' : 'flex-row items-center gap-3')}>
        <View className={isStacked ? 'flex-row items-baseline gap-2' : 'flex-1'}>
          <Text variant="symbol" tone={entry.isFrozen ? 'muted' : 'text'}>
            {entry.symbol}
          </Text>
          <Text variant="secondary" numberOfLines={1} className="shrink">
            {entry.name}
          </Text>
        </View>
        <View style={isStacked ? undefined : { width: 112 * fontScale }}>{middle}</View>
        {isSingleColumn && (
          <View className="flex-row flex-wrap items-center gap-x-2">{trailing}</View>
        )}
      </View>
      {!isSingleColumn && <View className="min-w-[88px] items-end gap-0.5">{trailing}</View>}
    </>
  );
}

type StatusCellProps = { icon: IconName; label: string; tone?: Tone };

export function StatusCell({ icon, label, tone = 'muted' }: StatusCellProps) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="compact" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function LeanCell({ entry }: { entry: ActiveEntry }) {
  if (isLeanUnknown(entry)) return <StatusCell icon="clock" label="News delayed" tone="warning" />;

  const tone = entry.isPaused ? 'muted' : LEAN_STYLES[entry.lean].tone;
  return (
    <>
      <View className="flex-row items-center justify-between">
        <LeanLabel lean={entry.lean} size="compact" tone={tone} />
        <Text weight="semibold" tone={tone} isTabular>
          {entry.strength}
        </Text>
      </View>
      {restsOnLittleNews(entry) ? (
        <Text variant="caption">on little news</Text>
      ) : (
        <Meter percent={entry.strength} tone={tone} className="mt-1.5" />
      )}
    </>
  );
}

export function ChangeCell({ entry }: { entry: ActiveEntry }) {
  const badges = listRowBadges(entry);
  return (
    <>
      <Text variant="callout" weight="semibold" tone={entry.isPaused ? 'muted' : 'text'} isTabular>
        {formatSignedPercent(entry.changePct)}
      </Text>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
      {badges.length === 0 && <Text variant="secondary">{getChangeCaption(entry)}</Text>}
    </>
  );
}
