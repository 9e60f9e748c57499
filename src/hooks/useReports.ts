import { findForm, type Form, getDefinition, listForms } from "@/lib/forms/storage";
import type { FormDefinition } from "@/lib/forms/types";
import {
  findSubmittedEntry,
  listEntries,
  type ReportEntry,
  type SubmittedEntry,
} from "@/lib/reports/entries";
import { listPhotos } from "@/lib/reports/photos";
import { findDraft, listReports, type Report } from "@/lib/reports/storage";

import { useLocalQuery } from "./useLocalQuery";

export function useReportEntries(): ReportEntry[] {
  return useLocalQuery({ key: ["reports"], topics: ["reports", "outbox"], read: listEntries });
}

export function useSubmittedEntry(reportId: string): SubmittedEntry | null {
  return useLocalQuery({
    key: ["submitted-report", reportId],
    topics: ["reports", "outbox"],
    read: (observer) => findSubmittedEntry(observer, reportId),
  });
}

export function useReportDefinition({ formId, formVersion }: Report): FormDefinition {
  return useLocalQuery({
    key: ["form-definition", formId, formVersion],
    topics: [],
    read: ({ database }) => getDefinition(database, formId, formVersion),
  });
}

/** Returns the ids of the photos whose files are on the phone. */
export function useStoredPhotoIds(): string[] {
  return useLocalQuery({
    key: ["stored-photos"],
    topics: ["reports"],
    read: ({ database }) => listPhotos(database).map(({ id }) => id),
  });
}

export function useIncidentForms(): { form: Form; hasDraft: boolean }[] {
  return useLocalQuery({
    key: ["incident-forms"],
    topics: ["reports"],
    read: ({ database }) =>
      listForms(database)
        .map((form) => ({ form, hasDraft: findDraft(database, form.id) !== undefined }))
        .filter(({ form }) => form.isRepeatable && !form.isWithdrawn),
  });
}

interface FormTarget {
  form: Form;
  /** The draft's version, or else the current one. */
  formVersion: number;
  /** The report that leaves nothing to fill in, for a form that is filed once. */
  submittedId: string | null;
}

/** Says what opening a form leads to. It holds no answers, so typing does not change it. */
export function useFormTarget(formId: string): FormTarget | null {
  return useLocalQuery({
    key: ["form-target", formId],
    topics: ["reports"],
    read({ database }) {
      const form = findForm(database, formId);
      if (!form) return null;
      const draft = findDraft(database, formId);
      if (draft) return { form, formVersion: draft.formVersion, submittedId: null };
      const report = form.isRepeatable ? undefined : listReports(database, formId).at(-1);
      if (form.isWithdrawn && !report) return null;
      return { form, formVersion: form.version, submittedId: report?.id ?? null };
    },
  });
}
