import { getAnswer } from "./answers";
import type { Answers, SumCheck } from "./types";

export interface SumMismatch {
  check: SumCheck;
  leftTotal: number;
  rightTotal: number;
}

/** Adds up the answered fields of `fieldIds`. Returns null if none is answered. */
export function sumValues(values: Answers, fieldIds: string[]): number | null {
  const numbers = fieldIds
    .map((id) => getAnswer(values, id))
    .filter((value) => typeof value === "number");
  return numbers.length > 0 ? numbers.reduce((total, value) => total + value) : null;
}

/** Lists the checks that fail. A check with an unanswered side is skipped. */
export function findSumMismatches(checks: SumCheck[], values: Answers): SumMismatch[] {
  return checks.flatMap((check) => {
    const leftTotal = sumValues(values, check.leftFieldIds);
    const rightTotal = sumValues(values, check.rightFieldIds);
    if (leftTotal === null || rightTotal === null) return [];
    const isPassed = check.operator === "=" ? leftTotal === rightTotal : leftTotal <= rightTotal;
    return isPassed ? [] : [{ check, leftTotal, rightTotal }];
  });
}
