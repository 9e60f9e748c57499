/** True once `durationMs` has passed since `since`, or if the clock was set back that far. */
export function hasElapsed(since: number, now: number, durationMs: number): boolean {
  return Math.abs(now - since) >= durationMs;
}

/** True if no attempt has failed, or once `delayMs` has passed since `failedAt`. */
export function isRetryDue(failedAt: number | null, now: number, delayMs: number): boolean {
  return failedAt === null || hasElapsed(failedAt, now, delayMs);
}
