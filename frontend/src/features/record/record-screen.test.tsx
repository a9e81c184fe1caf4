import { advanceTime } from '@tests/timers';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createErrorResponse } from '@tests/api-stub';
import { createDeskRecord, EMPTY_STATS } from '@tests/record-factory';
import { renderScreen } from '@tests/render';

import { RecordScreen } from './record-screen';

const OVERVIEW = {
  desks: [createDeskRecord(), createDeskRecord({ ...EMPTY_STATS, desk: 'indices' })],
};

test("shows a visitor each desk's hit rate and opens its page", async () => {
  await renderScreen(<RecordScreen />, { user: null, routes: { 'GET /record': OVERVIEW } });

  const stocksCard = await screen.findByRole('button', { name: /^US stocks record, hit rate 56%/ });
  expect(
    screen.getByRole('button', { name: /^Indices record, Too few to judge/ }),
  ).toBeOnTheScreen();
  fireEvent.press(stocksCard);

  expect(screen).toHavePathname('/record/stocks');
});

test('loads after a retry', async () => {
  const { api } = await renderScreen(<RecordScreen />, {
    routes: { 'GET /record': createErrorResponse(400, 'bad_request') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.routes['GET /record'] = OVERVIEW;
  fireEvent.press(retryButton);

  expect(await screen.findByText('56%')).toBeOnTheScreen();
});

test('shows new grades on return to the screen', async () => {
  const { api } = await renderScreen(<RecordScreen />, { routes: { 'GET /record': OVERVIEW } });
  await screen.findByText('56%');
  act(() => router.push('/settings'));
  api.routes['GET /record'] = { desks: [createDeskRecord({ hitRate: 0.6 })] };
  await advanceTime(60_000);

  act(() => router.back());

  expect(await screen.findByText('60%')).toBeOnTheScreen();
});
