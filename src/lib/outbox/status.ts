import type { OutboxStatus } from "./types";

/** True while the outbox will deliver the item without the observer's help. */
export function isWaiting({ state }: OutboxStatus): boolean {
  return state === "queued" || state === "sending";
}

/** True for an item that failed for good, whether or not the observer chose "Stop trying". */
export function isRefused(status: OutboxStatus): boolean {
  return !isWaiting(status);
}
