import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { LEAN_STYLES } from '@/components/ui';
import { colors, getTranslucentColor } from '@/theme/tokens';

import { DriverLabel } from './driver-label';
import type { BlockHandlers } from './scale-block';
import { isThinBlock, measureSpan, type Band, type Span } from './scale-layout';
import { describeBlock } from './scale-text';
import { SpringHeight } from './spring-height';
import { ThinBlocks } from './thin-blocks';

const STRIP_WIDTH = 84;
const BLOCK_OPACITY = { min: 0.45, perShare: 3.5 };
/** Shows where a very large scale has no blocks for its lightest headlines. */
const STRIP_OPACITY = 0.08;

type LabelledSideProps = BlockHandlers & {
  /** One side's bands, at least one. */
  bands: Band[];
  onOpenBand: (band: Band) => void;
};

/** Each driver's label beside its blocks. Both are exactly their share tall, gaps included. */
export function LabelledSide({
  bands,
  previewedId,
  onOpen,
  onPress,
  onOpenBand,
}: LabelledSideProps) {
  const { direction } = bands[0];
  const { tone } = LEAN_STYLES[direction];
  const side = measureSpan(bands);
  const blocks = bands.flatMap((band) => band.blocks);
  const thinBlocks = blocks.filter(isThinBlock);
  // Percentages follow the side's height while it springs.
  const getPosition = ({ top, height }: Span): ViewStyle => ({
    position: 'absolute',
    top: `${((top - side.top) / side.height) * 100}%`,
    height: `${(height / side.height) * 100}%`,
  });
  return (
    <SpringHeight testID={`scale-side-${direction}`} height={side.height} isNew={false}>
      {bands.map((band) => (
        <DriverLabel
          key={band.groups[0].driverLabel}
          band={band}
          style={[getPosition(band), styles.label]}
          onPress={() => onOpenBand(band)}
        />
      ))}
      <View style={[styles.strip, { backgroundColor: getTranslucentColor(tone, STRIP_OPACITY) }]}>
        {thinBlocks.length > 0 && (
          <ThinBlocks blocks={thinBlocks} span={side} previewedId={previewedId} onOpen={onOpen} />
        )}
        {blocks
          .filter((positioned) => !isThinBlock(positioned))
          .map((positioned) => {
            const { block } = positioned;
            const opacity = BLOCK_OPACITY.min + block.weightShare * BLOCK_OPACITY.perShare;
            const backgroundColor =
              block.headlineId === previewedId
                ? colors.text
                : getTranslucentColor(tone, Math.min(1, opacity));
            return (
              <Pressable
                key={block.headlineId}
                testID={`scale-block-${direction}`}
                role="button"
                aria-label={describeBlock(block)}
                className="active:opacity-70"
                style={[getPosition(positioned), styles.block, { backgroundColor }]}
                onPress={() => onPress(block.headlineId)}
              />
            );
          })}
      </View>
    </SpringHeight>
  );
}

const styles = StyleSheet.create({
  label: { left: 0, right: STRIP_WIDTH + 2 },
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
  block: { left: 0, right: 0, borderTopWidth: 1, borderColor: colors.canvas },
});
