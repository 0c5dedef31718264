import { startBackend } from './backend';
import { parseConfig } from './config';
import { isPublicAddress } from './connections/addressPolicy';
import { exitWithError, stopOnSignal } from './lifecycle';
import { createLogger } from './logger';

try {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const backend = await startBackend({
    config,
    logger,
    isAddressAllowed: isPublicAddress,
  });
  stopOnSignal(backend, config, logger);
} catch (error) {
  exitWithError(error);
}
