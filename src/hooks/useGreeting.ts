import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { getFirstName } from "@/lib/assignment/names";
import { findCurrentShift } from "@/lib/station/schedule";

import { useAssignment } from "./useAssignment";
import { useFormatters } from "./useFormatters";
import { useServerTime } from "./useServerTime";

/** Returns Home's heading: "Hi, Amara" over "Station 042 · Morning shift until 14:00". */
export function useGreeting(): { title: string; subtitle?: string } {
  const { t } = useTranslation();
  const assignment = useAssignment();
  const { formatTime } = useFormatters();
  const currentTime = useServerTime(millisecondsInMinute);
  if (!assignment) return { title: t("home.welcome") };

  const title = t("home.greeting", { name: getFirstName(assignment.observer.fullName) });
  const station = t("home.station", { number: assignment.station.number });
  const shift = findCurrentShift(assignment.shifts, currentTime);
  if (!shift || currentTime >= Date.parse(shift.endsAt)) return { title, subtitle: station };

  const role = t(`common.shifts.${shift.role}`);
  const shiftText =
    currentTime < Date.parse(shift.startsAt)
      ? t("home.shiftFrom", { role, time: formatTime(Date.parse(shift.startsAt)) })
      : t("home.shiftUntil", { role, time: formatTime(Date.parse(shift.endsAt)) });
  return { title, subtitle: `${station} · ${shiftText}` };
}
