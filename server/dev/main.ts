import { cors } from 'hono/cors';
import { startBackend } from '../src/backend';
import { exitWithError, stopOnSignal } from '../src/lifecycle';
import { createLogger } from '../src/logger';
import { prepareDatabase } from './databases';
import { isLoopbackAddress, parseDevelopmentConfig } from './settings';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const allowBrowserPreview = cors({
  origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
  exposeHeaders: ['Date', 'Retry-After'],
});

try {
  const config = parseDevelopmentConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await prepareDatabase(config.DATABASE_URL);
  const backend = await startBackend({
    config,
    logger,
    isAddressAllowed: isLoopbackAddress,
    middleware: [allowBrowserPreview],
  });
  stopOnSignal(backend.stop, logger);
} catch (error) {
  exitWithError(error);
}
