const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay, jittered to 50-100% so that clients do not retry together. */
export function calculateBackoffDelay(failureCount: number): number {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
