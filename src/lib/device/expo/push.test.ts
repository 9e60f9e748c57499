import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { createPushService } from "./push";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  BackgroundNotificationTaskResult: { NewData: 2 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "device-token" })),
  getLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const EVENT = { id: "event-1", type: "message", messageId: "message-1" };

function createNotification(triggerType = "push", date = 1000) {
  return {
    date,
    request: { identifier: "id-1", trigger: { type: triggerType }, content: { data: EVENT } },
  };
}

function launchApp() {
  return createPushService((_name, work) => work());
}

/** Launches the app, and returns the taps that a late subscriber receives. */
async function collectTaps() {
  const push = launchApp();
  await new Promise(setImmediate);
  const taps = [];
  push.onTap((payload) => taps.push(payload));
  return taps;
}

beforeEach(async () => {
  native.getLastNotificationResponse.mockReturnValue(null);
  await AsyncStorage.clear();
});

describe("register", () => {
  test("gives no token in an Android build without credentials", async () => {
    expect(await launchApp().register()).toBeNull();
  });

  test("gives the device token on iOS", async () => {
    const platform = jest.replaceProperty(Platform, "OS", "ios");
    const token = await launchApp().register();
    platform.restore();

    expect(token).toBe("device-token");
  });
});

describe("onMessage", () => {
  test("receives the event of a background push", async () => {
    const handler = jest.fn();
    launchApp().onMessage(handler);
    const runTask = jest.mocked(TaskManager.defineTask).mock.lastCall[1];

    await runTask({ data: { data: { dataString: JSON.stringify(EVENT) } }, error: null });

    expect(handler).toHaveBeenCalledWith(EVENT);
  });

  test.each([
    ["push", 1],
    ["date", 0],
  ])("a foreground notification with trigger %s gives %i events", (triggerType, eventCount) => {
    const handler = jest.fn();
    launchApp().onMessage(handler);

    native.addNotificationReceivedListener.mock.lastCall[0](createNotification(triggerType));

    expect(handler).toHaveBeenCalledTimes(eventCount);
  });
});

test.each([
  ["push", false],
  ["date", true],
])("in the foreground, trigger %s has shouldShowBanner=%s", async (triggerType, expected) => {
  launchApp();
  const { handleNotification } = native.setNotificationHandler.mock.lastCall[0];

  const behavior = await handleNotification(createNotification(triggerType));

  expect(behavior.shouldShowBanner).toBe(expected);
});

describe("onTap", () => {
  const response = { notification: createNotification() };
  beforeEach(() => native.getLastNotificationResponse.mockReturnValue(response));

  test("receives the tap that launched the app", async () => {
    expect(await collectTaps()).toEqual([EVENT]);
  });

  test("receives it once when the listener reports it too", async () => {
    const handler = jest.fn();
    launchApp().onTap(handler);

    await native.addNotificationResponseReceivedListener.mock.lastCall[0](response);
    await new Promise(setImmediate);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test("does not receive it again on the next launch", async () => {
    await collectTaps();

    expect(await collectTaps()).toEqual([]);
  });

  test("receives a later showing of the same notification", async () => {
    await collectTaps();
    native.getLastNotificationResponse.mockReturnValue({
      notification: createNotification("date", 2000),
    });

    expect(await collectTaps()).toEqual([EVENT]);
  });

  test("receives it with storage full", async () => {
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"));

    expect(await collectTaps()).toEqual([EVENT]);
  });
});
