import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MessagesTile } from "@/components/messages/MessagesTile";
import { TrainingTile } from "@/components/training/TrainingTile";
import { useIsNarrow } from "@/hooks/useIsNarrow";

export function HomeTiles(): ReactNode {
  const isNarrow = useIsNarrow();
  if (isNarrow) {
    return (
      <>
        <View style={styles.row}>
          <TrainingTile />
        </View>
        <View style={styles.row}>
          <MessagesTile />
        </View>
      </>
    );
  }
  return (
    <View style={styles.row}>
      <TrainingTile />
      <MessagesTile />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 10 } });
