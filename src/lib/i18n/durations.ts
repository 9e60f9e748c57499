import {
  millisecondsInSecond,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from "date-fns/constants";

export interface DurationPart {
  unit: "days" | "hours" | "minutes" | "seconds";
  value: number;
}

/** Returns the largest unit that `durationMs` reaches and the next one, in whole seconds rounded up. */
export function splitDuration(durationMs: number): DurationPart[] {
  const seconds = Math.max(0, Math.ceil(durationMs / millisecondsInSecond));
  const parts: DurationPart[] = [
    { unit: "days", value: Math.floor(seconds / secondsInDay) },
    { unit: "hours", value: Math.floor((seconds % secondsInDay) / secondsInHour) },
    { unit: "minutes", value: Math.floor((seconds % secondsInHour) / secondsInMinute) },
    { unit: "seconds", value: seconds % secondsInMinute },
  ];
  const firstIndex = parts.findIndex(({ unit, value }) => value > 0 || unit === "seconds");
  return parts.slice(firstIndex, firstIndex + 2);
}

/** Returns `02:14`, or `1:02:14` from one hour on. */
export function formatStopwatch(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / millisecondsInSecond));
  const hours = Math.floor(seconds / secondsInHour);
  const minutesAndSeconds = [(seconds % secondsInHour) / secondsInMinute, seconds % secondsInMinute]
    .map((value) => String(Math.floor(value)).padStart(2, "0"))
    .join(":");
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
