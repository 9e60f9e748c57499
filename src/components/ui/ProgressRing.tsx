import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { colors, sizes } from "@/theme";

import { Text } from "./Text";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. It is shown as a percentage in the ring. */
  progress: number;
  /** Spoken by screen readers. */
  label: string;
  size?: number;
  color?: string;
}

export function ProgressRing({
  progress,
  label,
  size = sizes.iconTile,
  color = colors.accent,
}: ProgressRingProps): ReactNode {
  const percent = Math.round(100 * progress);
  const strokeWidth = Math.floor(size / 9);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;
  const animatedProgress = useDerivedValue(() => withTiming(progress));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        weight="bold"
        style={{
          fontSize: Math.round(size * (percent === 100 ? 0.21 : 0.25)),
          lineHeight: size / 2,
        }}
      >
        {`${percent}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
