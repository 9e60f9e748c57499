import type { Schemas } from "@/lib/api/types";
import { hasElapsed } from "@/lib/clock/elapsed";
import type { alarms } from "@/lib/db/schema/sos";

export const HOLD_DURATION_MS = 2_000;
export const ARMING_DURATION_MS = 3_000;
export const POINT_INTERVAL_MS = 15_000;
const SMS_DELAY_MS = 10_000;

export type Alarm = Omit<typeof alarms.$inferSelect, "sequence">;

export function createAlarm(id: string, startedAt: number): Alarm {
  return {
    id,
    state: "arming",
    startedAt,
    activatedAt: null,
    acknowledgedAt: null,
    smsOpenedAt: null,
    endedAt: null,
    resolvedBy: null,
    isResolutionSeen: false,
    lastSlotAt: null,
    lastSentPoint: null,
    lastSentAt: null,
    sentClipCount: 0,
  };
}

/** Past the cancel bar, and not ended. */
export function isActivated({ state }: Alarm): boolean {
  return state === "active" || state === "offline_sms";
}

export function isRunning(alarm: Alarm): boolean {
  return alarm.state === "arming" || isActivated(alarm);
}

/** The team has ended the alarm, and the observer has not dismissed the notice of it. */
export function isResolutionUnseen({ resolvedBy, isResolutionSeen }: Alarm): boolean {
  return resolvedBy === "team" && !isResolutionSeen;
}

/** In the background nobody can cancel, and a locked phone may not run the timer. */
export function isActivationDue(alarm: Alarm, now: number, isForeground: boolean): boolean {
  if (alarm.state !== "arming") return false;
  return !isForeground || hasElapsed(alarm.startedAt, now, ARMING_DURATION_MS);
}

export interface SmsConditions {
  now: number;
  isConnected: boolean;
  isAuthorized: boolean;
  /** True while location works but has given no fix yet. */
  isAwaitingFix: boolean;
}

/** Whether the alarm cannot count on HTTP, so that the observer should send the SMS. */
export function needsSms(alarm: Alarm, conditions: SmsConditions): boolean {
  if (!isActivated(alarm) || alarm.activatedAt === null) return false;
  if (alarm.acknowledgedAt !== null) return !conditions.isAuthorized;
  if (hasElapsed(alarm.activatedAt, conditions.now, SMS_DELAY_MS)) return true;
  const canSend = conditions.isConnected && conditions.isAuthorized;
  return !canSend && !conditions.isAwaitingFix;
}

/** Returns what the server's `status` changes in `alarm`. An ended alarm stays ended. */
export function getStatusChanges(
  alarm: Alarm,
  status: Schemas["AlarmStatus"],
  now: number,
): Partial<Alarm> {
  const acknowledgedAt = alarm.acknowledgedAt ?? now;
  if (!isActivated(alarm)) return { acknowledgedAt };
  if (status.state === "active") return { acknowledgedAt, state: "active" };
  return { acknowledgedAt, state: "resolved", endedAt: now, resolvedBy: status.resolvedBy };
}

/** Returns what a delivered `point` changes in `alarm`. A retry can deliver it after a newer one. */
export function getSentPointChanges(
  { lastSentPoint }: Alarm,
  point: Schemas["Point"],
  now: number,
): Partial<Alarm> {
  const lastCapturedAt = lastSentPoint ? Date.parse(lastSentPoint.capturedAt) : -Infinity;
  // A time in the future came from a fast clock that has been corrected since.
  const isSuperseded = Date.parse(point.capturedAt) < lastCapturedAt && lastCapturedAt <= now;
  return isSuperseded ? {} : { lastSentPoint: point, lastSentAt: now };
}
