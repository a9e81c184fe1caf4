/** The server's clock decides days and unlock times, so a wrong device clock changes neither. */

import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { createObservable } from './observable';

const TICK_INTERVAL_MS = 10_000;
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const clockOffsetMs = createObservable(0);

export function syncServerClock(serverTime: string): void {
  clockOffsetMs.set(Date.parse(serverTime) - Date.now());
}

/** Converts epoch milliseconds on the device's clock to the server's clock. */
export function convertToServerTime(deviceTime: number): number {
  return deviceTime + clockOffsetMs.get();
}

function getServerNow(): number {
  return convertToServerTime(Date.now());
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const unsubscribe = clockOffsetMs.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function getServerMinute(): number {
  return Math.floor(getServerNow() / millisecondsInMinute) * millisecondsInMinute;
}

/** Returns the server's time in epoch milliseconds, rounded down to the minute. */
export function useServerNow(): number {
  return useSyncExternalStore(subscribeToClock, getServerMinute);
}

/** Calls `onReached` when the server's clock reaches the ISO time `deadline`. */
export function useServerDeadline(
  deadline: string | null | undefined,
  onReached: () => void,
): void {
  const handleReached = useEffectEvent(onReached);
  useEffect(() => {
    if (!deadline) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasFired = false;
    const scheduleTimer = () => {
      const delayMs = Date.parse(deadline) - getServerNow();
      // `onReached` usually refetches, which syncs the clock and must not fire it again.
      if (hasFired && delayMs <= 0) return;
      hasFired = false;
      clearTimeout(timer);
      timer = setTimeout(
        () => {
          hasFired = true;
          handleReached();
        },
        Math.min(delayMs, MAX_TIMER_DELAY_MS),
      );
    };
    scheduleTimer();
    const unsubscribe = clockOffsetMs.subscribe(scheduleTimer);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [deadline]);
}
