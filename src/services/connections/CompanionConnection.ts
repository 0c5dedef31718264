import { GameSession, updateLastSeenTimes } from '@breachbell/companion';
import { encodeURI as encodeBase64Url } from 'js-base64';
import { logError } from '../../utils/logError';
import { isTokenExpired } from '../companion/companionToken';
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
  RejectionReason,
  Team,
} from '@breachbell/companion';

const AUTH_PROTOCOL = 'rustplus.auth.v1';

interface Dependencies {
  services: Pick<AppServices, 'config' | 'scheduler' | 'createCompanionSocket'>;
  companion: CompanionAccess;
}

/** Runs a `GameSession` on the phone, through the companion socket. */
export class CompanionConnection implements LiveConnection {
  private readonly session: GameSession;
  private isStarted = false;
  private isLive = false;
  /** `null` after an interruption, during which members came and went unseen. */
  private team: Team | null = null;
  private canOpenSocket = true;
  /** The companion token of the latest handshake. */
  private socketToken: string | null = null;

  constructor(
    private readonly server: PairedServer,
    private readonly listener: LiveConnectionListener,
    private readonly dependencies: Dependencies,
  ) {
    this.session = new GameSession({
      transport: 'companion',
      scheduler: dependencies.services.scheduler,
      platformId: server.platformId,
      playerToken: server.playerToken,
      createSocket: (handlers) => this.createSocket(handlers),
    });
    this.session.on('state', (status) => this.handleStatus(status));
    this.session.on('info', listener.onInfo);
    this.session.on('team', (team) => this.handleTeam(team));
    this.session.on('markers', listener.onMarkers);
    this.session.on('device', listener.onDevice);
    this.session.on('alarm', listener.onAlarm);
    this.session.on('listenerError', (error) => logError('listener', error));
  }

  start(): void {
    this.isStarted = true;
    this.updateSession();
  }

  close(): void {
    this.session.stop();
  }

  disconnect(): void {
    this.close();
  }

  reconnect(): void {
    if (this.canOpenSocket) {
      this.session.reconnect();
    }
  }

  setCanOpenSocket(canOpenSocket: boolean): void {
    if (canOpenSocket !== this.canOpenSocket) {
      this.canOpenSocket = canOpenSocket;
      this.updateSession();
    }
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

  getTeam(): Promise<Team> {
    return this.session.getTeam();
  }

  setSwitchValue(entityId: string, value: boolean): Promise<void> {
    return this.session.setSwitchValue(entityId, value);
  }

  private updateSession(): void {
    if (this.isStarted && this.canOpenSocket) {
      this.session.start();
    } else if (!this.isLive) {
      this.session.stop();
    }
  }

  // The token is read for each handshake, because registration renews it.
  private createSocket(handlers: GameSocketHandlers): GameSocket {
    const { services, companion } = this.dependencies;
    this.socketToken = companion.token;
    const baseUrl = services.config.companionUrl.replace(/^http/, 'ws');
    return services.createCompanionSocket(
      `${baseUrl}/socket/${this.server.gameServerId}`,
      [AUTH_PROTOCOL, encodeBase64Url(companion.token ?? '')],
      handlers,
    );
  }

  private handleStatus(status: ConnectionStatus): void {
    this.isLive = status.state === 'live';
    this.team = this.isLive ? this.team : null;
    if (status.state === 'rejected') {
      this.handleRejection(status.reason);
      return;
    }
    if (!this.isLive && !this.canOpenSocket) {
      this.session.stop();
    }
    this.listener.onStatus(status);
  }

  private handleTeam(team: Team): void {
    const currentTime = this.dependencies.services.scheduler.getTime();
    const lastSeenTimes = updateLastSeenTimes({}, this.team, team, currentTime);
    this.team = team;
    this.listener.onTeam(team, lastSeenTimes);
  }

  private handleRejection(reason: RejectionReason): void {
    const { services, companion } = this.dependencies;
    const isTokenRejection =
      reason === 'playerTokenRefused' || reason === 'companionTokenExpired';
    // A renewal can invalidate a socket that was opened with the previous token.
    const isTokenRenewed = this.socketToken !== companion.token;
    if (isTokenRejection && isTokenRenewed && this.canOpenSocket) {
      this.session.start();
      return;
    }
    // The handshake also rejects valid tokens, and a needless sign-in risks a
    // lock. If this token is invalid, the next history read reports it.
    const mayTokenBeValid =
      reason === 'companionTokenExpired' &&
      !isTokenExpired(companion.token ?? '', services.scheduler.getTime());
    this.listener.onStatus({
      state: 'rejected',
      reason: mayTokenBeValid ? 'companionRefused' : reason,
    });
  }
}
