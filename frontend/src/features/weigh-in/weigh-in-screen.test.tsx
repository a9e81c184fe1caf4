import { createErrorResponse } from '@tests/api-stub';
import { createBoard, createBoardRow } from '@tests/board-factory';
import { createUser, renderScreen } from '@tests/render';
import { createBlock, createScale } from '@tests/scale-factory';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { emitSocketEvent } from '@/api/socket/events';

import { WeighInScreen } from './weigh-in-screen';

const SCALE_ROUTE = 'GET /markets/XAUUSD/weigh-in';
const GOLD = createBoardRow();
const OIL = createBoardRow({ symbol: 'WTI', name: 'US crude oil' });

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

test('a tap among 300 thin blocks opens the one under the finger', async () => {
  const blocks = Array.from({ length: 300 }, (_, index) =>
    createBlock(`${index}`, 'bear', 1 / 300),
  );
  await renderWeighIn({ routes: { [SCALE_ROUTE]: createScale({ blocks }) } });
  const thinBlocks = await screen.findByTestId('thin-blocks-bear', { includeHiddenElements: true });
  const y = (thinBlocks.props.style.height * 120.5) / blocks.length;

  act(() =>
    fireGestureHandler(getByGestureTestId('thin-blocks-bear'), [
      { state: State.BEGAN, y },
      { state: State.ACTIVE, y },
    ]),
  );

  expect(screen).toHavePathname('/headlines/120');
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

test('an unpinned market is not called uncovered when the catalog failed to load', async () => {
  await renderWeighIn({
    routes: {
      'GET /board': createBoard(),
      'GET /markets': createErrorResponse(400, 'bad_request'),
    },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
