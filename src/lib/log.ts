/** Writes an unexpected error to the device log. `operation` names what failed. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed`, error);
}

/** Awaits work whose failure must not stop the caller, and logs that failure. */
export async function logFailure(operation: string, work: Promise<unknown>): Promise<void> {
  await work.catch((error: unknown) => logError(operation, error));
}

/** Starts work that no caller awaits, and logs its failure. */
export function runDetached(operation: string, work: Promise<unknown>): void {
  void logFailure(operation, work);
}
