import * as fc from 'fast-check';

import { CENTER_HEIGHT, findNearestBlock, layOutScale } from './scale-layout';

const SCALE_HEIGHT = 400;
const SEED = { seed: 1 };

const blockLists = fc
  .array(
    fc.record({
      direction: fc.constantFrom('bull', 'bear', 'neutral'),
      weight: fc.integer({ min: 1, max: 100 }),
    }),
    { minLength: 1, maxLength: 300 },
  )
  .map((blocks) => {
    const totalWeight = blocks.reduce((sum, { weight }) => sum + weight, 0);
    return blocks
      .sort((first, second) => second.weight - first.weight)
      .map((block) => ({ ...block, weightShare: block.weight / totalWeight }));
  });

const listPositioned = ({ bullBlocks, bearBlocks }) => [...bullBlocks, ...bearBlocks];

test('each height is exactly the share of the scale height', () => {
  fc.assert(
    fc.property(blockLists, (blocks) => {
      for (const { block, height } of listPositioned(layOutScale(blocks, SCALE_HEIGHT))) {
        expect(height).toBe(block.weightShare * SCALE_HEIGHT);
      }
    }),
    SEED,
  );
});

test('dragging over a block finds that block', () => {
  fc.assert(
    fc.property(blockLists, (blocks) => {
      const layout = layOutScale(blocks, SCALE_HEIGHT);
      for (const positioned of listPositioned(layout)) {
        expect(findNearestBlock(layout, positioned.top + positioned.height / 2)).toBe(positioned);
      }
    }),
    SEED,
  );
});

test('the heaviest block of each side touches the center row', () => {
  const { bullBlocks, bearBlocks } = layOutScale(
    [
      { direction: 'bull', weightShare: 0.5 },
      { direction: 'bear', weightShare: 0.25 },
      { direction: 'bull', weightShare: 0.125 },
      { direction: 'bear', weightShare: 0.125 },
    ],
    SCALE_HEIGHT,
  );

  expect(bullBlocks.at(-1)).toMatchObject({ top: 50, height: 200 });
  expect(bearBlocks[0]).toMatchObject({ top: 250 + CENTER_HEIGHT, height: 100 });
});
