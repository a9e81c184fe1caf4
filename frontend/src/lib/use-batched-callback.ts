import { useEffect, useRef } from 'react';

/** Returns a function that runs `callback` after `delayMs`. Calls made meanwhile share that run. */
export function useBatchedCallback(callback: () => unknown, delayMs: number): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return () => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      callback();
    }, delayMs);
  };
}
