import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Scale } from '@/generated';
import { LEAN_STYLES, LeanLabel, Text } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { openHeadline } from '@/lib/navigation';
import { formatSigned } from '@/lib/number-format';
import { useDragGuard } from '@/lib/use-drag-guard';

import { BlockPreview } from './block-preview';
import { openHeadlineList } from './headline-list-route';
import { LabelledSide } from './labelled-side';
import { TitledBlocks, type BlockHandlers } from './scale-block';
import {
  CENTER_HEIGHT,
  DRAG_THRESHOLD,
  findNearestBlock,
  layOutScale,
  listPositionedBlocks,
  type Band,
} from './scale-layout';
import { describeScale } from './scale-text';

type ScaleChartProps = { scale: Scale; scaleHeight: number };

export function ScaleChart({ scale, scaleHeight }: ScaleChartProps) {
  const [initialIds] = useState(() => new Set(scale.blocks.map((block) => block.headlineId)));
  const [previewedId, setPreviewedId] = useState<string>();
  const { startDrag, finishDrag, isDragging } = useDragGuard();
  const { symbol } = scale;
  const layout = layOutScale(scale, scaleHeight, useWindowDimensions().fontScale);
  const blocks = listPositionedBlocks(layout);
  const preview = blocks.find(({ block }) => block.headlineId === previewedId);

  const openBlock = (headlineId: string) => {
    playHaptic('selection');
    setPreviewedId(undefined);
    openHeadline(headlineId, symbol);
  };
  const handlers: BlockHandlers = {
    previewedId,
    onOpen: openBlock,
    onPress: (headlineId) => !isDragging() && openBlock(headlineId),
  };
  const openBand = ({ groups }: Band) => !isDragging() && openHeadlineList(symbol, groups);

  const previewBlock = ({ y }: { y: number }) => {
    const headlineId = findNearestBlock(blocks, y)?.block.headlineId;
    if (headlineId !== previewedId) playHaptic('selection');
    setPreviewedId(headlineId);
  };
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(startDrag)
    .onUpdate(previewBlock)
    .onEnd(previewBlock)
    .onFinalize(finishDrag);

  const renderSide = (bands: Band[]) => {
    if (!bands.some(({ height }) => height > 0)) return null;
    if (bands[0].groups.length === 0) {
      return <TitledBlocks band={bands[0]} initialIds={initialIds} {...handlers} />;
    }
    return <LabelledSide bands={bands} onOpenBand={openBand} {...handlers} />;
  };

  return (
    <View className="z-10">
      <View accessible role="img" aria-label={describeScale(scale)} className="mx-1 my-1.5">
        <Text variant="label" tone="bull">
          Bullish {scale.bullPct}%
        </Text>
      </View>
      <View className="z-10">
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} testID="scale">
            {renderSide(layout.bull)}
            <CenterLine scale={scale} />
            {renderSide(layout.bear)}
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
          Bearish {scale.bearPct}%
        </Text>
        <Text variant="label">Neutral {scale.neutralPct}%</Text>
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
