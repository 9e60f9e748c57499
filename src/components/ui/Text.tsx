import { type ReactNode, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { colors, fonts, type FontWeight, type TextVariant, textVariants } from "@/theme";

import { MaxFontScaleContext } from "./PinnedTextArea";

/** Large variants start large, and at 200 % one word would be wider than the screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  figure: 1.3,
  title: 1.4,
  heading: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  /** Gives all digits one width, for times and counts. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  weight,
  isMuted,
  color,
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const maxFontScale = use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        textVariants[variant],
        { color: color ?? (isMuted ? colors.textMuted : colors.text) },
        weight && { fontFamily: fonts[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
