import { clsx } from 'clsx';
import { Pressable, useWindowDimensions, View, type PressableProps } from 'react-native';

import { Badge, LEAN_STYLES, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { formatNumber, formatSignedPercent } from '@/lib/number-format';
import { useIsLargeText } from '@/lib/use-is-large-text';

import type { ActiveEntry } from './board-view';
import { MarketLeanPill } from './market-lean-pill';
import {
  describeMissingEvent,
  describeRow,
  describeSinceRead,
  getDayTone,
  listRowBadges,
  listSparklinePrices,
  opposesLean,
} from './row-presenter';
import { Sparkline, SPARKLINE_WIDTH } from './sparkline';

/** The narrowest window, in points at 100% text size, that fits the sparkline on the first line. */
const INLINE_SPARKLINE_MIN_WIDTH = 370;
const STACKED_SPARKLINE_WIDTH = 52;
/** Aligns the sparklines of rows whose prices differ in length. */
const PRICE_COLUMN_WIDTH = 74;

type EntryProps = { entry: ActiveEntry };
type ActiveRowProps = EntryProps & Omit<PressableProps, 'children'> & { isCompact: boolean };

/** A compact row leaves out the leading event. */
export function ActiveRow({ entry, isCompact, ...props }: ActiveRowProps) {
  const timeFormat = useTimeFormat();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= INLINE_SPARKLINE_MIN_WIDTH;
  const readLine = (
    <ReadLine
      entry={entry}
      sinceRead={describeSinceRead(entry, timeFormat)}
      hasSpareWidth={isWide && !isCompact}
    />
  );
  const sparkline = (
    <Sparkline
      prices={listSparklinePrices(entry)}
      previousClose={entry.previousClose}
      tone={getDayTone(entry)}
    />
  );
  return (
    <Pressable
      role="button"
      aria-label={describeRow(entry, timeFormat)}
      className={`gap-0.5 px-3.5 active:bg-raised ${isCompact ? 'py-1.5' : 'py-2.5'}`}
      {...props}
    >
      <View
        className={clsx('min-h-[26px] flex-row items-center gap-x-1.5', !isWide && 'flex-wrap')}
      >
        <Text variant="symbol">{entry.symbol}</Text>
        <MarketLeanPill market={entry} />
        {isWide && (
          <View className="flex-1 items-end">
            <View className="w-full" style={{ maxWidth: SPARKLINE_WIDTH }}>
              {sparkline}
            </View>
          </View>
        )}
        <View className="ml-auto items-end" style={isWide && { minWidth: PRICE_COLUMN_WIDTH }}>
          <Price entry={entry} />
        </View>
      </View>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">{isCompact ? readLine : <LeadEvent entry={entry} />}</View>
        <View className="items-end gap-0.5">
          <DayChange entry={entry} />
          {!isWide && !isCompact && entry.price !== null && (
            <View style={{ width: STACKED_SPARKLINE_WIDTH }}>{sparkline}</View>
          )}
        </View>
      </View>
      {!isCompact && readLine}
    </Pressable>
  );
}

function Price({ entry: { price, pricePrecision, isPaused, isPriceStale } }: EntryProps) {
  if (price === null) return <Text variant="secondary">No price</Text>;
  return (
    <Text
      variant="callout"
      weight="semibold"
      tone={isPaused || isPriceStale ? 'muted' : 'text'}
      isTabular
    >
      {formatNumber(price, pricePrecision)}
    </Text>
  );
}

function DayChange({ entry }: EntryProps) {
  if (typeof entry.dayChangePct !== 'number') return null;
  return (
    <Text variant="compact" weight="medium" tone={getDayTone(entry)} isTabular>
      {formatSignedPercent(entry.dayChangePct)}
    </Text>
  );
}

function LeadEvent({ entry }: EntryProps) {
  const isLargeText = useIsLargeText();
  const event = entry.leadEvent;
  if (!event) {
    return (
      <Text variant="compact" weight="regular" tone="muted">
        {describeMissingEvent(entry)}
      </Text>
    );
  }
  const side = LEAN_STYLES[event.direction];
  return (
    <Text
      variant="compact"
      weight="regular"
      tone={entry.isPaused ? 'muted' : 'text'}
      numberOfLines={isLargeText ? 4 : 2}
    >
      {event.isMajor && (
        <Text variant="compact" tone={entry.isPaused ? 'muted' : 'warning'}>
          Major ·{' '}
        </Text>
      )}
      {opposesLean(event.direction, entry) && (
        <Text variant="compact" tone={entry.isPaused ? 'muted' : side.tone}>
          {side.label} ·{' '}
        </Text>
      )}
      {event.title}
    </Text>
  );
}

type ReadLineProps = EntryProps & { sinceRead: string | null; hasSpareWidth: boolean };

/** The market's name is left out where the move and the badges would truncate it to nothing. */
function ReadLine({ entry, sinceRead, hasSpareWidth }: ReadLineProps) {
  const badges = listRowBadges(entry);
  const hasName = !sinceRead || badges.length <= (hasSpareWidth ? 1 : 0);
  return (
    <View className="min-h-[18px] flex-row flex-wrap items-center gap-x-1 gap-y-0.5">
      {sinceRead && (
        <Text variant="secondary" isTabular className={hasName ? undefined : 'grow'}>
          {sinceRead}
        </Text>
      )}
      {hasName && (
        <Text variant="secondary" numberOfLines={1} className="min-w-12 flex-1">
          {sinceRead && '· '}
          <Text variant="secondary">{entry.name}</Text>
        </Text>
      )}
      {badges.length > 0 && (
        <View className="max-w-full flex-row flex-wrap gap-x-1 gap-y-0.5">
          {badges.map(({ label, tone }) => (
            <Badge key={label} label={label} tone={tone} />
          ))}
        </View>
      )}
    </View>
  );
}
