import { SERVER_TIME } from '@tests/api-stub';
import { renderScreen } from '@tests/render';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { HeadlineScreen } from './headline-screen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const TITLE = 'Dollar surges';

function createScore(symbol, name, direction) {
  return {
    symbol,
    name,
    direction,
    strength: 80,
    relevance: 0.5,
    weight: 40,
    explanation: `Why it weighs on ${symbol}`,
    phrases: [{ text: TITLE, isHighlighted: true }],
  };
}

async function renderHeadline(overrides = {}, otherHeadline = {}) {
  const scores = [createScore('XAUUSD', 'Gold', 'bear'), createScore('USDJPY', 'Yen', 'bull')];
  const buildResponse = ({ query }) => ({
    id: 'a',
    title: TITLE,
    source: 'Sample Wire',
    sourceCount: 3,
    url: 'https://news.example/a',
    publishedAt: SERVER_TIME,
    correctedById: null,
    isWithdrawn: false,
    isMajorEvent: false,
    sharePct: 31,
    otherReports: [],
    otherReportCount: 0,
    otherSources: [],
    scores: query.symbol === 'USDJPY' ? [...scores].reverse() : scores,
    ...overrides,
  });
  await renderScreen(<HeadlineScreen />, {
    route: 'headlines/[headlineId]',
    url: '/headlines/a?symbol=XAUUSD',
    routes: {
      'GET /headlines/a': buildResponse,
      'GET /headlines/b': (request) => ({ ...buildResponse(request), ...otherHeadline }),
    },
  });
  await screen.findByText('Why it weighs on XAUUSD');
}

test('the byline names the source, the time and the other sources', async () => {
  await renderHeadline();

  expect(
    screen.getByText('Sample Wire · Today 10:14 ET · also in 2 other sources'),
  ).toBeOnTheScreen();
});

test('Open original uses the in-app browser', async () => {
  await renderHeadline();

  fireEvent.press(screen.getByRole('button', { name: 'Open original' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://news.example/a', expect.anything());
});

test('tapping another market shows how the headline weighs there', async () => {
  await renderHeadline();

  fireEvent.press(screen.getByRole('button', { name: /USDJPY/ }));

  expect(await screen.findByText('Why it weighs on USDJPY')).toBeOnTheScreen();
});

test('a corrected headline says so', async () => {
  await renderHeadline({ correctedById: 'b', sharePct: null });

  expect(screen.getByText('This headline was corrected')).toBeOnTheScreen();
});

test('See update on a withdrawn headline opens the notice', async () => {
  await renderHeadline(
    { correctedById: 'b', isWithdrawn: true },
    { correctedById: null, isWithdrawalNotice: true, scores: [] },
  );
  expect(screen.getByText('This headline was withdrawn')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'See update' }));

  expect(await screen.findByText('The source withdrew its earlier report')).toBeOnTheScreen();
});

test("the event's other reports are listed, and each opens", async () => {
  const report = {
    headlineId: 'b',
    title: 'Greenback jumps',
    source: 'Post',
    publishedAt: SERVER_TIME,
  };
  await renderHeadline(
    { otherReports: [report], otherReportCount: 1 },
    { source: 'Post', otherReports: [] },
  );

  fireEvent.press(screen.getByText(report.title));

  expect(await screen.findByText(/^Post · Today/)).toBeOnTheScreen();
});

test.each([
  ['2027-01-12T15:00:00Z', 1],
  ['2027-01-12T15:20:00Z', 0],
])(
  'with another report at %s, %i notes explain the relevance',
  async (publishedAt, expectedCount) => {
    const report = { headlineId: 'b', title: 'Greenback jumps', source: 'Post', publishedAt };
    await renderHeadline({ otherReports: [report], otherReportCount: 1 });

    expect(screen.queryAllByText(/usually get less relevance/)).toHaveLength(expectedCount);
  },
);

test('a later report that keeps its full relevance has no such note', async () => {
  const publishedAt = '2027-01-12T15:00:00Z';
  const report = { headlineId: 'b', title: 'Greenback jumps', source: 'Post', publishedAt };
  const score = { ...createScore('XAUUSD', 'Gold', 'bear'), relevance: 1 };
  await renderHeadline({ otherReports: [report], otherReportCount: 1, scores: [score] });

  expect(screen.queryByText(/usually get less relevance/)).not.toBeOnTheScreen();
});
