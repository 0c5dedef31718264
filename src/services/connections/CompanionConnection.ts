import { GameSession } from '@breachbell/companion';
import { encodeURI as encodeBase64Url } from 'js-base64';
import { logError } from '../../utils/logError';
import { getTokenRejectionReason } from '../companion/companionToken';
import type { LiveConnection, LiveConnectionListener } from './LiveConnection';
import type { Device } from '../../types/device';
import type { PairedServer } from '../../types/server';
import type { CompanionAccess } from '../companion/CompanionAccess';
import type { AppServices } from '../platform/AppServices';
import type {
  ConnectionStatus,
  GameMap,
  GameSocket,
  GameSocketHandlers,
  PollingTopic,
} from '@breachbell/companion';

const AUTH_PROTOCOL = 'rustplus.auth.v1';

interface Dependencies {
  services: Pick<AppServices, 'config' | 'scheduler' | 'createCompanionSocket'>;
  companion: CompanionAccess;
}

/** Runs a `GameSession` on the phone, through the companion socket. */
export class CompanionConnection implements LiveConnection {
  private readonly session: GameSession;

  constructor(
    private readonly server: PairedServer,
    listener: LiveConnectionListener,
    private readonly dependencies: Dependencies,
  ) {
    this.session = new GameSession({
      transport: 'companion',
      scheduler: dependencies.services.scheduler,
      platformId: server.platformId,
      playerToken: server.playerToken,
      createSocket: (handlers) => this.createSocket(handlers),
    });
    this.session.on('state', (status) =>
      listener.onStatus(this.refineStatus(status)),
    );
    this.session.on('info', listener.onInfo);
    this.session.on('team', listener.onTeam);
    this.session.on('markers', listener.onMarkers);
    this.session.on('device', listener.onDevice);
    this.session.on('alarm', listener.onAlarm);
    this.session.on('listenerError', (error) => logError('listener', error));
  }

  start(): void {
    this.session.start();
  }

  close(): void {
    this.session.stop();
  }

  disconnect(): void {
    this.close();
  }

  reconnect(): void {
    this.session.reconnect();
  }

  setDevices(devices: readonly Device[]): void {
    this.session.setDevices(devices);
  }

  setPollingTopics(topics: PollingTopic[]): void {
    this.session.setPollingTopics(topics);
  }

  getMap(): Promise<GameMap> {
    return this.session.getMap();
  }

  setSwitchValue(entityId: string, value: boolean): Promise<void> {
    return this.session.setSwitchValue(entityId, value);
  }

  // The token is read for each handshake, because registration renews it.
  private createSocket(handlers: GameSocketHandlers): GameSocket {
    const { services, companion } = this.dependencies;
    const origin = services.config.companionUrl.replace(/^http/, 'ws');
    return services.createCompanionSocket(
      `${origin}/socket/${this.server.gameServerId}`,
      [AUTH_PROTOCOL, encodeBase64Url(companion.token ?? '')],
      handlers,
    );
  }

  private refineStatus(status: ConnectionStatus): ConnectionStatus {
    const { services, companion } = this.dependencies;
    if (
      status.state !== 'rejected' ||
      status.reason !== 'companionTokenExpired'
    ) {
      return status;
    }
    const currentTime = services.scheduler.getTime();
    const reason = getTokenRejectionReason(companion.token ?? '', currentTime);
    return { state: 'rejected', reason };
  }
}
