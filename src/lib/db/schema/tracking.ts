import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Schemas } from "@/lib/api/types";

/** The server's tracking state, the throttle's state and the answered requests, in a single row. */
export const trackingStates = sqliteTable("tracking_states", {
  id: integer("id").primaryKey(),
  session: text("session", { mode: "json" }).$type<Schemas["TrackingState"]>().notNull(),
  lastSlotAt: integer("last_slot_at"),
  answeredRequestIds: text("answered_request_ids", { mode: "json" }).$type<string[]>().notNull(),
});
