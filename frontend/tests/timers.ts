import { act } from '@testing-library/react-native';

/** Advances the fake timers and settles the promises and renders that they cause. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
