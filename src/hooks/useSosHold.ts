import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { PressableProps } from "react-native";
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { raiseAlarm } from "@/lib/sos/alarm";
import { HOLD_DURATION_MS } from "@/lib/sos/rules";
import { useObserver } from "@/stores/session";

import { useIsAlarmRunning } from "./useAlarm";
import { openAlarmScreen } from "./useAlarmNavigation";

const HAPTIC_INTERVAL_MS = 450;
const HINT_DURATION_MS = 2_500;
/** A shaking finger may slide this far from the button without ending the hold. */
const RETENTION_OFFSET = 80;
/** The progress is information, so it also runs with reduced motion. */
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** `released`: the hold ended too early, and the button says how long to hold. */
type HoldPhase = "idle" | "holding" | "released";

interface SosHold {
  phase: HoldPhase;
  /** From 0 to 1. */
  progress: SharedValue<number>;
  isAlarmRunning: boolean;
  pressableProps: Omit<PressableProps, "style" | "children">;
}

/** The behaviour of both SOS buttons. During an alarm, a tap opens its screen. */
export function useSosHold(): SosHold {
  const { t } = useTranslation();
  const observer = useObserver();
  const isAlarmRunning = useIsAlarmRunning();
  const [phase, setPhase] = useState<HoldPhase>("idle");
  const progress = useSharedValue(0);

  useEffect(() => {
    const { clock, lifecycle, playHaptic } = observer.services;
    if (phase === "idle") return;
    if (phase === "released") return clock.setTimeout(() => setPhase("idle"), HINT_DURATION_MS);

    function completeHold(): void {
      setPhase("idle");
      playHaptic("warning");
      raiseAlarm(observer);
    }

    playHaptic("impact");
    progress.set(0);
    progress.set(withTiming(1, FILL_TIMING));
    const cleanUps = [
      clock.setTimeout(completeHold, HOLD_DURATION_MS),
      clock.setInterval(() => playHaptic("selection"), HAPTIC_INTERVAL_MS),
      // Otherwise the overdue timer would raise the alarm at the next unlock.
      lifecycle.subscribe(() => setPhase("idle")),
      () => progress.set(withTiming(0)),
    ];
    return () => cleanUps.forEach((cleanUp) => cleanUp());
  }, [observer, phase, progress]);

  const holdProps: SosHold["pressableProps"] = {
    accessibilityHint: t("sos.button.hint"),
    accessibilityActions: [{ name: "activate", label: t("sos.button.action") }],
    onAccessibilityAction: () => raiseAlarm(observer),
    // VoiceOver's double tap calls only this; TalkBack's calls the `activate` action.
    onAccessibilityTap: () => raiseAlarm(observer),
    pressRetentionOffset: RETENTION_OFFSET,
    onPressIn: () => setPhase("holding"),
    onPress: () => setPhase("released"),
    onPressOut: () => setPhase((current) => (current === "holding" ? "released" : current)),
  };
  const openProps = { accessibilityHint: t("sos.button.open"), onPress: openAlarmScreen };
  const pressableProps = {
    "aria-label": t("sos.name"),
    ...(isAlarmRunning ? openProps : holdProps),
  };
  return { phase, progress, isAlarmRunning, pressableProps };
}
