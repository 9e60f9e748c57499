import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { createFormatters, type Formatters } from "@/lib/i18n/formatters";
import { selectLanguage } from "@/lib/i18n/i18n";

import { useAssignment } from "./useAssignment";
import { useServerTime } from "./useServerTime";

/** Renews every minute, so that "today" follows midnight. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return createFormatters({
    language: selectLanguage([i18n.language]),
    timeZone: useAssignment()?.timeZone,
    currentTime: useServerTime(millisecondsInMinute),
  });
}
