import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";

/** `name` is in the language itself. `locale` formats its dates. */
export const LANGUAGES = {
  en: { name: "English", locale: "en-GB", translation: en },
  fr: { name: "Français", locale: "fr", translation: fr },
  es: { name: "Español", locale: "es", translation: es },
} as const;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const DEFAULT_LANGUAGE: Language = "en";
