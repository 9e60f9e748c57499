import { router, useIsFocused, useSegments } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { Keyboard } from "react-native";

import { isRunning } from "@/lib/sos/rules";

import { useAlarm } from "./useAlarm";

export function openAlarmScreen(): void {
  // The keyboard would cover Cancel and Call.
  Keyboard.dismiss();
  router.navigate("/alarm");
}

/** Opens the alarm screen when an alarm starts or resumes, and after signing in during one. */
export function useAlarmScreenOpening(): void {
  const alarm = useAlarm();
  const runningAlarmId = alarm && isRunning(alarm) ? alarm.id : null;
  const isSignedInRoute = useSegments()[0] === "(app)";

  useEffect(() => {
    if (runningAlarmId !== null && isSignedInRoute) openAlarmScreen();
  }, [runningAlarmId, isSignedInRoute]);
}

/** Leaves the alarm screen when the alarm ends: to Home, or after Cancel to the previous screen. */
export function useAlarmScreenClosing(): void {
  const alarm = useAlarm();
  const isDue = useIsFocused() && !(alarm && isRunning(alarm));
  const isCancelled = alarm?.state === "cancelled";

  // During the cancel bar, the back button neither cancels the alarm nor hides Cancel.
  usePreventRemove(alarm?.state === "arming", () => {});

  useEffect(() => {
    if (!isDue) return;
    if (isCancelled && router.canGoBack()) router.back();
    else router.dismissTo("/");
  }, [isDue, isCancelled]);
}
