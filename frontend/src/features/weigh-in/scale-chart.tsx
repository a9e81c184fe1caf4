import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Scale } from '@/generated';
import { LEAN_STYLES, LeanLabel, Text } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { openHeadline } from '@/lib/navigation';
import { formatShare, formatSigned } from '@/lib/number-format';

import { BlockPreview } from './block-preview';
import { Block } from './scale-block';
import {
  CENTER_HEIGHT,
  DRAG_THRESHOLD,
  findNearestBlock,
  isThinBlock,
  layOutScale,
  type PositionedBlock,
} from './scale-layout';
import { describeScale } from './scale-text';
import { ThinBlocks } from './thin-blocks';

type ScaleChartProps = { scale: Scale; scaleHeight: number };

export function ScaleChart({ scale, scaleHeight }: ScaleChartProps) {
  const [initialIds] = useState(() => new Set(scale.blocks.map((block) => block.headlineId)));
  const [previewedId, setPreviewedId] = useState<string>();
  const hasDragged = useSharedValue(false);
  const { symbol } = scale;
  const layout = layOutScale(scale.blocks, scaleHeight);
  const preview = [...layout.bullBlocks, ...layout.bearBlocks].find(
    ({ block }) => block.headlineId === previewedId,
  );

  const openBlock = (headlineId: string) => {
    playHaptic('selection');
    setPreviewedId(undefined);
    openHeadline(headlineId, symbol);
  };
  // A mouse drag ends with a click on the block where it began.
  const openTappedBlock = (headlineId: string) => !hasDragged.get() && openBlock(headlineId);

  const previewBlock = ({ y }: { y: number }) => {
    const headlineId = findNearestBlock(layout, y)?.block.headlineId;
    if (headlineId !== previewedId) playHaptic('selection');
    setPreviewedId(headlineId);
  };
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => hasDragged.set(false))
    .onStart(() => hasDragged.set(true))
    .onUpdate(previewBlock)
    .onEnd(previewBlock);

  const openBlockAt = (y: number) => {
    const nearest = findNearestBlock(layout, y);
    if (nearest) openBlock(nearest.block.headlineId);
  };

  const renderThinBlocks = (sideBlocks: PositionedBlock[]) => {
    const blocks = sideBlocks.filter(isThinBlock);
    return (
      blocks.length > 0 && (
        <ThinBlocks blocks={blocks} previewedId={previewedId} onTap={openBlockAt} />
      )
    );
  };

  const renderFullBlocks = (sideBlocks: PositionedBlock[]) =>
    sideBlocks
      .filter((positioned) => !isThinBlock(positioned))
      .map(({ block, height }) => (
        <Block
          key={block.headlineId}
          block={block}
          height={height}
          isNew={!initialIds.has(block.headlineId)}
          isPreviewed={block.headlineId === previewedId}
          onPress={openTappedBlock}
        />
      ));

  return (
    <View className="z-10">
      <View accessible role="img" aria-label={describeScale(scale)} className="mx-1 my-1.5">
        <Text variant="label" tone="bull">
          Bullish {formatShare(scale.bullShare)}
        </Text>
      </View>
      <View className="z-10">
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} testID="scale">
            {renderThinBlocks(layout.bullBlocks)}
            {renderFullBlocks(layout.bullBlocks)}
            <CenterLine scale={scale} />
            {renderFullBlocks(layout.bearBlocks)}
            {renderThinBlocks(layout.bearBlocks)}
          </View>
        </GestureDetector>
        {preview && (
          <BlockPreview
            preview={preview}
            onOpen={() => openBlock(preview.block.headlineId)}
            onClose={() => setPreviewedId(undefined)}
          />
        )}
      </View>
      <View className="mx-1 my-1.5 flex-row flex-wrap justify-between">
        <Text variant="label" tone="bear">
          Bearish {formatShare(scale.bearShare)}
        </Text>
        <Text variant="label">Neutral {formatShare(scale.neutralShare)}</Text>
      </View>
    </View>
  );
}

function CenterLine({ scale }: { scale: Scale }) {
  const tone = scale.isPaused ? 'muted' : LEAN_STYLES[scale.lean].tone;
  return (
    <View className="flex-row items-center gap-3" style={{ height: CENTER_HEIGHT }}>
      <View className="h-0.5 flex-1 bg-muted" />
      <Text testID="net-weight" variant="hero" tone={tone} isTabular selectable={false}>
        {formatSigned(scale.netWeight)}
      </Text>
      <View>
        <LeanLabel lean={scale.lean} size="compact" tone={tone} />
        <Text variant="secondary" maxFontSizeMultiplier={1.3}>
          {scale.isThin ? 'on little news' : 'net weight'}
        </Text>
      </View>
      <View className="h-0.5 flex-1 bg-muted" />
    </View>
  );
}
