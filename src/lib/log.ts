/** Writes an unexpected error to the device log. `operation` names what failed. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed`, error);
}

/** Starts work that no caller awaits, and logs its failure. */
export function runDetached(operation: string, work: Promise<unknown>): void {
  work.catch((error: unknown) => logError(operation, error));
}
