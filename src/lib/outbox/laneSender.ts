import { logError } from "@/lib/log";
import { createSerialRunner } from "@/lib/serialRunner";

import { getRetryDelayMs } from "./backoff";
import type { Attempt, Outcomes } from "./outcomes";
import { findDueItem, findNextAttemptTime, listSiblings } from "./storage";
import type { Lane, OutboxHandler, OutboxOptions, OutboxRow } from "./types";

interface LaneOptions<Context> extends OutboxOptions<Context> {
  outcomes: Outcomes<Context>;
  isPaused(): boolean;
}

export interface LaneSender {
  drain(): Promise<void>;
  /** Held in memory only, so an item is queued again after a restart. */
  isSending(id: string): boolean;
  /** Makes the request in flight repeat at once if it fails, as it began on the old connection. */
  skipNextBackoff(): void;
}

/** Sends one lane's items one request at a time, and sets a timer for the next retry. */
export function createLaneSender<Context>(
  lane: Lane,
  { database, clock, handlers, getContext, onChange, outcomes, isPaused }: LaneOptions<Context>,
): LaneSender {
  let sendingIds: string[] = [];
  let isBackoffSkipped = false;
  let cancelTimer: (() => void) | undefined;

  function getHandler(kind: string): OutboxHandler<Context> {
    const handler = handlers.find((candidate) => candidate.kind === kind);
    if (!handler) throw new Error(`No outbox handler is registered for kind=${kind}`);
    return handler;
  }

  async function sendBatch(firstItem: OutboxRow): Promise<void> {
    const handler = getHandler(firstItem.kind);
    const siblings = listSiblings(database, firstItem, (handler.batchSize ?? 1) - 1);
    const attempt: Attempt<Context> = { handler, items: [firstItem, ...siblings] };
    sendingIds = attempt.items.map((item) => item.id);
    isBackoffSkipped = false;
    onChange();
    try {
      outcomes.storeAcknowledgement(attempt, await handler.send(getContext(), attempt.items));
    } catch (error) {
      outcomes.storeFailure(attempt, error, isBackoffSkipped);
    } finally {
      sendingIds = [];
      onChange();
    }
  }

  function getNextDelayMs(now: number): number | null {
    if (outcomes.hasHeld()) return getRetryDelayMs(lane, 1);
    const nextAttemptAt = findNextAttemptTime(database, lane, now);
    return nextAttemptAt === null ? null : nextAttemptAt - now;
  }

  /** Returns the time until the next retry, or null if there is none to wait for. */
  async function sendDueItems(): Promise<number | null> {
    outcomes.releaseHeld();
    while (!isPaused()) {
      const now = clock.getTime();
      const item = findDueItem(database, lane, now, outcomes.listHeldIds());
      if (!item) return getNextDelayMs(now);
      await sendBatch(item);
    }
    return null;
  }

  const drain = createSerialRunner(async () => {
    cancelTimer?.();
    const delayMs = await sendDueItems().catch((error: unknown) => {
      logError(`Draining lane=${lane}`, error);
      return getRetryDelayMs(lane, 1);
    });
    if (delayMs !== null) cancelTimer = clock.setTimeout(() => void drain(), delayMs);
  });

  return {
    drain,
    isSending: (id) => sendingIds.includes(id),
    skipNextBackoff() {
      isBackoffSkipped = true;
    },
  };
}
