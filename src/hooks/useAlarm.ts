import { useStore } from "zustand";

import { getAlarmStore } from "@/lib/sos/alarmState";
import { type Alarm, isRunning } from "@/lib/sos/rules";
import { useObserver } from "@/stores/session";

/** Returns the latest alarm, running or not. */
export function useAlarm(): Alarm | null {
  return useStore(getAlarmStore(useObserver()), ({ alarm }) => alarm);
}

export function useIsAlarmRunning(): boolean {
  return useStore(getAlarmStore(useObserver()), ({ alarm }) => alarm !== null && isRunning(alarm));
}
