import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

interface SummaryTileProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  onPress(): void;
}

/** One of the two cards that share a row on Home. */
export function SummaryTile({ title, subtitle, leading, onPress }: SummaryTileProps): ReactNode {
  return (
    <Card accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress} style={styles.tile}>
      {leading}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text variant="caption" isMuted>
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.sm,
    paddingRight: spacing.xxs,
  },
  text: { flex: 1 },
});
