import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { AlarmScreen } from "@/components/sos/AlarmScreen";
import { useAlarmScreenClosing } from "@/hooks/useAlarmNavigation";

export default function AlarmRoute(): ReactNode {
  const isFocused = useIsFocused();
  useAlarmScreenClosing();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <AlarmScreen />
    </>
  );
}
