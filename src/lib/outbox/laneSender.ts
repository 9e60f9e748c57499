import { ApiError, isRequestError, MissingFileError } from "@/lib/api/errors";
import type { DeviceClock } from "@/lib/device/clock";
import type { Database } from "@/lib/device/database";
import { logError } from "@/lib/log";
import { createSerialRunner } from "@/lib/serialRunner";

import { getRetryDelayMs, isPermanentFailure } from "./backoff";
import {
  deleteItems,
  findDueItem,
  findNextAttemptTime,
  listSiblings,
  updateItems,
} from "./storage";
import type { Batch, Lane, OutboxHandler, OutboxRow } from "./types";

export interface OutboxOptions<Context> {
  database: Database;
  clock: DeviceClock;
  handlers: OutboxHandler<Context>[];
  getContext(): Context;
  /** Called when an item's status changes. */
  onChange(): void;
}

export interface LaneSender {
  drain(): Promise<void>;
  /** Held in memory only, so an item is queued again after a restart. */
  isSending(id: string): boolean;
  /** Makes the request in flight repeat at once if it fails, as it began on the old connection. */
  skipNextBackoff(): void;
}

interface Acknowledgement<Context> {
  handler: OutboxHandler<Context>;
  items: Batch<OutboxRow>;
  response: unknown;
}

/** Sends one lane's items in order, and sets a timer for the next retry. */
export function createLaneSender<Context>(
  lane: Lane,
  { database, clock, handlers, getContext, onChange }: OutboxOptions<Context>,
  isPaused: () => boolean,
): LaneSender {
  // With storage full these stay in memory, so that their items neither repeat nor block the lane.
  const unstored = new Set<Acknowledgement<Context>>();
  let sendingIds: string[] = [];
  let isBackoffSkipped = false;
  let cancelTimer: (() => void) | undefined;

  function getHandler(kind: string): OutboxHandler<Context> {
    const handler = handlers.find((candidate) => candidate.kind === kind);
    if (!handler) throw new Error(`No outbox handler is registered for kind=${kind}`);
    return handler;
  }

  function recordFailure(handler: OutboxHandler<Context>, first: OutboxRow, error: unknown): void {
    const hasCode = error instanceof ApiError || error instanceof MissingFileError;
    if (!hasCode && !isRequestError(error)) logError(`Sending kind=${handler.kind}`, error);
    const now = clock.getTime();
    const attemptCount = first.attemptCount + 1;
    updateItems(database, sendingIds, {
      state: isPermanentFailure(error) && !handler.isAlwaysRetried ? "failed" : "queued",
      attemptCount,
      lastAttemptAt: now,
      nextAttemptAt: isBackoffSkipped ? 0 : now + getRetryDelayMs(lane, attemptCount),
      errorCode: hasCode ? error.code : null,
      errorDetail: hasCode ? error.message : null,
    });
  }

  function storeAcknowledgement(acknowledgement: Acknowledgement<Context>): void {
    const { handler, items, response } = acknowledgement;
    const ids = items.map(({ id }) => id);
    try {
      database.transaction(() => {
        deleteItems(database, ids);
        handler.storeResponse?.(getContext(), items, response);
      });
    } catch (error) {
      if (!unstored.has(acknowledgement)) logError(`Acknowledging kind=${handler.kind}`, error);
      unstored.add(acknowledgement);
      return;
    }
    unstored.delete(acknowledgement);
    onChange();
    handler.onAcknowledged?.(getContext(), items, response);
  }

  async function sendBatch(first: OutboxRow): Promise<void> {
    const handler = getHandler(first.kind);
    const siblings = listSiblings(database, first, (handler.batchSize ?? 1) - 1);
    const items: Batch<OutboxRow> = [first, ...siblings];
    sendingIds = items.map((item) => item.id);
    isBackoffSkipped = false;
    onChange();
    try {
      const response = await handler.send(getContext(), items);
      storeAcknowledgement({ handler, items, response });
    } catch (error) {
      recordFailure(handler, first, error);
    } finally {
      sendingIds = [];
      onChange();
    }
  }

  /** Returns the time until the next retry, or null if there is none to wait for. */
  async function sendDueItems(): Promise<number | null> {
    for (const acknowledgement of unstored) storeAcknowledgement(acknowledgement);
    while (!isPaused()) {
      const now = clock.getTime();
      const acknowledgedIds = [...unstored].flatMap(({ items }) => items.map(({ id }) => id));
      const item = findDueItem(database, lane, now, acknowledgedIds);
      if (!item) {
        if (unstored.size > 0) return getRetryDelayMs(lane, 1);
        const nextAttemptAt = findNextAttemptTime(database, lane, now);
        return nextAttemptAt === null ? null : nextAttemptAt - now;
      }
      await sendBatch(item);
    }
    return null;
  }

  const drain = createSerialRunner(async () => {
    cancelTimer?.();
    const delayMs = await sendDueItems().catch((error: unknown) => {
      // Full storage can refuse even the record of a failed attempt.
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
