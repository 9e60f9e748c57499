import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getAnswer } from "@/lib/forms/answers";
import type { FieldErrorCode } from "@/lib/forms/fieldRules";
import type { Form } from "@/lib/forms/storage";
import type { Answer } from "@/lib/forms/types";
import type { EditorState, ReportEditor } from "@/lib/reports/editor";

export const ReportEditorContext = createContext<ReportEditor | null>(null);

/** Apart from the editor, so that a change of the form's times re-renders no field. */
export const FormContext = createContext<Form | null>(null);

export function useReportEditor(): ReportEditor {
  const editor = use(ReportEditorContext);
  if (!editor) throw new Error("useReportEditor was called outside a form's layout");
  return editor;
}

export function useEditedForm(): Form {
  const form = use(FormContext);
  if (!form) throw new Error("useEditedForm was called outside a form's layout");
  return form;
}

/** Re-renders only when the selected value, or one of its direct members, changes. */
export function useEditorState<Selected>(select: (state: EditorState) => Selected): Selected {
  return useStore(useReportEditor().store, useShallow(select));
}

interface FieldState {
  answer: Answer | undefined;
  /** The error to show: a missing answer is one only after the first Send. */
  errorCode: FieldErrorCode | undefined;
}

/** True for the errors that only a tap on Send reveals. */
export function isMissingAnswer(errorCode: FieldErrorCode | undefined): boolean {
  return errorCode === "required" || errorCode === "unsupported";
}

export function useFieldState(fieldId: string): FieldState {
  return useEditorState(({ answers, evaluation, hasTriedToSend }) => {
    const errorCode = evaluation.errors.get(fieldId);
    return {
      answer: getAnswer(answers, fieldId),
      errorCode: isMissingAnswer(errorCode) && !hasTriedToSend ? undefined : errorCode,
    };
  });
}
