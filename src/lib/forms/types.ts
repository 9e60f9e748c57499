import type { Schemas } from "@/lib/api/types";

export type Field = Schemas["FormField"];
export type SumCheck = Schemas["SumCheck"];

/** The content of one version of a form. */
export interface FormDefinition {
  fields: Field[];
  sumChecks: SumCheck[];
}

/** A number field holds the typed text in a draft. A photo field holds photo ids. */
export type Answer = number | boolean | string | string[];

/** By field id. */
export type Answers = Record<string, Answer>;
