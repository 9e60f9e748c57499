import type { Schemas } from "@/lib/api/types";

export type Shift = Schemas["Shift"];

export interface ScheduleEntry extends Omit<Schemas["ScheduleItem"], "at"> {
  at: number;
  state: "past" | "next" | "later";
}

/** Returns the shift that is running or comes next, or the last one once all have ended. */
export function findCurrentShift(shifts: Shift[], now: number): Shift | undefined {
  const sorted = [...shifts].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  return sorted.find(({ endsAt }) => Date.parse(endsAt) > now) ?? sorted.at(-1);
}

/** Sorts the schedule by time, and marks what has passed and what comes next. */
export function listScheduleEntries(
  items: Schemas["ScheduleItem"][],
  now: number,
): ScheduleEntry[] {
  const sorted = items
    .map((item) => ({ ...item, at: Date.parse(item.at) }))
    .sort((a, b) => a.at - b.at);
  const nextTime = sorted.find(({ at }) => at >= now)?.at;
  return sorted.map((item) => {
    if (item.at < now) return { ...item, state: "past" };
    return { ...item, state: item.at === nextTime ? "next" : "later" };
  });
}
