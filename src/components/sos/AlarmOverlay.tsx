import { type ReactNode, useEffect } from "react";

import { useIsAlarmRunning } from "@/hooks/useAlarm";
import { useAlarmScreenOpening } from "@/hooks/useAlarmNavigation";
import { useDeliveryAnnouncement } from "@/hooks/useDeliveryAnnouncement";
import { useObserver } from "@/stores/session";

import { AlarmVideo } from "./AlarmVideo";

/** What an alarm needs on every screen. It is mounted once, after the root navigator. */
export function AlarmOverlay(): ReactNode {
  const { power } = useObserver().services;
  const isAlarmRunning = useIsAlarmRunning();
  useAlarmScreenOpening();
  useDeliveryAnnouncement();
  useEffect(() => {
    // Auto-lock would end the video.
    if (isAlarmRunning) return power.keepScreenAwake();
  }, [power, isAlarmRunning]);

  return <AlarmVideo />;
}
