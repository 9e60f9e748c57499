import { formatInZone } from "@/lib/i18n/zonedTime";

interface SmsContent {
  observerCode: string;
  position: { lat: number; lng: number; accuracyM: number | null } | null;
  /** When the position was taken, or the present without one, in epoch milliseconds. */
  time: number;
  /** Undefined means the phone's own time zone. */
  timeZone: string | undefined;
}

/** The team reads it, so it is never translated. Rounding keeps it within one 70-character SMS. */
export function formatSmsBody({ observerCode, position, time, timeZone }: SmsContent): string {
  const clockTime = formatInZone(time, "clock", timeZone);
  if (!position) return `SOS ${observerCode} no location ${clockTime}`;
  const { lat, lng, accuracyM } = position;
  const accuracy = accuracyM === null ? "?" : Math.round(accuracyM);
  return `SOS ${observerCode} ${lat.toFixed(5)},${lng.toFixed(5)} ±${accuracy}m ${clockTime}`;
}
