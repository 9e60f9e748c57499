import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button, unless `role` says otherwise, that shrinks and dims while it is pressed. */
export function Touchable({ style, onPressIn, onPressOut, ...props }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      style={[style, pressedStyle]}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { duration: 70 }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, { duration: 160 }));
        onPressOut?.(event);
      }}
      {...props}
    />
  );
}
