import * as ExpoNotifications from "expo-notifications";

import type { LocalNotification, Notifications } from "../notifications";

async function scheduleWithTrigger(
  { id, title, body, data }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

export const notifications: Notifications = {
  async setChannelNames(names) {
    const importance = ExpoNotifications.AndroidImportance.HIGH;
    for (const [channel, name] of Object.entries(names)) {
      await ExpoNotifications.setNotificationChannelAsync(channel, { name, importance });
    }
  },
  show: (notification) => scheduleWithTrigger(notification, { channelId: notification.channel }),
  schedule: (notification, deviceTime) =>
    scheduleWithTrigger(notification, {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: deviceTime,
      channelId: notification.channel,
    }),
  async getScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  async cancel(id) {
    await ExpoNotifications.cancelScheduledNotificationAsync(id);
    await ExpoNotifications.dismissNotificationAsync(id);
  },
};
