import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useAlarm } from "@/hooks/useAlarm";
import { openAlarmScreen } from "@/hooks/useAlarmNavigation";
import { useServerTime } from "@/hooks/useServerTime";
import { formatStopwatch } from "@/lib/i18n/durations";
import { markResolutionSeen } from "@/lib/sos/alarm";
import { type Alarm, isResolutionUnseen, isRunning } from "@/lib/sos/rules";
import { useObserver } from "@/stores/session";

function RunningAlarmBar({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const elapsed = formatStopwatch(useServerTime() - alarm.startedAt);
  const status = t(alarm.acknowledgedAt === null ? "sos.bar.undelivered" : "sos.bar.active");
  return (
    <Banner tone="sos" icon="radio" title={`${status} · ${elapsed}`} onPress={openAlarmScreen} />
  );
}

/** Not a sheet: that would cover Home's SOS button, and iOS presents no modal over another. */
function ResolvedAlarmBar({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const observer = useObserver();
  return (
    <Banner
      tone="info"
      icon="shield-checkmark"
      title={t("sos.resolved.title")}
      message={t("sos.resolved.message")}
      action={{ icon: "close", hint: t("common.close") }}
      onPress={() => markResolutionSeen(observer, alarm.id)}
    />
  );
}

/** Above every header: leads back to a running alarm, or says that the team has ended it. */
export function AlarmBar(): ReactNode {
  const alarm = useAlarm();
  if (!alarm) return null;
  if (isRunning(alarm)) return <RunningAlarmBar alarm={alarm} />;
  return isResolutionUnseen(alarm) ? <ResolvedAlarmBar alarm={alarm} /> : null;
}
