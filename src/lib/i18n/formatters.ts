import { daysInWeek } from "date-fns/constants";

import { getAssignment } from "@/lib/assignment/assignment";
import type { ObserverContext } from "@/lib/observer/context";
import { type Language, LANGUAGES } from "@/locales";

import { splitDuration } from "./durations";
import { i18n, selectLanguage } from "./i18n";
import { formatInZone, getDayIndex } from "./zonedTime";

const NO_BREAK_SPACE = "\u00A0";

/** Times are epoch milliseconds, and are shown in the election's time zone. */
export interface Formatters {
  /** `14:05`, on any day. */
  formatClockTime(time: number): string;
  /** `14:05` today, `Mon 14:05` within a week, and `14 Mar 14:05` beyond. */
  formatTime(time: number): string;
  /** `at 14:05` today and `on Mon at 14:05` otherwise, for a sentence such as "Closed at 14:05". */
  formatMoment(time: number): string;
  /** `07:00 – 08:00` or `20:00 – Mon 12:00`. The end names its day only if it differs. */
  formatTimeRange(startTime: number, endTime: number): string;
  /** `Sunday 14 March`. */
  formatDate(time: number): string;
  /** `Today`, `Yesterday` or `Sunday 14 March`. */
  formatDay(time: number): string;
  /** `2 d 3 h`, `5 h 48 min`, `46 min` or `30 s`, never split across lines. */
  formatDuration(durationMs: number): string;
}

interface FormatterOptions {
  language: Language;
  /** Undefined until the assignment has been downloaded. */
  timeZone: string | undefined;
  currentTime: number;
}

export function createFormatters({
  language,
  timeZone,
  currentTime,
}: FormatterOptions): Formatters {
  const { locale, translation } = LANGUAGES[language];
  const { today, yesterday, units } = translation.common;

  function getDayOffset(time: number, baseTime = currentTime): number {
    return getDayIndex(time, timeZone) - getDayIndex(baseTime, timeZone);
  }

  function formatClockTime(time: number): string {
    return formatInZone(time, "clock", timeZone);
  }

  function formatShortDay(time: number): string {
    const pattern = Math.abs(getDayOffset(time)) < daysInWeek ? "weekday" : "shortDate";
    return formatInZone(time, pattern, timeZone, locale);
  }

  function formatTime(time: number, baseTime: number): string {
    const clockTime = formatClockTime(time);
    return getDayOffset(time, baseTime) === 0 ? clockTime : `${formatShortDay(time)} ${clockTime}`;
  }

  function formatMoment(time: number): string {
    const options = { lng: language, time: formatClockTime(time) };
    if (getDayOffset(time) === 0) return i18n.t("common.moment.today", options);
    return i18n.t("common.moment.otherDay", { ...options, day: formatShortDay(time) });
  }

  function formatDate(time: number): string {
    const date = formatInZone(time, "longDate", timeZone, locale);
    return date.charAt(0).toUpperCase() + date.slice(1);
  }

  return {
    formatClockTime,
    formatDate,
    formatMoment,
    formatTime: (time) => formatTime(time, currentTime),
    formatTimeRange: (startTime, endTime) =>
      `${formatTime(startTime, currentTime)} – ${formatTime(endTime, startTime)}`,
    formatDay(time) {
      const dayOffset = getDayOffset(time);
      if (dayOffset === 0) return today;
      return dayOffset === -1 ? yesterday : formatDate(time);
    },
    formatDuration: (durationMs) =>
      splitDuration(durationMs)
        .filter(({ unit, value }, index) => index === 0 || (value > 0 && unit !== "seconds"))
        .map(({ unit, value }) => `${value}${NO_BREAK_SPACE}${units[unit]}`)
        .join(NO_BREAK_SPACE),
  };
}

/** For text made outside React, such as notifications and the SMS. */
export function getFormatters(context: ObserverContext): Formatters {
  return createFormatters({
    language: selectLanguage([i18n.language]),
    timeZone: getAssignment(context)?.timeZone,
    currentTime: context.serverClock.getTime(),
  });
}
