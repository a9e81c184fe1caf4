import { SERVER_TIME } from './api-stub';
import { createBoardRow } from './board-factory';

export function createBlock(headlineId, direction, weightShare) {
  return {
    headlineId,
    direction,
    weightShare,
    title: `Headline ${headlineId}`,
    source: 'Sample Wire',
    sourceCount: 1,
    publishedAt: SERVER_TIME,
  };
}

export function createScale(overrides = {}) {
  return {
    ...createBoardRow(),
    netWeight: 60,
    totalWeight: 100,
    bullShare: 0.8,
    bearShare: 0.2,
    neutralShare: 0,
    blocks: [createBlock('a', 'bull', 0.8), createBlock('b', 'bear', 0.2)],
    tippingPoint: { direction: 'bear', weight: 29, resultingLean: 'mixed' },
    heaviestExpiry: { leavesAt: '2027-01-13T15:14:00Z', resultingLean: 'quiet' },
    ...overrides,
  };
}
