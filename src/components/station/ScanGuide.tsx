import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme";

const SIZE = 220;
const CORNERS_PATH =
  "M2 24V14A12 12 0 0 1 14 2H24 M76 2H86A12 12 0 0 1 98 14V24 " +
  "M98 76V86A12 12 0 0 1 86 98H76 M24 98H14A12 12 0 0 1 2 86V76";

/** Four pulsing corners over the camera image, which show where to hold the QR code. */
export function ScanGuide(): ReactNode {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withRepeat(withTiming(1.04, { duration: 900 }), -1, true));
  }, [scale]);

  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={pulseStyle}>
        <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.white}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
