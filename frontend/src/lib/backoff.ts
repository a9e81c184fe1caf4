const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay, jittered to 50-100% so that clients do not retry together. */
export function calculateBackoffDelay(failureCount: number): number {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/**
 * Calls `attempt` until it resolves, with backoff after each rejection.
 * Returns a function that stops the retries and aborts the `signal` that `attempt` receives.
 */
export function startRetrying(attempt: (signal: AbortSignal) => Promise<void>): () => void {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function runAttempt(failureCount: number): void {
    attempt(controller.signal).catch(() => {
      if (controller.signal.aborted) return;
      const delayMs = calculateBackoffDelay(failureCount);
      retryTimer = setTimeout(() => runAttempt(failureCount + 1), delayMs);
    });
  }

  runAttempt(0);
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}
