import { memo } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScaleBlock } from '@/generated';
import { LEAN_STYLES, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { colors, getTranslucentColor, textStyles, type TextVariant } from '@/theme/tokens';

import { isThinBlock, measureSpan, type Band } from './scale-layout';
import { describeBlock, describeBlockSource, formatSharePct } from './scale-text';
import { SpringHeight } from './spring-height';
import { ThinBlocks } from './thin-blocks';

const MAX_TITLE_LINE_COUNT = 4;
/** The most fill under which light text keeps a contrast of 4.5. */
const MAX_FILL_OPACITY = 0.45;
const MIN_FILL_OPACITY = 0.18;

export type BlockHandlers = {
  previewedId: string | undefined;
  onOpen: (headlineId: string) => void;
  /** As `onOpen`, but ignores the click that ends a mouse drag. */
  onPress: (headlineId: string) => void;
};

type TitledBlocksProps = BlockHandlers & { band: Band; initialIds: Set<string> };

/** A side whose blocks span the scale's width and carry their own titles. */
export function TitledBlocks({
  band,
  initialIds,
  previewedId,
  onOpen,
  onPress,
}: TitledBlocksProps) {
  const thinBlocks = band.blocks.filter(isThinBlock);
  const elements = band.blocks
    .filter((positioned) => !isThinBlock(positioned))
    .map(({ block, height }) => (
      <Block
        key={block.headlineId}
        block={block}
        height={height}
        isNew={!initialIds.has(block.headlineId)}
        isPreviewed={block.headlineId === previewedId}
        onPress={onPress}
      />
    ));
  if (thinBlocks.length > 0) {
    const span = measureSpan(thinBlocks);
    elements.push(
      <View key="thin" style={{ height: span.height }}>
        <ThinBlocks blocks={thinBlocks} span={span} previewedId={previewedId} onOpen={onOpen} />
      </View>,
    );
  }
  return band.direction === 'bull' ? elements.reverse() : elements;
}

type BlockProps = {
  block: ScaleBlock;
  height: number;
  isNew: boolean;
  isPreviewed: boolean;
  onPress: (headlineId: string) => void;
};

/** One headline, exactly `height` tall: the gap to its neighbors is drawn inside it. */
const Block = memo(function Block({ block, height, isNew, isPreviewed, onPress }: BlockProps) {
  const opacity = Math.min(MAX_FILL_OPACITY, MIN_FILL_OPACITY + block.weightShare);
  return (
    <SpringHeight testID={`scale-block-${block.direction}`} height={height} isNew={isNew}>
      <Pressable
        role="button"
        aria-label={describeBlock(block)}
        className="active:opacity-70"
        style={[
          styles.fill,
          { backgroundColor: getTranslucentColor(LEAN_STYLES[block.direction].tone, opacity) },
          isPreviewed && styles.previewed,
        ]}
        onPress={() => onPress(block.headlineId)}
      >
        <BlockText block={block} height={height} />
      </Pressable>
    </SpringHeight>
  );
});

function BlockText({ block, height }: Pick<BlockProps, 'block' | 'height'>) {
  const { fontScale } = useWindowDimensions();
  const timeFormat = useTimeFormat();
  const countLines = (variant: TextVariant, padding: number) =>
    Math.floor((height - padding) / (textStyles[variant].lineHeight * fontScale));
  const variant = countLines('compact', 4) > 0 ? 'compact' : 'caption';
  const lineCount = countLines(variant, variant === 'compact' ? 4 : 0);
  if (lineCount < 1) return null;

  const hasSourceLine = lineCount >= 3;
  const titleLineCount = Math.min(MAX_TITLE_LINE_COUNT, lineCount - (hasSourceLine ? 1 : 0));
  return (
    <>
      <View className="flex-1">
        <Text
          variant={variant}
          tone="text"
          weight="medium"
          numberOfLines={titleLineCount}
          selectable={false}
        >
          {block.title}
        </Text>
        {hasSourceLine && (
          <Text variant="secondary" style={styles.source} numberOfLines={1} selectable={false}>
            {describeBlockSource(block, timeFormat)}
          </Text>
        )}
      </View>
      <Text variant={variant} tone="text" weight="semibold" isTabular selectable={false}>
        {formatSharePct(block.sharePct)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    overflow: 'hidden',
    paddingHorizontal: 11,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  previewed: { borderColor: colors.text },
  source: { color: getTranslucentColor('text', 0.85) },
});
