import { ApiError, isRequestError, MissingFileError } from "@/lib/api/errors";
import { hasElapsed } from "@/lib/clock/elapsed";
import { logError } from "@/lib/log";

import { getRetryDelayMs, isPermanentFailure } from "./backoff";
import { clearBackoff, deleteItems, updateItems } from "./storage";
import type { Batch, HeldIds, OutboxHandler, OutboxOptions, OutboxRow } from "./types";

/** One request: the items that it carried, and the handler that sent them. */
export interface Attempt<Context> {
  handler: OutboxHandler<Context>;
  items: Batch<OutboxRow>;
}

/**
 * Stores how each attempt ended. What full storage refuses is held in memory, so that its items
 * neither repeat at once, nor block their lane or their children.
 */
export interface Outcomes<Context> {
  storeAcknowledgement(attempt: Attempt<Context>, response: unknown): void;
  storeFailure(attempt: Attempt<Context>, error: unknown, isBackoffSkipped: boolean): void;
  /** Stores the held acknowledgements if there is space, and forgets the failures that are due. */
  releaseHeld(): void;
  hasHeld(): boolean;
  listHeldIds(): HeldIds;
  /** Makes every queued item due. */
  clearBackoff(): void;
}

function listIds(attempts: Iterable<Attempt<unknown>>): string[] {
  return [...attempts].flatMap(({ items }) => items.map(({ id }) => id));
}

export function createOutcomes<Context>(options: OutboxOptions<Context>): Outcomes<Context> {
  const { database, clock, getContext, onChange } = options;
  const heldResponses = new Map<Attempt<Context>, unknown>();
  const heldFailureTimes = new Map<Attempt<Context>, number>();

  function storeAcknowledgement(attempt: Attempt<Context>, response: unknown): void {
    const { handler, items } = attempt;
    try {
      database.transaction(() => {
        deleteItems(database, listIds([attempt]));
        handler.storeResponse?.(getContext(), items, response);
      });
    } catch (error) {
      if (!heldResponses.has(attempt)) logError(`Acknowledging kind=${handler.kind}`, error);
      heldResponses.set(attempt, response);
      return;
    }
    heldResponses.delete(attempt);
    onChange();
    handler.onAcknowledged?.(getContext(), items, response);
  }

  function storeFailure(
    attempt: Attempt<Context>,
    error: unknown,
    isBackoffSkipped: boolean,
  ): void {
    const { handler, items } = attempt;
    const hasCode = error instanceof ApiError || error instanceof MissingFileError;
    if (!hasCode && !isRequestError(error)) logError(`Sending kind=${handler.kind}`, error);
    const now = clock.getTime();
    const attemptCount = items[0].attemptCount + 1;
    try {
      updateItems(database, listIds([attempt]), {
        state: isPermanentFailure(error) && !handler.isAlwaysRetried ? "failed" : "queued",
        attemptCount,
        lastAttemptAt: now,
        nextAttemptAt: isBackoffSkipped ? 0 : now + getRetryDelayMs(handler.lane, attemptCount),
        errorCode: hasCode ? error.code : null,
        errorDetail: hasCode ? error.message : null,
      });
    } catch (storageError) {
      logError(`Storing the failure of kind=${handler.kind}`, storageError);
      if (!isBackoffSkipped) heldFailureTimes.set(attempt, now);
    }
  }

  function releaseHeld(): void {
    for (const [attempt, response] of heldResponses) storeAcknowledgement(attempt, response);
    for (const [attempt, failedAt] of heldFailureTimes) {
      const delayMs = getRetryDelayMs(attempt.handler.lane, 1);
      if (hasElapsed(failedAt, clock.getTime(), delayMs)) heldFailureTimes.delete(attempt);
    }
  }

  return {
    storeAcknowledgement,
    storeFailure,
    releaseHeld,
    hasHeld: () => heldResponses.size + heldFailureTimes.size > 0,
    listHeldIds: () => ({
      acknowledgedIds: listIds(heldResponses.keys()),
      failedIds: listIds(heldFailureTimes.keys()),
    }),
    clearBackoff() {
      heldFailureTimes.clear();
      try {
        clearBackoff(database);
      } catch (error) {
        // The items that are already due must still be sent.
        logError("Clearing the backoff", error);
      }
    },
  };
}
