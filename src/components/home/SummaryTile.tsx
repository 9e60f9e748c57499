import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { spacing } from "@/theme";

interface SummaryTileProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  onPress(): void;
}

/** One of the two cards that share a row on Home, or a row of its own where that is narrow. */
export function SummaryTile(props: SummaryTileProps): ReactNode {
  const { title, subtitle, leading, onPress } = props;
  const accessibilityLabel = `${title}, ${subtitle}`;
  if (useIsNarrow())
    return (
      <ListGroup>
        <ListRow {...props} accessibilityLabel={accessibilityLabel} />
      </ListGroup>
    );
  return (
    <Card accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.tile}>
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
    paddingVertical: spacing.sm,
    paddingRight: spacing.xxs,
  },
  text: { flex: 1 },
});
