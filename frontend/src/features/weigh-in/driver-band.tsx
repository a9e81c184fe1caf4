import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LEAN_STYLES, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { formatCount } from '@/lib/number-format';
import { colors, getTranslucentColor, textStyles } from '@/theme/tokens';

import type { BlockHandlers } from './scale-block';
import { isThinBlock, sumShares, type Band } from './scale-layout';
import { describeBlock, summarizeGroups } from './scale-text';
import { SpringHeight } from './spring-height';
import { ThinBlocks } from './thin-blocks';

const STRIP_WIDTH = 84;
const BAND_GAP = 2;
const MAX_TITLE_LINE_COUNT = 3;
/** Under the heaviest fill, the colored share keeps a contrast of 4.5. */
const LABEL_OPACITY = { min: 0.1, max: 0.24 };
const BLOCK_OPACITY = { min: 0.45, perShare: 3.5 };

const getFlexStyle = (height: number) => ({ flexGrow: height, flexBasis: 0, minHeight: 0 });

type DriverBandProps = BlockHandlers & {
  band: Band;
  isNew: boolean;
  onOpenBand: (band: Band) => void;
};

/** A driver's label beside its blocks. Both are exactly `band.height` tall, gaps included. */
export function DriverBand({ band, isNew, onOpenBand, ...handlers }: DriverBandProps) {
  const { tone, label: sideLabel } = LEAN_STYLES[band.direction];
  const { name, share, headlineCount, leadTitle } = summarizeGroups(band.groups);
  const opacity = Math.min(LABEL_OPACITY.max, LABEL_OPACITY.min + sumShares(band.groups) / 2);
  return (
    <SpringHeight testID={`scale-band-${band.direction}`} height={band.height} isNew={isNew}>
      <Pressable
        role="button"
        aria-label={`${name}, ${sideLabel.toLowerCase()}, ${share} of the weight, ${formatCount(headlineCount, 'headline')}. ${leadTitle}`}
        className="active:opacity-70"
        style={[styles.label, { backgroundColor: getTranslucentColor(tone, opacity) }]}
        onPress={() => onOpenBand(band)}
      >
        <BandText band={band} />
      </Pressable>
      <BlockStrip band={band} {...handlers} />
    </SpringHeight>
  );
}

function BandText({ band }: { band: Band }) {
  const { fontScale } = useWindowDimensions();
  const { name, share, headlineCount, leadTitle } = summarizeGroups(band.groups);
  const textHeight = (band.height - BAND_GAP) / fontScale;
  if (textHeight < textStyles.caption.lineHeight - BAND_GAP) return null;

  const spareLineCount = Math.floor((textHeight - 24) / textStyles.secondary.lineHeight);
  const hasFooter = spareLineCount >= 3;
  const titleLineCount = Math.min(MAX_TITLE_LINE_COUNT, spareLineCount - (hasFooter ? 1 : 0));
  const variant = textHeight < textStyles.compact.lineHeight ? 'caption' : 'compact';
  return (
    <>
      <View style={styles.heading}>
        <Text
          variant={spareLineCount >= 2 ? 'callout' : variant}
          weight="semibold"
          tone="text"
          numberOfLines={1}
          selectable={false}
          style={styles.name}
        >
          {name}
        </Text>
        <Text
          variant={variant}
          weight="semibold"
          tone={LEAN_STYLES[band.direction].tone}
          isTabular
          selectable={false}
        >
          {share}
        </Text>
      </View>
      {titleLineCount > 0 && (
        <Text
          variant="secondary"
          style={styles.title}
          numberOfLines={titleLineCount}
          selectable={false}
        >
          {leadTitle}
        </Text>
      )}
      {hasFooter && <BandFooter band={band} headlineCount={headlineCount} />}
    </>
  );
}

function BandFooter({ band, headlineCount }: { band: Band; headlineCount: number }) {
  const { formatTime } = useTimeFormat();
  const lastTime = Math.max(...band.groups.map((group) => Date.parse(group.lastPublishedAt)));
  return (
    <Text variant="secondary" style={styles.footer} numberOfLines={1} selectable={false}>
      {formatCount(headlineCount, 'headline')} · latest {formatTime(lastTime)}
    </Text>
  );
}

function BlockStrip({ band, previewedId, onOpen, onPress }: BlockHandlers & { band: Band }) {
  const { tone } = LEAN_STYLES[band.direction];
  const thinBlocks = band.blocks.filter(isThinBlock);
  return (
    <View
      style={[
        styles.strip,
        { flexDirection: band.direction === 'bull' ? 'column-reverse' : 'column' },
      ]}
    >
      {band.blocks
        .filter((positioned) => !isThinBlock(positioned))
        .map(({ block, height }) => {
          const opacity = BLOCK_OPACITY.min + block.weightShare * BLOCK_OPACITY.perShare;
          const backgroundColor =
            block.headlineId === previewedId
              ? colors.text
              : getTranslucentColor(tone, Math.min(1, opacity));
          return (
            <Pressable
              key={block.headlineId}
              testID={`scale-block-${block.direction}`}
              role="button"
              aria-label={describeBlock(block)}
              className="active:opacity-70"
              style={getFlexStyle(height)}
              onPress={() => onPress(block.headlineId)}
            >
              <View style={[styles.blockFill, { backgroundColor }]} />
            </Pressable>
          );
        })}
      {thinBlocks.length > 0 && (
        <ThinBlocks
          blocks={thinBlocks}
          previewedId={previewedId}
          getSizeStyle={getFlexStyle}
          onOpen={onOpen}
        />
      )}
      <View
        style={[
          getFlexStyle(band.remainderHeight),
          { backgroundColor: getTranslucentColor(tone, LABEL_OPACITY.max) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: BAND_GAP / 2,
    bottom: BAND_GAP / 2,
    left: 0,
    right: STRIP_WIDTH + BAND_GAP,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: 12,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  title: { color: getTranslucentColor('text', 0.85) },
  footer: { color: getTranslucentColor('text', 0.68) },
  strip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: STRIP_WIDTH,
    overflow: 'hidden',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
  blockFill: { position: 'absolute', top: 0.5, bottom: 0.5, left: 0, right: 0 },
});
