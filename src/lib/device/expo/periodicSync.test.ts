import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { startPeriodicSync } from "./periodicSync";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));

const MINUTE_MS = 60_000;

/** Runs the task with a sync of `durationMs`, and resolves to the time that the task took. */
async function measureTask(durationMs: number) {
  jest.useFakeTimers({ now: 0 });
  startPeriodicSync(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
  const endTime = jest.mocked(defineTask).mock.lastCall[1]().then(Date.now);
  await jest.runAllTimersAsync();
  return endTime;
}

afterEach(() => jest.useRealTimers());

test("the defined task is registered for every 15 minutes", () => {
  startPeriodicSync(jest.fn());

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test("the task waits for a slow upload", async () => {
  expect(await measureTask(3 * MINUTE_MS)).toBe(3 * MINUTE_MS);
});

test("the task ends after 4 minutes, before the system would end it", async () => {
  expect(await measureTask(20 * MINUTE_MS)).toBe(4 * MINUTE_MS);
});
