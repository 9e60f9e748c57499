import { canLocate, checkRequirement, type DeviceAccess } from "./requirements";

const FULL_ACCESS: DeviceAccess = {
  location: "granted",
  backgroundLocation: "granted",
  camera: "granted",
  microphone: "granted",
  notifications: "granted",
  isLocationApproximate: false,
  isLocationEnabled: true,
  isBatteryOptimized: false,
};

test.each([
  [{}, null, null],
  [{ location: "missing", backgroundLocation: "missing" }, "denied", "location"],
  [{ location: "blocked", backgroundLocation: "missing" }, "denied", null],
  [{ backgroundLocation: "missing" }, "whileInUse", "backgroundLocation"],
  [{ backgroundLocation: "blocked" }, "whileInUse", null],
  [{ isLocationApproximate: true }, "approximate", null],
  [{ isLocationEnabled: false }, "switchedOff", null],
] as const)("location with %j has problem=%s and prompt=%s", (changes, problem, prompt) => {
  const requirement = checkRequirement({ ...FULL_ACCESS, ...changes }, "location");
  expect(requirement).toEqual({ name: "location", problem, prompt });
});

test("SOS can use approximate location that is allowed only while in use", () => {
  const changes = { backgroundLocation: "blocked", isLocationApproximate: true } as const;
  expect(canLocate({ ...FULL_ACCESS, ...changes })).toBe(true);
});
