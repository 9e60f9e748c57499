import * as ExpoNotifications from "expo-notifications";

import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const native = jest.mocked(ExpoNotifications);
const REMINDER = {
  id: "id-1",
  channel: "reminders",
  title: "Open",
  body: "Now",
  data: {},
} as const;

test("show posts at once, on the notification's channel", async () => {
  await notifications.show(REMINDER);

  expect(native.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    channelId: "reminders",
  });
});

test("schedule keeps the id, so that a later call replaces the notification", async () => {
  await notifications.schedule(REMINDER, 5000);

  expect(native.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: "id-1",
    trigger: { type: "date", date: 5000, channelId: "reminders" },
  });
});

test("cancel removes both a scheduled and a shown notification", async () => {
  await notifications.cancel("id-1");

  expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id-1");
  expect(native.dismissNotificationAsync).toHaveBeenCalledWith("id-1");
});

test("setChannelNames creates every channel", async () => {
  await notifications.setChannelNames({ messages: "M", reminders: "R", safety: "S" });

  const channelIds = native.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(["messages", "reminders", "safety"]);
});
