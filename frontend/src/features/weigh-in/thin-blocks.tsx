import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { LEAN_STYLES } from '@/components/ui';
import { colors, getTranslucentColor } from '@/theme/tokens';

import { DRAG_THRESHOLD, findNearestBlock, type PositionedBlock, type Span } from './scale-layout';

const FILL_OPACITY = 0.42;
const MAX_GAP = 1;
const MAX_GAP_SHARE = 0.35;

type ThinBlocksProps = {
  /** Blocks of one direction, at least one. */
  blocks: PositionedBlock[];
  previewedId: string | undefined;
  /** The part of the scale that the parent view covers, and this view fills. */
  span: Span;
  onOpen: (headlineId: string) => void;
};

/**
 * Draws thin blocks as one path, because a view for each of hundreds is slow.
 * They take no screen-reader focus; the list holds them all.
 */
export function ThinBlocks({ blocks, previewedId, span, onOpen }: ThinBlocksProps) {
  const { direction } = blocks[0].block;
  const { top: startY, height: totalHeight } = span;
  const preview = blocks.find(({ block }) => block.headlineId === previewedId);
  const buildPath = ({ top, height }: PositionedBlock) => {
    const gap = Math.min(MAX_GAP, height * MAX_GAP_SHARE);
    return `M0 ${(top - startY + gap / 2).toFixed(2)}h1v${(height - gap).toFixed(2)}H0Z`;
  };

  const tapGesture = Gesture.Tap()
    .withTestId(`thin-blocks-${direction}`)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ y }) => {
      const nearest = findNearestBlock(blocks, startY + y);
      if (nearest) onOpen(nearest.block.headlineId);
    });

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        aria-hidden
        collapsable={false}
        testID={`thin-blocks-${direction}`}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 1 ${totalHeight}`} preserveAspectRatio="none">
          <Path
            d={blocks.map(buildPath).join('')}
            fill={getTranslucentColor(LEAN_STYLES[direction].tone, FILL_OPACITY)}
          />
          {preview && <Path d={buildPath(preview)} fill={colors.text} />}
        </Svg>
      </View>
    </GestureDetector>
  );
}
