import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useAlarm } from "@/hooks/useAlarm";
import { openAlarmScreen } from "@/hooks/useAlarmNavigation";
import { useServerTime } from "@/hooks/useServerTime";
import { formatStopwatch } from "@/lib/i18n/durations";
import { type Alarm, isRunning } from "@/lib/sos/rules";

function RunningAlarmBar({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const elapsed = formatStopwatch(useServerTime() - alarm.startedAt);
  const status = t(alarm.acknowledgedAt === null ? "sos.bar.undelivered" : "sos.bar.active");
  return (
    <Banner tone="sos" icon="radio" title={`${status} · ${elapsed}`} onPress={openAlarmScreen} />
  );
}

/** Leads back to a running alarm from every other screen. */
export function AlarmBar(): ReactNode {
  const alarm = useAlarm();
  return alarm && isRunning(alarm) ? <RunningAlarmBar alarm={alarm} /> : null;
}
