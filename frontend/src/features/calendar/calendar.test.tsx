import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createBoard } from '@tests/board-factory';
import { renderScreen } from '@tests/render';

import { CalendarScreen } from './calendar-screen';
import { formatCountdown } from './calendar-text';
import { UpNextSection, UpNextStrip } from './up-next';

const INFLATION = {
  id: 'entry-1',
  scheduledAt: '2027-01-12T15:26:00Z',
  currency: 'USD',
  title: 'CPI y/y',
  label: 'US inflation',
  impact: 'high',
  forecast: '3.1%',
  previous: '-0.3%',
  actual: null,
  symbols: ['EURUSD'],
  event: null,
};
const NO_SOURCE = { hasSource: false, items: [] };

function renderWithCalendar(element, calendar) {
  return renderScreen(element, {
    routes: {
      'GET /board': createBoard([]),
      'GET /calendar': calendar,
      'GET /calendar/next': calendar,
    },
  });
}

const listItems = (...items) => ({ hasSource: true, items });

test.each([
  [12, 'in 12 min'],
  [120, 'in 2 h'],
  [125, 'in 2 h 5 min'],
  [0, undefined],
  [800, undefined],
])('a release %i minutes away counts down as %s', (minutes, expected) => {
  expect(formatCountdown(new Date(minutes * 60_000).toISOString(), 0)).toBe(expected);
});

test('the strip counts down to the next release and opens the calendar', async () => {
  const past = { ...INFLATION, id: 'entry-0', scheduledAt: '2027-01-12T13:30:00Z' };
  await renderWithCalendar(<UpNextStrip />, listItems(past, INFLATION));

  fireEvent.press(await screen.findByText('10:26 ET · in 12 min'));

  expect(screen).toHavePathname('/calendar');
});

test('the strip and the section are absent without a calendar source', async () => {
  const parts = (
    <>
      <UpNextStrip />
      <UpNextSection symbol="EURUSD" />
    </>
  );
  const { api } = await renderWithCalendar(parts, NO_SOURCE);
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(api.requests.filter(({ route }) => route === 'GET /calendar/next')).toHaveLength(2);
  expect(screen.queryByText(/Calendar|Up next/)).toBeNull();
});

test("the section gives a later day's weekday and the forecast", async () => {
  const tomorrow = { ...INFLATION, scheduledAt: '2027-01-13T13:30:00Z' };
  await renderWithCalendar(<UpNextSection symbol="EURUSD" />, listItems(tomorrow));

  expect(await screen.findByText('Forecast 3.1% · last −0.3%')).toBeOnTheScreen();
  expect(screen.getByText('Wed')).toBeOnTheScreen();
});

test('an entry that has happened shows its actual figure and opens its event', async () => {
  const event = { id: 'event-1', headlineId: 'headline-1', title: 'US inflation quickens' };
  const released = { ...INFLATION, scheduledAt: '2027-01-12T13:30:00Z', actual: '3.4%', event };
  await renderWithCalendar(<CalendarScreen />, listItems(released));
  expect(await screen.findByText('Actual 3.4%')).toBeOnTheScreen();

  fireEvent.press(screen.getByText(event.title));

  expect(screen).toHavePathname('/headlines/headline-1');
});

test("today's entries of over an hour ago have their own section", async () => {
  const earlier = { ...INFLATION, id: 'entry-0', scheduledAt: '2027-01-12T13:30:00Z' };
  await renderWithCalendar(<CalendarScreen />, listItems(earlier));

  expect(await screen.findByText('Earlier today')).toBeOnTheScreen();
});

test('a filter requests its impact', async () => {
  const { api } = await renderWithCalendar(<CalendarScreen />, listItems(INFLATION));
  await screen.findByText('CPI y/y');

  fireEvent.press(screen.getByRole('radio', { name: 'All' }));
  await screen.findByText('CPI y/y');

  const requests = api.requests.filter(({ route }) => route === 'GET /calendar');
  expect(requests.map(({ query }) => query.impact)).toEqual(['medium', 'low']);
});

test('a link to the calendar of a server without one explains that', async () => {
  await renderWithCalendar(<CalendarScreen />, NO_SOURCE);

  expect(await screen.findByText('No calendar here')).toBeOnTheScreen();
});
