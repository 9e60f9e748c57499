import type { ObserverContext } from "@/lib/observer/context";

export interface DelayedSync {
  /** Syncs at a random time within `withinSec`, or with an earlier sync that is scheduled. */
  schedule(withinSec: number): void;
  /** Starts a sync that is overdue, for a phone whose timers are stopped. */
  checkDeadline(): void;
  cancel(): void;
}

/** Spreads the syncs of all the phones that receive one event. */
export function createDelayedSync(
  context: Pick<ObserverContext, "services" | "sync">,
): DelayedSync {
  const { clock } = context.services;
  let scheduled: { dueAt: number; cancelTimer(): void } | null = null;

  function cancel(): void {
    scheduled?.cancelTimer();
    scheduled = null;
  }

  function startSync(): void {
    cancel();
    void context.sync();
  }

  return {
    cancel,
    schedule(withinSec) {
      if (withinSec === 0) return startSync();
      const delayMs = Math.random() * withinSec * 1000;
      const dueAt = clock.getTime() + delayMs;
      if (scheduled && scheduled.dueAt <= dueAt) return;
      cancel();
      scheduled = { dueAt, cancelTimer: clock.setTimeout(startSync, delayMs) };
    },
    checkDeadline() {
      if (scheduled && clock.getTime() >= scheduled.dueAt) startSync();
    },
  };
}
