import { HTTPException } from 'hono/http-exception';
import { io, type Socket } from 'socket.io-client';
import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 8_000;

const sessionSchema = z.object({ sessionToken: z.string() });
const errorSchema = z.object({ error: z.object({ message: z.string() }) });

/** One account's access to the backend, through the same API as the app. */
export class BackendClient {
  private sessionToken = '';

  constructor(private readonly backendUrl: string) {}

  async createAccount(): Promise<void> {
    const response = await this.sendRequest('POST', '/auth/session');
    this.sessionToken = sessionSchema.parse(response).sessionToken;
  }

  openSocket(): Socket {
    return io(this.backendUrl, {
      transports: ['websocket'],
      auth: { token: this.sessionToken },
      forceNew: true,
    });
  }

  async sendRequest(
    method: string,
    path: string,
    body?: object,
  ): Promise<unknown> {
    const response = await fetch(new URL(path, this.backendUrl), {
      method,
      headers: {
        Authorization: `Bearer ${this.sessionToken}`,
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((cause) => {
      const message = `The backend at ${this.backendUrl} is unreachable`;
      throw new HTTPException(502, { message, cause });
    });
    const responseBody = await response.json().catch(() => null);
    if (!response.ok) {
      const { data } = errorSchema.safeParse(responseBody);
      throw new HTTPException(response.status < 500 ? 400 : 502, {
        message: data?.error.message ?? `${path} answered ${response.status}`,
      });
    }
    return responseBody;
  }
}
