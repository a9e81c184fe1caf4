import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { createErrorResponse } from '@tests/api-stub';
import { EVIDENCE } from '@tests/record-factory';
import { renderScreen } from '@tests/render';

import { EvidenceScreen } from './evidence-screen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

function renderEvidence(response = EVIDENCE) {
  return renderScreen(<EvidenceScreen />, {
    route: 'record/reads/[readId]',
    url: '/record/reads/read-1',
    user: null,
    routes: { 'GET /record/reads/read-1': response },
  });
}

test('shows the result, and both prices with the times of their quotes', async () => {
  await renderEvidence();

  expect(await screen.findByRole('heading', { name: 'Miss' })).toBeOnTheScreen();
  for (const text of ['250.00', 'quoted 09:31 ET', '252.30', 'quoted Fri 8 Jan 16:00 ET']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText(/The market was closed at 24 hours/)).toBeOnTheScreen();
});

test.each([
  [10, '10-for-1'],
  [0.125, '1-for-8'],
  [1.5, '1.50-for-1'],
])('a split ratio of %s is explained as %s', async (splitRatio, expected) => {
  await renderEvidence({ ...EVIDENCE, splitRatio });

  expect(await screen.findByText(new RegExp(`adjusted for a ${expected} split`))).toBeOnTheScreen();
});

test('the ratio of a market that is no stock is explained as a contract roll', async () => {
  const market = { ...EVIDENCE.market, desk: 'macro' as const };
  await renderEvidence({ ...EVIDENCE, market, splitRatio: 0.97 });

  expect(await screen.findByText(/adjusted for a roll to the next/)).toBeOnTheScreen();
});

test('a headline opens at its source', async () => {
  await renderEvidence();

  fireEvent.press(await screen.findByRole('link', { name: /Tesla cuts prices again/ }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://news.example/tesla', expect.anything());
});

test('an ungraded read says when its grade is due', async () => {
  await renderEvidence(createErrorResponse(404, 'grade_not_found'));

  expect(await screen.findByText('No grade here yet')).toBeOnTheScreen();
});

test('says when a correction caused the read, and when its lead report was withdrawn', async () => {
  await renderEvidence({ ...EVIDENCE, triggerType: 'correction', isLeadWithdrawn: true });

  expect(
    await screen.findByText(/posted because a report was corrected or withdrawn/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/led this read was later corrected or withdrawn/)).toBeOnTheScreen();
  expect(screen.queryByText(/24-hour window/)).toBeNull();
});
