export function createRead(overrides = {}) {
  return {
    isLocked: false,
    id: 'read-1',
    symbol: 'XAUUSD',
    kind: 'strong',
    direction: 'bull',
    strength: 52,
    netWeight: 52,
    isThin: false,
    isRepeat: false,
    triggerType: 'headline',
    headlineId: 'headline-1',
    eventId: 'event-1',
    isLeadWithdrawn: false,
    title: 'US inflation cools',
    postedAt: '2027-01-12T13:31:00Z',
    priceAtRead: 2672.9,
    targetMovePct: 0.9,
    changePct: 0.42,
    impliedMoveUsedPct: 46,
    chaseStatus: null,
    supersededAt: null,
    supersededById: null,
    ...overrides,
  };
}

/** Unlocks ten seconds after the stub API's time. */
export const LOCKED_READ = {
  isLocked: true,
  id: 'read-2',
  symbol: 'XAUUSD',
  unlocksAt: '2027-01-12T15:14:10Z',
};

export const UNLOCKED_READ = createRead({
  id: LOCKED_READ.id,
  eventId: 'event-2',
  direction: 'bear',
  title: 'The dollar surges',
  postedAt: '2027-01-12T14:14:10Z',
});

export function createEvent(overrides = {}) {
  return {
    id: 'event-1',
    headlineId: 'headline-1',
    title: 'US inflation cools',
    firstPublishedAt: '2027-01-12T13:30:00Z',
    isMajor: false,
    isWithdrawn: false,
    isCommentary: false,
    publishers: ['Wire', 'Post', 'Herald'],
    markets: [{ symbol: 'XAUUSD', direction: 'bull', changePct: 0.42 }],
    ...overrides,
  };
}

export function createTimelinePage(items, overrides = {}) {
  return {
    symbols: ['XAUUSD'],
    items,
    results: {},
    events: [],
    strongReadDelaySeconds: 3600,
    nextCursor: null,
    ...overrides,
  };
}
