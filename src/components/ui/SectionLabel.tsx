import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" isMuted style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });
