import { convertGameTime, convertInfo } from '../convert/convertInfo';
import { convertMap } from '../convert/convertMap';
import { convertMarkers } from '../convert/convertMarkers';
import { convertTeam } from '../convert/convertTeam';
import { GameRequestError } from '../GameRequestError';
import {
  AppMap,
  AppTeamInfo,
  type AppBroadcast,
  type AppInfo,
  type AppResponse,
} from '../generated/companion';
import { TokenBucket, type RateLimit } from '../TokenBucket';
import { DeviceTracker } from './DeviceTracker';
import { GameConnection, type ConnectionFailure } from './GameConnection';
import { Poller } from './Poller';
import { ReconnectPolicy, type GameTransport } from './ReconnectPolicy';
import { REQUEST_RATE_LIMIT, type Operation } from './RequestQueue';
import { SessionEmitter } from './SessionEmitter';
import { TimerGroup } from './TimerGroup';
import type { PairedDevice } from './TrackedDevice';
import type { ConnectionStatus } from '../connectionStatus';
import type { GameMap, PollingTopic, ServerInfo, Team } from '../gameData';
import type { GameSocketFactory } from '../GameSocket';
import type { Scheduler } from '../Scheduler';

// A flapping network calls `reconnect` repeatedly.
const RECONNECT_RATE_LIMIT: RateLimit = {
  capacity: 3,
  refillPerSecond: 1 / 30,
};
const SILENT_STATUS: ConnectionStatus = {
  state: 'offline',
  reason: 'gameServerUnreachable',
  failedAttemptCount: 0,
};
const HIDDEN_MAP_ERRORS = ['no_map', 'not_enabled'];

interface GameSessionOptions {
  createSocket: GameSocketFactory;
  scheduler: Scheduler;
  platformId: string;
  playerToken: number;
  /** Selects the backoff and the meaning of handshake statuses. */
  transport: GameTransport;
  /** Scales the backoff. The default is 1. */
  retryDelayRatio?: number;
}

function getErrorCode(response: AppResponse): string {
  return response.error?.error ?? 'empty_response';
}

function findTeam(response: AppResponse): Team | null {
  const isSolo = getErrorCode(response) === 'no_team';
  const teamInfo = isSolo ? AppTeamInfo.create() : response.teamInfo;
  return teamInfo ? convertTeam(teamInfo) : null;
}

/** One player's connection to one game server, with automatic reconnection. */
export class GameSession extends SessionEmitter {
  private readonly requestBucket: TokenBucket;
  private readonly reconnectBucket: TokenBucket;
  private readonly retryTimers: TimerGroup;
  private readonly poller = new Poller((response) =>
    this.handlePollResponse(response),
  );
  private readonly deviceTracker = new DeviceTracker({
    onAlarm: (entityId, isPolled) =>
      this.publish('alarm', {
        entityId,
        isPolled,
        occurredAt: this.options.scheduler.getTime(),
      }),
    onDeviceState: (state) => this.publish('device', state),
  });
  private reconnectPolicy: ReconnectPolicy;
  private connection: GameConnection | null = null;
  private latestInfo: AppInfo | null = null;
  private gameTime: ServerInfo['gameTime'] = null;
  private pendingMap: Promise<GameMap> | null = null;

  constructor(private readonly options: GameSessionOptions) {
    super();
    const { scheduler, transport } = options;
    this.requestBucket = new TokenBucket(REQUEST_RATE_LIMIT, scheduler);
    this.reconnectBucket = new TokenBucket(RECONNECT_RATE_LIMIT, scheduler);
    this.retryTimers = new TimerGroup(scheduler);
    this.reconnectPolicy = new ReconnectPolicy(transport);
  }

  private get isRunning(): boolean {
    return this.state !== 'disconnected' && this.state !== 'rejected';
  }

  /** Does nothing while running. Retries a rejected or stopped session. */
  start(): void {
    if (!this.isRunning) {
      this.reconnectPolicy = new ReconnectPolicy(this.options.transport);
      this.setStatus({ state: 'connecting' });
      this.openConnection();
    }
  }

  /** No event is emitted after this call. */
  stop(): void {
    this.setStatus({ state: 'disconnected' });
    this.closeConnection();
  }

  /** Replaces the socket without backoff, unless rejected or stopped. */
  reconnect(): void {
    if (!this.isRunning) {
      return;
    }
    if (this.reconnectBucket.tryConsume(1)) {
      this.openConnection();
    } else {
      this.retryTimers.scheduleTimer(this.reconnectBucket.getDelayMs(1), () =>
        this.reconnect(),
      );
    }
  }

  /** `lastValue` is read only for a device that the session does not know. */
  setDevices(devices: readonly PairedDevice[]): void {
    this.deviceTracker.setDevices(devices);
  }

  setPollingTopics(topics: readonly PollingTopic[]): void {
    this.poller.setTopics(topics);
  }

  getMap(): Promise<GameMap> {
    this.pendingMap ??= this.requestMap().finally(() => {
      this.pendingMap = null;
    });
    return this.pendingMap;
  }

  async getTeam(): Promise<Team> {
    const response = await this.sendUserRequest({ getTeamInfo: {} });
    const team = findTeam(response);
    if (!team) {
      throw new GameRequestError(getErrorCode(response));
    }
    return team;
  }

  async setSwitchValue(entityId: string, value: boolean): Promise<void> {
    const response = await this.sendUserRequest({
      entityId,
      setEntityValue: { value },
    });
    this.deviceTracker.verifyValue(entityId, value);
    if (!response.success) {
      throw new GameRequestError(getErrorCode(response));
    }
  }

  private async requestMap(): Promise<GameMap> {
    const response = await this.sendUserRequest({ getMap: {} });
    const errorCode = getErrorCode(response);
    const map = HIDDEN_MAP_ERRORS.includes(errorCode)
      ? AppMap.create()
      : response.map;
    if (!map || !this.latestInfo) {
      throw new GameRequestError(errorCode);
    }
    return convertMap(map, this.latestInfo);
  }

  private sendUserRequest(operation: Operation): Promise<AppResponse> {
    return new Promise((resolve, reject) => {
      if (this.connection?.isLive) {
        this.connection.sendRequest(operation, 'user', resolve);
      } else {
        reject(new GameRequestError('not_connected'));
      }
    });
  }

  private openConnection(): void {
    // A `state` listener may have stopped the session.
    if (!this.isRunning) {
      return;
    }
    this.closeConnection();
    const { createSocket, platformId, playerToken, scheduler } = this.options;
    const connection = new GameConnection({
      platformId,
      playerToken,
      scheduler,
      tokenBucket: this.requestBucket,
      onProbeNeeded: () => this.poller.sendProbe(),
      onSilence: () => this.setStatus(SILENT_STATUS),
      onBroadcast: (broadcast) => this.handleBroadcast(broadcast),
      onFailure: (failure) => this.handleFailure(failure),
    });
    this.connection = connection;
    this.poller.setConnection(connection);
    this.deviceTracker.setConnection(connection, this.state === 'offline');
    connection.open(createSocket);
  }

  private closeConnection(): void {
    this.retryTimers.cancelTimers();
    this.connection?.close();
  }

  private handleFailure(failure: ConnectionFailure): void {
    const status = this.reconnectPolicy.recordFailure(
      failure,
      this.options.scheduler.getTime(),
    );
    if (status.state === 'offline') {
      const delayMs =
        this.reconnectPolicy.getRetryDelayMs() *
        (this.options.retryDelayRatio ?? 1);
      this.retryTimers.scheduleTimer(delayMs, () => this.openConnection());
    }
    this.setStatus(status);
  }

  private handleBroadcast({ entityChanged, teamChanged }: AppBroadcast): void {
    if (entityChanged) {
      this.deviceTracker.handleBroadcast(entityChanged);
    }
    if (teamChanged?.teamInfo) {
      this.publish('team', convertTeam(teamChanged.teamInfo));
    }
  }

  private handlePollResponse(response: AppResponse): void {
    const { info, time, mapMarkers } = response;
    const team = findTeam(response);
    if (info) {
      this.handleInfo(info);
    } else if (time && this.latestInfo) {
      this.gameTime = convertGameTime(time, this.options.scheduler.getTime());
      this.publish('info', convertInfo(this.latestInfo, this.gameTime));
    } else if (team) {
      this.publish('team', team);
    } else if (mapMarkers) {
      this.publish('markers', convertMarkers(mapMarkers.markers));
    }
  }

  private handleInfo(info: AppInfo): void {
    const serverInfo = convertInfo(info, this.gameTime);
    this.latestInfo = info;
    this.deviceTracker.handleInfo(serverInfo.wipeTime);
    if (this.state !== 'live' && this.connection?.isLive) {
      this.setStatus({ state: 'live' });
      // Listeners discard device states while the session is offline.
      this.deviceTracker.repeatStates();
    }
    this.publish('info', serverInfo);
  }
}
