import { SERVER_TIME } from './api-stub';

/** 08:31 ET on the stub API's day. */
const EVENT_TIME = '2027-01-12T13:31:00Z';

export function createMarketEvent(overrides = {}) {
  return {
    id: 'event-1',
    headlineId: 'headline-1',
    title: 'Central banks add to their reserves',
    firstPublishedAt: EVENT_TIME,
    isMajor: false,
    reportCount: 1,
    direction: 'bull',
    driverLabel: 'gold demand',
    ...overrides,
  };
}

/** An active Board row, which is also a valid `MarketRow` for socket events. */
export function createBoardRow(overrides = {}) {
  return {
    symbol: 'XAUUSD',
    name: 'Gold',
    assetClass: 'metals',
    desk: 'macro',
    lean: 'bullish',
    netWeight: 52,
    strength: 52,
    headlineCount: 11,
    isThin: false,
    isPaused: false,
    isFrozen: false,
    isNewsDelayed: false,
    isNewsUnavailable: false,
    isMarketClosed: false,
    opensAt: null,
    resumesAt: null,
    price: 2684.1,
    pricePrecision: 2,
    priceQuotedAt: SERVER_TIME,
    isPriceStale: false,
    previousClose: 2647.56,
    dayChangePct: 1.38,
    sparkline: [2647.56, 2660, 2655.2, 2684.1],
    leadEvent: createMarketEvent(),
    sinceRead: { id: 'read-1', kind: 'strong', direction: 'bull', postedAt: EVENT_TIME },
    changePct: 0.42,
    chaseStatus: null,
    alertsOn: true,
    ...overrides,
  };
}

export function createStockRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) =>
    createBoardRow({
      symbol: `STOCK${index}`,
      name: `Company ${index}`,
      assetClass: 'stocks',
      desk: 'stocks',
    }),
  );
}

export function createBoard(entries = [], overrides = {}) {
  const weighInSymbols = entries.slice(0, 1).map((entry) => entry.symbol);
  return { boardLimit: 5, weighInLimit: 1, weighInSymbols, entries, ...overrides };
}
