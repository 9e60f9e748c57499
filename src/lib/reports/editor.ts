import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { getAnswer, toList } from "@/lib/forms/answers";
import { findForm, getDefinition } from "@/lib/forms/storage";
import type { SumMismatch } from "@/lib/forms/sumChecks";
import type { Answer, Answers, FormDefinition } from "@/lib/forms/types";
import { type Evaluation, evaluateAnswers } from "@/lib/forms/validation";
import { getWindowPhase, type WindowPhase } from "@/lib/forms/windows";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";

import { deleteDraft, type DraftChange, queueReport, saveDraft } from "./drafts";
import { type CapturedPhoto, deletePhotoFiles, storePhotoFile } from "./photos";
import { findDraft, type Report } from "./storage";

export interface EditorState {
  /** What the observer typed, which is ahead of the stored draft while `saveStatus` is `failed`. */
  answers: Answers;
  evaluation: Evaluation;
  saveStatus: "unstarted" | "saved" | "failed";
  /** A missing answer counts as an error only after the first Send. */
  hasTriedToSend: boolean;
  /** The report's id, once it is queued. Nothing can be changed from then on. */
  submittedId: string | null;
}

type StoredState = Pick<EditorState, "answers" | "evaluation" | "saveStatus">;

type SubmitResult =
  | { status: "invalid"; firstFieldId: string }
  | { status: "sumMismatch"; mismatches: SumMismatch[] }
  | { status: "queued" | "closed" | "notSaved" };

export type AddPhotoResult = "added" | "closed" | "notSaved";

/** Edits one form's draft, and saves every change. Screens subscribe to `store` field by field. */
export interface ReportEditor {
  definition: FormDefinition;
  store: StoreApi<EditorState>;
  /** `undefined` clears the answer. Does nothing unless the form is open. */
  setAnswer(fieldId: string, answer: Answer | undefined): void;
  addPhoto(fieldId: string, photo: CapturedPhoto): Promise<AddPhotoResult>;
  retrySave(): void;
  /** Reads the stored draft again, which another editor of the same form may have changed. */
  reloadDraft(): void;
  /** A sum that does not add up stops the first Send only: `isSumAccepted` sends it as it is. */
  submit(options?: { isSumAccepted: boolean }): SubmitResult;
  discard(): void;
}

/** `formVersion` is the draft's version if there is a draft, and otherwise the current one. */
export function createReportEditor(
  context: ObserverContext,
  formId: string,
  formVersion: number,
): ReportEditor {
  const { database, serverClock } = context;
  const definition = getDefinition(database, formId, formVersion);
  const target = { formId, formVersion, definition };
  const draft = findDraft(database, formId);
  const store = createStore<EditorState>(() => ({
    ...buildStoredState(draft),
    hasTriedToSend: false,
    submittedId: null,
  }));
  // Kept in memory, so that a draft whose first save failed still started before closing.
  let startedAt = draft?.startedAt;
  let unsavedPhotos: DraftChange["newPhotos"] = [];

  function buildAnswerState(answers: Answers): Pick<EditorState, "answers" | "evaluation"> {
    return { answers, evaluation: evaluateAnswers(definition, answers) };
  }

  function buildStoredState(storedDraft: Report | undefined): StoredState {
    const saveStatus = storedDraft ? "saved" : "unstarted";
    return { ...buildAnswerState(storedDraft?.answers ?? {}), saveStatus };
  }

  function getPhase(time: number): WindowPhase {
    const form = findForm(database, formId);
    return form && !store.getState().submittedId ? getWindowPhase(form, time) : "closed";
  }

  function buildChange(answers: Answers, time: number): DraftChange {
    startedAt ??= time;
    return { answers, startedAt, newPhotos: unsavedPhotos };
  }

  /** Shows `answers` whether or not storage accepts them, so that nothing typed disappears. */
  function saveAnswers(answers: Answers, time: number): void {
    const previous = store.getState();
    const next = buildAnswerState(answers);
    try {
      saveDraft(context, target, buildChange(answers, time));
    } catch (error) {
      logError(`Saving the draft of formId=${formId}`, error);
      store.setState({ ...next, saveStatus: "failed" });
      return;
    }
    unsavedPhotos = [];
    store.setState({ ...next, saveStatus: "saved" });
    // Other screens show only a draft's progress, so most keystrokes need not refresh them.
    const isProgressSame = shallow(previous.evaluation.progress, next.evaluation.progress);
    if (previous.saveStatus !== "saved" || !isProgressSame) context.changes.notify("reports");
  }

  function setAnswer(fieldId: string, answer: Answer | undefined): void {
    const now = serverClock.getTime();
    if (getPhase(now) !== "open") return;
    const answers = { ...store.getState().answers };
    if (answer === undefined) delete answers[fieldId];
    else answers[fieldId] = answer;
    saveAnswers(answers, now);
  }

  async function addPhoto(fieldId: string, photo: CapturedPhoto): Promise<AddPhotoResult> {
    const { takenAt } = photo;
    const id = await storePhotoFile(context, photo).catch((error: unknown) => {
      logError(`Storing a photo for fieldId=${fieldId}`, error);
    });
    if (!id) return "notSaved";
    // Judged by the shutter, so that a photo under review at closing time is kept.
    if (getPhase(takenAt) !== "open") {
      deletePhotoFiles(context, [id]);
      return "closed";
    }
    const { answers } = store.getState();
    unsavedPhotos.push({ id, fieldId, takenAt });
    saveAnswers({ ...answers, [fieldId]: [...toList(getAnswer(answers, fieldId)), id] }, takenAt);
    return "added";
  }

  function retrySave(): void {
    const { answers, submittedId } = store.getState();
    if (!submittedId) saveAnswers(answers, serverClock.getTime());
  }

  function reloadDraft(): void {
    const { saveStatus, submittedId } = store.getState();
    if (saveStatus === "failed" || submittedId) return;
    const storedDraft = findDraft(database, formId);
    startedAt = storedDraft?.startedAt;
    store.setState(buildStoredState(storedDraft));
  }

  function submit({ isSumAccepted } = { isSumAccepted: false }): SubmitResult {
    const now = serverClock.getTime();
    const phase = getPhase(now);
    const isSendable = phase === "open" || (phase === "grace" && startedAt !== undefined);
    if (!isSendable) return { status: "closed" };

    store.setState({ hasTriedToSend: true });
    const { values, errors, sumMismatches } = store.getState().evaluation;
    const [firstFieldId] = errors.keys();
    if (firstFieldId !== undefined) return { status: "invalid", firstFieldId };
    if (sumMismatches.length > 0 && !isSumAccepted) {
      return { status: "sumMismatch", mismatches: sumMismatches };
    }
    try {
      const submittedId = queueReport(context, target, buildChange(values, now), now);
      store.setState({ saveStatus: "saved", submittedId });
      return { status: "queued" };
    } catch (error) {
      logError(`Queueing the report of formId=${formId}`, error);
      store.setState({ saveStatus: "failed" });
      return { status: "notSaved" };
    }
  }

  function discard(): void {
    try {
      deleteDraft(context, formId);
    } catch (error) {
      logError(`Deleting the draft of formId=${formId}`, error);
      store.setState({ saveStatus: "failed" });
      return;
    }
    startedAt = undefined;
    store.setState({ ...buildStoredState(undefined), hasTriedToSend: false });
  }

  return { definition, store, setAnswer, addPhoto, retrySave, reloadDraft, submit, discard };
}
