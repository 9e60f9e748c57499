/**
 * Wraps `task` so that runs never overlap. Calls during a run share one further run, and their
 * promise resolves after it, so every caller sees the effect of a run that began after its call.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isRunWaiting = false;

  function startRun(): Promise<void> {
    isRunWaiting = false;
    return task();
  }

  return function requestRun() {
    if (!isRunWaiting) {
      isRunWaiting = true;
      // The previous run's callers receive its failure.
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
