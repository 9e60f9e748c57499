import { useTranslation } from "react-i18next";

import { isActivated, isResolutionUnseen } from "@/lib/sos/rules";

import { useAlarm } from "./useAlarm";
import { useAnnouncement } from "./useAnnouncement";

/** Speaks whether the team has the alarm or has ended it, also while the alarm's screen is hidden. */
export function useDeliveryAnnouncement(): void {
  const { t } = useTranslation();
  const alarm = useAlarm();
  const status = t(alarm?.acknowledgedAt ? "sos.title.active" : "sos.title.undelivered");
  useAnnouncement(alarm && isActivated(alarm) ? status : null);
  useAnnouncement(alarm && isResolutionUnseen(alarm) ? t("sos.resolved.title") : null);
}
