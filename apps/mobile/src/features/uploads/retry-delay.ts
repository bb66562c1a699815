const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff that is never shorter than the server's Retry-After. */
export function getRetryDelayMs(failureCount: number, retryAfterMs = 0): number {
  return Math.max(retryAfterMs, Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS));
}
