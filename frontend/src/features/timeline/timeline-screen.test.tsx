import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getTimelineInfiniteQueryKey } from '@/generated/@tanstack/react-query.gen';
import { meQueryOptions } from '@/api/me-query';
import { boardQueryOptions } from '@/features/board';
import { emitSocketEvent } from '@/api/socket/events';
import { createErrorResponse } from '@tests/api-stub';
import { createBoard, createBoardRow } from '@tests/board-factory';
import { createUser, renderScreen } from '@tests/render';
import {
  createEvent,
  createRead,
  createTimelinePage,
  LOCKED_READ,
  UNLOCKED_READ,
} from '@tests/timeline-factory';
import { advanceTime } from '@tests/timers';

import { TimelineScreen } from './timeline-screen';

const READ = createRead();

async function renderTimeline(response, { routes = {}, ...options } = {}) {
  const runtime = await renderScreen(<TimelineScreen />, {
    routes: {
      'GET /board': createBoard([createBoardRow({ sinceRead: null })]),
      'GET /timeline': response,
      ...routes,
    },
    ...options,
  });
  await advanceTime(10);
  return runtime;
}

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const emitRead = (read) => act(() => emitSocketEvent({ type: 'read', read }));
const listTimelineRequests = (api) => api.requests.filter(({ route }) => route === 'GET /timeline');

test('groups reads by Eastern day', async () => {
  const lateRead = createRead({
    id: 'read-0',
    eventId: 'event-0',
    postedAt: '2027-01-12T04:59:00Z',
  });
  await renderTimeline(createTimelinePage([READ, lateRead]));

  expect(await screen.findByText('Today · Tue 12 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday · Mon 11 Jan')).toBeOnTheScreen();
  expect(screen.getByText('23:59')).toBeOnTheScreen();
});

test('an event is one row, with its publishers, markets and price move', async () => {
  const markets = [
    { symbol: 'XAUUSD', direction: 'bull', changePct: 0.7 },
    { symbol: 'USDJPY', direction: 'bear', changePct: null },
  ];
  const stories = markets.map(({ symbol }) => createRead({ id: symbol, symbol, kind: 'story' }));
  await renderTimeline(createTimelinePage(stories, { events: [createEvent({ markets })] }));

  expect(await screen.findAllByText(READ.title)).toHaveLength(1);
  expect(screen.getByText('Wire and 2 more · XAUUSD +0.70% since')).toBeOnTheScreen();
  expect(screen.getByLabelText('USDJPY bearish')).toBeOnTheScreen();
});

test('an event on a market that has not traded shows no move', async () => {
  const events = [
    createEvent({ markets: [{ symbol: 'XAUUSD', direction: 'bull', changePct: null }] }),
  ];
  await renderTimeline(
    createTimelinePage([createRead({ kind: 'story', changePct: 0 })], { events }),
  );

  expect(await screen.findByText('Wire and 2 more')).toBeOnTheScreen();
});

test("a story with the Board's badge shows the move behind it", async () => {
  const row = createBoardRow({
    sinceRead: { id: READ.id },
    changePct: 1.1,
    chaseStatus: 'no_chase',
  });
  await renderTimeline(
    createTimelinePage([createRead({ kind: 'story' })], { events: [createEvent()] }),
    {
      routes: { 'GET /board': createBoard([row]) },
    },
  );

  expect(await screen.findByText('Wire and 2 more · XAUUSD +1.10% since read')).toBeOnTheScreen();
  expect(screen.getByText('NO-CHASE')).toBeOnTheScreen();
});

test('a page saved by the previous release opens', async () => {
  const story = createRead({ kind: 'story', eventId: undefined, isLeadWithdrawn: undefined });
  await renderTimeline({ items: [LOCKED_READ, story], results: {}, nextCursor: null });

  expect(await screen.findByText(story.title)).toBeOnTheScreen();
});

test('expiry reads fold into a line that opens', async () => {
  await renderTimeline(createTimelinePage([createRead({ triggerType: 'expiry' })]));
  expect(screen.queryByText(/Posted as older news expired/)).toBeNull();

  await pressControl('button', /1 strong read as older news expired/);

  expect(await screen.findByText(/Posted as older news expired/)).toBeOnTheScreen();
});

test("a read shows the Board's live figure, badge and delay", async () => {
  const { queryClient } = await renderTimeline(createTimelinePage([READ]));
  await screen.findByText('+0.42% since read');
  const setRow = (fields) => {
    const row = createBoardRow({ sinceRead: { id: READ.id }, changePct: 1.1, ...fields });
    act(() => void queryClient.setQueryData(boardQueryOptions.queryKey, createBoard([row])));
  };

  setRow({ chaseStatus: 'no_chase' });
  expect(await screen.findByText('+1.10% since read')).toBeOnTheScreen();
  expect(screen.getByText('NO-CHASE')).toBeOnTheScreen();

  setRow({ chaseStatus: null, isPriceStale: true });
  expect(await screen.findByText('+1.10% since read · price delayed')).toBeOnTheScreen();
  expect(screen.queryByText('NO-CHASE')).toBeNull();
});

test('price events share one refetch, which updates the other reads', async () => {
  const { api } = await renderTimeline(createTimelinePage([READ]));
  api.routes['GET /timeline'] = createTimelinePage([{ ...READ, changePct: 0.5 }]);

  act(() => {
    emitSocketEvent({ type: 'price', row: createBoardRow() });
    emitSocketEvent({ type: 'price', row: createBoardRow() });
  });
  await advanceTime(1_000);

  expect(await screen.findByText('+0.50% since read')).toBeOnTheScreen();
  expect(listTimelineRequests(api)).toHaveLength(2);
});

test('a story that is corrected while the list is open is struck through', async () => {
  const story = createRead({ kind: 'story' });
  await renderTimeline(createTimelinePage([story], { events: [createEvent()] }));

  emitRead({ ...story, supersededAt: '2027-01-12T15:14:00Z', isLeadWithdrawn: true });

  expect(screen.getByText(story.title)).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('an unknown market is not covered yet', async () => {
  await renderTimeline(createErrorResponse(404, 'market_not_covered'), { url: '/?symbol=NOPE' });

  expect(await screen.findByText('Not covered yet')).toBeOnTheScreen();
});

test('a superseded read is struck through and leads to the newer read', async () => {
  const read = createRead({ supersededAt: UNLOCKED_READ.postedAt, supersededById: 'read-2' });
  await renderTimeline(createTimelinePage([read]));
  expect(await screen.findByText(read.title)).toHaveStyle({ textDecorationLine: 'line-through' });

  await pressControl('link', 'See the 09:14 read');

  expect(screen).toHavePathname('/reads/read-2');
});

test.each([
  ['a story', createRead({ kind: 'story' }), {}, '/headlines/headline-1'],
  ['a strong read', READ, {}, '/reads/read-1'],
  ['a graded read', READ, { 'read-1': 'miss' }, '/record/reads/read-1'],
  ['a locked read', LOCKED_READ, {}, '/paywall'],
])('%s opens its screen', async (_name, read, results, expectedPath) => {
  await renderTimeline(createTimelinePage([read], { results }));

  await pressControl('button', /XAUUSD/);

  expect(screen).toHavePathname(expectedPath);
});

test('a locked read opens at its unlock time without a socket event', async () => {
  const { api } = await renderTimeline(createTimelinePage([LOCKED_READ]));
  expect(await screen.findByText('Unlocks at 10:14 ET')).toBeOnTheScreen();
  api.routes['GET /timeline'] = createTimelinePage([UNLOCKED_READ]);

  await advanceTime(10_000);

  expect(await screen.findByText(UNLOCKED_READ.title)).toBeOnTheScreen();
});

test("a board market's read arrives without a request, and another market's is ignored", async () => {
  const { api } = await renderTimeline(createTimelinePage([READ]));

  emitRead(UNLOCKED_READ);
  emitRead(createRead({ id: 'read-3', symbol: 'WTI' }));

  expect(await screen.findByText(UNLOCKED_READ.title)).toBeOnTheScreen();
  expect(screen.queryByText('WTI')).toBeNull();
  expect(listTimelineRequests(api)).toHaveLength(1);
});

test('a downgrade drops the reads that arrived on Pro', async () => {
  const { queryClient } = await renderTimeline(createTimelinePage([READ]), {
    user: { plan: 'pro' },
  });
  emitRead(UNLOCKED_READ);
  await screen.findByText(UNLOCKED_READ.title);

  act(() => void queryClient.setQueryData(meQueryOptions.queryKey, createUser({ plan: 'free' })));

  await waitFor(() => expect(screen.queryByText(UNLOCKED_READ.title)).toBeNull());
});

test('filters reach the server, and an empty result offers to clear them', async () => {
  const { api } = await renderTimeline(
    ({ query }) => createTimelinePage(query.kind ? [] : [READ]),
    {
      url: '/?symbol=XAUUSD',
    },
  );

  await pressControl('radio', 'Superseded');
  await screen.findByText('No reads match');
  expect(listTimelineRequests(api).at(-1).query).toMatchObject({
    kind: 'superseded',
    symbol: 'XAUUSD',
  });

  await pressControl('button', 'Show all reads');
  expect(await screen.findByText(READ.title)).toBeOnTheScreen();
  expect(screen.getByText('All markets')).toBeOnTheScreen();
});

test('the time zone is saved on the account', async () => {
  const { api } = await renderTimeline(createTimelinePage([READ]), {
    routes: { 'PATCH /me': ({ body }) => createUser(body) },
  });

  await pressControl('radio', 'Local');

  await waitFor(() => expect(api.requests.at(-1).body).toEqual({ timeZone: 'local' }));
  expect(await screen.findByRole('radio', { name: 'Local', checked: true })).toBeOnTheScreen();
});

test('a failed page keeps the list and can be retried', async () => {
  const { api } = await renderTimeline(({ query }) =>
    query.cursor
      ? createErrorResponse(400, 'bad_request')
      : createTimelinePage([UNLOCKED_READ], { nextCursor: 'a' }),
  );
  await screen.findByRole('button', { name: /load older reads/ });
  api.routes['GET /timeline'] = createTimelinePage([READ]);

  await pressControl('button', /load older reads/);

  expect(await screen.findByText(READ.title)).toBeOnTheScreen();
  expect(screen.getByText(UNLOCKED_READ.title)).toBeOnTheScreen();
});

test('offline, the reads stay under a banner', async () => {
  await renderTimeline(createTimelinePage([READ]));

  act(() => onlineManager.setOnline(false));

  expect(await screen.findByText('Last updated 10:14 ET')).toBeOnTheScreen();
  expect(screen.getByText(READ.title)).toBeOnTheScreen();
});

test('with 5,000 reads loaded, only a screenful is mounted', async () => {
  const pages = Array.from({ length: 100 }, (_, pageIndex) =>
    createTimelinePage(
      Array.from({ length: 50 }, (_, index) =>
        createRead({
          id: `${pageIndex}-${index}`,
          eventId: `${pageIndex}-${index}`,
          title: 'Loaded',
        }),
      ),
    ),
  );
  const { queryClient } = await renderTimeline(createTimelinePage([READ]));

  act(() => {
    queryClient.setQueriesData(
      { queryKey: getTimelineInfiniteQueryKey() },
      { pages, pageParams: pages.map(() => 'cursor') },
    );
  });

  expect((await screen.findAllByText('Loaded')).length).toBeLessThan(30);
});

test('a page of reads makes no request per row', async () => {
  const reads = Array.from({ length: 50 }, (_, index) =>
    createRead({ id: `read-${index}`, eventId: `event-${index}` }),
  );
  const { api } = await renderTimeline(createTimelinePage(reads));

  await screen.findAllByText(READ.title);

  expect(api.requests.map(({ route }) => route).sort()).toEqual(['GET /board', 'GET /timeline']);
});
