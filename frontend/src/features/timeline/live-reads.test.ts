import * as fc from 'fast-check';

import { createRead, LOCKED_READ, UNLOCKED_READ } from '@tests/timeline-factory';

import { findNextUnlockTime, mergeArrivals } from './live-reads';

const OLDER_READ = createRead();

const mergeReads = (loadedReads, arrivals, options = {}) =>
  mergeArrivals({ loadedReads, arrivals, hasNextPage: false, kind: undefined, ...options });

test('a locked arrival leaves the previous read unstruck', () => {
  expect(mergeReads([OLDER_READ], [LOCKED_READ])).toEqual([LOCKED_READ, OLDER_READ]);
});

test('an unlocked read replaces its placeholder and supersedes the previous read', () => {
  expect(mergeReads([LOCKED_READ, OLDER_READ], [UNLOCKED_READ])).toEqual([
    UNLOCKED_READ,
    { ...OLDER_READ, supersededAt: UNLOCKED_READ.postedAt, supersededById: UNLOCKED_READ.id },
  ]);
});

test("a strong read supersedes neither a story nor another market's read", () => {
  const loadedReads = [
    createRead({ id: 'b', kind: 'story' }),
    createRead({ id: 'a', symbol: 'WTI' }),
  ];

  expect(mergeReads(loadedReads, [UNLOCKED_READ])).toEqual([UNLOCKED_READ, ...loadedReads]);
});

test('a refetched read wins over the events that announced it', () => {
  const refetchedRead = { ...UNLOCKED_READ, changePct: 2 };

  expect(mergeReads([refetchedRead], [LOCKED_READ, UNLOCKED_READ])).toEqual([refetchedRead]);
});

test('a locked read counts as strong', () => {
  expect(mergeReads([], [LOCKED_READ], { kind: 'strong' })).toEqual([LOCKED_READ]);
  expect(mergeReads([], [LOCKED_READ], { kind: 'story' })).toEqual([]);
});

test('an arrival older than the loaded pages waits for its page', () => {
  expect(mergeReads([UNLOCKED_READ], [OLDER_READ], { hasNextPage: true })).toEqual([UNLOCKED_READ]);
});

test('arrivals in any order, with duplicates, give each read once and newest first', () => {
  const createStory = (index) =>
    createRead({
      id: String(index),
      kind: 'story',
      postedAt: `2027-01-12T13:3${Math.floor(index / 2)}:00Z`,
    });
  fc.assert(
    fc.property(fc.array(fc.nat(9)), (indices) => {
      const expectedIndices = [...new Set([4, ...indices])].sort().reverse();
      expect(mergeReads([createStory(4)], indices.map(createStory))).toEqual(
        expectedIndices.map(createStory),
      );
    }),
    { seed: 1 },
  );
});

test('the oldest locked read unlocks next', () => {
  const newerRead = { ...LOCKED_READ, id: 'read-3', unlocksAt: '2027-01-12T16:00:00Z' };

  expect(findNextUnlockTime([newerRead, LOCKED_READ, OLDER_READ])).toBe(LOCKED_READ.unlocksAt);
});
