import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useHasLargeText } from "@/hooks/useHasLargeText";
import { colors, radii, sizes, spacing, tones } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { foreground: colors.white, background: colors.primary, border: "transparent" },
  secondary: { foreground: colors.text, background: colors.white, border: colors.borderStrong },
  link: { foreground: colors.primary, background: "transparent", border: "transparent" },
  /** Tinted, because solid red means SOS. */
  danger: { ...tones.danger, border: "transparent" },
  /** The next three are for red and dark backgrounds. */
  inverse: { foreground: colors.text, background: colors.white, border: "transparent" },
  inverseDanger: { foreground: colors.danger, background: colors.white, border: "transparent" },
  translucent: { foreground: colors.white, background: colors.translucent, border: "transparent" },
};

const DISABLED_COLORS = { ...tones.neutral, border: "transparent" };

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** 56, 48 or 48 high. `small` is for the end of a row. */
  size?: "large" | "medium" | "small";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { foreground, background, border } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  // With large text, the label needs the whole width.
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {!isLoading && !hasLargeText && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={size === "large" ? "body" : "label"}
        weight="semibold"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
  },
  large: { minHeight: sizes.control, paddingHorizontal: spacing.md, borderRadius: radii.md },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.sm },
  small: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    minWidth: 76,
  },
  label: { flexShrink: 1 },
});
