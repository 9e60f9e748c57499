import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Answer, Field } from "@/lib/forms/types";
import { isMissingAnswer, useFieldState, useReportEditor } from "@/stores/reportEditor";

import { describeFieldError, getSpokenFieldError } from "./fieldErrors";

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
  const shownCode = isTyping && errorCode === "too_small" ? undefined : errorCode;
  // Send reveals every missing answer at once, and announces only the first.
  useAnnouncement(
    shownCode && !isMissingAnswer(shownCode) ? getSpokenFieldError(t, field, shownCode) : null,
  );
  return {
    field,
    answer,
    error: shownCode && describeFieldError(t, field, shownCode),
    isReadOnly,
    setAnswer: (newAnswer) => editor.setAnswer(field.id, newAnswer),
    setIsTyping,
  };
}
