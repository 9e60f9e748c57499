import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/theme";

import { InlineIcon } from "./InlineIcon";
import { Text } from "./Text";

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View accessible role="alert" style={styles.error}>
      <InlineIcon name="alert-circle" size={18} color={colors.danger} />
      <Text variant="caption" weight="medium" color={colors.danger} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xxs },
  message: { flex: 1 },
});
