import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, sizes, spacing, tones } from "@/theme";

import { InlineIcon } from "./InlineIcon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ICONS = {
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
} as const;

interface OptionRowProps {
  kind: keyof typeof ICONS;
  label: string;
  isSelected: boolean;
  onPress(): void;
  isDisabled?: boolean;
  /** For Yes and No side by side: centres the label, with an icon only when selected. */
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OptionRow({
  kind,
  label,
  isSelected,
  onPress,
  isDisabled = false,
  isCentered = false,
  style,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={kind}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.option,
        isCentered && styles.centered,
        isDisabled && styles.disabled,
        isSelected && styles.selected,
        style,
      ]}
    >
      {isSelected && <InlineIcon name={ICONS[kind].selected} size={24} color={colors.primary} />}
      {!isSelected && !isCentered && (
        <InlineIcon name={ICONS[kind].unselected} size={24} color={colors.inputBorder} />
      )}
      <Text
        weight="medium"
        isMuted={isDisabled && !isSelected}
        color={isSelected && isCentered ? colors.primary : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.white,
  },
  centered: { justifyContent: "center", gap: spacing.xs },
  disabled: { borderColor: colors.border, backgroundColor: tones.neutral.background },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.selected,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  label: { flexShrink: 1, lineHeight: 22 },
});
