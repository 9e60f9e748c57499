import { getMaxPhotos, toList } from "./answers";
import { parseInteger } from "./integers";
import type { Answer, Field } from "./types";

export const MAX_TEXT_LENGTH = 4000;

/** NUL and lone surrogates, which a paste can bring and for which the server refuses a report. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** The server's codes, and `unsupported` for a required field of a kind that this app lacks. */
export type FieldErrorCode =
  | "required"
  | "not_integer"
  | "too_small"
  | "too_large"
  | "too_long"
  | "too_many_photos"
  | "invalid"
  | "unsupported";

/** Neither property is set for an optional field without an answer. */
interface ParsedAnswer {
  value?: Answer;
  error?: FieldErrorCode;
}

function parseNumber({ min, max }: Field, answer: Answer): ParsedAnswer {
  const value = parseInteger(String(answer));
  if (value === null) return { error: "not_integer" };
  if (value < (min ?? Number.MIN_SAFE_INTEGER)) return { error: "too_small" };
  return value > (max ?? Number.MAX_SAFE_INTEGER) ? { error: "too_large" } : { value };
}

function parseBool(_field: Field, value: Answer): ParsedAnswer {
  return typeof value === "boolean" ? { value } : { error: "invalid" };
}

function parseChoice({ options }: Field, value: Answer): ParsedAnswer {
  return options?.some((option) => option === value) ? { value } : { error: "invalid" };
}

function parseMultiChoice({ options }: Field, value: Answer): ParsedAnswer {
  const isValid = Array.isArray(value) && value.every((item) => options?.includes(item));
  return isValid ? { value } : { error: "invalid" };
}

function parseText(field: Field, answer: Answer): ParsedAnswer {
  const value = String(answer).replace(UNSTORABLE_CHARACTERS, "");
  if (isBlank(value)) return parseMissingAnswer(field);
  // The server counts code points, not UTF-16 units.
  return [...value].length > MAX_TEXT_LENGTH ? { error: "too_long" } : { value };
}

function parsePhotos(field: Field, value: Answer): ParsedAnswer {
  return toList(value).length > getMaxPhotos(field) ? { error: "too_many_photos" } : { value };
}

function parseMissingAnswer(field: Field): ParsedAnswer {
  return field.required ? { error: "required" } : {};
}

function isBlank(answer: Answer): boolean {
  if (typeof answer === "string") return answer.trim() === "";
  return Array.isArray(answer) && answer.length === 0;
}

const PARSERS = new Map([
  ["number", parseNumber],
  ["bool", parseBool],
  ["choice", parseChoice],
  ["multi_choice", parseMultiChoice],
  ["text", parseText],
  ["photo", parsePhotos],
]);

/** Turns what the observer entered into the value to send, or into the reason that there is none. */
export function parseAnswer(field: Field, answer: Answer | undefined): ParsedAnswer {
  const parse = PARSERS.get(field.kind);
  // Sent without it, the report would be refused for good. A draft survives the app's update.
  if (!parse) return field.required ? { error: "unsupported" } : {};
  return answer === undefined || isBlank(answer) ? parseMissingAnswer(field) : parse(field, answer);
}
