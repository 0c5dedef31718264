import { z } from 'zod';

const errorCodeSchema = z.enum([
  'validationFailed',
  'unauthorized',
  'signupKeyRequired',
  'notFound',
  'invalidInviteCode',
  'methodNotAllowed',
  'limitExceeded',
  'squadFull',
  'alreadyInSquad',
  'displayNameTaken',
  'credentialsMissing',
  'markerDeleted',
  'payloadTooLarge',
  'unsupportedMediaType',
  'outsideMap',
  'addressNotAllowed',
  'rateLimited',
  'internalError',
  'databaseUnavailable',
  'gameServerUnavailable',
]);

type ErrorCode = z.infer<typeof errorCodeSchema>;

export const HTTP_STATUS_BY_ERROR_CODE = {
  validationFailed: 400,
  unauthorized: 401,
  signupKeyRequired: 403,
  notFound: 404,
  invalidInviteCode: 404,
  methodNotAllowed: 405,
  limitExceeded: 409,
  squadFull: 409,
  alreadyInSquad: 409,
  displayNameTaken: 409,
  credentialsMissing: 409,
  markerDeleted: 410,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  outsideMap: 422,
  addressNotAllowed: 422,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
  gameServerUnavailable: 503,
} as const satisfies Record<ErrorCode, number>;

export const errorDetailsSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    field: z.string().optional(),
  })
  .meta({ id: 'ErrorDetails' });

export const apiErrorSchema = z
  .object({ error: errorDetailsSchema })
  .meta({ id: 'ApiError' });

type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** A failure that is reported to the client, over REST or Socket.IO. */
export class ApiError extends Error {
  readonly details: ErrorDetails;
  readonly retryAfterMs: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: { field?: string; retryAfterMs?: number } = {},
  ) {
    super(message);
    this.details = { code, message, field: options.field };
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function createFieldError(field: string, problem: string): ApiError {
  return new ApiError('validationFailed', `${field}: ${problem}`, { field });
}

export function createValidationError({ issues }: z.core.$ZodError): ApiError {
  const [issue] = issues;
  return createFieldError(
    issue?.path.join('.') || 'body',
    issue?.message ?? 'is invalid',
  );
}
