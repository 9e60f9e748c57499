import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { announceText } from "@/hooks/useAnnouncement";
import { stopAlarm } from "@/lib/sos/alarm";
import type { Alarm } from "@/lib/sos/rules";
import { useObserver } from "@/stores/session";

interface StopAlarmSheetProps {
  alarm: Alarm;
  isOpen: boolean;
  onClose(): void;
}

export function StopAlarmSheet({ alarm, isOpen, onClose }: StopAlarmSheetProps): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  const isDelivered = alarm.acknowledgedAt !== null;

  function confirmStop(): void {
    onClose();
    observer.services.playHaptic("success");
    stopAlarm(observer);
    announceText(t("sos.stop.stopped"));
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={confirmStop}
      isDestructive
      title={t("sos.stop.title")}
      message={t(isDelivered ? "sos.stop.message" : "sos.stop.undeliveredMessage")}
      confirmLabel={t("sos.stop.confirm")}
      cancelLabel={t("sos.stop.keep")}
    />
  );
}
