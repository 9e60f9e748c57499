import { listPhotoIds } from "@/lib/forms/answers";
import { findForm, type Form, getDefinition, listForms } from "@/lib/forms/storage";
import { evaluateAnswers, type Progress } from "@/lib/forms/validation";
import { getWindowPhase } from "@/lib/forms/windows";
import type { ObserverContext } from "@/lib/observer/context";
import type { OutboxStatus } from "@/lib/outbox/types";

import { type Delivery, type DeliveryState, getDelivery, listPendingItems } from "./delivery";
import { findReport, listReports, type Report } from "./storage";

interface UnstartedEntry {
  kind: "unstarted";
  form: Form;
}

interface DraftEntry {
  kind: "draft";
  form: Form;
  report: Report;
  progress: Progress;
}

export interface SubmittedEntry {
  kind: "submitted";
  form: Form;
  report: Report;
  submittedAt: number;
  delivery: Delivery;
}

/** A row of the Reports list: a report, or a form that has none. */
export type ReportEntry = UnstartedEntry | DraftEntry | SubmittedEntry;

/** The observer has yet to act. `grace` is a valid draft in its grace period. */
export type DueState = "upcoming" | "open" | "draft" | "grace";

export type EntryState = DueState | "missed" | DeliveryState;

function buildEntry(
  { database }: ObserverContext,
  form: Form,
  report: Report,
  pendingItems: OutboxStatus[],
): DraftEntry | SubmittedEntry {
  const definition = getDefinition(database, form.id, report.formVersion);
  const { answers, submittedAt } = report;
  if (submittedAt === null) {
    return { kind: "draft", form, report, progress: evaluateAnswers(definition, answers).progress };
  }
  const delivery = getDelivery(report, listPhotoIds(definition, answers), pendingItems);
  return { kind: "submitted", form, report, submittedAt, delivery };
}

/** Lists the entries by opening time. A repeatable form is an entry only through its reports. */
export function listEntries(context: ObserverContext): ReportEntry[] {
  const reports = listReports(context.database);
  const pendingItems = listPendingItems(context);
  return listForms(context.database).flatMap((form): ReportEntry[] => {
    const formReports = reports.filter(({ formId }) => formId === form.id);
    if (formReports.length > 0) {
      return formReports.map((report) => buildEntry(context, form, report, pendingItems));
    }
    return form.isRepeatable || form.isWithdrawn ? [] : [{ kind: "unstarted", form }];
  });
}

export function findSubmittedEntry(
  context: ObserverContext,
  reportId: string,
): SubmittedEntry | null {
  const report = findReport(context.database, reportId);
  const form = report && findForm(context.database, report.formId);
  const entry = form && buildEntry(context, form, report, listPendingItems(context));
  return entry?.kind === "submitted" ? entry : null;
}

export function getEntryState(entry: ReportEntry, now: number): EntryState {
  if (entry.kind === "submitted") return entry.delivery.state;
  const phase = getWindowPhase(entry.form, now);
  if (phase === "upcoming") return "upcoming";
  if (phase === "open") return entry.kind === "draft" ? "draft" : "open";
  // The grace period allows no editing, so it is of no use to a draft with an error.
  const isSendable = phase === "grace" && entry.kind === "draft" && entry.progress.isValid;
  return isSendable ? "grace" : "missed";
}

/** True if the observer can fill in or send the report at this moment. */
export function isActionable(state: EntryState): state is "open" | "draft" | "grace" {
  return state === "open" || state === "draft" || state === "grace";
}

/** Counts the drafts that can still be sent. */
export function countSendableDrafts(context: ObserverContext): number {
  const now = context.serverClock.getTime();
  return listEntries(context).filter(
    (entry) => entry.kind === "draft" && getEntryState(entry, now) !== "missed",
  ).length;
}
