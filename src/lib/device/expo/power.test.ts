import { getBatteryLevelAsync } from "expo-battery";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { power } from "./power";

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test.each([
  [0.756, 76],
  [0, 0],
  [-1, null],
])("the battery level %f is %s percent", async (level, expected) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(level);

  expect(await power.getBatteryPercent()).toBe(expected);
});

test("releasing one screen lock leaves another in force", () => {
  const releaseFirst = power.keepScreenAwake();
  power.keepScreenAwake();
  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;

  releaseFirst();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(firstTag).not.toBe(secondTag);
});
