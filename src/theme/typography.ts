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

/**
 * League Spartan declares an ascent of 0.70 em, and its accented capitals reach 0.90 em. A phone,
 * unlike a browser, clips text to its view, so the view extends upwards.
 */
const headingFont = { fontFamily: fonts.heading, paddingTop: 5, marginTop: -5 };

export const textVariants = {
  display: { ...headingFont, fontSize: 38, lineHeight: 42 },
  title: { ...headingFont, fontSize: 28, lineHeight: 32 },
  heading: { ...headingFont, fontSize: 22, lineHeight: 26 },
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
