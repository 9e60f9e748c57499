export const colors = {
  text: "#111A32",
  textMuted: "#566175",
  primary: "#047570",
  /** For progress and illustrations. Its contrast is too low for text, on it or in it. */
  accent: "#05A39C",
  accentLight: "#9FE3DE",
  /** As a fill, only for SOS and for a permission that SOS lacks. */
  danger: "#C81E1E",
  white: "#FFFFFF",
  cream: "#F4F1D9",
  navy: "#111A32",
  selected: "#EBFBFA",
  border: "#E4E9EF",
  borderStrong: "#D3DAE3",
  borderHighlight: "#C5EBE8",
  inputBorder: "#8A94A6",
  track: "rgba(17, 26, 50, 0.09)",
  scrim: "rgba(17, 26, 50, 0.6)",
  /** A control's fill on a red or dark background. */
  translucent: "rgba(255, 255, 255, 0.16)",
} as const;

/** Each foreground passes WCAG AA on its background and on white. */
export const tones = {
  teal: { foreground: colors.primary, background: "#DDF7F5" },
  success: { foreground: "#0B7047", background: "#DDF9EC" },
  warning: { foreground: "#8A5300", background: "#FEF3D7" },
  danger: { foreground: colors.danger, background: "#FDECEC" },
  info: { foreground: "#0A5E96", background: "#E2F2FC" },
  neutral: { foreground: colors.textMuted, background: "#EEF1F4" },
} as const;

export type Tone = keyof typeof tones;

/** Props for `LinearGradient`. */
export const gradients = {
  screen: { colors: [colors.cream, "#FBFAF3", colors.white], locations: [0, 0.24, 0.52] },
  /** Fades content out at the lower edge of its scroll view. */
  scrollFade: { colors: ["rgba(255, 255, 255, 0)", colors.white] },
  alarm: { colors: ["#B91C1C", "#7F1414"] },
} as const;
