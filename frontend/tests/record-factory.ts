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

const START_TIME = '2027-01-08T14:31:00Z';
const END_TIME = '2027-01-09T14:31:00Z';

export const EVIDENCE = {
  ...createGradedRead({ postedAt: START_TIME }),
  market: { symbol: 'TSLA', name: 'Tesla', desk: 'stocks', pricePrecision: 2 },
  triggerType: 'headline',
  isLeadWithdrawn: false,
  netWeight: -49,
  isThin: false,
  flatMovePct: 0.1,
  start: { time: START_TIME, quotedAt: START_TIME, price: 250, wasMarketClosed: false },
  end: { time: END_TIME, quotedAt: '2027-01-08T21:00:00Z', price: 252.3, wasMarketClosed: true },
  splitRatio: 1,
  pricePath: [
    { time: START_TIME, price: 250, isMarketClosed: false },
    { time: END_TIME, price: 252.3, isMarketClosed: true },
  ],
  bullPct: 20,
  bearPct: 69,
  neutralPct: 11,
  headlineCount: 1,
  headlines: [
    {
      id: 'headline-1',
      title: 'Tesla cuts prices again',
      source: 'Sample Wire',
      url: 'https://news.example/tesla',
      publishedAt: START_TIME,
      direction: 'bear',
      weightShare: 0.69,
      sharePct: 69,
    },
  ],
};
