import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import { InlineIcon } from "@/components/ui/InlineIcon";
import { Text } from "@/components/ui/Text";
import { spacing, tones } from "@/theme";

const { foreground, background } = tones.teal;

/** Replaces a sign-up link, on the waves at the foot of the sign-in screen. */
export function CoordinatorNote(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View>
      <Svg aria-hidden width="100%" height={64} viewBox="0 0 390 64" preserveAspectRatio="none">
        <Path d="M0 30C60-4 110 40 180 42S320-8 390 6v58H0z" fill={background} opacity={0.55} />
        <Path d="M0 54c70 18 130-6 210-14s130 2 180 8v16H0z" fill={background} />
      </Svg>
      <View style={[styles.note, { paddingBottom: insets.bottom + spacing.xl }]}>
        <InlineIcon name="shield-checkmark-outline" size={18} color={foreground} />
        <Text variant="label" weight="medium" color={foreground} style={styles.text}>
          {t("auth.accountsIssued")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    marginTop: -1,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    backgroundColor: background,
  },
  text: { flexShrink: 1, fontSize: 14 },
});
