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
  let isFailing = false;

  async function runAndLogFailure(): Promise<void> {
    try {
      await task.run();
      isFailing = false;
    } catch (error) {
      // A frequent task would otherwise fill the log during an outage.
      const level = isFailing ? 'debug' : 'error';
      logger[level]({ error, task: task.name }, 'Task failed');
      isFailing = true;
    }
  }

  function runTask(): void {
    currentRun ??= runAndLogFailure().finally(() => {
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
