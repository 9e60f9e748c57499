import type { Answer, Answers, Field, FormDefinition } from "./types";

const DEFAULT_MAX_PHOTOS = 5;

export function getAnswer(answers: Answers, fieldId: string): Answer | undefined {
  // "constructor" is a valid field id.
  return Object.hasOwn(answers, fieldId) ? answers[fieldId] : undefined;
}

/** Returns the selected options or the photo ids. */
export function toList(answer: Answer | undefined): string[] {
  return Array.isArray(answer) ? answer : [];
}

export function getMaxPhotos(field: Field): number {
  return field.maxPhotos ?? DEFAULT_MAX_PHOTOS;
}

export function listPhotoIds({ fields }: FormDefinition, answers: Answers): string[] {
  return fields
    .filter(({ kind }) => kind === "photo")
    .flatMap(({ id }) => toList(getAnswer(answers, id)));
}
