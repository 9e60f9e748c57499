import { getAssignment } from "@/lib/assignment/assignment";
import { listPhotoIds } from "@/lib/forms/answers";
import type { Answers, FormDefinition } from "@/lib/forms/types";
import type { ObserverContext } from "@/lib/observer/context";

import { photoHandler, reportHandler } from "./handlers";
import {
  deleteOtherPhotoRows,
  deletePhotoFiles,
  insertPhoto,
  listPhotos,
  type Photo,
} from "./photos";
import { deleteReport, findDraft, insertReport, type NewReport, updateReport } from "./storage";

/** The form version that a draft answers. */
interface DraftTarget {
  formId: string;
  formVersion: number;
  definition: FormDefinition;
}

export interface DraftChange {
  answers: Answers;
  /** Stored only if this change starts the draft. */
  startedAt: number;
  /** The photos that have a file and no row yet. */
  newPhotos: Omit<Photo, "reportId">[];
}

function startDraft(context: ObserverContext, target: DraftTarget, startedAt: number): NewReport {
  const { formId, formVersion } = target;
  const stationId = getAssignment(context)?.station.id;
  if (!stationId) throw new Error(`No station is stored for a draft of formId=${formId}`);
  const id = context.services.createId();
  const draft = { id, formId, formVersion, stationId, answers: {}, startedAt };
  insertReport(context.database, draft);
  return draft;
}

/**
 * Stores `change`, and calls `writeInTransaction`, in one transaction. Photos that the answers no
 * longer name are deleted. Throws, and leaves the previous draft intact, if storage refuses.
 */
function writeDraft(
  context: ObserverContext,
  target: DraftTarget,
  { answers, startedAt, newPhotos }: DraftChange,
  writeInTransaction?: (draft: NewReport) => void,
): string {
  const { database } = context;
  const { reportId, removedPhotoIds } = database.transaction(() => {
    const draft = findDraft(database, target.formId) ?? startDraft(context, target, startedAt);
    updateReport(database, draft.id, { answers });
    for (const photo of newPhotos) insertPhoto(database, { ...photo, reportId: draft.id });
    const photoIds = listPhotoIds(target.definition, answers);
    const removedPhotoIds = deleteOtherPhotoRows(database, draft.id, photoIds);
    writeInTransaction?.(draft);
    return { reportId: draft.id, removedPhotoIds };
  });
  deletePhotoFiles(context, removedPhotoIds);
  return reportId;
}

export function saveDraft(
  context: ObserverContext,
  target: DraftTarget,
  change: DraftChange,
): void {
  writeDraft(context, target, change);
}

/** Turns the draft into a queued report with the validated `change.answers`. Returns the report's id. */
export function queueReport(
  context: ObserverContext,
  target: DraftTarget,
  change: DraftChange,
  submittedAt: number,
): string {
  const { database, outbox } = context;
  return writeDraft(
    context,
    target,
    change,
    ({ id, formId, formVersion, stationId, startedAt }) => {
      updateReport(database, id, { submittedAt });
      const times = {
        startedAt: new Date(startedAt).toISOString(),
        submittedAt: new Date(submittedAt).toISOString(),
      };
      const payload = { id, formId, formVersion, stationId, values: change.answers, ...times };
      outbox.enqueue(reportHandler, { id, payload });
      for (const photo of listPhotos(database, id)) {
        outbox.enqueue(photoHandler, { id: photo.id, payload: photo, parentId: id });
      }
      context.changes.notify("reports");
    },
  );
}

export function deleteDraft(context: ObserverContext, formId: string): void {
  const { database } = context;
  const draft = findDraft(database, formId);
  if (!draft) return;
  const photoIds = database.transaction(() => {
    deleteReport(database, draft.id);
    return deleteOtherPhotoRows(database, draft.id, []);
  });
  deletePhotoFiles(context, photoIds);
  context.changes.notify("reports");
}
