import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Title } from "@/components/ui/Title";
import { useAssignment } from "@/hooks/useAssignment";
import { useSetting } from "@/stores/session";
import { colors, radii, spacing } from "@/theme";

export function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const assignment = useAssignment();
  const observerCode = useSetting("observerCode");
  return (
    <Card variant="raised" style={styles.card}>
      <Avatar name={assignment?.observer.fullName} variant="solid" size={72} />
      {assignment && (
        <View style={styles.name}>
          <Title isCentered>{assignment.observer.fullName}</Title>
          <Text variant="caption" isMuted isCentered>
            {`${t("home.station", { number: assignment.station.number })} · ${assignment.station.name}`}
          </Text>
        </View>
      )}
      <View accessible style={styles.codeBox}>
        <Text variant="overline" color={colors.accentLight} isCentered>
          {t("profile.observerCode")}
        </Text>
        <Text variant="heading" weight="bold" color={colors.white} isCentered style={styles.code}>
          {observerCode}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm, paddingTop: spacing.xl },
  name: { alignSelf: "stretch", gap: 2 },
  codeBox: {
    alignSelf: "stretch",
    gap: spacing.xxs,
    marginTop: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.navy,
  },
  code: { letterSpacing: 2 },
});
