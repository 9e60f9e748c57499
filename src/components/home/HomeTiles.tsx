import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/hooks/useIsNarrow";


export function HomeTiles(): ReactNode {
  const isNarrow = useIsNarrow();
  if (isNarrow) {
    return (
      <>
        <View style={styles.row}>
        </View>
        <View style={styles.row}>
        </View>
      </>
    );
  }
  return (
    <View style={styles.row}>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 10 } });
