import { createBackgroundTaskRunner } from "../backgroundTask";
import { systemClock } from "../systemClock";

/** Runs a background task's `work` once the app has started, within the system's time limit. */
export type WakeApp = (name: string, work: () => Promise<void>) => Promise<void>;

/** A task can be the first thing that runs in a process, so `startApp` comes before its work. */
export function createWakeApp(startApp: () => Promise<void>): WakeApp {
  const runTask = createBackgroundTaskRunner(systemClock);
  return (name, work) => runTask(name, () => startApp().then(work));
}
