import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAlarm, useIsAlarmRunning } from "@/hooks/useAlarm";
import { useAlarmScreenOpening } from "@/hooks/useAlarmNavigation";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { markResolutionSeen } from "@/lib/sos/alarm";
import { isActivated } from "@/lib/sos/rules";
import { useObserver } from "@/stores/session";

import { AlarmVideo } from "./AlarmVideo";

function ResolvedSheet(): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  const alarm = useAlarm();
  if (alarm?.resolvedBy !== "team") return null;

  const close = (): void => markResolutionSeen(observer, alarm.id);
  return (
    <Sheet
      isOpen={!alarm.isResolutionSeen}
      onClose={close}
      title={t("sos.resolved.title")}
      message={t("sos.resolved.message")}
    >
      <Button label={t("sos.resolved.dismiss")} onPress={close} />
    </Sheet>
  );
}

/** Speaks whether the team has the alarm, also while the alarm's screen is hidden. */
function useDeliveryAnnouncement(): void {
  const { t } = useTranslation();
  const alarm = useAlarm();
  const status = t(alarm?.acknowledgedAt ? "sos.title.active" : "sos.title.undelivered");
  useAnnouncement(alarm && isActivated(alarm) ? status : null);
}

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

  return (
    <>
      <AlarmVideo />
      <ResolvedSheet />
    </>
  );
}
