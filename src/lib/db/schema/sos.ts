import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Schemas } from "@/lib/api/types";

export const alarms = sqliteTable("alarms", {
  sequence: integer("sequence").primaryKey({ autoIncrement: true }),
  id: text("id").notNull().unique(),
  state: text("state", {
    enum: ["arming", "active", "offline_sms", "resolved", "cancelled"],
  }).notNull(),
  startedAt: integer("started_at").notNull(),
  activatedAt: integer("activated_at"),
  acknowledgedAt: integer("acknowledged_at"),
  smsOpenedAt: integer("sms_opened_at"),
  endedAt: integer("ended_at"),
  /** Null for an alarm that ended because the account was disabled. */
  resolvedBy: text("resolved_by", { enum: ["observer", "team"] }),
  isResolutionSeen: integer("is_resolution_seen", { mode: "boolean" }).notNull(),
  /** The state of the points' throttle. */
  lastSlotAt: integer("last_slot_at"),
  lastSentPoint: text("last_sent_point", { mode: "json" }).$type<Schemas["Point"]>(),
  lastSentAt: integer("last_sent_at"),
  sentClipCount: integer("sent_clip_count").notNull(),
});

/** Continuous audio files. A row is deleted when all of its file is queued as chunks. */
export const audioRecordings = sqliteTable("audio_recordings", {
  id: text("id").primaryKey(),
  alarmId: text("alarm_id").notNull(),
  path: text("path").notNull(),
  /** Where and when the next chunk starts. */
  chunkOffset: integer("chunk_offset").notNull(),
  chunkStartedAt: real("chunk_started_at").notNull(),
});
