import { createServer } from 'node:http';
import { AppMessage, AppRequest, type RateLimit } from '@breachbell/companion';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { closeHttpServer, listenOnLoopback } from '../httpServer';
import { KeyedRateLimiter } from '../KeyedRateLimiter';
import {
  answerRequest,
  buildError,
  getOperationName,
  type OperationName,
} from './answerRequest';
import { EntitySubscriptions } from './EntitySubscriptions';
import {
  GameWorld,
  type MemberChanges,
  type SimulatedDevice,
  type WorldSettings,
} from './GameWorld';
import { buildTeamInfo } from './messages';

export const MAX_REQUEST_BYTES = 64 * 1024;

const MAP_REQUEST_COST = 5;

export type SocketRoute = 'direct' | 'companion';

interface GameServerLimits {
  /** On loopback all direct connections have the same IP address. */
  maxConnectionsPerIp: number;
  playerRateLimit: RateLimit;
  ipRateLimit: RateLimit;
}

const GAME_DEFAULT_LIMITS: GameServerLimits = {
  maxConnectionsPerIp: 5,
  playerRateLimit: { capacity: 25, refillPerSecond: 3 },
  ipRateLimit: { capacity: 50, refillPerSecond: 15 },
};

interface GameServerRequest {
  operation: OperationName | 'handshake';
  route: SocketRoute;
  /** `ok`, or the error code. */
  result: string;
}

interface GameServerOptions {
  world?: Partial<WorldSettings>;
  limits?: Partial<GameServerLimits>;
  onRequest?(request: GameServerRequest): void;
}

function decodeRequest(data: RawData): AppRequest | null {
  try {
    return Buffer.isBuffer(data) ? AppRequest.decode(data) : null;
  } catch {
    return null;
  }
}

/** A game server's companion port. It works without the rest of the simulator. */
export class SimulatedGameServer {
  readonly world: GameWorld;
  readonly limits: GameServerLimits;
  readonly requestCounts = new Map<GameServerRequest['operation'], number>();
  isRunning = true;
  isDirectRouteBlocked = false;
  private readonly playerLimiter: KeyedRateLimiter;
  private readonly ipLimiter: KeyedRateLimiter;
  private readonly subscriptions = new EntitySubscriptions();
  private readonly routesBySocket = new Map<WebSocket, SocketRoute>();
  private readonly playerIdsBySocket = new WeakMap<WebSocket, string>();
  private readonly httpServer = createServer((request) => request.destroy());

  constructor(private readonly options: GameServerOptions = {}) {
    this.world = new GameWorld(options.world);
    this.limits = { ...GAME_DEFAULT_LIMITS, ...options.limits };
    this.playerLimiter = new KeyedRateLimiter(this.limits.playerRateLimit);
    this.ipLimiter = new KeyedRateLimiter(this.limits.ipRateLimit);
  }

  /** Accepts direct connections on a free loopback port, which it returns. */
  listen(): Promise<number> {
    const webSocketServer = new WebSocketServer({
      noServer: true,
      maxPayload: MAX_REQUEST_BYTES,
    });
    this.httpServer.on('upgrade', (request, tcpSocket, head) => {
      const isAccepted =
        this.isRunning &&
        !this.isDirectRouteBlocked &&
        this.getSocketCount('direct') < this.limits.maxConnectionsPerIp;
      const result = isAccepted ? 'ok' : 'reset';
      this.recordRequest({ operation: 'handshake', route: 'direct', result });
      if (isAccepted) {
        webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) =>
          this.addSocket(socket, 'direct'),
        );
      } else {
        tcpSocket.destroy();
      }
    });
    return listenOnLoopback(this.httpServer, 0);
  }

  /** Releases the port. */
  close(): Promise<void> {
    this.stop();
    return closeHttpServer(this.httpServer);
  }

  /** Rejects connections but keeps the port, so that no process can take it. */
  stop(): void {
    this.isRunning = false;
    this.terminateSockets();
  }

  start(): void {
    this.isRunning = true;
  }

  addSocket(socket: WebSocket, route: SocketRoute): void {
    this.routesBySocket.set(socket, route);
    socket.on('close', () => this.routesBySocket.delete(socket));
    socket.on('error', () => socket.terminate());
    socket.on('message', (data) => {
      const request = decodeRequest(data);
      if (request) {
        this.handleRequest(request, socket, route);
      }
    });
  }

  terminateSockets(route?: SocketRoute): void {
    this.getSockets(route).forEach((socket) => socket.terminate());
  }

  /** Current sockets stay open without any traffic. New sockets work. */
  makeSocketsHalfOpen(): void {
    this.getSockets().forEach((socket) => socket.pause());
  }

  /** Excludes half-open sockets. */
  getSocketCount(route?: SocketRoute): number {
    return this.getSockets(route).filter(({ isPaused }) => !isPaused).length;
  }

  getSubscriberCount(entityId: string): number {
    return this.subscriptions.getSubscribers(entityId).length;
  }

  /** Changes a device, if it exists, and broadcasts its state. */
  updateDevice(entityId: string, changes: Partial<SimulatedDevice>): void {
    const device = this.world.devices.get(entityId);
    if (device) {
      this.subscriptions.broadcastChange(Object.assign(device, changes));
    }
  }

  /** Changes a team member, and broadcasts the team to each member's sockets. */
  updateTeamMember(steamId: string, changes: MemberChanges): void {
    this.world.updateMember(steamId, changes);
    for (const socket of this.getSockets()) {
      const playerId = this.playerIdsBySocket.get(socket);
      if (playerId && this.world.findMember(playerId) && !socket.isPaused) {
        const teamInfo = buildTeamInfo(this.world, playerId);
        const message = AppMessage.create({
          broadcast: { teamChanged: { playerId, teamInfo } },
        });
        socket.send(AppMessage.encode(message).finish());
      }
    }
  }

  /** Oldest first. */
  getSockets(route?: SocketRoute): WebSocket[] {
    return [...this.routesBySocket.keys()].filter(
      (socket) => !route || this.routesBySocket.get(socket) === route,
    );
  }

  private handleRequest(
    request: AppRequest,
    socket: WebSocket,
    route: SocketRoute,
  ): void {
    const { world, subscriptions } = this;
    const cost = request.getMap ? MAP_REQUEST_COST : 1;
    const isWithinLimits =
      this.ipLimiter.getBucket(route).tryConsume(cost) &&
      this.playerLimiter.getBucket(request.playerId ?? '').tryConsume(cost);
    const response = isWithinLimits
      ? answerRequest(request, { world, subscriptions, socket })
      : buildError('rate_limit');
    const result = response.error?.error ?? 'ok';
    if (!response.error && request.playerId) {
      this.playerIdsBySocket.set(socket, request.playerId);
    }
    this.recordRequest({ operation: getOperationName(request), route, result });
    const message = AppMessage.create({
      response: { ...response, seq: request.seq },
    });
    socket.send(AppMessage.encode(message).finish());
  }

  private recordRequest(request: GameServerRequest): void {
    const count = this.requestCounts.get(request.operation) ?? 0;
    this.requestCounts.set(request.operation, count + 1);
    this.options.onRequest?.(request);
  }
}
