import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Text } from "@/components/ui/Text";
import { getSmsBody } from "@/lib/sos/sms";
import { getFixStore } from "@/lib/tracking/fixes";
import { useObserver, useSetting } from "@/stores/session";
import { colors, radii, spacing } from "@/theme";

/** The number and the text, which can be typed into another phone if this one cannot send. */
export function SmsCard(): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  const phone = useSetting("teamPhone");
  const body = useStore(getFixStore(observer), () => getSmsBody(observer));
  if (phone === null) return null;

  return (
    <View accessible style={styles.card}>
      <Text variant="caption" weight="semibold" color={colors.danger}>
        {t("sos.delivery.sms", { phone })}
      </Text>
      <Text variant="label" selectable>
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.white,
  },
});
