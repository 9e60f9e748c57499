import { registerRootComponent } from "expo";
import { defineTask } from "expo-task-manager";

import "../../index";

const mockStart = jest.fn(async () => {});

jest.mock("@/App", () => ({}));
jest.mock("@/lib/sync/appRuntime", () => ({ getAppRuntime: () => ({ start: mockStart }) }));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.0.0", extra: { apiUrl: "https://api.example.org" } },
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => {} }));
jest.mock("expo-notifications", () => ({
  addNotificationReceivedListener() {},
  addNotificationResponseReceivedListener() {},
  getLastNotificationResponse: () => null,
  registerTaskAsync: async () => {},
  setNotificationHandler() {},
}));
jest.mock("@react-native-community/netinfo", () => ({ configure() {}, addEventListener() {} }));
// These need their native module as soon as they are imported.
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("expo-audio", () => ({ AudioQuality: {}, IOSOutputFormat: {} }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-video", () => ({}));

const tasks = jest.mocked(defineTask).mock;

test("loading the entry point defines every background task", () => {
  expect(tasks.calls.map(([name]) => name)).toEqual(["location", "push", "periodic-sync"]);
});

test("loading the entry point registers the app", () => {
  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});

test("a location fix starts the app in a process that has rendered nothing", async () => {
  const [, runLocationTask] = tasks.calls[0];
  const position = { coords: { latitude: 1, longitude: 2, accuracy: 3 }, timestamp: 1000 };

  await runLocationTask({ data: { locations: [position] }, error: null });

  expect(mockStart).toHaveBeenCalled();
});
