import { ApiError, MissingFileError } from "@/lib/api/errors";

import type { Lane } from "./types";

const URGENT_DELAY_MS = 5_000;
const FIRST_DELAYS_MS = [30_000, 120_000, 300_000];
const LAST_DELAY_MS = 600_000;

/** 401 is here because the write succeeds once the observer signs in again. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns the wait after the failed attempt number `attemptCount`, which counts from 1. */
export function getRetryDelayMs(lane: Lane, attemptCount: number): number {
  if (lane === "urgent") return URGENT_DELAY_MS;
  return FIRST_DELAYS_MS[attemptCount - 1] ?? LAST_DELAY_MS;
}

/** True if repeating the same request would fail in the same way. */
export function isPermanentFailure(error: unknown): boolean {
  if (error instanceof MissingFileError) return true;
  if (!(error instanceof ApiError)) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
