import { createStore, type StoreApi } from "zustand/vanilla";

import { isRequestError } from "@/lib/api/errors";
import { logError, runDetached } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { createSerialRunner } from "@/lib/serialRunner";

const SYNC_INTERVAL_MS = 5 * 60_000;
const FAILED_SYNC_INTERVAL_MS = 30_000;

export type SyncStatus = "idle" | "running" | "failed";
type SyncStep = (context: ObserverContext) => Promise<void>;

export interface Synchronizer {
  store: StoreApi<{ status: SyncStatus }>;
  sync(): Promise<void>;
  /** Syncs now, at intervals, on reconnecting and in the foreground. Returns the stop function. */
  start(): () => void;
  /** Syncs, and retries every queued write without waiting out its backoff. */
  refresh(): Promise<void>;
}

export function createSynchronizer(
  getContext: () => ObserverContext,
  steps: Record<string, SyncStep>,
): Synchronizer {
  const store = createStore<{ status: SyncStatus }>(() => ({ status: "running" }));
  let cancelTimer: (() => void) | undefined;

  /** Resolves to whether the step succeeded. One resource's failure does not stop the others. */
  async function runStep([name, step]: [string, SyncStep]): Promise<boolean> {
    try {
      await step(getContext());
      return true;
    } catch (error) {
      if (!isRequestError(error)) logError(`Sync step=${name}`, error);
      return false;
    }
  }

  function scheduleSync(delayMs: number): void {
    const { clock, lifecycle } = getContext().services;
    cancelTimer = clock.setTimeout(() => {
      if (lifecycle.isForeground()) void sync();
    }, delayMs);
  }

  const runSteps = createSerialRunner(async () => {
    const { authorization, outbox } = getContext();
    cancelTimer?.();
    if (!authorization.getState().isAuthorized) return;

    const hadFailed = store.getState().status === "failed";
    store.setState({ status: "running" });
    void outbox.drain();
    const results = await Promise.all(Object.entries(steps).map(runStep));
    const hasSucceeded = results.every(Boolean);
    store.setState({ status: hasSucceeded ? "idle" : "failed" });
    scheduleSync(hasSucceeded ? SYNC_INTERVAL_MS : FAILED_SYNC_INTERVAL_MS);
    if (hadFailed && hasSucceeded) runDetached("Retrying the outbox", outbox.retryQueued());
  });

  function sync(): Promise<void> {
    // A locked phone fires no timeout, so a hung request would hold up every later sync.
    getContext().api.abortExpiredRequests();
    return runSteps();
  }

  function refresh(): Promise<void> {
    runDetached("Retrying the outbox", getContext().outbox.retryQueued());
    return sync();
  }

  function start(): () => void {
    const { services, authorization } = getContext();
    const refreshIf = (condition: boolean): void => {
      if (condition) void refresh();
    };
    const subscriptions = [
      services.network.subscribe(refreshIf),
      services.lifecycle.subscribe(refreshIf),
      authorization.subscribe(({ isAuthorized }) => refreshIf(isAuthorized)),
    ];
    void refresh();
    return () => {
      cancelTimer?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  return { store, sync, start, refresh };
}
