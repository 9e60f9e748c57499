import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { startPeriodicSync } from "./periodicSync";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test("the defined task is registered for every 15 minutes", () => {
  startPeriodicSync(jest.fn(), jest.fn());

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test("the task wakes the app to sync", async () => {
  const [wakeApp, sync] = [jest.fn(), jest.fn()];
  startPeriodicSync(wakeApp, sync);

  await jest.mocked(defineTask).mock.lastCall[1]();

  expect(wakeApp).toHaveBeenCalledWith(expect.any(String), sync);
});
