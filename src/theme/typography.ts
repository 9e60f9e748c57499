import type { TextStyle } from "react-native";

/** Each weight is a family of its own, so no style sets `fontWeight`. */
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  heading: "LeagueSpartan_700Bold",
} as const;

export type FontWeight = Exclude<keyof typeof fonts, "heading">;

export const textVariants = {
  display: { fontFamily: fonts.heading, fontSize: 38, lineHeight: 42 },
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 32 },
  heading: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  figure: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
