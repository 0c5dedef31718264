/**
 * Logs a failure that the caller recovers from. Only the message is logged,
 * because an HTTP error object contains its request, and so a token.
 */
export function logError(operation: string, error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  console.warn(`${operation} failed: ${message}`);
}

/** Lets `task` finish in the background and logs its rejection. */
export function runDetached(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(operation, error));
}
