import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Wraps `onPress` to ignore the second tap of a double tap, which would undo a toggle. */
export function useSinglePress(onPress: () => void): () => void {
  const lastPressTime = useRef(-Infinity);
  return () => {
    const now = performance.now();
    if (now - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTime.current = now;
    onPress();
  };
}
