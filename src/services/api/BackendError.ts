import { z } from 'zod';
import { HttpError } from '../http/HttpClient';
import type { ApiErrorCode } from './apiTypes';

/** `unreachable` also covers a response from a proxy instead of the backend. */
export type BackendErrorCode =
  | ApiErrorCode
  | 'unreachable'
  | 'badCertificate'
  | 'notBreachbell'
  | 'appOutdated'
  | 'backendOutdated';

const TRANSIENT_CODES: readonly BackendErrorCode[] = [
  'unreachable',
  'databaseUnavailable',
  'internalError',
  'rateLimited',
];

const errorBodySchema = z.object({
  error: z.object({
    code: z.custom<ApiErrorCode>((code) => typeof code === 'string'),
  }),
});

export class BackendError extends Error {
  constructor(
    readonly code: BackendErrorCode,
    readonly retryAfterMs: number | null = null,
  ) {
    super(`Backend request failed with code ${code}`);
  }

  get isTransient(): boolean {
    return TRANSIENT_CODES.includes(this.code);
  }
}

export function convertToBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) {
    return error;
  }
  const httpError = error instanceof HttpError ? error : null;
  const code = errorBodySchema.safeParse(httpError?.body).data?.error.code;
  return new BackendError(code ?? 'unreachable', httpError?.retryAfterMs);
}
