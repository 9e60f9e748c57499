import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { InlineIcon } from "@/components/ui/InlineIcon";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import type { Assignment } from "@/lib/assignment/assignment";
import { colors, spacing } from "@/theme";

export function StationCard({ station }: { station: Assignment["station"] }): ReactNode {
  const { t } = useTranslation();
  const { number, name, addressText, municipality } = station;
  return (
    <Card variant="raised" style={styles.card}>
      <StatusChip label={t("station.number", { number })} icon="business" tone="teal" />
      <Text role="heading" variant="heading" selectable>
        {name}
      </Text>
      <View style={styles.address}>
        <InlineIcon name="location-outline" color={colors.textMuted} />
        <Text variant="label" weight="regular" isMuted selectable style={styles.addressText}>
          {`${addressText}, ${municipality}`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "flex-start", gap: spacing.xs },
  address: {
    flexDirection: "row",
    alignItems: "flex-start",
    alignSelf: "stretch",
    gap: spacing.xxs,
  },
  addressText: { flex: 1 },
});
