import { isRequestError } from "@/lib/api/errors";
import { isRetryDue } from "@/lib/clock/elapsed";
import { logError } from "@/lib/log";
import type { ObserverContext, SendHandler } from "@/lib/observer/context";
import { definePerObserver } from "@/lib/observer/perObserver";
import { getRetryDelayMs } from "@/lib/outbox/backoff";
import type { OutboxItem } from "@/lib/outbox/types";
import { createSerialRunner } from "@/lib/serialRunner";

interface Entry {
  store(): void;
  send(): Promise<unknown>;
}

/** Enqueues an alarm's requests in the outbox. With storage full, it sends from memory. */
interface UrgentQueue {
  enqueue<Payload>(handler: SendHandler<Payload>, item: OutboxItem<Payload>): void;
  /** Moves the requests in memory to the outbox if it takes them, and sends them otherwise. */
  flush(): Promise<void>;
  isEmpty(): boolean;
}

function createUrgentQueue(context: ObserverContext): UrgentQueue {
  const { clock } = context.services;
  const entries = new Set<Entry>();
  let failedAt: number | null = null;
  let isFailureLogged = false;

  function moveToOutbox(): void {
    try {
      for (const entry of entries) {
        entry.store();
        entries.delete(entry);
        isFailureLogged = false;
      }
    } catch (error) {
      if (!isFailureLogged) logError("Storing an alarm request", error);
      isFailureLogged = true;
    }
  }

  async function flush(): Promise<void> {
    moveToOutbox();
    const isDue = isRetryDue(failedAt, clock.getTime(), getRetryDelayMs("urgent", 1));
    if (!isDue || !context.authorization.getState().isAuthorized) return;
    try {
      for (const entry of entries) {
        await entry.send();
        entries.delete(entry);
      }
    } catch (error) {
      failedAt = clock.getTime();
      if (!isRequestError(error)) throw error;
    }
  }

  return {
    enqueue(handler, item) {
      entries.add({
        store: () => context.outbox.enqueue(handler, item),
        send: () => handler.send(context, [item]),
      });
      moveToOutbox();
    },
    flush: createSerialRunner(flush),
    isEmpty: () => entries.size === 0,
  };
}

export const getUrgentQueue = definePerObserver(createUrgentQueue);
