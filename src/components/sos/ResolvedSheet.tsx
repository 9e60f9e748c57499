import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAlarm } from "@/hooks/useAlarm";
import { markResolutionSeen } from "@/lib/sos/alarm";
import { useObserver } from "@/stores/session";

/** Says once that the team has ended the alarm. */
export function ResolvedSheet(): ReactNode {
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
