import { API_VERSION, SERVICE_NAME } from '@breachbell/domain';
import { z } from 'zod';
import { HttpClient, HttpError } from '../http/HttpClient';
import { BackendError, convertToBackendError } from './BackendError';
import type { Scheduler } from '@breachbell/companion';

const healthSchema = z.object({
  service: z.literal(SERVICE_NAME),
  apiVersion: z.int(),
});

function convertHealthError(error: unknown): BackendError {
  const httpError = error instanceof HttpError ? error : null;
  if (httpError?.isCertificateError) {
    return new BackendError('badCertificate');
  }
  // A proxy answers 5xx while the backend behind it is down.
  const status = httpError?.status ?? null;
  return status === null || status >= 500 || status === 429
    ? convertToBackendError(error)
    : new BackendError('notBreachbell');
}

/** Rejects with the cause unless `backendUrl` is a compatible backend. */
export async function verifyBackend(
  backendUrl: string,
  scheduler: Scheduler,
): Promise<void> {
  const body = await new HttpClient(backendUrl, scheduler)
    .sendRequest<unknown>({ method: 'GET', url: '/health' })
    .catch((error: unknown) => Promise.reject(convertHealthError(error)));
  const apiVersion = healthSchema.safeParse(body).data?.apiVersion;
  if (apiVersion === undefined) {
    throw new BackendError('notBreachbell');
  }
  if (apiVersion !== API_VERSION) {
    throw new BackendError(
      apiVersion > API_VERSION ? 'appOutdated' : 'backendOutdated',
    );
  }
}
