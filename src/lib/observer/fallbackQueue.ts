import { isRequestError } from "@/lib/api/errors";
import { isRetryDue } from "@/lib/clock/elapsed";
import { logError } from "@/lib/log";
import { getRetryDelayMs, isPermanentFailure } from "@/lib/outbox/backoff";
import type { OutboxItem } from "@/lib/outbox/types";
import { createSerialRunner } from "@/lib/serialRunner";

import type { ObserverContext, SendHandler } from "./context";
import { definePerObserver } from "./perObserver";

interface Entry {
  handler: SendHandler<unknown>;
  item: OutboxItem;
}

/** Enqueues requests in the outbox. With storage full, it sends them from memory, in order. */
interface FallbackQueue {
  enqueue<Payload>(handler: SendHandler<Payload>, item: OutboxItem<Payload>): void;
  /** Moves the requests in memory to the outbox if it takes them, and sends them otherwise. */
  flush(): Promise<void>;
  isEmpty(): boolean;
}

function createFallbackQueue(context: ObserverContext): FallbackQueue {
  const { clock } = context.services;
  const entries = new Set<Entry>();
  let failedAt: number | null = null;
  let isFailureLogged = false;

  function moveToOutbox(): void {
    for (const entry of entries) {
      try {
        context.outbox.enqueue(entry.handler, entry.item);
      } catch (error) {
        if (!isFailureLogged) logError(`Queueing kind=${entry.handler.kind}`, error);
        isFailureLogged = true;
        return;
      }
      entries.delete(entry);
      isFailureLogged = false;
    }
  }

  /** Resolves once the entry needs no further attempt. */
  async function sendEntry({ handler, item }: Entry): Promise<void> {
    try {
      await handler.send(context, [item]);
    } catch (error) {
      if (handler.isAlwaysRetried || !isPermanentFailure(error)) throw error;
      logError(`Sending kind=${handler.kind} from memory`, error);
    }
  }

  async function flush(): Promise<void> {
    moveToOutbox();
    const isDue = isRetryDue(failedAt, clock.getTime(), getRetryDelayMs("urgent", 1));
    if (!isDue || !context.authorization.getState().isAuthorized) return;
    try {
      for (const entry of entries) {
        await sendEntry(entry);
        entries.delete(entry);
      }
    } catch (error) {
      failedAt = clock.getTime();
      if (!isRequestError(error)) throw error;
    }
  }

  return {
    enqueue(handler, item) {
      entries.add({ handler, item });
      moveToOutbox();
    },
    flush: createSerialRunner(flush),
    isEmpty: () => entries.size === 0,
  };
}

export const getAlarmQueue = definePerObserver(createFallbackQueue);

/** Separate, so that a backlog of tracking points never delays an alarm. */
export const getTrackingQueue = definePerObserver(createFallbackQueue);
