import { BACKOFF_DELAYS_MS, getBackoffDelay } from '@breachbell/companion';
import { z } from 'zod';
import { SECOND_MS } from '../../utils/durations';
import { runDetached } from '../../utils/logError';
import { getWebhookPath } from '../api/BackendApi';
import { REQUEST_TIMEOUT_MS } from '../http/HttpClient';
import { Timer } from '../time/Timer';
import type { PushChannel, PushMessageHandler } from './PushChannel';
import type { PushMessage } from '../../types/messages';
import type { ServerPayloads } from '../api/apiTypes';
import type { BackendApi } from '../api/BackendApi';
import type { BackendSocket } from '../api/BackendSocket';
import type { AppServices } from '../platform/AppServices';
import type { RecordStorage } from '../storage/RecordStorage';

/** Covers a direct delivery and the error of the clock offset. */
const EXPECTED_EVENT_AGE_MS = 5 * SECOND_MS;

interface Dependencies {
  api: BackendApi;
  backend: BackendSocket;
  services: Pick<AppServices, 'scheduler' | 'backgroundService'>;
  storage: RecordStorage;
}

function getAlarmMessageType({ isTest, isResend }: ServerPayloads['alarm']) {
  if (isTest) {
    return 'testAlarm';
  }
  return isResend ? 'resentAlarm' : 'alarm';
}

/** Receives the events that the backend stores until they are acknowledged. */
export class BackendPushChannel implements PushChannel {
  private readonly webhookToken;
  /** The token through which the last real alarm arrived. */
  private readonly usedWebhookToken;
  /** What decided whether that alarm rang. */
  private readonly lastWebhookPost;
  private readonly retryTimer;
  private offsetMeasurement: Promise<unknown> | null = null;
  private handler: PushMessageHandler | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const { storage, services } = dependencies;
    const tokenSchema = z.string().nullable();
    this.webhookToken = storage.openRecord('routeToken', tokenSchema, null);
    this.usedWebhookToken = storage.openRecord(
      'usedRouteToken',
      tokenSchema,
      null,
    );
    this.lastWebhookPost = storage.openRecord(
      'lastWebhookPost',
      z.object({ title: z.string(), serverName: z.string().optional() }),
      { title: 'Alert link test' },
    );
    this.retryTimer = new Timer(services.scheduler);
  }

  /** `null` until the backend has created the webhook. */
  get webhookUrl(): string | null {
    const { backendUrl } = this.dependencies.api;
    const token = this.webhookToken.value;
    return token && backendUrl + getWebhookPath(token);
  }

  get hasWebhookDelivered(): boolean {
    const token = this.webhookToken.value;
    return token !== null && token === this.usedWebhookToken.value;
  }

  register(): void {
    const { backend, services } = this.dependencies;
    services.backgroundService?.startService();
    backend.socket.on('connect', () => this.createWebhook(1));
    backend.socket.on('alarm', (payload) =>
      runDetached('handleAlarm', this.handleAlarm(payload)),
    );
    backend.socket.on('pairing', (payload) =>
      runDetached('handlePairing', this.handlePairing(payload)),
    );
  }

  onMessage(handler: PushMessageHandler): void {
    this.handler = handler;
  }

  close(): void {
    this.handler = null;
    this.retryTimer.cancel();
  }

  /** `CleanupWorker` deletes the webhook, as that request can outlast a channel. */
  async unregister(): Promise<void> {
    this.close();
    this.forgetWebhook();
    this.dependencies.services.backgroundService?.stopService();
  }

  forgetWebhook(): void {
    this.webhookToken.set(null);
  }

  async replaceWebhookUrl(): Promise<void> {
    try {
      const { routeToken } = await this.dependencies.api.replaceWebhookToken();
      this.webhookToken.set(routeToken);
    } catch (error) {
      // The backend may have replaced the token and lost only its response.
      const previousToken = this.webhookToken.value;
      this.forgetWebhook();
      await this.createWebhook(1);
      if ([null, previousToken].includes(this.webhookToken.value)) {
        throw error;
      }
    }
  }

  /** Repeats the last real post, so that the same mutes and switches apply. */
  async sendTestAlarm(): Promise<void> {
    await this.dependencies.api.postWebhook(this.webhookToken.value ?? '', {
      ...this.lastWebhookPost.value,
      message: 'A test. Your alert link reaches this phone.',
      isTest: true,
    });
  }

  private async createWebhook(attemptNumber: number): Promise<void> {
    const { api, backend } = this.dependencies;
    try {
      this.webhookToken.set((await api.createWebhook()).routeToken);
    } catch {
      if (backend.status === 'connected') {
        this.retryTimer.start(
          getBackoffDelay(BACKOFF_DELAYS_MS, attemptNumber),
          () => this.createWebhook(attemptNumber + 1),
        );
      }
    }
  }

  // A wrong offset would make a current alarm a silent "Missed raid". It is
  // unknown before the first response, and outdated after a clock change.
  private async convertEventTime(remoteTime: number): Promise<number> {
    const { api, services } = this.dependencies;
    const currentTime = services.scheduler.getTime();
    const ageMs = api.clock.convertToRemoteTime(currentTime) - remoteTime;
    if (Math.abs(ageMs) > EXPECTED_EVENT_AGE_MS) {
      services.backgroundService?.acquireWakeLock(REQUEST_TIMEOUT_MS);
      this.offsetMeasurement ??= Promise.allSettled([api.getHealth()]);
      await this.offsetMeasurement;
      this.offsetMeasurement = null;
    }
    return api.clock.convertToLocalTime(remoteTime);
  }

  private async handleAlarm(alarm: ServerPayloads['alarm']): Promise<void> {
    const occurredAt = await this.convertEventTime(alarm.occurredAt);
    if (alarm.origin === 'webhook' && !alarm.isTest) {
      this.usedWebhookToken.set(this.webhookToken.value);
      this.lastWebhookPost.set({
        title: alarm.title,
        serverName: alarm.gameServer.name,
      });
    }
    return this.deliverMessage({
      type: getAlarmMessageType(alarm),
      upstreamId: alarm.eventId,
      isBacklog: false,
      payload: { ...alarm, kind: alarm.cause ?? alarm.kind, occurredAt },
    });
  }

  private async handlePairing(event: ServerPayloads['pairing']): Promise<void> {
    const occurredAt = await this.convertEventTime(event.occurredAt);
    return this.deliverMessage({
      type: 'pairing',
      upstreamId: event.eventId,
      isBacklog: false,
      payload: {
        ...event.pairing,
        origin: 'webhook',
        occurredAt,
        pairedAt: event.occurredAt,
      },
    });
  }

  private async deliverMessage(
    message: PushMessage & { upstreamId: string },
  ): Promise<void> {
    const isStored = await this.handler?.(message);
    if (isStored) {
      const { socket } = this.dependencies.backend;
      socket.emit('event:ack', { eventId: message.upstreamId });
    }
  }
}
