import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EventDigest, MarketReaction } from '@/generated';
import { Badge, MajorEventBadge, MarketChip, Text } from '@/components/ui';

import { STRUCK_STYLE } from './timed-row';

const MAX_CHIP_COUNT = 4;

type EventContentProps = {
  event: Pick<EventDigest, 'title' | 'isMajor' | 'isCommentary' | 'isWithdrawn'>;
  /** The parts of the line under the title. Missing ones are left out. */
  details: (string | false | undefined)[];
  isSuperseded?: boolean;
  children?: ReactNode;
};

/** An event's badges, title and details. Price commentary is set lighter than news. */
export function EventContent({ event, details, isSuperseded, children }: EventContentProps) {
  const isStruck = isSuperseded === true || event.isWithdrawn;
  const detailText = details.filter(Boolean).join(' · ');
  return (
    <>
      {(event.isMajor || isStruck) && (
        <View className="mb-1 flex-row flex-wrap gap-1.5">
          {event.isMajor && <MajorEventBadge />}
          {isStruck && <Badge label={isSuperseded ? 'Superseded' : 'Corrected or withdrawn'} />}
        </View>
      )}
      <Text
        weight={event.isCommentary || isStruck ? 'regular' : 'semibold'}
        tone={isStruck ? 'muted' : 'text'}
        numberOfLines={4}
        style={isStruck && STRUCK_STYLE}
      >
        {event.title}
      </Text>
      {detailText !== '' && <Text variant="secondary">{detailText}</Text>}
      {children}
    </>
  );
}

type MarketChipsProps = {
  markets: Pick<MarketReaction, 'symbol' | 'direction'>[];
  /** Shown after the chips. */
  children?: ReactNode;
};

export function MarketChips({ markets, children }: MarketChipsProps) {
  if (markets.length === 0 && !children) return null;
  // "and 1 more" would take about as much room as the chip that it hides.
  const chipCount = markets.length === MAX_CHIP_COUNT + 1 ? markets.length : MAX_CHIP_COUNT;
  const hiddenCount = markets.length - chipCount;
  return (
    <View className="mt-1.5 flex-row flex-wrap items-center gap-1.5">
      {markets.slice(0, chipCount).map(({ symbol, direction }) => (
        <MarketChip key={symbol} symbol={symbol} direction={direction} />
      ))}
      {hiddenCount > 0 && <Text variant="caption">{`and ${hiddenCount} more`}</Text>}
      {children}
    </View>
  );
}
