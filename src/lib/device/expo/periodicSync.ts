import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { runDetached } from "@/lib/log";

import type { WakeApp } from "./wakeApp";

const TASK_NAME = "periodic-sync";
/** The least that Android allows. Both systems treat it as a lower bound. */
const INTERVAL_MINUTES = 15;

/** Defines the fallback for lost pushes, so call it while the entry module loads. */
export function startPeriodicSync(wakeApp: WakeApp, sync: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    await wakeApp("The periodic sync", sync);
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  runDetached(
    "Registering the periodic sync",
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  );
}
