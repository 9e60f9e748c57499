import { getBatteryLevelAsync } from "expo-battery";

import { power } from "./power";

const mockTags = new Set<string>();
let mockWindow: { isKeptOn: boolean } | null;

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: jest.fn() }));
// Follows ExpoKeepAwakeManager.kt, whose tags outlive an activity and its window.
jest.mock("expo-keep-awake", () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockTags.size === 0) mockWindow.isKeptOn = true;
    mockTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!mockWindow) throw new Error("The current activity is no longer available");
    if (mockTags.delete(tag) && mockTags.size === 0) mockWindow.isKeptOn = false;
  },
}));

test.each([
  [0.756, 76],
  [0, 0],
  [-1, null],
])("the battery level %f is %s percent", async (level, expected) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(level);

  expect(await power.getBatteryPercent()).toBe(expected);
});

describe("keepScreenAwake", () => {
  beforeEach(() => {
    mockTags.clear();
    mockWindow = { isKeptOn: false };
  });

  test("allows auto-lock after its release", () => {
    power.keepScreenAwake()();

    expect(mockWindow.isKeptOn).toBe(false);
  });

  test("holds while another caller has not released it", () => {
    const [releaseFirst, releaseSecond] = [power.keepScreenAwake(), power.keepScreenAwake()];

    releaseFirst();

    expect(mockWindow.isKeptOn).toBe(true);
    releaseSecond();
  });

  test("works again after the app was swiped away and reopened", () => {
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    const releaseOld = power.keepScreenAwake();
    mockWindow = null;
    releaseOld();
    mockWindow = { isKeptOn: false };

    const release = power.keepScreenAwake();

    expect(mockWindow.isKeptOn).toBe(true);
    release();
  });
});
