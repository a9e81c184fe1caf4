import type { ScaleBlock } from '@/generated';

/** The height of the row that holds the center line and the net weight. */
export const CENTER_HEIGHT = 64;

/** Less than a scroll view's threshold, so that a drag on the scale previews and does not scroll. */
export const DRAG_THRESHOLD = 6;
const MIN_FULL_BLOCK_HEIGHT = 8;
const MIN_SCALE_HEIGHT = 220;
const MAX_SCALE_HEIGHT = 560;
/** The header, market chips, side labels, outlook line and list button together. */
const SURROUNDING_HEIGHT = 312;

export type PositionedBlock = { block: ScaleBlock; top: number; height: number };

type ScaleLayout = { bullBlocks: PositionedBlock[]; bearBlocks: PositionedBlock[] };

/** Returns the height that a share of 1 takes, so that the screen fits `availableHeight`. */
export function calculateScaleHeight(availableHeight: number): number {
  const remainingHeight = availableHeight - SURROUNDING_HEIGHT - CENTER_HEIGHT;
  return Math.min(MAX_SCALE_HEIGHT, Math.max(MIN_SCALE_HEIGHT, remainingHeight));
}

/** Stacks `blocks`, given heaviest first, so that each side's heaviest touches the center row. */
export function layOutScale(blocks: ScaleBlock[], scaleHeight: number): ScaleLayout {
  let offset = 0;
  const positionBlock = (block: ScaleBlock): PositionedBlock => {
    const positioned = { block, top: offset, height: block.weightShare * scaleHeight };
    offset += positioned.height;
    return positioned;
  };
  const bullBlocks = blocks
    .filter(({ direction }) => direction === 'bull')
    .reverse()
    .map(positionBlock);
  offset += CENTER_HEIGHT;
  const bearBlocks = blocks.filter(({ direction }) => direction === 'bear').map(positionBlock);
  return { bullBlocks, bearBlocks };
}

/** Returns the block at `y`, or the nearest one when `y` is on the center row or past an end. */
export function findNearestBlock(layout: ScaleLayout, y: number): PositionedBlock | undefined {
  const measureDistance = ({ top, height }: PositionedBlock) => Math.max(top - y, y - top - height);
  let nearest: PositionedBlock | undefined;
  for (const candidate of [...layout.bullBlocks, ...layout.bearBlocks]) {
    if (!nearest || measureDistance(candidate) < measureDistance(nearest)) nearest = candidate;
  }
  return nearest;
}

export function isThinBlock({ height }: PositionedBlock): boolean {
  return height < MIN_FULL_BLOCK_HEIGHT;
}
