import { createErrorResponse } from '@tests/api-stub';
import { createBoard, createBoardRow } from '@tests/board-factory';
import { createUser, renderScreen } from '@tests/render';
import { createBasis, createBlock, createScale } from '@tests/scale-factory';
import { advanceTime } from '@tests/timers';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { emitSocketEvent } from '@/api/socket/events';
import { boardQueryOptions } from '@/features/board';

import { HeadlineListScreen } from './headline-list-screen';
import { WeighInScreen } from './weigh-in-screen';

const SCALE_ROUTE = 'GET /markets/XAUUSD/weigh-in';
const GOLD = createBoardRow();
const OIL = createBoardRow({ symbol: 'WTI', name: 'US crude oil' });

function renderWeighIn({ routes, user, url = '/weigh-in/XAUUSD' } = {}) {
  return renderScreen(<WeighInScreen />, {
    route: 'weigh-in/[symbol]/index',
    url,
    routes: { 'GET /board': createBoard([GOLD]), [SCALE_ROUTE]: createScale(), ...routes },
    user,
  });
}

test('a screen reader hears the whole scale in one summary', async () => {
  await renderWeighIn();

  expect(
    await screen.findByLabelText(
      'Gold: Bullish, net weight +60, from 2 headlines. 80% bullish, 20% bearish, 0% neutral.',
    ),
  ).toBeOnTheScreen();
});

test.each([
  [
    {},
    'The lean rests most on Fed policy, with 34% of the weight. Without those 8 headlines the net would be 0, which is mixed.',
  ],
  [
    { driverLabel: null, headlineCount: 1, netWeightWithout: 40, leanWithout: 'bullish' },
    'The lean rests most on one headline, with 34% of the weight. Without that headline the net would be +40, still bullish.',
  ],
  [{ leanWithout: 'quiet' }, 'The lean rests entirely on Fed policy.'],
])('a basis of %j says %s', async (basis, expected) => {
  const scale = createScale({ basis: createBasis(basis), heaviestExpiry: null });
  await renderWeighIn({ routes: { [SCALE_ROUTE]: scale } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the scale says when an expiry would change the lean', async () => {
  await renderWeighIn();

  expect(
    await screen.findByText(/leaves Wednesday 10:14 ET; .* the lean would then be quiet\.$/),
  ).toBeOnTheScreen();
});

test("the sides show the server's rounding", async () => {
  const blocks = [createBlock('a', 'bull', 0.625), createBlock('b', 'bear', 0.375)];
  await renderWeighIn({ routes: { [SCALE_ROUTE]: createScale({ blocks, bearPct: 37 }) } });

  expect(await screen.findByText('Bearish 37%')).toBeOnTheScreen();
});

test('tapping a block opens its headline', async () => {
  await renderWeighIn();

  fireEvent.press(await screen.findByRole('button', { name: /Headline b/ }));

  expect(screen).toHavePathname('/headlines/b');
});

test('a tap among 300 thin blocks opens the one under the finger', async () => {
  const blocks = Array.from({ length: 300 }, (_, index) =>
    createBlock(`${index}`, 'bear', 1 / 300),
  );
  await renderWeighIn({ routes: { [SCALE_ROUTE]: createScale({ blocks }) } });
  const side = await screen.findByTestId('scale-side-bear');
  const y = (side.props.style.height * 120.5) / blocks.length;

  act(() =>
    fireGestureHandler(getByGestureTestId('thin-blocks-bear'), [
      { state: State.BEGAN, y },
      { state: State.ACTIVE, y },
    ]),
  );

  expect(screen).toHavePathname('/headlines/120');
});

test("a driver's latest headline names its day unless that is today", async () => {
  const blocks = Array.from({ length: 300 }, (_, index) =>
    createBlock(`${index}`, 'bear', 1 / 300),
  );
  const scale = createScale({ blocks });
  scale.groups[0].lastPublishedAt = '2027-01-12T00:25:00Z';
  await renderWeighIn({ routes: { [SCALE_ROUTE]: scale } });

  expect(await screen.findByText('300 headlines · latest Mon 19:25')).toBeOnTheScreen();
});

test('a state event reloads the scale', async () => {
  const { api } = await renderWeighIn();
  await screen.findByText('+60');
  api.routes[SCALE_ROUTE] = createScale({ netWeight: 35 });

  act(() => emitSocketEvent({ type: 'state', row: GOLD }));

  expect(await screen.findByText('+35')).toBeOnTheScreen();
});

test('delayed news is not shown as a quiet market', async () => {
  const scale = createScale({ lean: 'quiet', blocks: [], basis: null, isNewsDelayed: true });
  await renderWeighIn({ routes: { [SCALE_ROUTE]: scale } });

  expect(await screen.findByText('Waiting for news')).toBeOnTheScreen();
});

test('a market joins Weigh-In by itself while the plan has room', async () => {
  const { api } = await renderWeighIn({
    routes: {
      'GET /board': createBoard([OIL, GOLD], { weighInLimit: 8 }),
      'PUT /weigh-in/markets': ({ body }) =>
        createBoard([OIL, GOLD], { weighInLimit: 8, weighInSymbols: body.symbols }),
    },
  });

  await screen.findByText('+60');

  const selections = api.requests.filter(({ route }) => route === 'PUT /weigh-in/markets');
  expect(selections.map(({ body }) => body.symbols)).toEqual([['WTI', 'XAUUSD']]);
});

test('the tour is saved to the account as soon as it shows', async () => {
  const { api } = await renderWeighIn({
    user: { tourSeen: false },
    routes: { 'PATCH /me': createUser() },
  });

  await screen.findByText('Each block is a headline');

  await waitFor(() =>
    expect(api.requests).toContainEqual(
      expect.objectContaining({ route: 'PATCH /me', body: { tourSeen: true } }),
    ),
  );
});

test('the help button replays the tour', async () => {
  await renderWeighIn();
  await screen.findByText('+60');

  fireEvent.press(screen.getByRole('button', { name: 'How the scale works' }));

  expect(screen.getByText('Each block is a headline')).toBeOnTheScreen();
});

test('an unpinned market is not called uncovered when the catalog failed to load', async () => {
  await renderWeighIn({
    routes: {
      'GET /board': createBoard(),
      'GET /markets': createErrorResponse(400, 'bad_request'),
    },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a market without a news source is not shown as quiet', async () => {
  const scale = createScale({ lean: 'quiet', blocks: [], basis: null, isNewsUnavailable: true });
  await renderWeighIn({ routes: { [SCALE_ROUTE]: scale } });

  expect(await screen.findByText('No news source')).toBeOnTheScreen();
});

test('a market that another device removes stays removed', async () => {
  const board = createBoard([OIL, GOLD], { weighInLimit: 8, weighInSymbols: ['WTI', 'XAUUSD'] });
  const { api, queryClient } = await renderWeighIn({ routes: { 'GET /board': board } });
  await screen.findByText('+60');
  api.routes['GET /board'] = { ...board, weighInSymbols: ['WTI'] };

  await act(() => queryClient.invalidateQueries(boardQueryOptions));

  expect(await screen.findByText('XAUUSD was removed from Weigh-In')).toBeOnTheScreen();
  expect(api.requests.map(({ route }) => route)).not.toContain('PUT /weigh-in/markets');
});

test.each([
  ['XAUUSDm', { canonicalSymbol: 'XAUUSD' }, '+60'],
  ['NOPE', createErrorResponse(404, 'market_not_covered'), 'Not covered yet.'],
])('a link to %s is resolved by the server', async (symbol, response, expected) => {
  await renderWeighIn({
    url: `/weigh-in/${symbol}`,
    routes: { 'GET /markets': { items: [GOLD] }, 'GET /resolve': response },
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the first tour waits until iOS has dismissed the picker', async () => {
  await renderWeighIn({
    user: { tourSeen: false },
    routes: {
      'GET /board': createBoard([OIL, GOLD]),
      'PUT /weigh-in/markets': createBoard([OIL, GOLD], { weighInSymbols: ['XAUUSD'] }),
      'PATCH /me': createUser(),
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Edit markets' }));
  fireEvent.press(screen.getByRole('radio', { name: /XAUUSD/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(100);

  const isTourShownAtOnce = screen.queryByText('Each block is a headline') !== null;
  if (Platform.OS === 'ios') fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

  expect(isTourShownAtOnce).toBe(Platform.OS === 'android');
  expect(await screen.findByText('Each block is a headline')).toBeOnTheScreen();
});

describe('a busy scale', () => {
  const blocks = Array.from({ length: 40 }, (_, index) =>
    createBlock(`${index}`, 'bull', 1 / 40, index < 30 ? 'Fed policy' : 'the dollar'),
  );
  const routes = { [SCALE_ROUTE]: createScale({ blocks }) };

  test("a label names its driver, share and lead headline, and opens the driver's list", async () => {
    await renderWeighIn({ routes });

    fireEvent.press(
      await screen.findByRole('button', {
        name: 'The dollar, bullish, 25% of the weight, 10 headlines. Headline 30',
      }),
    );

    expect(screen).toHavePathname('/weigh-in/XAUUSD/headlines');
    expect(screen.getSearchParams()).toMatchObject({ direction: 'bull', drivers: 'the dollar' });
  });

  test('a block beside a label opens its headline', async () => {
    await renderWeighIn({ routes });

    fireEvent.press(await screen.findByRole('button', { name: /weight: Headline 7$/ }));

    expect(screen).toHavePathname('/headlines/7');
  });

  test("a driver's list requests that driver's blocks", async () => {
    const { api } = await renderScreen(<HeadlineListScreen />, {
      route: 'weigh-in/[symbol]/headlines',
      url: '/weigh-in/XAUUSD/headlines?direction=bull&drivers=the%20dollar',
      routes: {
        ...routes,
        [`${SCALE_ROUTE}/blocks`]: { items: blocks.slice(30), nextCursor: null },
      },
    });

    expect(await screen.findByText('Headline 30')).toBeOnTheScreen();
    expect(api.requests.at(-1).query).toEqual({ direction: 'bull', driverLabel: 'the dollar' });
  });
});
