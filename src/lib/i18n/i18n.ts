// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { DEFAULT_LANGUAGE, type Language, LANGUAGE_CODES, LANGUAGES } from "@/locales";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof LANGUAGES.en.translation };
  }
}

/** Outside React, call `i18n.t`. Components call `useTranslation`, which follows the language. */
export const i18n = createInstance();

void i18n.init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: Object.fromEntries(
    LANGUAGE_CODES.map((code) => [code, { translation: LANGUAGES[code].translation }]),
  ),
  initAsync: false,
  showSupportNotice: false,
  // Native text is never parsed as HTML.
  interpolation: { escapeValue: false },
});

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGE_CODES.some((language) => language === code);
}

/** Returns the first language of `preferredTags` (BCP 47) that the app has, or the default. */
export function selectLanguage(preferredTags: (string | null)[]): Language {
  return preferredTags.map((tag) => tag?.split("-")[0]).find(isLanguage) ?? DEFAULT_LANGUAGE;
}
