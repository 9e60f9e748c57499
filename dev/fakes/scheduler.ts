import { createBackgroundTaskRunner } from "@/lib/device/backgroundTask";
import type { DeviceClock } from "@/lib/device/clock";

import type { FakeProcess } from "./process";
import { isForeground } from "./state";

/** React Native checks its timers once a frame, so a shorter task fires none. */
const FRAME_MS = 16;

export interface FakeScheduler {
  /** The clock that the app sees. */
  clock: DeviceClock;
  /** Runs `work` as the operating system would: timers fire until it ends or times out. */
  runBackgroundTask(work: () => Promise<void>): Promise<void>;
}

/**
 * JavaScript timers stop in the background: on Android always, and on iOS unless audio or
 * location keeps the process running. Overdue timers fire on resume, an interval only once.
 */
export function createFakeScheduler(
  process: FakeProcess,
  isRecordingAudio: () => boolean,
): FakeScheduler {
  const overdueTimers = new Set<() => void>();
  const runTask = createBackgroundTaskRunner(process.clock);
  let taskCount = 0;

  function canFireTimers(): boolean {
    const state = process.state.getState();
    if (!process.isAlive()) return false;
    if (isForeground(state) || taskCount > 0) return true;
    return (
      process.platform === "ios" && (isRecordingAudio() || state.locationTask?.mode === "full")
    );
  }

  function fireOverdueTimers(): void {
    for (const fire of overdueTimers) {
      if (!canFireTimers()) return;
      overdueTimers.delete(fire);
      fire();
    }
  }

  function createTimer(kind: "setTimeout" | "setInterval"): DeviceClock["setTimeout"] {
    return (callback, delayMs) => {
      const fire = (): void => callback();
      const cancel = process.clock[kind](() => {
        if (canFireTimers()) fire();
        else overdueTimers.add(fire);
      }, delayMs);
      return () => {
        cancel();
        overdueTimers.delete(fire);
      };
    };
  }

  async function runBackgroundTask(work: () => Promise<void>): Promise<void> {
    taskCount += 1;
    const cancelFrame = process.clock.setTimeout(fireOverdueTimers, FRAME_MS);
    await runTask("A background task", work);
    cancelFrame();
    taskCount -= 1;
  }

  // Deferred, so that the app's lifecycle listeners run before its overdue timers.
  process.watch(isForeground, () => void Promise.resolve().then(fireOverdueTimers));

  return {
    clock: {
      getTime: process.getDeviceTime,
      getMonotonicTime: process.clock.getMonotonicTime,
      setTimeout: createTimer("setTimeout"),
      setInterval: createTimer("setInterval"),
    },
    runBackgroundTask,
  };
}
