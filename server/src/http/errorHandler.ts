import { HTTPException } from 'hono/http-exception';
import {
  ApiError,
  createFieldError,
  HTTP_STATUS_BY_ERROR_CODE,
} from '../errors';
import { reportError } from '../reportError';
import type { AppEnv } from './router';
import type { Context } from 'hono';

/** Hono throws an HTTPException when it cannot parse a request body. */
function convertBodyError({ status, message }: HTTPException): ApiError {
  return status === HTTP_STATUS_BY_ERROR_CODE.unsupportedMediaType
    ? new ApiError(
        'unsupportedMediaType',
        'Content-Type: must be application/json',
        { field: 'Content-Type' },
      )
    : createFieldError('body', message);
}

export function handleError(error: Error, c: Context<AppEnv>): Response {
  const { details, retryAfterMs } =
    error instanceof HTTPException
      ? convertBodyError(error)
      : reportError(error, c.env.services.logger);
  if (retryAfterMs !== undefined) {
    c.header(
      'Retry-After',
      String(Math.max(1, Math.ceil(retryAfterMs / 1000))),
    );
  }
  return c.json({ error: details }, HTTP_STATUS_BY_ERROR_CODE[details.code]);
}
