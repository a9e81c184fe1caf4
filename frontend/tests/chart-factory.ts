import { subHours } from 'date-fns';

import { SERVER_TIME } from './api-stub';
import { createMarketEvent } from './board-factory';

export function createChartEvent(id, hoursAgo, overrides = {}) {
  return createMarketEvent({
    id,
    headlineId: `headline-${id}`,
    title: `Event ${id}`,
    firstPublishedAt: subHours(SERVER_TIME, hoursAgo).toISOString(),
    changePct: 0.21,
    ...overrides,
  });
}

/** 25 hourly points. The price rises by 1 from 2,660, and the net by 2 from 4. */
export function createMarketChart(overrides = {}) {
  return {
    symbol: 'XAUUSD',
    range: '1d',
    points: Array.from({ length: 25 }, (_, index) => ({
      time: subHours(SERVER_TIME, 24 - index).toISOString(),
      price: 2660 + index,
      netWeight: 4 + 2 * index,
      isMarketClosed: false,
    })),
    events: [createChartEvent('a', 12)],
    ...overrides,
  };
}
