import type { Logger } from 'pino';

export interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(): Promise<void> | void;
}

/**
 * Runs `task` now and then at its interval, without overlapping runs. The
 * returned function stops it and waits for the current run.
 */
export function startPeriodicTask(
  task: PeriodicTask,
  logger: Logger,
): () => Promise<void> {
  let currentRun: Promise<void> | null = null;

  function runTask(): void {
    currentRun ??= Promise.resolve()
      .then(task.run)
      .catch((error) => logger.error({ error, task: task.name }, 'Task failed'))
      .finally(() => {
        currentRun = null;
      });
  }

  runTask();
  const timer = setInterval(runTask, task.intervalMs);
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
