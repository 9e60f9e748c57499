import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Schemas } from "@/lib/api/types";

/** What the team last asked of this phone, and how far the phone has got, in a single row. */
export const trackingStates = sqliteTable("tracking_states", {
  id: integer("id").primaryKey(),
  session: text("session", { mode: "json" }).$type<Schemas["TrackingState"]>().notNull(),
  lastSlotAt: integer("last_slot_at"),
  answeredRequestIds: text("answered_request_ids", { mode: "json" }).$type<string[]>().notNull(),
});
