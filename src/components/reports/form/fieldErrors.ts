import type { TFunction } from "i18next";

import { getMaxPhotos } from "@/lib/forms/answers";
import { type FieldErrorCode, MAX_TEXT_LENGTH } from "@/lib/forms/fieldRules";
import type { Field } from "@/lib/forms/types";

function describeRange(
  t: TFunction,
  { min = null, max = null }: Field,
  code: FieldErrorCode,
): string {
  if (min !== null && max !== null) return t("reports.errors.range", { min, max });
  if (min !== null && code === "too_small") return t("reports.errors.tooSmall", { min });
  if (max !== null && code === "too_large") return t("reports.errors.tooLarge", { max });
  return t("reports.errors.invalid");
}

/** Returns the error with its question, for a screen reader. */
export function getSpokenFieldError(t: TFunction, field: Field, code: FieldErrorCode): string {
  return `${field.label}: ${describeFieldError(t, field, code)}`;
}

export function describeFieldError(t: TFunction, field: Field, code: FieldErrorCode): string {
  switch (code) {
    case "required":
      return t(field.kind === "photo" ? "reports.errors.requiredPhoto" : "reports.errors.required");
    case "not_integer":
      return t("reports.errors.notInteger");
    case "too_small":
    case "too_large":
      return describeRange(t, field, code);
    case "too_long":
      return t("reports.errors.tooLong", { max: MAX_TEXT_LENGTH });
    case "too_many_photos":
      return t("reports.errors.tooManyPhotos", { max: getMaxPhotos(field) });
    case "invalid":
    case "unsupported":
      return t(`reports.errors.${code}`);
  }
}
