const REGULAR = {
  language: "en",
  locale: "en-GB",
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
  /** Indexes dev/logins.json. */
  observerIndex: 0,
} as const;

/** The commonest size of a cheap Android phone. */
const COMPACT = {
  ...REGULAR,
  viewport: { width: 360, height: 740 },
  insets: { top: 24, bottom: 0 },
} as const;

const DISPLAYS = [
  { ...REGULAR, name: "390x844-en" },
  // The smallest phone, the longest language and the longest name.
  {
    ...REGULAR,
    name: "320x568-fr",
    language: "fr",
    locale: "fr-FR",
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    observerIndex: 2,
  },
  { ...COMPACT, name: "360x740-es", language: "es", locale: "es-ES" },
  { ...COMPACT, name: "360x740-large-text", fontScale: 2 },
] as const;

function findDisplay(name: string) {
  const match = DISPLAYS.find((candidate) => candidate.name === name);
  if (match) return match;
  const names = DISPLAYS.map((candidate) => candidate.name).join(", ");
  throw new Error(`PREVIEW_DISPLAY=${name} is not one of ${names}`);
}

export const display = findDisplay(process.env.PREVIEW_DISPLAY ?? DISPLAYS[0].name);
