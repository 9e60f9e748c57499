import { getAssignment } from "@/lib/assignment/assignment";
import type { DeviceServices } from "@/lib/device/services";
import { runDetached } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { getAccess } from "@/lib/permissions/access";
import { canLocate } from "@/lib/permissions/requirements";
import { getLatestFix } from "@/lib/tracking/fixes";

import { getRunningAlarm, updateAlarm } from "./alarmState";
import { type Alarm, needsSms } from "./rules";
import { formatSmsBody } from "./smsBody";

/** Returns the SMS with the latest fix. */
export function getSmsBody(context: ObserverContext): string {
  const { serverClock, settings } = context;
  const fix = getLatestFix(context);
  return formatSmsBody({
    observerCode: settings.store.getState().observerCode ?? "",
    position: fix,
    time: fix ? serverClock.convertDeviceTime(fix.timestamp) : serverClock.getTime(),
    timeZone: getAssignment(context)?.timeZone,
  });
}

/** Resolves to the SMS for a phone on which no observer's data is open. */
export async function loadSignedOutSmsBody(
  { location, permissions, clock }: DeviceServices,
  observerCode: string,
): Promise<string> {
  const isPermitted = (await permissions.getState()).location === "granted";
  const fix = isPermitted ? await location.getLastKnownFix() : null;
  const time = fix?.timestamp ?? clock.getTime();
  return formatSmsBody({ observerCode, position: fix, time, timeZone: undefined });
}

function findAlarmNeedingSms(context: ObserverContext): Alarm | null {
  const alarm = getRunningAlarm(context);
  const access = getAccess(context);
  const conditions = {
    now: context.serverClock.getTime(),
    isConnected: context.services.network.isConnected(),
    isAuthorized: context.authorization.getState().isAuthorized,
    isAwaitingFix: getLatestFix(context) === null && (access === null || canLocate(access)),
  };
  return alarm && needsSms(alarm, conditions) ? alarm : null;
}

/** Marks the alarm as undelivered, and opens the composer once, as soon as the app is in front. */
export function fallBackToSmsIfDue(context: ObserverContext): void {
  const { lifecycle, telephony } = context.services;
  const alarm = findAlarmNeedingSms(context);
  if (!alarm) return;
  if (alarm.state === "active" && alarm.acknowledgedAt === null) {
    updateAlarm(context, alarm.id, { state: "offline_sms" });
  }

  const { teamPhone } = context.settings.store.getState();
  if (alarm.smsOpenedAt !== null || !lifecycle.isForeground() || teamPhone === null) return;
  updateAlarm(context, alarm.id, { smsOpenedAt: context.serverClock.getTime() });
  // The composer resolves only when the observer leaves it. The screen shows the text as well.
  runDetached("Opening the SMS composer", telephony.composeSms(teamPhone, getSmsBody(context)));
}
