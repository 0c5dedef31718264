/**
 * Wraps `task` so that it never runs concurrently. Calls during a run cause one
 * more run, which therefore sees every change that prompted them.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= Promise.allSettled([currentRun]).then(() => {
      nextRun = null;
      return task();
    });
    currentRun = nextRun;
    return nextRun;
  };
}
