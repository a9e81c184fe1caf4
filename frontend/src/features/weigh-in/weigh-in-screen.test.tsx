import { SERVER_TIME } from '@tests/api-stub';
import { createBoard, createBoardRow } from '@tests/board-factory';
import { createUser, renderScreen } from '@tests/render';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { emitSocketEvent } from '@/api/socket/events';

import { WeighInScreen } from './weigh-in-screen';

const SCALE_ROUTE = 'GET /markets/XAUUSD/weigh-in';
const GOLD = createBoardRow();
const OIL = createBoardRow({ symbol: 'WTI', name: 'US crude oil' });

function createBlock(headlineId, direction, weightShare) {
  return {
    headlineId,
    direction,
    weightShare,
    title: `Headline ${headlineId}`,
    source: 'Sample Wire',
    sourceCount: 1,
    publishedAt: SERVER_TIME,
  };
}

function createScale(overrides = {}) {
  return {
    ...GOLD,
    netWeight: 60,
    totalWeight: 100,
    bullShare: 0.8,
    bearShare: 0.2,
    neutralShare: 0,
    blocks: [createBlock('a', 'bull', 0.8), createBlock('b', 'bear', 0.2)],
    tippingPoint: { direction: 'bear', weight: 29, resultingLean: 'mixed' },
    heaviestExpiry: { leavesAt: '2027-01-13T15:14:00Z', resultingLean: 'quiet' },
    ...overrides,
  };
}

function renderWeighIn({ routes, user } = {}) {
  return renderScreen(<WeighInScreen />, {
    route: 'weigh-in/[symbol]/index',
    url: '/weigh-in/XAUUSD',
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

test('the scale says what would change the lean', async () => {
  await renderWeighIn();

  expect(
    await screen.findByText(/^29 more bearish weight would turn this mixed/),
  ).toHaveTextContent(/leaves Wednesday 10:14 ET; with no new headlines it would then be quiet\.$/);
});

test('tapping a block opens its headline', async () => {
  await renderWeighIn();

  fireEvent.press(await screen.findByRole('button', { name: /Headline b/ }));

  expect(screen).toHavePathname('/headlines/b');
});

test('a state event reloads the scale', async () => {
  const { api } = await renderWeighIn();
  await screen.findByText('+60');
  api.routes[SCALE_ROUTE] = createScale({ netWeight: 35 });

  act(() => emitSocketEvent({ type: 'state', row: GOLD }));

  expect(await screen.findByText('+35')).toBeOnTheScreen();
});

test('delayed news is not shown as a quiet market', async () => {
  const scale = createScale({ lean: 'quiet', blocks: [], tippingPoint: null, isNewsDelayed: true });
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
