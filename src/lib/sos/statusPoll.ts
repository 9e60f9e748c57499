import { isRequestError } from "@/lib/api/errors";
import { hasElapsed } from "@/lib/clock/elapsed";
import type { ObserverContext } from "@/lib/observer/context";
import { definePerObserver } from "@/lib/observer/perObserver";

import { pullAlarmStatus } from "./alarmHandlers";
import { getRunningAlarm } from "./alarmState";
import { POINT_INTERVAL_MS } from "./rules";

const getPollState = definePerObserver(() => ({ polledAt: 0 }));

/** Asks the server whether the running alarm is resolved. Without signal, the next poll asks. */
export async function pollAlarmStatus(context: ObserverContext): Promise<void> {
  const alarm = getRunningAlarm(context);
  if (!alarm?.acknowledgedAt || !context.authorization.getState().isAuthorized) return;
  getPollState(context).polledAt = context.serverClock.getTime();
  try {
    await pullAlarmStatus(context, alarm.id);
  } catch (error) {
    if (!isRequestError(error)) throw error;
  }
}

/** The response to a point carries the alarm's state. This covers the time without points. */
export async function pollAlarmStatusIfDue(context: ObserverContext): Promise<void> {
  const alarm = getRunningAlarm(context);
  if (!alarm?.acknowledgedAt) return;
  const now = context.serverClock.getTime();
  const requestTimes = [
    alarm.acknowledgedAt,
    alarm.lastSlotAt ?? 0,
    getPollState(context).polledAt,
  ];
  if (requestTimes.every((time) => hasElapsed(time, now, POINT_INTERVAL_MS))) {
    await pollAlarmStatus(context);
  }
}
