import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone, tones } from "@/theme";

import type { IconName } from "./Icon";
import { InlineIcon } from "./InlineIcon";
import { Text } from "./Text";

export interface StatusChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusChip({ label, icon, tone }: StatusChipProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      <InlineIcon name={icon} size={14} color={foreground} />
      <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
