import { router, useIsFocused, useSegments } from "expo-router";
import { useEffect } from "react";

import { isRunning } from "@/lib/sos/rules";

import { useAlarm } from "./useAlarm";

export function openAlarmScreen(): void {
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

  useEffect(() => {
    if (!isDue) return;
    if (isCancelled && router.canGoBack()) router.back();
    else router.dismissTo("/");
  }, [isDue, isCancelled]);
}
