import { desc, eq } from "drizzle-orm";
import { createStore } from "zustand/vanilla";

import { alarms } from "@/lib/db/schema/sos";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { definePerObserver } from "@/lib/observer/perObserver";

import { type Alarm, isRunning } from "./rules";

export interface AlarmState {
  /** The latest alarm, running or not. */
  alarm: Alarm | null;
  /** True while the database refuses the alarm, which then lives in memory only. */
  isStorageFull: boolean;
}

export const getAlarmStore = definePerObserver(({ database }) =>
  createStore<AlarmState>(() => ({
    alarm: database.select().from(alarms).orderBy(desc(alarms.sequence)).limit(1).get() ?? null,
    isStorageFull: false,
  })),
);

export function getRunningAlarm(context: ObserverContext): Alarm | null {
  const { alarm } = getAlarmStore(context).getState();
  return alarm && isRunning(alarm) ? alarm : null;
}

export function findAlarm(context: ObserverContext, id: string): Alarm | undefined {
  const { alarm } = getAlarmStore(context).getState();
  if (alarm?.id === id) return alarm;
  return context.database.select().from(alarms).where(eq(alarms.id, id)).get();
}

/** Makes `alarm` the latest alarm. It never throws: with storage full, memory holds it. */
export function saveAlarm(context: ObserverContext, alarm: Alarm): void {
  const store = getAlarmStore(context);
  let isStorageFull = false;
  try {
    context.database
      .insert(alarms)
      .values(alarm)
      .onConflictDoUpdate({ target: alarms.id, set: alarm })
      .run();
  } catch (error) {
    if (!store.getState().isStorageFull) logError(`Storing alarm id=${alarm.id}`, error);
    isStorageFull = true;
  }
  store.setState({ alarm, isStorageFull });
  context.changes.notify("sos");
}

/** Does nothing if a newer alarm has replaced the one with `id`. */
export function updateAlarm(context: ObserverContext, id: string, values: Partial<Alarm>): void {
  const { alarm } = getAlarmStore(context).getState();
  if (alarm?.id === id) saveAlarm(context, { ...alarm, ...values });
}

export function retrySavingAlarm(context: ObserverContext): void {
  const { alarm, isStorageFull } = getAlarmStore(context).getState();
  if (alarm && isStorageFull) saveAlarm(context, alarm);
}

export function clearAlarms(context: ObserverContext): void {
  context.database.delete(alarms).run();
}
