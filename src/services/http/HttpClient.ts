import axios from 'axios';
import { SECOND_MS } from '../../utils/durations';
import { RemoteClock } from '../time/RemoteClock';
import type { Scheduler } from '@breachbell/companion';
import type {
  AxiosError,
  AxiosInstance,
  AxiosRequestConfig,
  AxiosResponse,
} from 'axios';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

// React Native passes on only the system's description of a network error, as
// `responseText`. iOS translates it, but keeps the stem of "certificate" or "SSL"
// in most languages.
const CERTIFICATE_ERROR_PATTERN =
  /[cz]ertif|sertif|сертиф|certyf|cert_|\bSSL|\bTLS|not verified|chain validation/i;

/** Unlike an axios error, it does not contain the request and its tokens. */
export class HttpError extends Error {
  /** `null` after a timeout or a network error. */
  readonly status: number | null;
  readonly body: unknown;
  readonly retryAfterMs: number | null;
  readonly isCertificateError: boolean;
  readonly isTimeout: boolean;

  constructor(
    request: AxiosRequestConfig,
    response: AxiosResponse | null,
    networkError?: AxiosError,
  ) {
    const result = response ? `status ${response.status}` : 'no response';
    super(`${request.method} request received ${result}`);
    this.status = response?.status ?? null;
    this.isCertificateError = CERTIFICATE_ERROR_PATTERN.test(
      networkError?.request?.responseText ?? '',
    );
    this.isTimeout = networkError?.code === 'ETIMEDOUT';
    this.body = response?.data;
    this.retryAfterMs =
      Number(response?.headers['retry-after']) * SECOND_MS || null;
  }
}

export class HttpClient {
  readonly clock: RemoteClock;
  private readonly client: AxiosInstance;

  constructor(
    baseURL: string,
    private readonly scheduler: Scheduler,
    headers: Record<string, string> = {},
  ) {
    this.clock = new RemoteClock(scheduler);
    this.client = axios.create({
      baseURL,
      headers,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
    });
  }

  /** Rejects with `HttpError` unless the status is 2xx. */
  async sendRequest<Body = void>(request: AxiosRequestConfig): Promise<Body> {
    const requestedAt = this.scheduler.getTime();
    const response = await this.client
      .request<Body>(request)
      .catch((error: AxiosError) => {
        throw new HttpError(request, null, error);
      });
    this.clock.updateOffset(String(response.headers.date), requestedAt);
    if (response.status < 200 || response.status >= 300) {
      throw new HttpError(request, response);
    }
    return response.data;
  }
}
