import { and, eq, isNotNull, notExists } from "drizzle-orm";

import { reportPhotos, reports } from "@/lib/db/schema/reports";
import type { Database } from "@/lib/device/database";

export type Report = typeof reports.$inferSelect;
export type NewReport = typeof reports.$inferInsert;

/** Lists the reports of one form, or of all forms, oldest first. */
export function listReports(database: Database, formId?: string): Report[] {
  return database
    .select()
    .from(reports)
    .where(formId === undefined ? undefined : eq(reports.formId, formId))
    .orderBy(reports.startedAt)
    .all();
}

export function findReport(database: Database, reportId: string): Report | undefined {
  return database.select().from(reports).where(eq(reports.id, reportId)).get();
}

/** A form has at most one draft. */
export function findDraft(database: Database, formId: string): Report | undefined {
  return listReports(database, formId).find((report) => report.submittedAt === null);
}

export function insertReport(database: Database, report: NewReport): void {
  database.insert(reports).values(report).onConflictDoNothing().run();
}

export function updateReport(database: Database, reportId: string, values: Partial<Report>): void {
  database.update(reports).set(values).where(eq(reports.id, reportId)).run();
}

export function deleteReport(database: Database, reportId: string): void {
  database.delete(reports).where(eq(reports.id, reportId)).run();
}

export function markPhotosUploaded(database: Database, reportId: string, photoIds: string[]): void {
  const knownIds = findReport(database, reportId)?.uploadedPhotoIds ?? [];
  updateReport(database, reportId, { uploadedPhotoIds: [...new Set([...knownIds, ...photoIds])] });
}

/** Deletes the reports that the server holds together with every photo that the phone had. */
export function deleteDeliveredReports(database: Database): void {
  const photos = database.select().from(reportPhotos).where(eq(reportPhotos.reportId, reports.id));
  database
    .delete(reports)
    .where(and(isNotNull(reports.serverAck), notExists(photos)))
    .run();
}
