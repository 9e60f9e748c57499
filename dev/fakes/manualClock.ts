import type { DeviceClock } from "@/lib/device/clock";

export interface ManualClock extends DeviceClock {
  /** Moves time forward one timer at a time, and awaits `waitForIdle` around each. */
  advance(durationMs: number, waitForIdle: () => Promise<void>): Promise<void>;
}

interface Timer {
  dueAt: number;
  intervalMs: number | null;
  callback(): void;
}

/** A clock that stands still between calls of `advance`. */
export function createManualClock(startTime: number): ManualClock {
  const timers = new Set<Timer>();
  let time = startTime;

  function addTimer(callback: () => void, delayMs: number, intervalMs: number | null): () => void {
    const timer = { dueAt: time + Math.max(0, Math.ceil(delayMs)), intervalMs, callback };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function findNextTimer(endTime: number): Timer | undefined {
    return [...timers].filter(({ dueAt }) => dueAt <= endTime).sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  return {
    getTime: () => time,
    getMonotonicTime: () => time - startTime,
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
    async advance(durationMs, waitForIdle) {
      const endTime = time + durationMs;
      await waitForIdle();
      for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
        time = timer.dueAt;
        if (timer.intervalMs === null) timers.delete(timer);
        else timer.dueAt += timer.intervalMs;
        timer.callback();
        await waitForIdle();
      }
      time = endTime;
    },
  };
}
