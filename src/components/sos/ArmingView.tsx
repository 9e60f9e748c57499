import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { Title } from "@/components/ui/Title";
import { announceText, useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useServerTime } from "@/hooks/useServerTime";
import { cancelAlarm } from "@/lib/sos/alarm";
import { ARMING_DURATION_MS } from "@/lib/sos/rules";
import { useObserver } from "@/stores/session";
import { colors, radii, spacing } from "@/theme";

const CLOCK_INTERVAL_MS = 200;

function CountdownDisc({ seconds }: { seconds: number }): ReactNode {
  const size = useIsNarrow() ? 108 : 150;
  const pulse = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: pulse.get() }] }));
  useEffect(() => {
    pulse.set(withRepeat(withTiming(1.06, { duration: 500 }), -1, true));
  }, [pulse]);

  return (
    <Animated.View aria-hidden style={[styles.halo, styles.outerHalo, pulseStyle]}>
      <View style={styles.halo}>
        <View style={[styles.disc, { width: size, height: size }]}>
          <Text
            variant="figure"
            color={colors.danger}
            allowFontScaling={false}
            style={{ fontSize: size / 2, lineHeight: size * 0.6 }}
          >
            {seconds}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

/** The three seconds in which the observer can cancel. */
export function ArmingView({ startedAt }: { startedAt: number }): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  const sendsAt = startedAt + ARMING_DURATION_MS;
  const seconds = Math.max(1, Math.ceil((sendsAt - useServerTime(CLOCK_INTERVAL_MS)) / 1000));
  const progress = useSharedValue(1);
  const barStyle = useAnimatedStyle(() => ({ width: `${100 * progress.get()}%` }));
  useAnnouncement(t("sos.arming.title"));

  useEffect(() => {
    const duration = Math.max(0, sendsAt - observer.serverClock.getTime());
    const timing = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    progress.set(withTiming(0, timing));
  }, [observer, progress, sendsAt]);
  useEffect(() => {
    observer.services.playHaptic("impact");
  }, [observer, seconds]);

  function handleCancel(): void {
    cancelAlarm(observer);
    announceText(t("sos.arming.cancelled"));
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <CountdownDisc seconds={seconds} />
        <Title color={colors.white} isCentered>
          {t("sos.arming.title")}
        </Title>
        <Text color={colors.white} isCentered>
          {t("sos.notice")}
        </Text>
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.track}>
          <Animated.View style={[styles.bar, barStyle]} />
        </View>
        <Button variant="inverse" label={t("sos.arming.cancel")} onPress={handleCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  halo: { padding: 18, borderRadius: radii.pill, backgroundColor: "rgba(255, 255, 255, 0.1)" },
  outerHalo: { padding: 22, marginBottom: spacing.sm },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  footer: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.translucent },
  bar: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.white },
});
