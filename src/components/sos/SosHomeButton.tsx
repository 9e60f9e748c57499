import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useSosHold } from "@/hooks/useSosHold";
import { colors, gradients, radii, shadows, spacing } from "@/theme";

import { HoldRing } from "./HoldRing";

const RING_WIDTH = 5;
const RING_GAP = 4;
const SHAKE_OFFSETS = [6, -5, 3, 0];

/** The large SOS button, fixed above Home's tab bar. */
export function SosHomeButton(): ReactNode {
  const { t } = useTranslation();
  const { phase, progress, isAlarmRunning, pressableProps } = useSosHold();
  const isNarrow = useIsNarrow();
  const ringSize = isNarrow ? 60 : 76;
  const discSize = ringSize - 2 * (RING_WIDTH + RING_GAP);
  const holdTitle = t(phase === "holding" ? "sos.button.holding" : "sos.button.hold");

  const titleOffset = useSharedValue(0);
  const titleStyle = useAnimatedStyle(() => ({ transform: [{ translateX: titleOffset.get() }] }));
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * progress.get()}%` }));
  useEffect(() => {
    if (phase !== "released") return;
    const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 70 }));
    titleOffset.set(withSequence(...steps));
  }, [phase, titleOffset]);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.button, isNarrow && styles.narrow, pressed && styles.pressed]}
    >
      <View style={styles.fillClip}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <View style={[styles.centered, { width: ringSize, height: ringSize }]}>
        <HoldRing
          progress={progress}
          width={ringSize}
          height={ringSize}
          strokeWidth={RING_WIDTH}
          trackOpacity={0.3}
        />
        <View style={[styles.centered, styles.disc, { width: discSize, height: discSize }]}>
          <Text
            weight="bold"
            color={colors.danger}
            allowFontScaling={false}
            style={{ fontSize: discSize * 0.32 }}
          >
            {t("sos.name")}
          </Text>
        </View>
      </View>
      <Animated.View style={[styles.text, titleStyle]}>
        <Text
          variant="heading"
          color={colors.white}
          maxFontSizeMultiplier={1.3}
          style={isNarrow && styles.narrowTitle}
        >
          {isAlarmRunning ? t("sos.button.running") : holdTitle}
        </Text>
        <Text variant="caption" color={colors.white} maxFontSizeMultiplier={1.3}>
          {t(isAlarmRunning ? "sos.button.open" : "sos.button.caption")}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    borderRadius: radii.xl,
    backgroundColor: colors.danger,
    boxShadow: shadows.danger,
    userSelect: "none",
  },
  narrow: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  pressed: { boxShadow: shadows.card },
  fillClip: { position: "absolute", inset: 0, borderRadius: radii.xl, overflow: "hidden" },
  fill: { height: "100%", backgroundColor: gradients.alarm.colors[1], opacity: 0.55 },
  centered: { alignItems: "center", justifyContent: "center" },
  disc: { borderRadius: radii.pill, backgroundColor: colors.white },
  text: { flex: 1, gap: 2, paddingTop: 2 },
  narrowTitle: { fontSize: 19, lineHeight: 22 },
});
