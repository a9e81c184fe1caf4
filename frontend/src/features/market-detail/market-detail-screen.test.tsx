import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { emitSocketEvent } from '@/api/socket/events';
import { createErrorResponse, NETWORK_FAILURE, SERVER_TIME } from '@tests/api-stub';
import { createBoard, createBoardRow, createStockRows } from '@tests/board-factory';
import { createChartEvent, createMarketChart } from '@tests/chart-factory';
import { renderScreen } from '@tests/render';
import { advanceTime } from '@tests/timers';

import { MarketDetailScreen } from './market-detail-screen';

const DETAIL_ROUTE = 'GET /markets/XAUUSD';
const CHART_ROUTE = `${DETAIL_ROUTE}/chart`;
const LOCKED_READ = {
  isLocked: true,
  id: 'read-1',
  symbol: 'XAUUSD',
  unlocksAt: '2027-01-12T15:14:30Z',
};

function createRead(overrides = {}) {
  return {
    isLocked: false,
    id: 'read-1',
    symbol: 'XAUUSD',
    direction: 'bull',
    strength: 52,
    isThin: false,
    isRepeat: false,
    triggerType: 'headline',
    headlineId: 'headline-1',
    title: 'US inflation cools',
    postedAt: SERVER_TIME,
    priceAtRead: 2672.9,
    targetMovePct: 0.9,
    changePct: 0.42,
    impliedMoveUsedPct: 47,
    chaseStatus: null,
    ...overrides,
  };
}

function createDetail(overrides = {}) {
  return {
    market: createBoardRow(),
    leadEvent: null,
    otherMajorEvents: [],
    strongRead: createRead(),
    earlierStrongRead: null,
    stories: [],
    frames: [{ name: '1d', lean: 'bullish', netWeight: 52, headlineCount: 11 }],
    conflict: null,
    note: { postedAt: SERVER_TIME, paragraphs: ['News on gold leans bullish.'], isExcerpt: true },
    ...overrides,
  };
}

function renderDetail(detail, routes = {}) {
  return renderScreen(<MarketDetailScreen />, {
    route: 'markets/[symbol]',
    url: '/markets/XAUUSD',
    routes: {
      [DETAIL_ROUTE]: detail,
      [CHART_ROUTE]: createMarketChart(),
      'GET /board': createBoard([createBoardRow()]),
      ...routes,
    },
  });
}

test.each([
  [{}, '47% of the 0.90% implied move'],
  [{ impliedMoveUsedPct: -12 }, 'Against the 0.90% implied move'],
  [
    { changePct: null, postedAt: '2027-01-11T15:00:00Z' },
    'Last strong read: Bullish 52 · Yesterday 10:00 ET',
  ],
  [{ triggerType: 'headline' }, 'The heaviest event on this side:'],
  [{ triggerType: 'correction' }, /^Posted when an earlier headline was corrected/],
  [{ isLeadWithdrawn: true }, 'This headline was withdrawn after the read posted.'],
  [{ impliedMoveUsedPct: null, priceAtRead: null }, /No price at posting yet/],
  [{ impliedMoveUsedPct: 75, chaseStatus: 'stretched' }, /most of the move this read implies/],
  [{ isRepeat: true, chaseStatus: 'no_chase' }, /the whole move an earlier read implied/],
  [{ triggerType: 'expiry' }, /^Posted when older news left/],
])('a read with %j says %s', async (overrides, expected) => {
  await renderDetail(createDetail({ strongRead: createRead(overrides) }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  [{ isPaused: true, resumesAt: '2027-01-17T22:00:00Z' }, /^Back Sunday 17:00 ET/],
  [{ isMarketClosed: true, opensAt: '2027-01-13T14:30:00Z' }, 'Closed · opens Wednesday 09:30 ET'],
  [{ isNewsDelayed: true, lean: 'quiet' }, 'News delayed'],
  [{ isNewsUnavailable: true, lean: 'quiet' }, 'No news source'],
  [{ price: null, priceQuotedAt: null }, 'No price yet'],
  [{}, '+1.38% on the day · 10:14 ET'],
  [{ isThin: true }, 'Rests on little news'],
  [{ isPriceStale: true }, 'Price delayed'],
])('a market with %j says %s', async (overrides, expected) => {
  await renderDetail(createDetail({ market: createBoardRow(overrides) }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the placeholder becomes the read at its unlock time without a socket event', async () => {
  const { api } = await renderDetail(createDetail({ strongRead: LOCKED_READ }));
  await screen.findByText('Unlocks at 10:14 ET');
  api.routes[DETAIL_ROUTE] = createDetail();

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText('US inflation cools')).toBeOnTheScreen();
});

test('a state event refetches the market', async () => {
  const { api } = await renderDetail(createDetail());
  await screen.findByText('Net +52 · 11 headlines');
  const row = createBoardRow({ netWeight: 60 });
  api.routes[DETAIL_ROUTE] = createDetail({ market: row });

  act(() => emitSocketEvent({ type: 'state', row }));

  expect(await screen.findByText('Net +60 · 11 headlines')).toBeOnTheScreen();
});

test('a frame chip requests that frame', async () => {
  await renderDetail(({ query }) =>
    createDetail({
      frames: [{ name: query.frame ?? '1d', lean: 'quiet', netWeight: 0, headlineCount: 0 }],
    }),
  );

  fireEvent.press(await screen.findByRole('radio', { name: '15m' }));

  expect(await screen.findByText('No news in the last 15 minutes')).toBeOnTheScreen();
});

test('the alerts switch saves the change', async () => {
  const { api } = await renderDetail(createDetail(), {
    'PATCH /board/XAUUSD': createBoard([createBoardRow({ alertsOn: false })]),
  });

  fireEvent.press(await screen.findByRole('switch', { checked: true }));

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  expect(api.requests.at(-1).body).toEqual({ alertsOn: false });
});

test('a frozen market explains itself and has no alerts switch', async () => {
  const board = createBoard([...createStockRows(5), createBoardRow({ isFrozen: true })]);
  await renderDetail(createDetail(), { 'GET /board': board });

  expect(await screen.findByText('Frozen on your Board')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('the footer opens Weigh-In', async () => {
  await renderDetail(createDetail());

  fireEvent.press(await screen.findByRole('button', { name: 'Weigh-In' }));

  expect(screen).toHavePathname('/weigh-in/XAUUSD');
});

test('an unknown symbol is not covered yet', async () => {
  await renderDetail(createErrorResponse(404, 'market_not_covered'));

  expect(await screen.findByText('Not covered yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { api } = await renderDetail(NETWORK_FAILURE);
  const retryButton = await screen.findByRole('button', { name: 'Retry' }, { timeout: 5000 });
  api.routes[DETAIL_ROUTE] = createDetail();

  fireEvent.press(retryButton);

  expect(await screen.findByText('US inflation cools')).toBeOnTheScreen();
});

test('a frame that fails to load leaves the screen, offers Retry and is not requested in a loop', async () => {
  const { api } = await renderDetail(
    ({ query }) => (query.frame ? NETWORK_FAILURE : createDetail()),
    {
      'GET /board': createBoard(),
    },
  );

  fireEvent.press(await screen.findByRole('radio', { name: '1h' }));
  await advanceTime(10_000);

  expect(screen.getByText('US inflation cools')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(api.requests.filter(({ query }) => query.frame)).toHaveLength(2);
});

test('a major event that does not lead has a row that opens it', async () => {
  const otherMajorEvents = [createChartEvent('other', 1, { isMajor: true })];
  await renderDetail(createDetail({ otherMajorEvents }));

  fireEvent.press(await screen.findByText('Event other'));

  expect(screen).toHavePathname('/headlines/headline-other');
});

describe('chart', () => {
  const leadEvent = createChartEvent('lead', 2, { isMajor: true, sharePct: 34, reportCount: 8 });
  const findChart = () => screen.findByRole('adjustable');

  test('a screen reader hears a summary', async () => {
    await renderDetail(createDetail());

    expect(await findChart()).toHaveAccessibleName(
      'XAUUSD chart, 1 day. Price from 2,660.00 to 2,684.00. Range 2,660.00 to 2,684.00. Net weight from +4 to +52. 1 event marked.',
    );
  });

  test('the leading event shows its share and the move since', async () => {
    await renderDetail(createDetail({ leadEvent }));

    expect(await screen.findByTestId('event-card')).toHaveTextContent(
      /Major event.*Event leadPrice \+0.21% since ·34% of the scale ·Gold demand ·8 reports/,
    );
  });

  test('a marker opens its event', async () => {
    await renderDetail(createDetail());

    fireEvent.press(await screen.findByRole('button', { name: /^Bullish event.*Event a$/ }));

    expect(screen).toHavePathname('/headlines/headline-a');
  });

  test('a drag shows the values and the event under the finger', async () => {
    await renderDetail(createDetail({ leadEvent }));
    const { left, width } = (await screen.findByRole('button', { name: /Event a$/ })).props.style;
    const x = left + width / 2;

    act(() =>
      fireGestureHandler(getByGestureTestId('price-chart-drag'), [
        { state: State.BEGAN, x },
        { state: State.ACTIVE, x },
      ]),
    );

    expect(screen.getByText('Yesterday 22:14 ET · 2,672.00 · Net +28')).toBeOnTheScreen();
    expect(screen.getByTestId('event-card')).toHaveTextContent(/Event a/);
  });

  test('a range chip requests that range', async () => {
    await renderDetail(createDetail(), {
      [CHART_ROUTE]: ({ query }) => createMarketChart({ range: query.range }),
    });

    fireEvent.press(await screen.findByRole('radio', { name: '1 month' }));

    expect(await screen.findByLabelText(/^XAUUSD chart, 1 month/)).toBeOnTheScreen();
  });

  test('a failed chart leaves the rest of the screen', async () => {
    await renderDetail(createDetail(), { [CHART_ROUTE]: createErrorResponse(400, 'bad_request') });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('US inflation cools')).toBeOnTheScreen();
  });
});
