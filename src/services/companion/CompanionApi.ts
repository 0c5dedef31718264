import { z } from 'zod';
import { HttpClient } from '../http/HttpClient';
import type { RemoteClock } from '../time/RemoteClock';
import type { Scheduler } from '@breachbell/companion';

/** Registers a device without a push transport. */
const NULL_PUSH_KIND = 2;
const NULL_PUSH_TOKEN = 'null';

const registrationSchema = z.object({ token: z.string().min(1) });
// Status 204, for an empty history, has an empty body.
const historySchema = z.union([
  z.array(z.unknown()),
  z.literal('').transform(() => []),
]);

/** The REST endpoints of the game's companion service. */
export class CompanionApi {
  readonly clock: RemoteClock;
  private readonly http: HttpClient;

  constructor(
    companionUrl: string,
    scheduler: Scheduler,
    private readonly deviceId: string,
  ) {
    this.http = new HttpClient(companionUrl, scheduler);
    this.clock = this.http.clock;
  }

  /** Resolves to the renewed token, or to `token` if there is none. */
  async registerDevice(token: string): Promise<string> {
    const body = await this.http.sendRequest<unknown>({
      method: 'POST',
      url: '/api/push/register',
      data: { ...this.getDeviceFields(token), PushKind: NULL_PUSH_KIND },
    });
    return registrationSchema.safeParse(body).data?.token ?? token;
  }

  unregisterDevice(token: string): Promise<void> {
    return this.http.sendRequest({
      method: 'DELETE',
      url: '/api/push/unregister',
      data: this.getDeviceFields(token),
    });
  }

  async readHistory(token: string): Promise<unknown[]> {
    const body = await this.http.sendRequest<unknown>({
      method: 'POST',
      url: '/api/history/read',
      data: { AuthToken: token },
    });
    return historySchema.parse(body);
  }

  private getDeviceFields(token: string) {
    return {
      AuthToken: token,
      DeviceId: this.deviceId,
      PushToken: NULL_PUSH_TOKEN,
    };
  }
}
