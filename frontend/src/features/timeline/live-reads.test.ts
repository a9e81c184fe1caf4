import * as fc from 'fast-check';

import { createRead, LOCKED_READ, UNLOCKED_READ } from '@tests/timeline-factory';

import { findNextUnlockTime, mergeArrivals } from './live-reads';

const OLDER_READ = createRead();

const mergeReads = (loadedReads, arrivals, options = {}) =>
  mergeArrivals({ loadedReads, arrivals, hasNextPage: false, kind: undefined, ...options });

test('an unlocked read replaces its placeholder', () => {
  expect(mergeReads([LOCKED_READ, OLDER_READ], [UNLOCKED_READ])).toEqual([
    UNLOCKED_READ,
    OLDER_READ,
  ]);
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

test('arrivals in any order leave a read at its latest stage', () => {
  const stages = [
    LOCKED_READ,
    UNLOCKED_READ,
    { ...UNLOCKED_READ, supersededAt: '2027-01-12T15:00:00Z' },
  ];
  fc.assert(
    fc.property(fc.array(fc.nat(2), { minLength: 1 }), (indices) => {
      const [loadedRead, ...arrivals] = indices.map((index) => stages[index]);
      expect(mergeReads([loadedRead], arrivals)).toEqual([stages[Math.max(...indices)]]);
    }),
    { seed: 1 },
  );
});

test('the oldest locked read unlocks next', () => {
  const newerRead = { ...LOCKED_READ, id: 'read-3', unlocksAt: '2027-01-12T16:00:00Z' };

  expect(findNextUnlockTime([newerRead, LOCKED_READ, OLDER_READ])).toBe(LOCKED_READ.unlocksAt);
});
