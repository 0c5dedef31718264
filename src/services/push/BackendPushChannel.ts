import { BACKOFF_DELAYS_MS, getBackoffDelay } from '@breachbell/companion';
import { z } from 'zod';
import { getPushPath } from '../api/BackendApi';
import { Timer } from '../time/Timer';
import type { PushChannel, PushMessageHandler } from './PushChannel';
import type { PushMessage } from '../../types/messages';
import type { ServerPayloads } from '../api/apiTypes';
import type { BackendApi } from '../api/BackendApi';
import type { BackendSocket } from '../api/BackendSocket';
import type { AppServices } from '../platform/AppServices';
import type { RecordStorage } from '../storage/RecordStorage';

interface Dependencies {
  api: BackendApi;
  backend: BackendSocket;
  services: Pick<AppServices, 'config' | 'scheduler' | 'backgroundService'>;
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
  private readonly routeToken;
  private readonly retryTimer;
  private handler: PushMessageHandler | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    /** Outlasts this channel, so that a sign-out while offline takes effect. */
    private readonly queueRouteDeletion: () => Promise<void>,
  ) {
    const { storage, services } = dependencies;
    this.routeToken = storage.openRecord(
      'routeToken',
      z.string().nullable(),
      null,
    );
    this.retryTimer = new Timer(services.scheduler);
  }

  /** `null` until the backend has created the push route. */
  get webhookUrl(): string | null {
    const { backendUrl } = this.dependencies.services.config;
    const routeToken = this.routeToken.value;
    return routeToken && backendUrl + getPushPath(routeToken);
  }

  register(): void {
    const { backend, services } = this.dependencies;
    services.backgroundService?.startService();
    backend.socket.on('connect', () => this.createRoute(1));
    backend.socket.on('alarm', (payload) => this.handleAlarm(payload));
    backend.socket.on('pairing', (payload) => this.handlePairing(payload));
  }

  onMessage(handler: PushMessageHandler): void {
    this.handler = handler;
  }

  close(): void {
    this.handler = null;
    this.retryTimer.cancel();
  }

  async unregister(): Promise<void> {
    this.close();
    this.routeToken.set(null);
    this.dependencies.services.backgroundService?.stopService();
    await this.queueRouteDeletion();
  }

  async replaceWebhookUrl(): Promise<void> {
    const { routeToken } = await this.dependencies.api.replaceRouteToken();
    this.routeToken.set(routeToken);
  }

  async sendTestAlarm(): Promise<void> {
    await this.dependencies.api.sendPush(this.routeToken.value ?? '', {
      title: 'Alert link test',
      message: 'Your alert link reaches this phone.',
      isTest: true,
    });
  }

  private async createRoute(attemptNumber: number): Promise<void> {
    const { api, backend } = this.dependencies;
    try {
      this.routeToken.set((await api.createPushRoute()).routeToken);
    } catch {
      if (backend.status === 'connected') {
        this.retryTimer.start(
          getBackoffDelay(BACKOFF_DELAYS_MS, attemptNumber),
          () => this.createRoute(attemptNumber + 1),
        );
      }
    }
  }

  private handleAlarm(alarm: ServerPayloads['alarm']): Promise<void> {
    const { clock } = this.dependencies.api;
    const occurredAt = clock.convertToLocalTime(alarm.occurredAt);
    return this.deliverMessage({
      type: getAlarmMessageType(alarm),
      upstreamId: alarm.eventId,
      isBacklog: false,
      payload: { ...alarm, occurredAt },
    });
  }

  private handlePairing(event: ServerPayloads['pairing']): Promise<void> {
    const { clock } = this.dependencies.api;
    return this.deliverMessage({
      type: 'pairing',
      upstreamId: event.eventId,
      isBacklog: false,
      payload: {
        ...event.pairing,
        origin: 'webhook',
        occurredAt: clock.convertToLocalTime(event.occurredAt),
        pairedAt: event.occurredAt,
      },
    });
  }

  private async deliverMessage(message: PushMessage): Promise<void> {
    const isStored = await this.handler?.(message);
    if (isStored) {
      const { socket } = this.dependencies.backend;
      socket.emit('event:ack', { eventId: message.upstreamId });
    }
  }
}
