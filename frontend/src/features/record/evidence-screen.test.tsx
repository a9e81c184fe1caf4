import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { createErrorResponse } from '@tests/api-stub';
import { createGradedRead } from '@tests/record-factory';
import { renderScreen } from '@tests/render';

import { EvidenceScreen } from './evidence-screen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const START_TIME = '2027-01-08T14:31:00Z';
const END_TIME = '2027-01-09T14:31:00Z';

const EVIDENCE = {
  ...createGradedRead({ postedAt: START_TIME }),
  market: { symbol: 'TSLA', name: 'Tesla', desk: 'stocks', pricePrecision: 2 },
  triggerType: 'headline',
  netWeight: -49,
  isThin: false,
  flatMovePct: 0.1,
  start: { time: START_TIME, quotedAt: START_TIME, price: 250, wasMarketClosed: false },
  end: { time: END_TIME, quotedAt: '2027-01-08T21:00:00Z', price: 252.3, wasMarketClosed: true },
  splitRatio: 1,
  pricePath: [
    { time: START_TIME, price: 250, isMarketClosed: false },
    { time: END_TIME, price: 252.3, isMarketClosed: true },
  ],
  bullShare: 0.2,
  bearShare: 0.69,
  neutralShare: 0.11,
  headlineCount: 1,
  headlines: [
    {
      id: 'headline-1',
      title: 'Tesla cuts prices again',
      source: 'Sample Wire',
      url: 'https://news.example/tesla',
      publishedAt: START_TIME,
      direction: 'bear',
      weightShare: 0.69,
    },
  ],
};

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

test('a headline opens at its source', async () => {
  await renderEvidence();

  fireEvent.press(await screen.findByRole('link', { name: /Tesla cuts prices again/ }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://news.example/tesla', expect.anything());
});

test('an ungraded read says when its grade is due', async () => {
  await renderEvidence(createErrorResponse(404, 'grade_not_found'));

  expect(await screen.findByText('No grade here yet')).toBeOnTheScreen();
});
