import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { runDetached } from "@/lib/log";

import { createBackgroundTaskRunner } from "../backgroundTask";
import { systemClock } from "../systemClock";

const TASK_NAME = "periodic-sync";
/** The least that Android allows. Both systems treat it as a lower bound. */
const INTERVAL_MINUTES = 15;
/**
 * An upload that outlasts the task starts again from its first byte, so the task waits long enough
 * for a photo on a slow link. Android allows 10 minutes, and iOS a few.
 */
const TIMEOUT_MS = 4 * 60_000;

/** Defines the fallback for lost pushes, so call it while the entry module loads. */
export function startPeriodicSync(sync: () => Promise<void>): void {
  const runTask = createBackgroundTaskRunner(systemClock, TIMEOUT_MS);
  TaskManager.defineTask(TASK_NAME, async () => {
    await runTask("The periodic sync", sync);
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  runDetached(
    "Registering the periodic sync",
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  );
}
