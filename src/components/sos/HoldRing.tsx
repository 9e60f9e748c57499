import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface HoldRingProps {
  progress: SharedValue<number>;
  width: number;
  height: number;
  strokeWidth: number;
  trackOpacity: number;
}

/** A circle or a pill outline that fills clockwise from the top, centred on its parent. */
export function HoldRing({
  progress,
  width,
  height,
  strokeWidth,
  trackOpacity,
}: HoldRingProps): ReactNode {
  const radius = (height - strokeWidth) / 2;
  const straight = width - height;
  const length = 2 * (straight + Math.PI * radius);
  const arc = `a ${radius} ${radius} 0 0 1 0`;
  const outline = {
    d: `M ${width / 2} ${strokeWidth / 2} h ${straight / 2} ${arc} ${2 * radius} h ${-straight} ${arc} ${-2 * radius} Z`,
    fill: "none",
    stroke: colors.white,
    strokeWidth,
  };
  const fillProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - progress.get()) }));

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={width} height={height}>
        <Path {...outline} strokeOpacity={trackOpacity} />
        <AnimatedPath {...outline} strokeDasharray={length} animatedProps={fillProps} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
