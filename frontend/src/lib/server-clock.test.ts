import { act, renderHook } from '@testing-library/react-native';

import { syncServerClock, useServerDeadline, useServerNow } from './server-clock';

function renderDeadline(deadline) {
  const onReached = jest.fn();
  renderHook(() => useServerDeadline(deadline, onReached));
  return onReached;
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2020-05-05T00:00:00Z') });
  syncServerClock('2027-01-12T15:14:00Z');
});

test('the time follows the server when the device clock is wrong', () => {
  const { result } = renderHook(useServerNow);

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toBe(Date.parse('2027-01-12T15:15:00Z'));
});

test('a deadline fires at its server time', () => {
  const onReached = renderDeadline('2027-01-12T15:15:00Z');

  jest.advanceTimersByTime(59_999);
  expect(onReached).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onReached).toHaveBeenCalledTimes(1);
});

test('a deadline fires once when the server clock jumps past it', () => {
  const onReached = renderDeadline('2027-01-12T16:00:00Z');

  for (const serverTime of ['2027-01-12T16:05:00Z', '2027-01-12T16:06:00Z']) {
    syncServerClock(serverTime);
    jest.advanceTimersByTime(1);
  }

  expect(onReached).toHaveBeenCalledTimes(1);
});

test('a deadline beyond the range of a timer does not fire early', () => {
  const onReached = renderDeadline('2027-02-12T15:14:00Z');

  jest.advanceTimersByTime(60_000);

  expect(onReached).not.toHaveBeenCalled();
});
