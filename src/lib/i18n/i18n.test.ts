import { selectLanguage } from "./i18n";

test("a regional tag selects its language", () => {
  expect(selectLanguage([null, "fr-CA"])).toBe("fr");
});

test("a language that the app lacks falls back to the phone's next one", () => {
  expect(selectLanguage(["sr-Latn-RS", "es-419", "en-US"])).toBe("es");
});

test("English is used when the app has none of the phone's languages", () => {
  expect(selectLanguage(["ka-GE"])).toBe("en");
});
