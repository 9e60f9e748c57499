import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MessagesTile } from "@/components/messages/MessagesTile";
import { TrainingTile } from "@/components/training/TrainingTile";
import { useIsNarrow } from "@/hooks/useIsNarrow";

export function HomeTiles(): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.tiles, !isNarrow && styles.row]}>
      <TrainingTile />
      <MessagesTile />
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { gap: 10 }, row: { flexDirection: "row" } });
