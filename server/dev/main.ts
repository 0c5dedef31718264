import { startBackend } from '../src/backend';
import { exitWithError, stopOnSignal } from '../src/lifecycle';
import { createLogger } from '../src/logger';
import { prepareDatabase } from './databases';
import {
  isLoopbackAddress,
  LOOPBACK_NETWORK,
  parseDevelopmentConfig,
} from './settings';
import { allowBrowserPreview } from './simulator/allowBrowserPreview';

try {
  const config = parseDevelopmentConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await prepareDatabase(config.DATABASE_URL);
  const backend = await startBackend({
    config,
    logger,
    isAddressAllowed: isLoopbackAddress,
    forwardingNetwork: LOOPBACK_NETWORK,
    middleware: [allowBrowserPreview],
  });
  stopOnSignal(backend, config, logger);
} catch (error) {
  exitWithError(error);
}
