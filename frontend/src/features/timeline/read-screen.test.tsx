import { screen } from 'expo-router/testing-library';

import { createErrorResponse } from '@tests/api-stub';
import { renderScreen } from '@tests/render';
import { LOCKED_READ, UNLOCKED_READ } from '@tests/timeline-factory';
import { advanceTime } from '@tests/timers';

import { ReadScreen } from './read-screen';

function renderRead(response) {
  return renderScreen(<ReadScreen />, {
    route: 'reads/[readId]',
    url: '/reads/read-2',
    routes: { 'GET /reads/read-2': response },
  });
}

test('a locked read opens at its unlock time', async () => {
  const { api } = await renderRead(LOCKED_READ);
  expect(await screen.findByText('Unlocks at 10:14 ET')).toBeOnTheScreen();
  api.routes['GET /reads/read-2'] = UNLOCKED_READ;

  await advanceTime(10_000);

  expect(await screen.findByText('Bearish 52')).toBeOnTheScreen();
});

test('a corrected story without a successor says why it is struck through', async () => {
  await renderRead({ ...UNLOCKED_READ, kind: 'story', supersededAt: '2027-01-12T15:00:00Z' });

  expect(await screen.findByText('The source corrected this headline.')).toBeOnTheScreen();
});

test('an unknown read says so', async () => {
  await renderRead(createErrorResponse(404, 'read_not_found'));

  expect(await screen.findByText(/This read doesn't exist/)).toBeOnTheScreen();
});
