import type { DeviceClock } from "@/lib/device/clock";
import { logError } from "@/lib/log";
import type { ObserverContext } from "@/lib/observer/context";
import { getAlarmQueue, getTrackingQueue } from "@/lib/observer/fallbackQueue";
import { answerLocationRequests } from "@/lib/tracking/locationRequests";
import type { LocationUpdates } from "@/lib/tracking/locationUpdates";

import { activateAlarmIfDue, storeAlarmPointIfDue } from "./alarm";
import { retrySavingAlarm } from "./alarmState";
import type { AudioCapture } from "./audioCapture";
import { fallBackToSmsIfDue } from "./sms";
import { pollAlarmStatusIfDue } from "./statusPoll";
import type { VideoCapture } from "./videoCapture";

const CAPTURE_START_TIMEOUT_MS = 3_000;

export interface Capture {
  audio: AudioCapture;
  location: LocationUpdates;
  video: VideoCapture;
}

type Steps = Record<string, () => unknown>;

/** Starts the steps in order, without waiting between them. No failure stops another step. */
async function runSteps(steps: Steps): Promise<void> {
  async function runStep([name, step]: [string, () => unknown]): Promise<void> {
    try {
      await step();
    } catch (error) {
      logError(`Alarm tick step=${name}`, error);
    }
  }
  await Promise.all(Object.entries(steps).map(runStep));
}

function waitWithTimeout(
  clock: DeviceClock,
  work: Promise<void>,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.setTimeout(resolve, timeoutMs);
    void work.then(cancelTimer).then(resolve);
  });
}

/**
 * Does whatever is due, and never rejects. Any event may call it, at any rate and while an earlier
 * call is still waiting, since a locked phone runs no timer that could be relied on.
 */
export async function processAlarmTick(context: ObserverContext, capture: Capture): Promise<void> {
  const { api, outbox, services } = context;
  const captureStart = runSteps({
    abortExpiredRequests: () => api.abortExpiredRequests(),
    saveAlarm: () => retrySavingAlarm(context),
    activateAlarm: () => activateAlarmIfDue(context),
    storePoint: () => storeAlarmPointIfDue(context),
    reconcileLocation: () => capture.location.reconcile(),
    reconcileAudio: () => capture.audio.reconcile(),
    reconcileVideo: () => capture.video.reconcile(),
  });

  // An upload can outlast a background task, so nothing waits for it.
  void outbox.drain("media");
  await runSteps({
    sendFromMemory: () => getAlarmQueue(context).flush(),
    sendFromOutbox: () => outbox.drain("urgent"),
    pollStatus: () => pollAlarmStatusIfDue(context),
    async sendLocations() {
      await answerLocationRequests(context);
      await Promise.all([getTrackingQueue(context).flush(), outbox.drain("data")]);
    },
    async fallBackToSms() {
      // Android's composer sends the app to the background, where capture cannot start.
      await waitWithTimeout(services.clock, captureStart, CAPTURE_START_TIMEOUT_MS);
      fallBackToSmsIfDue(context);
    },
  });
}
