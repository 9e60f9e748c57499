import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, sizes } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  outlined: { foreground: colors.text, background: colors.white, border: colors.border },
  primary: { foreground: colors.white, background: colors.primary, border: "transparent" },
  plain: { foreground: colors.textMuted, background: "transparent", border: "transparent" },
  /** For a dark background. */
  overlay: { foreground: colors.white, background: colors.translucent, border: "transparent" },
};

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** Makes the button a switch. */
  isOn?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  isOn,
}: IconButtonProps): ReactNode {
  const { foreground, background, border } = VARIANTS[variant];
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: background, borderColor: border }]}
    >
      <Icon name={icon} size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
