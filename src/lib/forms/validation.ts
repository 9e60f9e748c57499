import { getAnswer } from "./answers";
import { type FieldErrorCode, parseAnswer } from "./fieldRules";
import { findSumMismatches, type SumMismatch } from "./sumChecks";
import type { Answers, Field, FormDefinition } from "./types";

export interface Progress {
  answeredCount: number;
  /** Counts the visible fields. */
  questionCount: number;
  /** No field has an error, so the report can be sent. */
  isValid: boolean;
}

export interface Evaluation {
  /** What to send: the valid answers of the visible fields, with numbers parsed. */
  values: Answers;
  /** By field id, in the form's order. */
  errors: Map<string, FieldErrorCode>;
  visibleIds: Set<string>;
  sumMismatches: SumMismatch[];
  progress: Progress;
}

/** `values` holds no hidden field, so hiding a field also hides those that depend on it. */
function isVisible({ visibleIf }: Field, values: Answers): boolean {
  if (!visibleIf) return true;
  const selection = [getAnswer(values, visibleIf.fieldId)].flat();
  return visibleIf.anyOf.some((expected) => selection.includes(expected));
}

/** The server has the same rules. Both pass `server/tests/data/validation-cases.json`. */
export function evaluateAnswers(definition: FormDefinition, answers: Answers): Evaluation {
  const values: Answers = {};
  const errors = new Map<string, FieldErrorCode>();
  const visibleIds = new Set<string>();
  for (const field of definition.fields) {
    if (!isVisible(field, values)) continue;
    visibleIds.add(field.id);
    const { value, error } = parseAnswer(field, getAnswer(answers, field.id));
    if (value !== undefined) values[field.id] = value;
    if (error) errors.set(field.id, error);
  }
  // A total means nothing while one of its figures is wrong, or required and missing.
  const readyChecks = definition.sumChecks.filter(
    (check) => ![...check.leftFieldIds, ...check.rightFieldIds].some((id) => errors.has(id)),
  );
  return {
    values,
    errors,
    visibleIds,
    sumMismatches: findSumMismatches(readyChecks, values),
    progress: {
      answeredCount: Object.keys(values).length,
      questionCount: visibleIds.size,
      isValid: errors.size === 0,
    },
  };
}
