import { DEFAULT_LANGUAGE, LANGUAGE_CODES, LANGUAGES } from ".";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** French and Spanish have a form for exact millions, which no count in the app reaches. */
const MAX_COUNT = 1000;

function listEntries(node, prefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function listPluralForms(language) {
  const rules = new Intl.PluralRules(language);
  return [...new Set(Array.from({ length: MAX_COUNT }, (_, count) => rules.select(count)))];
}

/** A singular may spell its count out, so `count` is compared in the `other` form only. */
function listPlaceholders(key, text) {
  const isCountOptional = PLURAL_SUFFIX.test(key) && !key.endsWith("_other");
  return [...new Set(text.match(/{{.+?}}/g))]
    .filter((placeholder) => !(isCountOptional && placeholder.startsWith("{{count")))
    .sort();
}

const sourceTexts = new Map(listEntries(LANGUAGES[DEFAULT_LANGUAGE].translation));

describe.each(LANGUAGE_CODES)("the %s catalogue", (language) => {
  const entries = listEntries(LANGUAGES[language].translation);

  test("has exactly the English keys, each plural in every form of its language", () => {
    const pluralForms = listPluralForms(language);
    const expectedKeys = [...sourceTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralForms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
        : key,
    );

    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test("uses the placeholders of the English text", () => {
    const getSourceText = (key) => sourceTexts.get(key.replace(PLURAL_SUFFIX, "_other")) ?? "";

    expect(entries.map(([key, text]) => [key, listPlaceholders(key, text)])).toEqual(
      entries.map(([key]) => [key, listPlaceholders(key, getSourceText(key))]),
    );
  });

  test("has no blank text", () => {
    expect(entries.filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});
