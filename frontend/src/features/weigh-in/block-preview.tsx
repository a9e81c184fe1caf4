import { View } from 'react-native';

import { IconButton, Row } from '@/components/ui';

import { HeadlineSummary } from './headline-summary';
import type { PositionedBlock } from './scale-layout';
import { describeBlock } from './scale-text';

/** The room that the preview needs to sit above the finger. */
const PREVIEW_CLEARANCE = 128;
const FINGER_CLEARANCE = 36;

type BlockPreviewProps = { preview: PositionedBlock; onOpen: () => void; onClose: () => void };

/** Shows the block under a dragging finger, and stays after release so that it can be opened. */
export function BlockPreview({ preview, onOpen, onClose }: BlockPreviewProps) {
  const middle = preview.top + preview.height / 2;
  const top = middle < PREVIEW_CLEARANCE ? middle + FINGER_CLEARANCE : middle - PREVIEW_CLEARANCE;
  return (
    <View
      testID="block-preview"
      className="absolute inset-x-2 flex-row items-center overflow-hidden rounded-card border border-axis bg-raised pr-2.5"
      style={{ top }}
    >
      <Row className="flex-1" aria-label={describeBlock(preview.block)} onPress={onOpen}>
        <HeadlineSummary block={preview.block} titleLineCount={2} />
      </Row>
      <IconButton icon="close" tone="muted" label="Close preview" onPress={onClose} />
    </View>
  );
}
