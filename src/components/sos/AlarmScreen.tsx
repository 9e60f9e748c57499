import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAlarm } from "@/hooks/useAlarm";
import { isActivated } from "@/lib/sos/rules";
import { gradients } from "@/theme";

import { ActiveAlarmView } from "./ActiveAlarmView";
import { ArmingView } from "./ArmingView";

/** The cancel bar, and then the running alarm. It is plain red while it fades out. */
export function AlarmScreen(): ReactNode {
  const alarm = useAlarm();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      {...gradients.alarm}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {alarm?.state === "arming" && <ArmingView startedAt={alarm.startedAt} />}
      {alarm && isActivated(alarm) && <ActiveAlarmView alarm={alarm} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
