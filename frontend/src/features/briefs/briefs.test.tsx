import { fireEvent, screen } from 'expo-router/testing-library';

import { createErrorResponse } from '@tests/api-stub';
import { createShift, RELEASE } from '@tests/focus-factory';
import { createEvent, createRead } from '@tests/timeline-factory';
import { renderScreen } from '@tests/render';

import { BriefListScreen } from './brief-list-screen';
import { BriefScreen } from './brief-screen';

const BRIEF_HEADING = {
  id: 'brief-1',
  startsAt: '2027-01-12T09:00:00Z',
  endsAt: '2027-01-12T13:00:00Z',
  title: 'News on gold turns bullish',
  summary: 'The news changed on one of your two markets.',
};
const BRIEF = {
  ...BRIEF_HEADING,
  events: [],
  releases: [],
  sections: [createShift()],
  unchangedSymbols: ['WTI'],
  postedReads: [],
  maturedReads: [],
  otherSections: [],
};
const READ = {
  id: 'read-1',
  symbol: 'WTI',
  direction: 'bear',
  strength: 70,
  postedAt: '2027-01-11T12:00:00Z',
};

function renderList(items) {
  const page = { items, nextCursor: null, nextBriefAt: '2027-01-12T17:00:00Z' };
  return renderScreen(<BriefListScreen />, {
    user: { plan: 'pro' },
    routes: { 'GET /briefs': page },
  });
}

function renderBrief(response, plan = 'pro') {
  return renderScreen(<BriefScreen />, {
    user: { plan },
    route: 'briefs/[briefId]',
    url: '/briefs/brief-1',
    routes: { 'GET /briefs/brief-1': response },
  });
}

test('a row gives its period and opens the brief', async () => {
  await renderList([{ ...BRIEF_HEADING, movers: [{ symbol: 'XAUUSD', netChange: 61 }] }]);

  fireEvent.press(await screen.findByText('04:00–08:00 ET'));

  expect(screen).toHavePathname('/briefs/brief-1');
});

test('an empty list says when the first brief posts', async () => {
  await renderList([]);

  expect(await screen.findByText('The first one posts at 12:00 ET.')).toBeOnTheScreen();
});

test('a brief shows what happened, then what is due, then the markets', async () => {
  await renderBrief({ ...BRIEF, events: [createEvent()], releases: [RELEASE] });
  await screen.findByText('XAUUSD +0.42% by 08:00');

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

  expect(headings.slice(2)).toEqual(['What happened', 'Before the next brief', 'Your markets']);
  expect(screen.getByText('Mixed 9 →')).toBeOnTheScreen();
});

test('a brief without events shows its summary and lead headlines', async () => {
  await renderBrief(BRIEF);

  expect(await screen.findByText(BRIEF.summary)).toBeOnTheScreen();
  expect(screen.getByText('US inflation cools')).toBeOnTheScreen();
  expect(screen.queryByText('What happened')).toBeNull();
});

test('a read that a correction caused says so', async () => {
  await renderBrief({ ...BRIEF, postedReads: [createRead({ triggerType: 'correction' })] });

  expect(await screen.findByText(/after a report was corrected or withdrawn/)).toBeOnTheScreen();
});

test('a graded read opens its evidence, and an ungraded one is pending', async () => {
  await renderBrief({
    ...BRIEF,
    maturedReads: [
      { read: READ, result: 'miss', movePct: 1.2 },
      { read: { ...READ, id: 'read-2' }, result: null, movePct: null },
    ],
  });
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Miss'));

  expect(screen).toHavePathname('/record/reads/read-1');
});

test('a deleted brief says that it is gone', async () => {
  await renderBrief(createErrorResponse(404, 'brief_not_found'));

  expect(await screen.findByText("This brief isn't available")).toBeOnTheScreen();
});

test('the free plan sees a lock card and requests no brief', async () => {
  const { api } = await renderBrief(createErrorResponse(403, 'pro_required'), 'free');

  expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(api.requests.filter(({ route }) => route.includes('briefs'))).toEqual([]);
});
