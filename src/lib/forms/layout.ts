import type { Field, FormDefinition, SumCheck } from "./types";

type FieldGroup = [Field, ...Field[]];

interface BlockBase {
  fields: FieldGroup;
  /** The checks whose last field is in this block. A mismatch is shown below it. */
  sumChecks: SumCheck[];
}

/** One field. */
interface QuestionBlock extends BlockBase {
  kind: "question";
  /** Null for a follow-up question, so that showing one renumbers nothing. */
  number: number | null;
}

export interface TableBlock extends BlockBase {
  kind: "table";
  /** True if a sum check adds up exactly these fields, which makes their total meaningful. */
  hasTotal: boolean;
}

export interface Section {
  /** Null for the fields before the first `sectionTitle`. */
  title: string | null;
  fields: Field[];
  blocks: (QuestionBlock | TableBlock)[];
}

/** Splits `fields` before each field for which `startsGroup` is true. */
function splitFields(
  fields: Field[],
  startsGroup: (field: Field, firstOfGroup: Field) => boolean,
): FieldGroup[] {
  const groups: FieldGroup[] = [];
  for (const field of fields) {
    const group = groups.at(-1);
    if (group && !startsGroup(field, group[0])) group.push(field);
    else groups.push([field]);
  }
  return groups;
}

function startsSection(field: Field, firstOfSection: Field): boolean {
  return Boolean(field.sectionTitle) && field.sectionTitle !== firstOfSection.sectionTitle;
}

function isSummedTogether({ sumChecks }: FormDefinition, fields: Field[]): boolean {
  return sumChecks
    .flatMap((check) => [check.leftFieldIds, check.rightFieldIds])
    .some((ids) => ids.length === fields.length && fields.every(({ id }) => ids.includes(id)));
}

function findLastField({ fields }: FormDefinition, check: SumCheck): Field | undefined {
  const ids = [...check.leftFieldIds, ...check.rightFieldIds];
  return fields.filter(({ id }) => ids.includes(id)).at(-1);
}

/** Groups a form into sections, in which consecutive number fields form a table. */
export function buildSections(definition: FormDefinition): Section[] {
  const lastFields = definition.sumChecks.map((check) => findLastField(definition, check));
  let questionCount = 0;

  function buildBlock(fields: FieldGroup): QuestionBlock | TableBlock {
    const sumChecks = definition.sumChecks.filter((_check, index) =>
      fields.some((field) => field === lastFields[index]),
    );
    if (fields.length > 1) {
      return { kind: "table", fields, sumChecks, hasTotal: isSummedTogether(definition, fields) };
    }
    if (fields[0].visibleIf) return { kind: "question", fields, sumChecks, number: null };
    questionCount += 1;
    return { kind: "question", fields, sumChecks, number: questionCount };
  }

  return splitFields(definition.fields, startsSection).map((fields) => {
    const title = fields[0].sectionTitle ?? null;
    const isTableRow = (field: Field): boolean => title !== null && field.kind === "number";
    const groups = splitFields(fields, (field, first) => !isTableRow(field) || !isTableRow(first));
    return { title, fields, blocks: groups.map(buildBlock) };
  });
}
