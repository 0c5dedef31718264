import type { Backend } from './backend';
import type { Config } from './config';
import type { Logger } from 'pino';

/** Reports the failure of an entry point as one line, and exits. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

export function stopOnSignal(
  backend: Backend,
  { SHUTDOWN_TIMEOUT_MS }: Config,
  logger: Logger,
): void {
  let isStopping = false;

  function abortShutdown(error: unknown): void {
    const unsavedEventCount = backend.countUnsavedEvents();
    if (unsavedEventCount > 0) {
      logger.error(
        { unsavedEventCount },
        'Exiting with alarms that are not stored',
      );
    }
    exitWithError(error);
  }

  function handleSignal(signal: NodeJS.Signals): void {
    // Ctrl-C arrives twice: from the terminal, and forwarded by npm.
    if (isStopping) {
      return;
    }
    isStopping = true;
    logger.info({ signal }, 'Stopping');
    setTimeout(
      () => abortShutdown(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`),
      SHUTDOWN_TIMEOUT_MS,
    );
    backend.stop().then(() => process.exit(0), abortShutdown);
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
