import { pino, type DestinationStream, type Logger } from 'pino';

/** Drizzle's own error message contains the query parameters. */
export function getRootCause(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(String(error));
  }
  if (error instanceof AggregateError) {
    return getRootCause(error.errors[0]);
  }
  return error.cause ? getRootCause(error.cause) : error;
}

// Other properties can hold row values or a client with its password.
function serializeError(error: unknown) {
  const cause = getRootCause(error);
  return {
    message: cause.message,
    code: 'code' in cause ? cause.code : undefined,
    stack: cause.stack,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
