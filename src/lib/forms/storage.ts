import { and, eq, notExists } from "drizzle-orm";

import { forms, formVersions, reports } from "@/lib/db/schema/reports";
import type { Database } from "@/lib/device/database";

import type { FormDefinition } from "./types";

export type Form = typeof forms.$inferSelect;

/** Lists the forms in the order in which they open. */
export function listForms(database: Database): Form[] {
  return database.select().from(forms).orderBy(forms.opensAt, forms.closesAt, forms.title).all();
}

export function findForm(database: Database, formId: string): Form | undefined {
  return database.select().from(forms).where(eq(forms.id, formId)).get();
}

export function getDefinition(database: Database, formId: string, version: number): FormDefinition {
  const row = database
    .select()
    .from(formVersions)
    .where(and(eq(formVersions.formId, formId), eq(formVersions.version, version)))
    .get();
  if (!row) throw new Error(`No definition is stored for formId=${formId} version=${version}`);
  return row.definition;
}

export function insertVersion(database: Database, row: typeof formVersions.$inferInsert): void {
  database.insert(formVersions).values(row).onConflictDoNothing().run();
}

/** Stores `newForms`, and marks every other form as withdrawn. */
export function replaceForms(database: Database, newForms: Form[]): void {
  database.update(forms).set({ isWithdrawn: true }).run();
  for (const form of newForms) {
    database.insert(forms).values(form).onConflictDoUpdate({ target: forms.id, set: form }).run();
  }
}

/** Deletes the forms for which the phone holds no report, with their versions. */
export function deleteUnusedForms(database: Database): void {
  for (const [table, formId] of [
    [forms, forms.id],
    [formVersions, formVersions.formId],
  ] as const) {
    const formReports = database.select().from(reports).where(eq(reports.formId, formId));
    database.delete(table).where(notExists(formReports)).run();
  }
}
