import { logFailure } from "@/lib/log";

import type { DeviceClock } from "./clock";

/** Android ends the job of a location fix after 15 seconds, and a push gets little more. */
const TASK_TIMEOUT_MS = 12_000;

/** Resolves when `work` has ended or timed out, and never rejects. Late work runs on. */
export type RunBackgroundTask = (name: string, work: () => Promise<void>) => Promise<void>;

/**
 * Overlapping tasks share one deadline. Android runs timers during tasks for at most ten minutes,
 * and starts that period again only after a moment with no task pending.
 */
export function createBackgroundTaskRunner(
  clock: DeviceClock,
  timeoutMs = TASK_TIMEOUT_MS,
): RunBackgroundTask {
  let period: { deadline: Promise<void>; cancel(): void; taskCount: number } | null = null;

  function startPeriod(): NonNullable<typeof period> {
    let cancel = (): void => {};
    const deadline = new Promise<void>((resolve) => {
      cancel = clock.setTimeout(resolve, timeoutMs);
    });
    return { deadline, cancel, taskCount: 0 };
  }

  return async (name, work) => {
    const current = (period ??= startPeriod());
    current.taskCount += 1;
    await Promise.race([logFailure(name, work()), current.deadline]);
    current.taskCount -= 1;
    if (current.taskCount > 0) return;
    current.cancel();
    period = null;
  };
}
