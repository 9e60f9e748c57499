/** Android ends a background job after 15 seconds, and one stuck task stops later tasks' timers. */
export const BACKGROUND_TASK_TIMEOUT_MS = 12_000;
