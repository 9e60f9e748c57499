import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Answer, Field } from "@/lib/forms/types";
import { useFieldState, useReportEditor } from "@/stores/reportEditor";

import { describeFieldError } from "./fieldErrors";

/** What an input needs to show and change one field. */
export interface FieldControl {
  field: Field;
  answer: Answer | undefined;
  error: string | undefined;
  isReadOnly: boolean;
  setAnswer(answer: Answer | undefined): void;
  setIsTyping(isTyping: boolean): void;
}

export function useFieldControl(field: Field, isReadOnly: boolean): FieldControl {
  const { t } = useTranslation();
  const editor = useReportEditor();
  const { answer, errorCode } = useFieldState(field.id);
  const [isTyping, setIsTyping] = useState(false);
  // With a minimum of 100, the "4" of "412" is not a mistake yet.
  const isPremature = isTyping && errorCode === "too_small";
  return {
    field,
    answer,
    error: errorCode && !isPremature ? describeFieldError(t, field, errorCode) : undefined,
    isReadOnly,
    setAnswer: (newAnswer) => editor.setAnswer(field.id, newAnswer),
    setIsTyping,
  };
}
