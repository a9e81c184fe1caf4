import { createBlock, createScale } from '@tests/scale-factory';
import * as fc from 'fast-check';

import { CENTER_HEIGHT, findNearestBlock, layOutScale, listPositionedBlocks } from './scale-layout';

const SCALE_HEIGHT = 400;
const SEED = { seed: 1 };

const scales = fc
  .array(
    fc.record({
      direction: fc.constantFrom('bull', 'bear', 'neutral'),
      weight: fc.integer({ min: 1, max: 100 }),
      driverLabel: fc.constantFrom(...'abcdefghij'),
    }),
    { minLength: 1, maxLength: 120, size: 'max' },
  )
  .map((headlines) => {
    const totalWeight = headlines.reduce((sum, { weight }) => sum + weight, 0);
    const blocks = headlines
      .sort((first, second) => second.weight - first.weight)
      .map(({ direction, weight, driverLabel }, index) =>
        createBlock(`${index}`, direction, weight / totalWeight, driverLabel),
      );
    return createScale({ blocks });
  });

const createEqualBlocks = (blockCount, totalShare, driverLabel) =>
  Array.from({ length: blockCount }, (_, index) =>
    createBlock(`${driverLabel}${index}`, 'bull', totalShare / blockCount, driverLabel),
  );

test('each bullish or bearish block is exactly its share of the scale height', () => {
  fc.assert(
    fc.property(scales, (scale) => {
      const blocks = listPositionedBlocks(layOutScale(scale, SCALE_HEIGHT));
      const expected = scale.blocks
        .filter(({ direction }) => direction !== 'neutral')
        .map(({ headlineId, weightShare }) => [headlineId, weightShare * SCALE_HEIGHT]);
      expect(blocks.map(({ block, height }) => [block.headlineId, height]).sort()).toEqual(
        expected.sort(),
      );
    }),
    SEED,
  );
});

test('dragging over a block finds that block', () => {
  fc.assert(
    fc.property(scales, (scale) => {
      const blocks = listPositionedBlocks(layOutScale(scale, SCALE_HEIGHT));
      for (const positioned of blocks) {
        expect(findNearestBlock(blocks, positioned.top + positioned.height / 2)).toBe(positioned);
      }
    }),
    SEED,
  );
});

test('the heaviest block of each side touches the center row', () => {
  const blocks = [
    createBlock('a', 'bull', 0.5),
    createBlock('b', 'bear', 0.25),
    createBlock('c', 'bull', 0.125),
    createBlock('d', 'bear', 0.125),
  ];

  const { bull, bear } = layOutScale(createScale({ blocks }), SCALE_HEIGHT);

  expect(bull[0].blocks[0]).toMatchObject({ top: 50, height: 200 });
  expect(bear[0].blocks[0]).toMatchObject({ top: 250 + CENTER_HEIGHT, height: 100 });
});

test('drivers too light for a label share the outermost band', () => {
  const blocks = [
    ...createEqualBlocks(20, 0.6, 'rates'),
    ...createEqualBlocks(20, 0.34, 'jobs'),
    ...createEqualBlocks(3, 0.04, 'oil'),
    ...createEqualBlocks(2, 0.02, 'trade'),
  ];

  const { bull } = layOutScale(createScale({ blocks }), SCALE_HEIGHT);

  expect(bull.map(({ groups }) => groups.map(({ driverLabel }) => driverLabel))).toEqual([
    ['rates'],
    ['jobs'],
    ['oil', 'trade'],
  ]);
});

test('a band keeps the height of the blocks that the server left out', () => {
  const scale = createScale({ blocks: createEqualBlocks(40, 1, 'rates') });

  const [band] = layOutScale({ ...scale, blocks: scale.blocks.slice(0, 30) }, SCALE_HEIGHT).bull;

  expect(band.height).toBeCloseTo(SCALE_HEIGHT);
  expect(band.blocks.at(-1).top).toBeCloseTo(SCALE_HEIGHT / 4);
});
