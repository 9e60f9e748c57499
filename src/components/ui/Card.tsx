import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, shadows, spacing } from "@/theme";

import { Touchable } from "./Touchable";

interface CardProps {
  /** `raised` is a screen's leading card; `active` is the one of a list that needs attention. */
  variant?: "plain" | "raised" | "active";
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = "plain",
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    backgroundColor: colors.white,
  },
  plain: { borderColor: colors.border },
  raised: { borderColor: colors.borderHighlight, borderRadius: radii.xl, boxShadow: shadows.card },
  active: { borderColor: colors.accent, boxShadow: shadows.card },
});
