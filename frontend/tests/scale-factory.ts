import { SERVER_TIME } from './api-stub';
import { createBoardRow } from './board-factory';

export function createBlock(headlineId, direction, weightShare, driverLabel = 'other news') {
  return {
    headlineId,
    direction,
    weightShare,
    driverLabel,
    sharePct: Math.round(weightShare * 100),
    title: `Headline ${headlineId}`,
    source: 'Sample Wire',
    sourceCount: 1,
    publishedAt: SERVER_TIME,
  };
}

const sumShares = (blocks) => blocks.reduce((sum, block) => sum + block.weightShare, 0);

function createGroups(blocks) {
  const getKey = (block) => `${block.direction} ${block.driverLabel}`;
  return [...new Set(blocks.map(getKey))]
    .map((key) => blocks.filter((block) => getKey(block) === key))
    .map((groupBlocks) => ({
      direction: groupBlocks[0].direction,
      driverLabel: groupBlocks[0].driverLabel,
      weightShare: sumShares(groupBlocks),
      sharePct: Math.round(sumShares(groupBlocks) * 100),
      headlineCount: groupBlocks.length,
      leadTitle: groupBlocks[0].title,
      lastPublishedAt: SERVER_TIME,
    }))
    .sort((first, second) => second.weightShare - first.weightShare);
}

/** The groups and each side's share follow from `blocks`, which are heaviest first. */
export function createScale({
  blocks = [createBlock('a', 'bull', 0.8), createBlock('b', 'bear', 0.2)],
  ...overrides
} = {}) {
  const sideFields = ['bull', 'bear', 'neutral'].flatMap((direction) => {
    const share = sumShares(blocks.filter((block) => block.direction === direction));
    return [
      [`${direction}Share`, share],
      [`${direction}Pct`, Math.round(share * 100)],
    ];
  });
  return {
    ...createBoardRow(),
    ...Object.fromEntries(sideFields),
    netWeight: 60,
    headlineCount: blocks.length,
    blocks,
    groups: createGroups(blocks),
    basis: createBasis(),
    heaviestExpiry: { leavesAt: '2027-01-13T15:14:00Z', resultingLean: 'quiet' },
    ...overrides,
  };
}

export function createBasis(overrides = {}) {
  return {
    direction: 'bull',
    driverLabel: 'Fed policy',
    headlineCount: 8,
    sharePct: 34,
    netWeightWithout: 0,
    leanWithout: 'mixed',
    ...overrides,
  };
}
