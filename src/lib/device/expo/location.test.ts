import * as ExpoLocation from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, Platform } from "react-native";

import { createLocation } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4, BestForNavigation: 6 },
  hasServicesEnabledAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const native = jest.mocked(ExpoLocation);
const SOS = {
  purpose: "sos",
  intervalMs: 15_000,
  notification: { title: "SOS", body: "On" },
} as const;

function createPosition(timestamp: number, accuracy = 12) {
  return { coords: { latitude: 1, longitude: 2, accuracy }, timestamp };
}

function createTestLocation() {
  const location = createLocation((_name, work) => work());
  const executor = jest.mocked(TaskManager.defineTask).mock.lastCall[1];
  return { location, runTask: (...locations) => executor({ data: { locations }, error: null }) };
}

function getTaskOptions() {
  return native.startLocationUpdatesAsync.mock.lastCall[1];
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  AppState.currentState = "active";
  native.hasServicesEnabledAsync.mockResolvedValue(true);
  native.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
});

describe("startUpdates", () => {
  test("on Android asks for fixes of a stationary phone, in a foreground service", async () => {
    await createTestLocation().location.startUpdates(SOS);

    expect(getTaskOptions()).toEqual({
      accuracy: ExpoLocation.Accuracy.BestForNavigation,
      timeInterval: 15_000,
      distanceInterval: 0,
      foregroundService: {
        notificationTitle: "SOS",
        notificationBody: "On",
        killServiceOnDestroy: false,
      },
    });
  });

  test("on iOS never pauses, and shows the indicator", async () => {
    jest.replaceProperty(Platform, "OS", "ios");

    await createTestLocation().location.startUpdates(SOS);

    expect(getTaskOptions()).toMatchObject({
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  test("in the background starts degraded, without a foreground service", async () => {
    AppState.currentState = "background";

    expect(await createTestLocation().location.startUpdates(SOS)).toBe("degraded");
    expect(getTaskOptions()).not.toHaveProperty("foregroundService");
  });

  test("starts degraded on a phone that locked just before the call", async () => {
    native.startLocationUpdatesAsync.mockRejectedValueOnce(
      Object.assign(new Error("Couldn't start the foreground service"), {
        code: "ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED",
      }),
    );

    expect(await createTestLocation().location.startUpdates(SOS)).toBe("degraded");
    expect(getTaskOptions()).not.toHaveProperty("foregroundService");
  });

  test("rejects with any other native error", async () => {
    native.startLocationUpdatesAsync.mockRejectedValueOnce(new Error("Not authorized"));

    await expect(createTestLocation().location.startUpdates(SOS)).rejects.toThrow("Not authorized");
  });

  test("in the background stays full if the foreground started it", async () => {
    const { location } = createTestLocation();
    await location.startUpdates(SOS);
    AppState.currentState = "background";

    expect(await location.startUpdates({ ...SOS, purpose: "tracking" })).toBe("full");
  });

  test("in the background rejects without the background permission", async () => {
    AppState.currentState = "background";
    native.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(createTestLocation().location.startUpdates(SOS)).rejects.toThrow(
      "background permission",
    );
  });

  test("without the background permission leaves a running task as it is", async () => {
    const { location } = createTestLocation();
    await location.startUpdates(SOS);
    AppState.currentState = "background";
    native.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await location.startUpdates({ ...SOS, purpose: "tracking" })).toBe("full");
    expect(native.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test("rejects with location switched off", async () => {
    native.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(createTestLocation().location.startUpdates(SOS)).rejects.toThrow("disabled");
  });
});

test("stopUpdates does not stop a task that is not running", async () => {
  native.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await createTestLocation().location.stopUpdates();

  expect(native.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("the task gives its listeners the newest fix of a batch", async () => {
  const { location, runTask } = createTestLocation();
  const listener = jest.fn();
  location.subscribe(listener);

  await runTask(createPosition(1000), createPosition(2000));

  expect(listener.mock.calls).toEqual([[{ lat: 1, lng: 2, accuracyM: 12, timestamp: 2000 }]]);
});

test("a negative accuracy is unknown", async () => {
  native.getLastKnownPositionAsync.mockResolvedValue(createPosition(1000, -1));

  expect(await createTestLocation().location.getLastKnownFix()).toMatchObject({ accuracyM: null });
});

describe("getFreshFix", () => {
  test("opens no settings dialog", async () => {
    native.getCurrentPositionAsync.mockResolvedValue(createPosition(1000));

    await createTestLocation().location.getFreshFix();

    expect(native.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });

  test("takes the running task's fix if the single request fails", async () => {
    const { location, runTask } = createTestLocation();
    await location.startUpdates(SOS);
    native.getCurrentPositionAsync.mockRejectedValue(new Error("Unavailable"));

    const fix = location.getFreshFix();
    await new Promise(setImmediate);
    await runTask(createPosition(3000));

    expect(await fix).toMatchObject({ timestamp: 3000 });
  });

  test("rejects if the single request fails and no task runs", async () => {
    native.getCurrentPositionAsync.mockRejectedValue(new Error("Unavailable"));

    await expect(createTestLocation().location.getFreshFix()).rejects.toThrow("Unavailable");
  });
});
