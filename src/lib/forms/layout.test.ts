import { COUNT_CHECK, COUNT_FIELDS, createField } from "@tests/support/formFixtures";

import { buildSections } from "./layout";

function listBlocks(fields, sumChecks = []) {
  return buildSections({ fields, sumChecks }).flatMap(({ blocks }) => blocks);
}

test("a section lasts until a field has another title", () => {
  const fields = [
    createField("a", "bool"),
    createField("b", "bool", { sectionTitle: "First" }),
    createField("c", "bool"),
    createField("d", "bool", { sectionTitle: "First" }),
    createField("e", "bool", { sectionTitle: "Second" }),
  ];

  const sections = buildSections({ fields, sumChecks: [] });

  expect(sections.map((section) => [section.title, section.fields.length])).toEqual([
    [null, 1],
    ["First", 3],
    ["Second", 1],
  ]);
});

test("consecutive number fields of one section form a table", () => {
  expect(listBlocks(COUNT_FIELDS).map(({ kind }) => kind)).toEqual(["question", "table"]);
});

test("number fields outside a section stay separate questions", () => {
  const blocks = listBlocks([createField("a", "number"), createField("b", "number")]);

  expect(blocks.map(({ kind }) => kind)).toEqual(["question", "question"]);
});

test.each([
  [true, [COUNT_CHECK]],
  [false, []],
])("hasTotal is %p for a table with the checks %j", (hasTotal, sumChecks) => {
  expect(listBlocks(COUNT_FIELDS, sumChecks)[1].hasTotal).toBe(hasTotal);
});

test("a sum check belongs to the block of its last field", () => {
  const blocks = listBlocks(COUNT_FIELDS, [COUNT_CHECK]);

  expect(blocks.map(({ sumChecks }) => sumChecks)).toEqual([[], [COUNT_CHECK]]);
});

test("a follow-up question takes no number", () => {
  const fields = [
    createField("a", "bool"),
    createField("b", "text", { visibleIf: { fieldId: "a", anyOf: [true] } }),
    createField("c", "bool"),
  ];

  expect(listBlocks(fields).map(({ number }) => number)).toEqual([1, null, 2]);
});
