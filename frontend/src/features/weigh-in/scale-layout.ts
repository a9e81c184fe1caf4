import type { Scale, ScaleBlock, ScaleGroup } from '@/generated';

/** The height of the row that holds the center line and the net weight. */
export const CENTER_HEIGHT = 58;

/** Less than a scroll view's threshold, so that a drag on the scale previews and does not scroll. */
export const DRAG_THRESHOLD = 6;
/** One line of text with its gaps, at 100% text size. */
export const MIN_LABEL_HEIGHT = 20;
/** With more blocks than this too thin for a title, the scale is labelled by driver. */
const MAX_UNTITLED_BLOCK_COUNT = 3;
const MIN_FULL_BLOCK_HEIGHT = 8;
const MIN_STACK_HEIGHT = 260;
const MAX_STACK_HEIGHT = 560;
/** The header, market chips, side labels and explanation together. */
const SURROUNDING_HEIGHT = 270;
/** Neutral weight draws no block. Up to this share, the scale grows to use its room. */
const MAX_RECLAIMED_SHARE = 0.5;

export type Side = 'bull' | 'bear';
/** `top` counts from the top of the scale. */
export type Span = { top: number; height: number };
export type PositionedBlock = Span & { block: ScaleBlock };

/** Adjacent blocks of one side. */
export type Band = Span & {
  direction: Side;
  /** The drivers that label the band, heaviest first. None on a scale whose blocks fit their titles. */
  groups: ScaleGroup[];
  /** Heaviest first, which is outward from the center line. A very large scale omits the lightest. */
  blocks: PositionedBlock[];
};

/** Both sides' bands, each outward from the center line. */
export type ScaleLayout = Record<Side, Band[]>;

type ScaleContent = Pick<Scale, 'blocks' | 'groups' | 'bullShare'>;

/** Returns the height that a share of 1 takes, so that the screen fits `availableHeight`. */
export function calculateScaleHeight(availableHeight: number, neutralShare: number): number {
  const remainingHeight = availableHeight - SURROUNDING_HEIGHT - CENTER_HEIGHT;
  const stackHeight = Math.min(MAX_STACK_HEIGHT, Math.max(MIN_STACK_HEIGHT, remainingHeight));
  return stackHeight / (1 - Math.min(neutralShare, MAX_RECLAIMED_SHARE));
}

export function sumShares(items: { weightShare: number }[]): number {
  return items.reduce((sum, { weightShare }) => sum + weightShare, 0);
}

/** Gives each driver a band, except that those too light for a label share the outermost one. */
function splitIntoBands(groups: ScaleGroup[], minLabelShare: number): ScaleGroup[][] {
  const lightGroups = groups.filter(({ weightShare }) => weightShare < minLabelShare);
  const bands = groups.filter((group) => !lightGroups.includes(group)).map((group) => [group]);
  return lightGroups.length > 0 ? [...bands, lightGroups] : bands;
}

/** Stacks each side outward from the center row, heaviest first. */
export function layOutScale(scale: ScaleContent, scaleHeight: number, fontScale = 1): ScaleLayout {
  const minLabelShare = (MIN_LABEL_HEIGHT * fontScale) / scaleHeight;
  const untitledBlocks = scale.blocks.filter(
    ({ direction, weightShare }) => direction !== 'neutral' && weightShare < minLabelShare,
  );
  const isLabelled = untitledBlocks.length > MAX_UNTITLED_BLOCK_COUNT;
  const centerTop = scale.bullShare * scaleHeight;

  const layOutSide = (direction: Side): Band[] => {
    const sideGroups = scale.groups.filter((group) => group.direction === direction);
    const sideBlocks = scale.blocks.filter((block) => block.direction === direction);
    const bandGroups = isLabelled ? splitIntoBands(sideGroups, minLabelShare) : [sideGroups];
    const findTop = (distance: number, height: number) =>
      direction === 'bull' ? centerTop - distance - height : centerTop + CENTER_HEIGHT + distance;

    let bandDistance = 0;
    return bandGroups.map((groups) => {
      const labels = new Set(groups.map(({ driverLabel }) => driverLabel));
      let distance = bandDistance;
      const blocks = sideBlocks
        .filter(({ driverLabel }) => labels.has(driverLabel))
        .map((block) => {
          const height = block.weightShare * scaleHeight;
          const top = findTop(distance, height);
          distance += height;
          return { block, top, height };
        });
      const height = sumShares(groups) * scaleHeight;
      const top = findTop(bandDistance, height);
      bandDistance += height;
      return { direction, groups: isLabelled ? groups : [], blocks, top, height };
    });
  };
  return { bull: layOutSide('bull'), bear: layOutSide('bear') };
}

/** Returns the extent of adjacent `spans`, at least one. */
export function measureSpan(spans: Span[]): Span {
  return {
    top: Math.min(...spans.map(({ top }) => top)),
    height: spans.reduce((sum, { height }) => sum + height, 0),
  };
}

export function listPositionedBlocks({ bull, bear }: ScaleLayout): PositionedBlock[] {
  return [...bull, ...bear].flatMap(({ blocks }) => blocks);
}

/** Returns the block at `y`, or the nearest one when `y` is on the center row or past an end. */
export function findNearestBlock(
  blocks: PositionedBlock[],
  y: number,
): PositionedBlock | undefined {
  const measureDistance = ({ top, height }: PositionedBlock) => Math.max(top - y, y - top - height);
  let nearest: PositionedBlock | undefined;
  for (const candidate of blocks) {
    if (!nearest || measureDistance(candidate) < measureDistance(nearest)) nearest = candidate;
  }
  return nearest;
}

export function isThinBlock({ height }: PositionedBlock): boolean {
  return height < MIN_FULL_BLOCK_HEIGHT;
}
