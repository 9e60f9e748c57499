import { millisecondsInDay } from "date-fns/constants";

import { logError } from "@/lib/log";

const PATTERNS = {
  clock: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
  numericDate: { day: "2-digit", month: "2-digit", year: "numeric" },
  weekday: { weekday: "short" },
  shortDate: { day: "numeric", month: "short" },
  longDate: { weekday: "long", day: "numeric", month: "long" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Pattern = keyof typeof PATTERNS;

/** Gives Latin digits, `HH:mm` and `dd/MM/yyyy`, whatever the observer's language. */
const FIXED_LOCALE = "en-GB";

// Constructing a format takes milliseconds on Hermes, and a list needs one for every row.
const formatCache = new Map<string, Intl.DateTimeFormat>();

function createFormat(pattern: Pattern, locale: string, timeZone?: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, { ...PATTERNS[pattern], timeZone });
  } catch (error) {
    // An old phone's time zone database can lack a renamed zone. Its own zone is the best guess.
    logError(`Formatting in timeZone ${timeZone}`, error);
    return new Intl.DateTimeFormat(locale, PATTERNS[pattern]);
  }
}

/** An undefined `timeZone` is the phone's. */
export function formatInZone(
  time: number,
  pattern: Pattern,
  timeZone: string | undefined,
  locale = FIXED_LOCALE,
): string {
  const key = `${pattern} ${locale} ${timeZone}`;
  const format = formatCache.get(key) ?? createFormat(pattern, locale, timeZone);
  formatCache.set(key, format);
  return format.format(time);
}

/** Numbers the calendar days of `timeZone` consecutively. */
export function getDayIndex(time: number, timeZone: string | undefined): number {
  const [day, month, year] = formatInZone(time, "numericDate", timeZone).split("/");
  return Date.UTC(Number(year), Number(month) - 1, Number(day)) / millisecondsInDay;
}
