import { and, eq, gt, inArray, isNull, lte, min, notExists, notInArray, or } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";

import { outboxItems } from "@/lib/db/schema/core";
import type { Database } from "@/lib/device/database";

import type { HeldIds, Lane, OutboxRow } from "./types";

const isQueued = eq(outboxItems.state, "queued");
const parents = alias(outboxItems, "parents");

export function insertItem(database: Database, item: typeof outboxItems.$inferInsert): void {
  database.insert(outboxItems).values(item).onConflictDoNothing().run();
}

export function listItems(database: Database, kind?: string): OutboxRow[] {
  return database
    .select()
    .from(outboxItems)
    .where(kind === undefined ? undefined : eq(outboxItems.kind, kind))
    .orderBy(outboxItems.sequence)
    .all();
}

/**
 * Returns the next queued item of `lane` that is due and whose parent is acknowledged. Within a
 * priority, a first attempt precedes the retries: two requests that keep timing out are each due
 * again when the other ends, and would otherwise hold back every later item.
 */
export function findDueItem(
  database: Database,
  lane: Lane,
  now: number,
  { acknowledgedIds, failedIds }: HeldIds,
): OutboxRow | undefined {
  // A last attempt in the future means that the phone's clock moved back.
  const isDue = or(lte(outboxItems.nextAttemptAt, now), gt(outboxItems.lastAttemptAt, now));
  const isIncluded = notInArray(outboxItems.id, [...acknowledgedIds, ...failedIds]);
  const parent = database
    .select()
    .from(parents)
    .where(and(eq(parents.id, outboxItems.parentId), notInArray(parents.id, acknowledgedIds)));
  return database
    .select()
    .from(outboxItems)
    .where(and(eq(outboxItems.lane, lane), isQueued, isDue, isIncluded, notExists(parent)))
    .orderBy(outboxItems.priority, gt(outboxItems.attemptCount, 0), outboxItems.sequence)
    .limit(1)
    .get();
}

/** Lists the later queued items that can share a request with `firstItem`. */
export function listSiblings(database: Database, firstItem: OutboxRow, limit: number): OutboxRow[] {
  const hasSameParent =
    firstItem.parentId === null
      ? isNull(outboxItems.parentId)
      : eq(outboxItems.parentId, firstItem.parentId);
  const isLater = gt(outboxItems.sequence, firstItem.sequence);
  return database
    .select()
    .from(outboxItems)
    .where(and(eq(outboxItems.kind, firstItem.kind), hasSameParent, isQueued, isLater))
    .orderBy(outboxItems.sequence)
    .limit(limit)
    .all();
}

export function findNextAttemptTime(database: Database, lane: Lane, now: number): number | null {
  const row = database
    .select({ time: min(outboxItems.nextAttemptAt) })
    .from(outboxItems)
    .where(and(eq(outboxItems.lane, lane), isQueued, gt(outboxItems.nextAttemptAt, now)))
    .get();
  return row?.time ?? null;
}

export function updateItems(database: Database, ids: string[], values: Partial<OutboxRow>): void {
  database.update(outboxItems).set(values).where(inArray(outboxItems.id, ids)).run();
}

export function clearBackoff(database: Database): void {
  const isWaiting = gt(outboxItems.nextAttemptAt, 0);
  database.update(outboxItems).set({ nextAttemptAt: 0 }).where(and(isQueued, isWaiting)).run();
}

export function deleteItems(database: Database, ids: string[]): void {
  database.delete(outboxItems).where(inArray(outboxItems.id, ids)).run();
}
