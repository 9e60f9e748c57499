import {
  type DueState,
  type EntryState,
  getEntryState,
  isActionable,
  type ReportEntry,
} from "./entries";

interface DueEntry {
  entry: ReportEntry;
  state: DueState;
}

export interface Overview {
  /** The timed report to do next: the one that closes first, or else the one that opens first. */
  next: DueEntry | null;
  /** How many more can be filled in or sent right now. */
  otherDueCount: number;
  /** These three count timed forms. A form is sent once the server holds its answers. */
  formCount: number;
  sentCount: number;
  missedCount: number;
  /** These two count reports, incidents included. */
  waitingCount: number;
  failedCount: number;
  /** Nothing is due, missed or undelivered, photos included. */
  isAllDelivered: boolean;
}

function countForms(entries: ReportEntry[]): number {
  return new Set(entries.map(({ form }) => form.id)).size;
}

function listActionable(entries: ReportEntry[], now: number): DueEntry[] {
  return entries
    .flatMap((entry) => {
      const state = getEntryState(entry, now);
      return isActionable(state) ? [{ entry, state }] : [];
    })
    .sort((left, right) => left.entry.form.closesAt - right.entry.form.closesAt);
}

function isReceived(entry: ReportEntry): boolean {
  return entry.kind === "submitted" && entry.report.serverAck !== null;
}

/** True for the draft of a timed form that another phone has sent. It is neither due nor missed. */
function isSuperseded({ kind, form }: ReportEntry, entries: ReportEntry[]): boolean {
  if (kind !== "draft" || form.isRepeatable) return false;
  return entries.some((other) => other.form.id === form.id && isReceived(other));
}

/** Summarises `allEntries`, which are in the order in which their forms open. */
export function getOverview(allEntries: ReportEntry[], now: number): Overview {
  const entries = allEntries.filter((entry) => !isSuperseded(entry, allEntries));
  const filterByState = (candidates: ReportEntry[], ...states: EntryState[]): ReportEntry[] =>
    candidates.filter((entry) => states.includes(getEntryState(entry, now)));
  const timed = entries.filter(({ form }) => !form.isRepeatable);
  const sent = timed.filter(isReceived);
  const [firstDue, ...otherDue] = listActionable(timed, now);
  const [upcoming] = filterByState(timed, "upcoming");
  return {
    next: firstDue ?? (upcoming ? { entry: upcoming, state: "upcoming" } : null),
    otherDueCount: otherDue.length,
    formCount: countForms(timed),
    sentCount: countForms(sent),
    missedCount: filterByState(timed, "missed").length,
    waitingCount: filterByState(entries, "queued", "sending", "photosPending").length,
    failedCount: filterByState(entries, "failed").length,
    isAllDelivered: filterByState(entries, "sent", "sentLate").length === entries.length,
  };
}
