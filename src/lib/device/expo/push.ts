import Constants from "expo-constants";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { logError, runDetached } from "@/lib/log";

import { createListeners } from "../listeners";
import type { PushPayload, PushService } from "../push";
import { listenToTaps } from "./notificationTaps";
import type { WakeApp } from "./wakeApp";

const TASK_NAME = "push";

function isRemote({ request: { trigger } }: Notifications.Notification): boolean {
  // iOS gives no trigger for a local notification that is shown at once.
  if (!trigger) return false;
  return "type" in trigger && trigger.type === "push";
}

/** In the foreground the app shows its own notification for an event, so a push shows none. */
async function chooseForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  const isShown = !isRemote(notification);
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

async function getPushToken(): Promise<string | null> {
  if (Platform.OS === "android" && !Constants.expoConfig?.android?.googleServicesFile) return null;
  // The device token goes to the organisation's own gateway; an Expo token would involve Expo.
  return (await Notifications.getDevicePushTokenAsync()).data;
}

/** Defines the push task, so call it while the entry module loads. */
export function createPushService(wakeApp: WakeApp): PushService {
  const messages = createListeners<PushPayload>();

  function deliverPayload(readPayload: () => PushPayload): Promise<void> {
    return wakeApp("Handling a push", () => messages.emit(readPayload()));
  }

  TaskManager.defineTask<Notifications.NotificationTaskPayload>(
    TASK_NAME,
    async ({ data, error }) => {
      if (error) return logError("The push task", error);
      const json = "actionIdentifier" in data ? undefined : data.data.dataString;
      if (json) await deliverPayload(() => JSON.parse(json));
      return Notifications.BackgroundNotificationTaskResult.NewData;
    },
  );
  runDetached("Registering the push task", Notifications.registerTaskAsync(TASK_NAME));
  Notifications.setNotificationHandler({ handleNotification: chooseForegroundBehavior });
  // iOS runs the task only for a push marked content-available.
  Notifications.addNotificationReceivedListener((notification) => {
    if (isRemote(notification)) void deliverPayload(() => notification.request.content.data ?? {});
  });

  return { register: getPushToken, onMessage: messages.subscribe, onTap: listenToTaps() };
}
