import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { LEAN_STYLES } from '@/components/ui';
import { colors, getTranslucentColor } from '@/theme/tokens';

import { DRAG_THRESHOLD, type PositionedBlock } from './scale-layout';

const FILL_OPACITY = 0.32;
const MAX_GAP = 2;
const MAX_GAP_SHARE = 0.4;

/** Returns a bar with round ends, centered on `middleY`, that leaves a gap inside `height`. */
function buildBarPath(middleY: number, height: number, width: number): string {
  const radius = (height - Math.min(MAX_GAP, height * MAX_GAP_SHARE)) / 2;
  const arc = `A${radius} ${radius} 0 0 1`;
  const [topY, bottomY] = [middleY - radius, middleY + radius];
  return `M${radius} ${topY}H${width - radius}${arc} ${width - radius} ${bottomY}H${radius}${arc} ${radius} ${topY}Z`;
}

type ThinBlocksProps = {
  /** Adjacent blocks of one direction, at least one. */
  blocks: PositionedBlock[];
  previewedId: string | undefined;
  /** `y` is measured from the top of the scale. */
  onTap: (y: number) => void;
};

/**
 * Draws a side's thin blocks as one path, because a view for each of hundreds is slow.
 * They neither animate nor take screen-reader focus; the list holds them all.
 */
export function ThinBlocks({ blocks, previewedId, onTap }: ThinBlocksProps) {
  const [width, setWidth] = useState(0);
  const [{ top: startY, block: firstBlock }] = blocks;
  const totalHeight = blocks.reduce((sum, { height }) => sum + height, 0);
  const preview = blocks.find(({ block }) => block.headlineId === previewedId);
  const buildPath = ({ top, height }: PositionedBlock) =>
    buildBarPath(top - startY + height / 2, height, width);

  const tapGesture = Gesture.Tap()
    .withTestId(`thin-blocks-${firstBlock.direction}`)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ y }) => onTap(startY + y));

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        aria-hidden
        collapsable={false}
        testID={`thin-blocks-${firstBlock.direction}`}
        style={{ height: totalHeight }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={totalHeight}>
            <Path
              d={blocks.map(buildPath).join('')}
              fill={getTranslucentColor(LEAN_STYLES[firstBlock.direction].tone, FILL_OPACITY)}
            />
            {preview && <Path d={buildPath(preview)} fill={colors.text} />}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
