function createStats(overrides = {}) {
  return {
    hitCount: 90,
    missCount: 72,
    flatCount: 14,
    hitRate: 90 / 162,
    interval: { low: 0.479, high: 0.63 },
    alwaysBullishRate: 0.52,
    averageMovePct: -0.04,
    verdict: 'within_chance',
    ...overrides,
  };
}

export const EMPTY_STATS = {
  hitCount: 0,
  missCount: 0,
  flatCount: 0,
  hitRate: null,
  interval: null,
  alwaysBullishRate: null,
  averageMovePct: null,
  verdict: 'too_few',
};

export function createGradedRead(overrides = {}) {
  return {
    id: 'read-1',
    symbol: 'TSLA',
    direction: 'bear',
    strength: 49,
    postedAt: '2027-01-11T14:31:00Z',
    movePct: 0.92,
    result: 'miss',
    isRepeat: false,
    wasMarketClosed: false,
    ...overrides,
  };
}

/** A first page of `GET /record/{desk}`, which is also a valid `DeskSummary`. */
export function createDeskRecord(overrides = {}) {
  const stats = createStats({ hitRate: 0.4 });
  return {
    ...createStats(),
    desk: 'stocks',
    period: 'all',
    marketCount: 103,
    pendingCount: 6,
    minJudgedCount: 30,
    chart: [
      { firstDay: '2027-01-06', lastDay: '2027-01-08', hitCount: 1, missCount: 2, flatCount: 0 },
      { firstDay: '2027-01-09', lastDay: '2027-01-11', hitCount: 89, missCount: 70, flatCount: 14 },
    ],
    breakdown: {
      byMarket: [{ ...stats, symbol: 'TSLA', name: 'Tesla' }],
      byStrength: [{ ...stats, minStrength: 75, maxStrength: 100 }],
      bullish: stats,
      bearish: stats,
      marketOpen: stats,
      marketClosed: createStats({ hitCount: 2, missCount: 1, flatCount: 0, verdict: 'too_few' }),
      firstReads: stats,
      repeats: EMPTY_STATS,
    },
    items: [createGradedRead()],
    nextCursor: null,
    ...overrides,
  };
}
