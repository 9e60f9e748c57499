const REGULAR = {
  name: "390x844-en",
  language: "en",
  locale: "en-GB",
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  /** Indexes dev/logins.json. */
  observerIndex: 0,
} as const;

/** The smallest phone, the longest language and the longest name. */
const SMALL = {
  name: "320x568-fr",
  language: "fr",
  locale: "fr-FR",
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  observerIndex: 2,
} as const;

export const display = process.env.SMALL_SCREEN ? SMALL : REGULAR;
