import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii, sizes, spacing, tones } from "@/theme";

import { Card } from "./Card";

/** Pulsing placeholder cards, shown during the first download. */
export function Skeleton({ cardCount = 4 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      aria-busy
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Animated.View style={[styles.row, pulseStyle]}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  lines: { flex: 1, gap: spacing.xs },
  block: { borderRadius: radii.sm, backgroundColor: tones.neutral.background },
  tile: { width: sizes.iconTile, height: sizes.iconTile },
  title: { width: "70%", height: 14 },
  subtitle: { width: "45%", height: 10 },
});
