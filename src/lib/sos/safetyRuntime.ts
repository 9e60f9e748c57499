import { hasElapsed } from "@/lib/clock/elapsed";
import type { LocationFix } from "@/lib/device/location";
import { runDetached } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { getAlarmQueue, getTrackingQueue } from "@/lib/observer/fallbackQueue";
import { getAccess, getAccessStore, refreshAccess } from "@/lib/permissions/access";
import { startChannelNameUpdates } from "@/lib/push/channels";
import { startDeviceReports } from "@/lib/push/deviceReport";
import { startEventListener } from "@/lib/push/eventListener";
import { loadLastKnownFix, storeFix } from "@/lib/tracking/fixes";
import { listOpenRequestIds } from "@/lib/tracking/locationRequests";
import { createLocationUpdates, type LocationDemand } from "@/lib/tracking/locationUpdates";
import { updateOpenAppNotification } from "@/lib/tracking/openAppNotification";
import { storeTrackingPoint } from "@/lib/tracking/trackingPoints";
import {
  disableTracking,
  getTrackingState,
  getTrackingStore,
  isTrackingOn,
} from "@/lib/tracking/trackingState";

import { abandonAlarm, resumeAlarm } from "./alarm";
import { getAlarmStore, getRunningAlarm } from "./alarmState";
import { type Capture, processAlarmTick } from "./alarmTick";
import { createAudioCapture } from "./audioCapture";
import { pollAlarmStatus } from "./statusPoll";
import { createVideoCapture } from "./videoCapture";

/** More often than points, so that a missed fix or a restart of the task delays a point little. */
const ALARM_FIX_INTERVAL_MS = 5_000;
const ALARM_TICK_INTERVAL_MS = 1_000;
const TRACKING_TICK_INTERVAL_MS = 10_000;
/** Location can be switched on or off from the notification shade, with the app in front. */
const ACCESS_REFRESH_INTERVAL_MS = 10_000;

/** SOS, tracking and push for one observer. It runs outside React. */
export interface SafetyRuntime extends Capture {
  /** Also true while an ended alarm waits in memory, since closing the observer would lose it. */
  isAlarmRunning(): boolean;
  /** Does whatever is due. Background tasks await it. */
  processTick(): Promise<void>;
  /** Ends capture and tracking, and leaves the evidence queued. */
  stop(): Promise<void>;
}

function getLocationDemand(context: ObserverContext): LocationDemand | null {
  if (getRunningAlarm(context)) return { purpose: "sos", intervalMs: ALARM_FIX_INTERVAL_MS };
  // Without a session the team receives no point, and could not turn tracking off.
  if (!isTrackingOn(context) || !context.authorization.getState().isAuthorized) return null;
  return { purpose: "tracking", intervalMs: getTrackingState(context).session.intervalSec * 1000 };
}

function hasAlarmWork(context: ObserverContext): boolean {
  return getRunningAlarm(context) !== null || !getAlarmQueue(context).isEmpty();
}

function getTickIntervalMs(context: ObserverContext): number | null {
  if (hasAlarmWork(context)) return ALARM_TICK_INTERVAL_MS;
  const isLocating = isTrackingOn(context) || listOpenRequestIds(context).length > 0;
  return isLocating || !getTrackingQueue(context).isEmpty() ? TRACKING_TICK_INTERVAL_MS : null;
}

export function startSafetyRuntime(context: ObserverContext): SafetyRuntime {
  const { clock, lifecycle, location, network, notifications } = context.services;
  let isStopped = false;
  let timer: { intervalMs: number; cancel(): void } | null = null;
  let accessReadAt = 0;
  const capture: Capture = {
    audio: createAudioCapture(context),
    location: createLocationUpdates(context, () => (isStopped ? null : getLocationDemand(context))),
    video: createVideoCapture(context),
  };

  function updateTimer(): void {
    const intervalMs = isStopped ? null : getTickIntervalMs(context);
    if (intervalMs === timer?.intervalMs) return;
    timer?.cancel();
    timer = intervalMs ? { intervalMs, cancel: clock.setInterval(requestTick, intervalMs) } : null;
  }

  function readAccess(): void {
    accessReadAt = clock.getTime();
    runDetached("Reading the permissions", refreshAccess(context));
  }

  async function processTick(): Promise<void> {
    if (isStopped) return;
    if (hasElapsed(accessReadAt, clock.getTime(), ACCESS_REFRESH_INTERVAL_MS)) readAccess();
    updateTimer();
    events.checkDeadlines();
    await processAlarmTick(context, capture);
  }

  /** Deferred, so that a step which changes a store finishes before the next tick begins. */
  function requestTick(): void {
    runDetached("Processing a tick", Promise.resolve().then(processTick));
  }

  async function handleFix(locationFix: LocationFix): Promise<void> {
    storeTrackingPoint(context, await storeFix(context, locationFix));
    await processTick();
  }

  function loadFirstAlarmFix(): void {
    if (!getRunningAlarm(context) || getAccess(context)?.location !== "granted") return;
    runDetached("Reading the last known fix", loadLastKnownFix(context).then(requestTick));
  }

  const events = startEventListener(context, {
    processTick,
    expectsHeartbeats: () => Boolean(getRunningAlarm(context)?.acknowledgedAt),
    onAlarmResolved: () => pollAlarmStatus(context),
  });
  const subscriptions = [
    events.stop,
    startChannelNameUpdates(notifications),
    startDeviceReports(context, capture.location.store),
    location.subscribe(handleFix),
    network.subscribe(requestTick),
    context.authorization.subscribe(requestTick),
    lifecycle.subscribe((isForeground) => {
      if (isForeground) readAccess();
      requestTick();
    }),
    getAccessStore(context).subscribe(() => {
      loadFirstAlarmFix();
      requestTick();
    }),
    getAlarmStore(context).subscribe(({ alarm }, previous) => {
      if (alarm?.id !== previous.alarm?.id) loadFirstAlarmFix();
      if (alarm?.state !== previous.alarm?.state) requestTick();
    }),
    getTrackingStore(context).subscribe(({ session }, previous) => {
      if (session !== previous.session) requestTick();
    }),
    capture.location.store.subscribe((status) => {
      runDetached("Updating a notification", updateOpenAppNotification(context, status));
    }),
  ];

  async function stop(): Promise<void> {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
    updateTimer();
    abandonAlarm(context);
    disableTracking(context);
    capture.video.reconcile();
    await Promise.all([capture.audio.reconcile(), capture.location.reconcile()]);
    await updateOpenAppNotification(context, capture.location.store.getState());
  }

  resumeAlarm(context);
  requestTick();
  return { ...capture, isAlarmRunning: () => hasAlarmWork(context), processTick, stop };
}
