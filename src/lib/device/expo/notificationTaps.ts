import * as Notifications from "expo-notifications";

import { logError } from "@/lib/log";

import { createBufferedListeners } from "../listeners";
import type { PushPayload, PushService } from "../push";
import { settingsStorage } from "./storage";

const STORAGE_KEY = "handledNotificationTaps";
const MAX_STORED_KEYS = 20;

/** Android delivers the tap that launched the app again on a later launch. */
async function claimTap(tapKey: string): Promise<boolean> {
  try {
    const keys: string[] = JSON.parse((await settingsStorage.getItem(STORAGE_KEY)) ?? "[]");
    if (keys.includes(tapKey)) return false;
    const latestKeys = [...keys, tapKey].slice(-MAX_STORED_KEYS);
    await settingsStorage.setItem(STORAGE_KEY, JSON.stringify(latestKeys));
  } catch (error) {
    // A repeated tap is better than a lost one.
    logError("Storing a notification tap", error);
  }
  return true;
}

export function listenToTaps(): PushService["onTap"] {
  const taps = createBufferedListeners<PushPayload>();
  let lastTapKey: string | undefined;

  async function handleResponse({
    notification,
  }: Notifications.NotificationResponse): Promise<void> {
    // A reminder reuses its identifier, so the date tells its showings apart.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    Notifications.clearLastNotificationResponse();
    if (await claimTap(tapKey)) taps.emit(notification.request.content.data ?? {});
  }

  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void handleResponse(launchResponse);
  return taps.subscribe;
}
