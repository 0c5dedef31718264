import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Reports the failure of an entry point as one line, and exits. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

export function stopOnSignal(
  stopBackend: () => Promise<void>,
  logger: Logger,
): void {
  let isStopping = false;

  function handleSignal(signal: NodeJS.Signals): void {
    // Ctrl-C arrives twice: from the terminal, and forwarded by npm.
    if (isStopping) {
      return;
    }
    isStopping = true;
    logger.info({ signal }, 'Stopping');
    setTimeout(
      () => exitWithError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`),
      SHUTDOWN_TIMEOUT_MS,
    );
    stopBackend().then(() => process.exit(0), exitWithError);
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
