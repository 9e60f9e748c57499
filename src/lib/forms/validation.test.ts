import { COUNT_CHECK, COUNT_FIELDS, createField } from "@tests/support/formFixtures";

import { evaluateAnswers } from "./validation";
import sharedCases from "../../../server/tests/data/validation-cases.json";

function evaluateField(field, answer) {
  const answers = answer === undefined ? {} : { [field.id]: answer };
  const { values, errors } = evaluateAnswers({ fields: [field], sumChecks: [] }, answers);
  return errors.get(field.id) ?? values[field.id];
}

describe("the cases shared with the server", () => {
  test.each(sharedCases)("$name", ({ fields, sumChecks, values, ...expected }) => {
    // A draft leaves out what JSON writes as null.
    const answers = Object.fromEntries(Object.entries(values).filter(([, item]) => item !== null));

    const evaluation = evaluateAnswers({ fields, sumChecks }, answers);

    expect({
      name: expected.name,
      expectedErrors: Object.fromEntries(evaluation.errors),
      ...(evaluation.errors.size === 0 && {
        expectedAnswers: evaluation.values,
        expectedFailedChecks: evaluation.sumMismatches.map(({ check }) => check.message),
      }),
    }).toEqual(expected);
  });
});

describe("typed text", () => {
  test.each([
    ["١٢٣", 123],
    ["12.5", "not_integer"],
    ["-4", "too_small"],
    ["0", 0],
  ])("R13: %p in a required number field with minimum 0 gives %p", (text, expected) => {
    expect(evaluateField(createField("voted", "number", { min: 0 }), text)).toBe(expected);
  });

  test("NUL and a lone surrogate are removed, and an emoji is kept", () => {
    expect(evaluateField(createField("notes", "text"), "a\0b\uD800c🗳")).toBe("abc🗳");
  });

  test("a field whose id is a property of every object starts unanswered", () => {
    expect(evaluateField(createField("constructor", "text"), undefined)).toBe("required");
  });
});

describe("a field of an unknown kind", () => {
  test("stops the report if it is required", () => {
    expect(evaluateField(createField("map", "sketch"), undefined)).toBe("unsupported");
  });

  test("is left out if it is optional", () => {
    const field = createField("map", "sketch", { required: false });

    expect(evaluateField(field, undefined)).toBeUndefined();
  });
});

describe("sum checks", () => {
  const definition = { fields: COUNT_FIELDS, sumChecks: [COUNT_CHECK] };

  test("a mismatch carries both totals", () => {
    const { sumMismatches } = evaluateAnswers(definition, { valid: "10", red: "4", blue: "5" });

    expect(sumMismatches).toEqual([{ check: COUNT_CHECK, leftTotal: 9, rightTotal: 10 }]);
  });

  test("a check waits until its required fields are answered", () => {
    expect(evaluateAnswers(definition, { valid: "10", red: "4" }).sumMismatches).toEqual([]);
  });
});

test("progress counts the valid answers among the visible fields", () => {
  const fields = [
    createField("sealed", "bool"),
    createField("details", "text", { visibleIf: { fieldId: "sealed", anyOf: [false] } }),
    createField("voted", "number"),
  ];
  const answers = { sealed: true, details: "Typed earlier", voted: "12.5" };

  const { progress } = evaluateAnswers({ fields, sumChecks: [] }, answers);

  expect(progress).toEqual({ answeredCount: 1, questionCount: 2, isValid: false });
});
