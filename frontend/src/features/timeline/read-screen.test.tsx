import { screen } from 'expo-router/testing-library';

import { createErrorResponse } from '@tests/api-stub';
import { EVIDENCE } from '@tests/record-factory';
import { renderScreen } from '@tests/render';
import { LOCKED_READ, UNLOCKED_READ } from '@tests/timeline-factory';
import { advanceTime } from '@tests/timers';

import { ReadScreen } from './read-screen';

function renderRead(response, routes = {}) {
  return renderScreen(<ReadScreen />, {
    route: 'reads/[readId]',
    url: '/reads/read-2',
    routes: { 'GET /reads/read-2': response, ...routes },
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

  expect(
    await screen.findByText('The source corrected or withdrew this report.'),
  ).toBeOnTheScreen();
});

test('an unknown read says so', async () => {
  await renderRead(createErrorResponse(404, 'read_not_found'));

  expect(await screen.findByText(/This read doesn't exist/)).toBeOnTheScreen();
});

test('a graded read shows its grade and evidence', async () => {
  await renderRead({ ...UNLOCKED_READ, result: 'miss' }, { 'GET /record/reads/read-2': EVIDENCE });

  expect(await screen.findByText('Graded: Miss')).toBeOnTheScreen();
  expect(await screen.findByText('The news at posting')).toBeOnTheScreen();
});

test.each([
  [{ kind: 'strong' }, 'The heaviest event on this side:'],
  [{ triggerType: 'correction' }, /Posted after a report was corrected or withdrawn/],
  [{ isLeadWithdrawn: true }, /Its lead report was corrected or withdrawn/],
])('a read with %j says so', async (fields, expected) => {
  await renderRead({ ...UNLOCKED_READ, ...fields });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
