import type { Field, SumCheck } from "@/lib/forms/types";

/** A required field whose label is its id, unless `properties` says otherwise. */
export function createField(id: string, kind: string, properties: Partial<Field> = {}): Field {
  return { id, label: id, kind, required: true, ...properties };
}

export const TURNOUT_FIELDS = [
  createField("voted", "number", { label: "How many people have voted?", min: 0, max: 2500 }),
  createField("sealed", "bool", { label: "Is the ballot box still sealed?" }),
  createField("sheet", "photo", { label: "Photo of the turnout sheet", required: false }),
];

export const COUNT_FIELDS = [
  createField("valid", "number", { label: "Valid ballots", sectionTitle: "Ballots", min: 0 }),
  createField("red", "number", { label: "Red list", sectionTitle: "Votes", min: 0 }),
  createField("blue", "number", { label: "Blue list", min: 0 }),
];

export const COUNT_CHECK: SumCheck = {
  leftFieldIds: ["red", "blue"],
  operator: "=",
  rightFieldIds: ["valid"],
  message: "The votes should add up to the valid ballots.",
};
