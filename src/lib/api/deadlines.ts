import type { DeviceClock } from "@/lib/device/clock";

import { NetworkError } from "./errors";

interface Deadline {
  expiresAt: number;
  abort(): void;
}

export interface Deadlines {
  /** Runs `request`, and rejects with NetworkError after `timeoutMs` without a call of `extend`. */
  run<Result>(
    timeoutMs: number,
    request: (signal: AbortSignal, extend: () => void) => Promise<Result>,
  ): Promise<Result>;
  /** Aborts overdue requests. Background ticks call it, since a locked phone fires no timers. */
  abortExpired(): void;
}

const CHECK_INTERVAL_MS = 1000;

export function createDeadlines(clock: DeviceClock): Deadlines {
  const pending = new Set<Deadline>();

  function abortExpired(): void {
    for (const deadline of pending) {
      if (clock.getMonotonicTime() >= deadline.expiresAt) deadline.abort();
    }
  }

  async function run<Result>(
    timeoutMs: number,
    request: (signal: AbortSignal, extend: () => void) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const deadline = { expiresAt: 0, abort: () => controller.abort() };
    const extend = (): void => {
      deadline.expiresAt = clock.getMonotonicTime() + timeoutMs;
    };
    // A native request can ignore its signal and never settle, so the timeout rejects by itself.
    const timeout = new Promise<never>((_resolve, reject) => {
      controller.signal.addEventListener("abort", () =>
        reject(new NetworkError(`No response within timeoutMs=${timeoutMs}`)),
      );
    });

    extend();
    pending.add(deadline);
    const cancelTimer = clock.setInterval(abortExpired, CHECK_INTERVAL_MS);
    try {
      return await Promise.race([timeout, request(controller.signal, extend)]);
    } finally {
      cancelTimer();
      pending.delete(deadline);
    }
  }

  return { run, abortExpired };
}
