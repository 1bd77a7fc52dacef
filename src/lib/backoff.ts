const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that clients do not all return at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return ceilingMs * (0.5 + Math.random() / 2);
}
