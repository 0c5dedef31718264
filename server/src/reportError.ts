import { isDatabaseOutage } from './db/database';
import { ApiError } from './errors';
import type { Logger } from 'pino';

/** Logs an unexpected error, and returns the error that the client gets. */
export function reportError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  logger.error({ error }, 'Request failed');
  return isDatabaseOutage(error)
    ? new ApiError('databaseUnavailable', 'The database is unavailable')
    : new ApiError('internalError', 'The request failed unexpectedly');
}
