import { SERVER_TIME } from './api-stub';

function createPoint(time, netWeight, netChange = 0, headlineTitle = null) {
  const headlineId = headlineTitle && 'headline-2';
  return {
    time,
    netWeight,
    netChange,
    price: 2680,
    isCorrection: false,
    headlineId,
    headlineTitle,
  };
}

/** A 24-hour day with an expiry step at hour 6 and a headline step at hour 15.5. */
export const DAY_CHART = {
  startsAt: '2027-01-11T22:00:00Z',
  endsAt: '2027-01-12T22:00:00Z',
  bands: [{ session: 'london', startsAt: '2027-01-12T08:00:00Z', endsAt: '2027-01-12T17:00:00Z' }],
  points: [
    createPoint('2027-01-11T22:00:00Z', 5),
    createPoint('2027-01-12T04:00:00Z', -9, -14),
    createPoint('2027-01-12T13:00:00Z', -9),
    createPoint('2027-01-12T13:30:00Z', 52, 61, 'Yields slide'),
    createPoint(SERVER_TIME, 52),
  ],
};

export function createShift(overrides = {}) {
  return {
    symbol: 'XAUUSD',
    name: 'Gold',
    previousLean: 'mixed',
    lean: 'bullish',
    previousStrength: 9,
    strength: 52,
    cause: 'headline',
    previousNetWeight: -9,
    netWeight: 52,
    netChange: 61,
    reason: 'A bullish headline turned the lean bullish.',
    leadHeadline: {
      headlineId: 'headline-1',
      title: 'US inflation cools',
      source: 'Wire',
      publishedAt: SERVER_TIME,
    },
    ...overrides,
  };
}

export function createFocusItem(overrides = {}) {
  const status = { events: [], nextRelease: null, isThin: false, isPaused: false };
  return createShift({ pricePrecision: 2, chart: DAY_CHART, ...status, ...overrides });
}

export const RELEASE = {
  id: 'release-1',
  scheduledAt: '2027-01-12T16:30:00Z',
  label: 'US retail sales',
  forecast: '0.3%',
  previous: null,
};
