import { millisecondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ObserverCodeCard } from "@/components/station/ObserverCodeCard";
import { PackageTile } from "@/components/station/PackageTile";
import { PartnerCard } from "@/components/station/PartnerCard";
import { ScheduleCard } from "@/components/station/ScheduleCard";
import { ShiftList } from "@/components/station/ShiftList";
import { StationCard } from "@/components/station/StationCard";
import { LoadGate } from "@/components/ui/LoadGate";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useAssignment } from "@/hooks/useAssignment";
import { useFormatters } from "@/hooks/useFormatters";
import { useServerTime } from "@/hooks/useServerTime";
import { useRefresh } from "@/hooks/useSync";
import { findCurrentShift, listScheduleEntries } from "@/lib/station/schedule";

export default function StationScreen(): ReactNode {
  const { t } = useTranslation();
  const assignment = useAssignment();
  const now = useServerTime(millisecondsInMinute);
  const { formatTimeRange } = useFormatters();
  const refresh = useRefresh();
  const shift = findCurrentShift(assignment?.shifts ?? [], now);
  const shiftTimes = shift && formatTimeRange(Date.parse(shift.startsAt), Date.parse(shift.endsAt));
  const subtitle = shift && `${t(`common.shifts.${shift.role}`)} · ${shiftTimes}`;

  return (
    <Screen isTab title={t("station.title")} subtitle={subtitle} refresh={refresh}>
      <LoadGate resource="assignment">
        {assignment && (
          <>
            <OfflineBanner title={t("station.offline")} />
            <StationCard station={assignment.station} />
            <ObserverCodeCard observer={assignment.observer} />
            <PartnerCard partner={assignment.partner} />
            {assignment.shifts.length > 1 && (
              <>
                <SectionLabel>{t("station.shifts")}</SectionLabel>
                <ShiftList shifts={assignment.shifts} />
              </>
            )}
            <SectionLabel>{t("station.schedule.title")}</SectionLabel>
            <ScheduleCard entries={listScheduleEntries(assignment.schedule, now)} />
            <PackageTile />
          </>
        )}
      </LoadGate>
    </Screen>
  );
}
