import type { ObserverContext } from "@/lib/observer/context";
import { createPoint, getLatestFix, isFresh, type Point } from "@/lib/tracking/fixes";
import { getSlotTime, isPointDue } from "@/lib/tracking/throttle";

import { alarmPointHandler, alarmStartHandler, alarmStopHandler } from "./alarmHandlers";
import { getRunningAlarm, saveAlarm, updateAlarm } from "./alarmState";
import { type Alarm, createAlarm, isActivated, isActivationDue, POINT_INTERVAL_MS } from "./rules";
import { getUrgentQueue } from "./urgentQueue";

/*
 * Each transition queues its request before it stores the new state. After a kill between the
 * two, the transition repeats or the server's response completes it.
 */

/** Starts the cancel bar and capture. Does nothing while an alarm is running. */
export function raiseAlarm(context: ObserverContext): void {
  if (getRunningAlarm(context)) return;
  saveAlarm(context, createAlarm(context.services.createId(), context.serverClock.getTime()));
}

/** Discards an alarm that is still arming. The server never hears of it. */
export function cancelAlarm(context: ObserverContext): void {
  const alarm = getRunningAlarm(context);
  if (alarm?.state !== "arming") return;
  updateAlarm(context, alarm.id, { state: "cancelled", endedAt: context.serverClock.getTime() });
}

/** Returns the next point and the throttle's new state, or null if no point is due. */
function takePoint(
  context: ObserverContext,
  { lastSlotAt, lastFixTimestamp }: Alarm,
): { point: Point; changes: Partial<Alarm> } | null {
  const fix = getLatestFix(context);
  const now = context.serverClock.getTime();
  if (!fix || fix.timestamp === lastFixTimestamp) return null;
  if (!isPointDue(lastSlotAt, now, POINT_INTERVAL_MS)) return null;
  // An old fix uses no slot, so the first fresh one follows it at once.
  const isFirstAndOld = lastFixTimestamp === null && !isFresh(context, fix);
  const slotAt = isFirstAndOld ? null : getSlotTime(lastSlotAt, now, POINT_INTERVAL_MS);
  return {
    point: createPoint(context, fix),
    changes: { lastSlotAt: slotAt, lastFixTimestamp: fix.timestamp },
  };
}

function activateAlarm(context: ObserverContext, alarm: Alarm): void {
  const { id } = alarm;
  const first = takePoint(context, alarm);
  const payload = { id, startedAt: new Date(alarm.startedAt).toISOString(), point: first?.point };
  getUrgentQueue(context).enqueue(alarmStartHandler, { id, payload });
  const activatedAt = context.serverClock.getTime();
  updateAlarm(context, id, { ...first?.changes, state: "active", activatedAt });
}

export function activateAlarmIfDue(context: ObserverContext): void {
  const alarm = getRunningAlarm(context);
  const isForeground = context.services.lifecycle.isForeground();
  if (alarm && isActivationDue(alarm, context.serverClock.getTime(), isForeground)) {
    activateAlarm(context, alarm);
  }
}

export function storeAlarmPointIfDue(context: ObserverContext): void {
  const alarm = getRunningAlarm(context);
  const next = alarm && isActivated(alarm) && takePoint(context, alarm);
  if (!next) return;
  getUrgentQueue(context).enqueue(alarmPointHandler, {
    id: next.point.id,
    parentId: alarm.id,
    payload: { alarmId: alarm.id, point: next.point },
  });
  updateAlarm(context, alarm.id, next.changes);
}

/** Ends the alarm at the observer's request, and tells the server. */
export function stopAlarm(context: ObserverContext): void {
  const alarm = getRunningAlarm(context);
  if (!alarm || !isActivated(alarm)) return;
  const endedAt = context.serverClock.getTime();
  getUrgentQueue(context).enqueue(alarmStopHandler, {
    id: `${alarm.id}/stop`,
    parentId: alarm.id,
    payload: { alarmId: alarm.id, endedAt: new Date(endedAt).toISOString() },
  });
  updateAlarm(context, alarm.id, { state: "resolved", resolvedBy: "observer", endedAt });
}

/** Ends the alarm on this phone only. It stays open for the team, since nobody said it is over. */
export function abandonAlarm(context: ObserverContext): void {
  const alarm = getRunningAlarm(context);
  if (!alarm) return;
  if (alarm.state === "arming") activateAlarm(context, alarm);
  updateAlarm(context, alarm.id, { state: "resolved", endedAt: context.serverClock.getTime() });
}

export function markResolutionSeen(context: ObserverContext, alarmId: string): void {
  updateAlarm(context, alarmId, { isResolutionSeen: true });
}
