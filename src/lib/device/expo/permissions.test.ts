import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { getForegroundPermissionsAsync } from "expo-location";

import { permissions } from "./permissions";

jest.mock("expo-audio", () => ({
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getBackgroundPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("expo-notifications", () => ({ getPermissionsAsync: async () => ({ granted: true }) }));

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "missing"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("the response %j is %s", async (response, expected) => {
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValueOnce(response);

  expect((await permissions.getState()).microphone).toBe(expected);
});

test.each([
  [{ android: { accuracy: "coarse" } }, true],
  [{ ios: { accuracy: "reduced" } }, true],
  [{ android: { accuracy: "fine" } }, false],
])("location with %j has isLocationApproximate=%s", async (details, expected) => {
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true, ...details });

  expect((await permissions.getState()).isLocationApproximate).toBe(expected);
});

test("request reads the state again instead of trusting the prompt's result", async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false });

  expect((await permissions.request("microphone")).microphone).toBe("granted");
});
