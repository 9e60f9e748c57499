import { router } from "expo-router";

import type { ReportEntry } from "@/lib/reports/entries";

export function openReports(): void {
  router.navigate("/reports");
}

export function openForm(formId: string): void {
  router.navigate(`/report/${formId}`);
}

export function openEntry(entry: ReportEntry): void {
  if (entry.kind === "submitted") router.navigate(`/submitted/${entry.report.id}`);
  else openForm(entry.form.id);
}

/** Closes every screen above the tabs, and shows the Reports tab. */
export function returnToReports(): void {
  router.dismissTo("/reports");
}
