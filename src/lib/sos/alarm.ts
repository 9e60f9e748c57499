import type { ObserverContext } from "@/lib/observer/context";
import { getAlarmQueue } from "@/lib/observer/fallbackQueue";
import { createPoint, getLatestFix, type Point } from "@/lib/tracking/fixes";
import { getSlotTime, isPointDue } from "@/lib/tracking/throttle";

import { alarmPointHandler, alarmStartHandler, alarmStopHandler } from "./alarmHandlers";
import { getRunningAlarm, saveAlarm, updateAlarm } from "./alarmState";
import { type Alarm, createAlarm, isActivated, isActivationDue, POINT_INTERVAL_MS } from "./rules";

/*
 * Each transition queues its request before it stores the new state. After a kill between the
 * two, the transition repeats or the server's response completes it.
 */

/** Starts the cancel bar and capture. Does nothing while an alarm is running. */
export function raiseAlarm(context: ObserverContext): void {
  if (getRunningAlarm(context)) return;
  saveAlarm(context, createAlarm(context.services.createId(), context.serverClock.getTime()));
}

/** Discards an alarm that is still arming. No request is sent for it. */
export function cancelAlarm(context: ObserverContext): void {
  const alarm = getRunningAlarm(context);
  if (alarm?.state !== "arming") return;
  updateAlarm(context, alarm.id, { state: "cancelled", endedAt: context.serverClock.getTime() });
}

/**
 * Returns the latest fix as a point if one is due. The throttle runs on the fixes' own times, so
 * no fix goes twice, and the first fresh fix follows an old one at once.
 */
function createDuePoint(
  context: ObserverContext,
  { lastSlotAt }: Alarm,
): { point: Point; slotAt: number } | null {
  const fix = getLatestFix(context);
  if (!fix) return null;
  const capturedAt = context.serverClock.convertDeviceTime(fix.timestamp);
  if (!isPointDue(lastSlotAt, capturedAt, POINT_INTERVAL_MS)) return null;
  const slotAt = getSlotTime(lastSlotAt, capturedAt, POINT_INTERVAL_MS);
  return { point: createPoint(context, fix), slotAt };
}

function enqueueStart(context: ObserverContext, { id, startedAt }: Alarm, point?: Point): void {
  const payload = { id, startedAt: new Date(startedAt).toISOString(), point };
  getAlarmQueue(context).enqueue(alarmStartHandler, { id, payload });
}

/** A start request that full storage left in memory ends with its process, so it is queued again. */
export function resumeAlarm(context: ObserverContext): void {
  const alarm = getRunningAlarm(context);
  if (alarm && isActivated(alarm) && alarm.acknowledgedAt === null) enqueueStart(context, alarm);
}

function activateAlarm(context: ObserverContext, alarm: Alarm): void {
  const { id } = alarm;
  const duePoint = createDuePoint(context, alarm);
  enqueueStart(context, alarm, duePoint?.point);
  const activatedAt = context.serverClock.getTime();
  updateAlarm(context, id, { state: "active", activatedAt, lastSlotAt: duePoint?.slotAt ?? null });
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
  const duePoint = alarm && isActivated(alarm) && createDuePoint(context, alarm);
  if (!duePoint) return;
  getAlarmQueue(context).enqueue(alarmPointHandler, {
    id: duePoint.point.id,
    parentId: alarm.id,
    payload: { alarmId: alarm.id, point: duePoint.point },
  });
  updateAlarm(context, alarm.id, { lastSlotAt: duePoint.slotAt });
}

/** Ends the alarm at the observer's request, and tells the server. */
export function stopAlarm(context: ObserverContext): void {
  const alarm = getRunningAlarm(context);
  if (!alarm || !isActivated(alarm)) return;
  const endedAt = context.serverClock.getTime();
  getAlarmQueue(context).enqueue(alarmStopHandler, {
    id: `${alarm.id}/stop`,
    parentId: alarm.id,
    payload: { alarmId: alarm.id, endedAt: new Date(endedAt).toISOString() },
  });
  updateAlarm(context, alarm.id, { state: "resolved", resolvedBy: "observer", endedAt });
}

/** Ends the alarm on this phone only. It stays open for the team, since no stop request is sent. */
export function abandonAlarm(context: ObserverContext): void {
  const alarm = getRunningAlarm(context);
  if (!alarm) return;
  if (alarm.state === "arming") activateAlarm(context, alarm);
  updateAlarm(context, alarm.id, { state: "resolved", endedAt: context.serverClock.getTime() });
}

export function markResolutionSeen(context: ObserverContext, alarmId: string): void {
  updateAlarm(context, alarmId, { isResolutionSeen: true });
}
