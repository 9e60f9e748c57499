import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { ScreenSlotsContext } from "@/components/ui/screenSlots";
import { useAlarm } from "@/hooks/useAlarm";
import { isActivated } from "@/lib/sos/rules";
import { gradients } from "@/theme";

import { ActiveAlarmView } from "./ActiveAlarmView";
import { ArmingView } from "./ArmingView";

interface AlarmScreenProps {
  /** False where the navigator has failed, so that no other screen can open. */
  canNavigate: boolean;
}

/** The cancel bar, and then the running alarm. It is plain red while it fades out. */
export function AlarmScreen({ canNavigate }: AlarmScreenProps): ReactNode {
  const alarm = useAlarm();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      {...gradients.alarm}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <LightStatusBar />
      {alarm?.state === "arming" && <ArmingView startedAt={alarm.startedAt} />}
      {/* This screen's sheet needs no way back to the alarm. */}
      <ScreenSlotsContext value={{}}>
        {alarm && isActivated(alarm) && <ActiveAlarmView alarm={alarm} canNavigate={canNavigate} />}
      </ScreenSlotsContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
