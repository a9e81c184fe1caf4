import * as fc from 'fast-check';

import { createTimeFormat } from './time-format';

const easternTime = createTimeFormat('ET', '2027-01-12T15:14:00Z');

test.each([
  ['2027-03-07T22:00:00Z', 'before daylight saving time'],
  ['2027-03-14T21:00:00Z', 'on the day it starts'],
  ['2027-11-07T22:00:00Z', 'on the day it ends'],
])('%s is Sunday 17:00 ET %s', (instant) => {
  expect(easternTime.formatWeekdayTime(instant)).toBe('Sunday 17:00 ET');
});

test.each([
  ['2027-01-12T05:00:00Z', 'Today · Tue 12 Jan'],
  ['2027-01-12T04:59:00Z', 'Yesterday · Mon 11 Jan'],
  ['2027-01-08T12:00:00Z', 'Fri 8 Jan'],
  ['2026-12-31T12:00:00Z', 'Thu 31 Dec 2026'],
])('the day label of %s in ET is %p', (instant, expected) => {
  expect(easternTime.formatDayLabel(instant)).toBe(expected);
});

test('a recent time names its day unless it is today', () => {
  expect(easternTime.formatRecentTime('2027-01-12T13:31:00Z')).toBe('08:31 ET');
  expect(easternTime.formatRecentTime('2027-01-11T13:31:00Z')).toBe('Yesterday 08:31 ET');
});

test('local time uses the device zone and no suffix', () => {
  const instant = new Date(2027, 0, 12, 8, 31);

  expect(createTimeFormat('local', instant).formatTime(instant)).toBe('08:31');
});

test.each([
  ['2027-03-14T06:59:00Z', '01:59'],
  ['2027-03-14T07:00:00Z', '03:00'],
  ['2027-11-07T05:59:00Z', '01:59'],
  ['2027-11-07T06:00:00Z', '01:00'],
])('at a daylight saving transition, %s is %s ET', (instant, expected) => {
  expect(easternTime.formatClock(instant)).toBe(expected);
});

test('Eastern time matches the IANA time zone database', () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'America/New_York',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const epochMinutes = fc.integer({
    min: Date.UTC(2007, 0) / 60_000,
    max: Date.UTC(2040, 0) / 60_000,
  });

  fc.assert(
    fc.property(epochMinutes, (minutes) => {
      const instant = minutes * 60_000;
      expect(easternTime.formatPattern(instant, 'yyyy-MM-dd HH:mm')).toBe(
        reference.format(instant),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('Eastern time needs no Intl.DateTimeFormat, which is incomplete on Hermes', () => {
  const constructor = jest.spyOn(Intl, 'DateTimeFormat');

  jest.isolateModules(() => {
    const { createTimeFormat: createIsolatedFormat } = jest.requireActual('./time-format');
    createIsolatedFormat('ET', 0).formatDateTime('2027-01-12T13:31:00Z');
  });

  expect(constructor).not.toHaveBeenCalled();
  constructor.mockRestore();
});
