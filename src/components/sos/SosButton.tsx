import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { useSosHold } from "@/hooks/useSosHold";
import { colors, radii, shadows, sizes, spacing } from "@/theme";

import { HoldRing } from "./HoldRing";

const WIDTH = 64;
const RING_INSET = 3;
/** Lets the hint's round corners cover the title too. */
const HINT_OVERHANG = 4;

/** The small SOS button of a screen's header. */
export function SosButton(): ReactNode {
  const { t } = useTranslation();
  const { phase, progress, pressableProps } = useSosHold();
  // The hint covers the rest of the header.
  const hintWidth =
    useWindowDimensions().width - 2 * spacing.md - WIDTH - spacing.xs + HINT_OVERHANG;
  // The thumb covers the ring, so the hint fills too.
  const fillStyle = useAnimatedStyle(() => ({ width: hintWidth * progress.get() }));

  return (
    <View style={styles.container}>
      {phase !== "idle" && (
        <View style={[styles.hint, { width: hintWidth }]}>
          <Animated.View style={[styles.hintFill, fillStyle]} />
          <Text variant="label" color={colors.white} isCentered maxFontSizeMultiplier={1.15}>
            {t(phase === "holding" ? "sos.button.holding" : "sos.button.hold")}
          </Text>
        </View>
      )}
      <Pressable
        role="button"
        {...pressableProps}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <HoldRing
          progress={progress}
          width={WIDTH - 2 * RING_INSET}
          height={sizes.touchTarget - 2 * RING_INSET}
          strokeWidth={3}
          trackOpacity={phase === "holding" ? 0.3 : 0}
        />
        <Text variant="label" weight="bold" color={colors.white} allowFontScaling={false}>
          {t("sos.name")}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch" },
  button: {
    width: WIDTH,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    userSelect: "none",
  },
  pressed: { boxShadow: shadows.danger },
  hint: {
    position: "absolute",
    top: -HINT_OVERHANG,
    bottom: -HINT_OVERHANG,
    right: WIDTH + spacing.xs,
    justifyContent: "center",
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.navy,
    overflow: "hidden",
    pointerEvents: "none",
  },
  hintFill: { position: "absolute", top: 0, bottom: 0, backgroundColor: colors.danger },
});
