import { createEvent, createRead, LOCKED_READ } from '@tests/timeline-factory';

import { buildEntries, foldEntries } from './entries';

const STORY = createRead({ id: 'story', kind: 'story' });
const LATER = '2027-01-12T15:00:00Z';

function listRows(reads, { events = [createEvent()], kind = undefined, openIds = [] } = {}) {
  const entries = buildEntries({ reads, events, kind, strongReadDelayMs: 3_600_000 });
  return foldEntries(entries, new Set(openIds), 'ET');
}

const listTypes = (reads, options = {}) => listRows(reads, options).map(({ type }) => type);

test('a strong read joins the event that caused it', () => {
  expect(listRows([createRead(), STORY])).toMatchObject([
    { stories: [STORY], strongReads: [createRead()] },
  ]);
});

test('a later story joins its event without moving it', () => {
  const laterStory = { ...STORY, id: 'later', symbol: 'WTI', postedAt: LATER };
  const markets = ['XAUUSD', 'WTI'].map((symbol) => ({ symbol, direction: 'bull' }));

  expect(listRows([laterStory, STORY], { events: [createEvent({ markets })] })).toMatchObject([
    { time: Date.parse(STORY.postedAt) },
  ]);
});

test.each([
  ['is not about', []],
  ['gives no direction', [{ symbol: 'WTI', direction: 'neutral' }]],
])('a story on a market that its event %s has its own row', (_name, markets) => {
  const unrelatedStory = { ...STORY, symbol: 'WTI', title: 'Oil climbs', postedAt: LATER };

  expect(
    listRows([unrelatedStory], { events: [createEvent({ isMajor: true, markets })] }),
  ).toMatchObject([
    { event: { title: 'Oil climbs', isMajor: false } },
    { event: { isMajor: true }, stories: [] },
  ]);
});

test.each([
  ['long after its event', { postedAt: LATER }],
  [
    'after a correction',
    { triggerType: 'correction', isRepeat: true, postedAt: '2027-01-12T13:32:00Z' },
  ],
])('a strong read posted %s has its own row', (_name, fields) => {
  expect(listTypes([createRead(fields), STORY])).toEqual(['read', 'event']);
});

test('a locked read stays apart, at its posting time', () => {
  expect(listRows([LOCKED_READ, STORY])).toMatchObject([
    { type: 'locked', time: Date.parse('2027-01-12T14:14:10Z') },
    { type: 'event', strongReads: [] },
  ]);
});

test('a major event without a read has a row, except under a filter', () => {
  const events = [createEvent({ isMajor: true })];

  expect(listTypes([], { events })).toEqual(['event']);
  expect(listTypes([], { events, kind: 'strong' })).toEqual([]);
});

test('a corrected story stays apart from the rest of its event', () => {
  const correctedStory = { ...STORY, id: 'corrected', symbol: 'WTI', supersededAt: LATER };

  const rows = listRows([correctedStory, STORY]);

  expect(rows).toMatchObject([{ event: { isWithdrawn: true } }, { event: { isWithdrawn: false } }]);
});

test('adjacent expiry reads and repeats of one day share a line', () => {
  const reads = [
    createRead({ id: 'c', isRepeat: true, postedAt: LATER }),
    createRead({ id: 'b', triggerType: 'expiry' }),
    createRead({ id: 'a', triggerType: 'expiry', postedAt: '2027-01-12T04:00:00Z' }),
  ];

  expect(listTypes(reads)).toEqual(['fold', 'fold']);
  expect(listTypes(reads, { openIds: ['b'] })).toEqual(['fold', 'read', 'read', 'fold']);
});
