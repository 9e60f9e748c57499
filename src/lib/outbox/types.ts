import type { outboxItems } from "@/lib/db/schema/core";
import type { DeviceClock } from "@/lib/device/clock";
import type { Database } from "@/lib/device/database";

export type OutboxRow = typeof outboxItems.$inferSelect;

/**
 * Lanes send in parallel, each one request at a time, so media never delays an alarm.
 * `urgent` retries every 5 seconds; the others back off.
 */
export type Lane = OutboxRow["lane"];

export interface OutboxItem<Payload = unknown> {
  id: string;
  payload: Payload;
  /** The item is not sent while the outbox holds an item with this id. */
  parentId?: string | null;
}

export type Batch<Item> = [Item, ...Item[]];

/** How one kind of write is delivered. `Context` is whatever the outbox was created with. */
export interface OutboxHandler<Context, Payload = unknown, Response = unknown> {
  /** Stored with each item, so it must not change between releases. */
  kind: string;
  lane: Lane;
  /** Within a lane, lower numbers go first. The default is 0. */
  priority?: number;
  /** How many items with the same parent share one request. The default is 1. */
  batchSize?: number;
  /** If true, a refusal is retried like a network failure, and the item never becomes failed. */
  isAlwaysRetried?: boolean;
  send(context: Context, items: Batch<OutboxItem<Payload>>): Promise<Response>;
  /** Runs in the transaction that deletes the items. */
  storeResponse?(context: Context, items: Batch<OutboxItem<Payload>>, response: Response): void;
  /** Runs after that transaction has committed: delete files and notify screens here. */
  onAcknowledged?(context: Context, items: Batch<OutboxItem<Payload>>, response: Response): void;
}

export interface OutboxStatus {
  id: string;
  kind: string;
  parentId: string | null;
  /** `abandoned` is a failed item for which the observer chose "Stop trying". */
  state: OutboxRow["state"] | "sending";
  attemptCount: number;
  /** The API's error code and detail for the last attempt, if it responded. */
  errorCode: string | null;
  errorDetail: string | null;
}

export interface OutboxOptions<Context> {
  database: Database;
  clock: DeviceClock;
  handlers: OutboxHandler<Context>[];
  getContext(): Context;
  /** Called when an item's status changes. */
  onChange(): void;
}

/** The items whose last outcome is in memory only, because storage refused it. */
export interface HeldIds {
  acknowledgedIds: string[];
  failedIds: string[];
}

export interface Outbox<Context> {
  /**
   * Stores an item and starts sending it once the current synchronous work ends, so it can be
   * called inside a transaction. An id that is already in the outbox is left as it is.
   */
  enqueue<Payload>(handler: OutboxHandler<Context, Payload>, item: OutboxItem<Payload>): void;
  /** Sends whatever is due. Resolves when nothing more is due in `lane`, or in any lane. */
  drain(lane?: Lane): Promise<void>;
  /** Like `drain`, without waiting out the backoff. */
  retryQueued(): Promise<void>;
  /** Queues a failed or abandoned item again. */
  retryFailed(id: string): void;
  /** Keeps a failed item on the phone without counting it as unsent. */
  abandon(id: string): void;
  /** Lists the unacknowledged items of one kind, or of all kinds, oldest first. */
  listStatuses(kind?: string): OutboxStatus[];
  listPayloads<Payload>(handler: OutboxHandler<Context, Payload>): Payload[];
  /** Starts no further request until `resume`. */
  pause(): void;
  resume(): void;
}
