import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Schemas } from "@/lib/api/types";

/** Writes that the server has not acknowledged. An acknowledgement deletes the row. */
export const outboxItems = sqliteTable(
  "outbox_items",
  {
    sequence: integer("sequence").primaryKey({ autoIncrement: true }),
    id: text("id").notNull().unique(),
    kind: text("kind").notNull(),
    parentId: text("parent_id"),
    payload: text("payload", { mode: "json" }).notNull(),
    lane: text("lane", { enum: ["urgent", "data", "media"] }).notNull(),
    priority: integer("priority").notNull(),
    state: text("state", { enum: ["queued", "failed", "abandoned"] }).notNull(),
    attemptCount: integer("attempt_count").notNull().default(0),
    lastAttemptAt: integer("last_attempt_at").notNull().default(0),
    nextAttemptAt: integer("next_attempt_at").notNull().default(0),
    errorCode: text("error_code"),
    errorDetail: text("error_detail"),
  },
  (table) => [
    index("outbox_items_send_order").on(table.lane, table.state, table.priority, table.sequence),
    index("outbox_items_batch").on(table.kind, table.parentId, table.state, table.sequence),
  ],
);

/** One row for each resource that has been downloaded at least once. */
export const pulls = sqliteTable("pulls", {
  resource: text("resource").primaryKey(),
  etag: text("etag"),
});

/** The last response of GET /me, in a single row. */
export const assignments = sqliteTable("assignments", {
  id: integer("id").primaryKey(),
  content: text("content", { mode: "json" }).$type<Schemas["Assignment"]>().notNull(),
});

/** Server time minus phone time, in a single row. */
export const clockOffsets = sqliteTable("clock_offsets", {
  id: integer("id").primaryKey(),
  offsetMs: integer("offset_ms").notNull(),
});
