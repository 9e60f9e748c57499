import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Answers, FormDefinition } from "@/lib/forms/types";

export const forms = sqliteTable("forms", {
  id: text("id").primaryKey(),
  /** The version that a new draft starts with. */
  version: integer("version").notNull(),
  title: text("title").notNull(),
  opensAt: integer("opens_at").notNull(),
  closesAt: integer("closes_at").notNull(),
  isRepeatable: integer("is_repeatable", { mode: "boolean" }).notNull(),
  /** The server no longer offers the form. It is listed only for the reports that it has. */
  isWithdrawn: integer("is_withdrawn", { mode: "boolean" }).notNull(),
});

/** Every version that was ever downloaded, since a report keeps the one that it started with. */
export const formVersions = sqliteTable(
  "form_versions",
  {
    formId: text("form_id").notNull(),
    version: integer("version").notNull(),
    definition: text("definition", { mode: "json" }).$type<FormDefinition>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.formId, table.version] })],
);

/** A draft until `submittedAt` is set, then in the outbox until `serverAck` is set. */
export const reports = sqliteTable("reports", {
  id: text("id").primaryKey(),
  formId: text("form_id").notNull(),
  formVersion: integer("form_version").notNull(),
  stationId: text("station_id").notNull(),
  /** What was typed while it is a draft, and the parsed values from then on. */
  answers: text("answers", { mode: "json" }).$type<Answers>().notNull(),
  startedAt: integer("started_at").notNull(),
  submittedAt: integer("submitted_at"),
  serverAck: text("server_ack"),
  receivedAt: integer("received_at"),
  isLate: integer("is_late", { mode: "boolean" }).notNull().default(false),
  uploadedPhotoIds: text("uploaded_photo_ids", { mode: "json" })
    .$type<string[]>()
    .notNull()
    .default([]),
});

/** The photos whose files are on the phone. An acknowledgement deletes the row, then the file. */
export const reportPhotos = sqliteTable("report_photos", {
  id: text("id").primaryKey(),
  reportId: text("report_id").notNull(),
  fieldId: text("field_id").notNull(),
  takenAt: integer("taken_at").notNull(),
});
