import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { spacing } from "@/theme";

import { Illustration, type IllustrationProps } from "./illustrations/Illustration";
import { Subtitle } from "./Subtitle";
import { Title } from "./Title";

interface IllustratedStateProps extends Omit<IllustrationProps, "width"> {
  title: string;
  message?: string;
  /** Shown at full width below the message: a summary or a button. */
  children?: ReactNode;
}

function EnteringIllustration(props: IllustrationProps): ReactNode {
  const scale = useSharedValue(0.85);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 }));
  }, [scale]);

  return (
    <Animated.View style={[styles.illustration, entranceStyle]}>
      <Illustration {...props} />
    </Animated.View>
  );
}

/** An empty state or, with a `badge`, a result. It fills its screen, and a result is announced. */
export function IllustratedState({
  scene,
  badge,
  title,
  message,
  children,
}: IllustratedStateProps): ReactNode {
  useAnnouncement(badge && title);
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.state, isNarrow && styles.narrowState]}>
      {/* The key repeats the entrance when the result changes, as from queued to sent. */}
      <EnteringIllustration key={badge} scene={scene} badge={badge} width={isNarrow ? 120 : 180} />
      <View style={[styles.text, !isNarrow && styles.insetText]}>
        <Title isCentered>{title}</Title>
        {message ? <Subtitle isCentered>{message}</Subtitle> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: "center", gap: spacing.md, paddingBottom: spacing.md },
  narrowState: { gap: spacing.sm, paddingBottom: 0 },
  illustration: { alignSelf: "center" },
  text: { gap: spacing.xs, marginBottom: spacing.xxs },
  insetText: { paddingHorizontal: spacing.xs },
});
