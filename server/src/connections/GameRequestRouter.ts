import { randomUUID } from 'node:crypto';
import {
  GameRequestError,
  type GameMap,
  type GameSession,
  type Team,
} from '@breachbell/companion';
import { ApiError } from '../errors';
import { consumeRateLimit } from '../limits/rateLimiters';
import { findConnection } from './queries';
import type { GameRequest, GameResult } from './clusterMessages';
import type { ConnectionIndex } from './ConnectionIndex';
import type { CoreServices } from '../coreServices';
import type { DeviceKey } from '../devices/schemas';
import type { ServerKey } from '../servers/schemas';

const REMOTE_TIMEOUTS_MS = {
  getMap: 30_000,
  getTeam: 7_000,
  setSwitchValue: 7_000,
};

interface Dependencies extends Pick<
  CoreServices,
  'db' | 'io' | 'logger' | 'rateLimiters'
> {
  heldConnections: ConnectionIndex;
}

function createUnavailableError({ errorCode }: GameResult): ApiError {
  return new ApiError(
    'gameServerUnavailable',
    `The game request failed with code ${errorCode}`,
  );
}

/** Sends a request to the game through the process that owns the connection. */
export class GameRequestRouter {
  private readonly resultCallbacks = new Map<
    string,
    (result: GameResult) => void
  >();

  constructor(private readonly dependencies: Dependencies) {
    const { io, heldConnections } = dependencies;
    io.on('gameRequest', async (requestId, request) => {
      const connection = heldConnections.findByServer(request);
      if (connection) {
        const result = await this.executeRequest(connection.session, request);
        io.serverSideEmit('gameResult', requestId, result);
      }
    });
    io.on('gameResult', (requestId, result) =>
      this.resultCallbacks.get(requestId)?.(result),
    );
  }

  async getMap(key: ServerKey): Promise<GameMap> {
    const result = await this.routeRequest({ operation: 'getMap', ...key });
    if (!result.map) {
      throw createUnavailableError(result);
    }
    return result.map;
  }

  async getTeam(key: ServerKey): Promise<Team> {
    const result = await this.routeRequest({ operation: 'getTeam', ...key });
    if (!result.team) {
      throw createUnavailableError(result);
    }
    return result.team;
  }

  async setSwitchValue(key: DeviceKey, value: boolean): Promise<void> {
    const result = await this.routeRequest({
      operation: 'setSwitchValue',
      value,
      ...key,
    });
    if (result.errorCode) {
      throw createUnavailableError(result);
    }
  }

  private async routeRequest(request: GameRequest): Promise<GameResult> {
    const { db, heldConnections, rateLimiters } = this.dependencies;
    await consumeRateLimit(rateLimiters.gameRequests, request.accountId);
    const connection = heldConnections.findByServer(request);
    if (connection) {
      return this.executeRequest(connection.session, request);
    }
    const row = await findConnection(db, request);
    return row?.leaseId
      ? this.forwardRequest(request)
      : { errorCode: 'not_connected' };
  }

  private async executeRequest(
    session: GameSession,
    request: GameRequest,
  ): Promise<GameResult> {
    try {
      switch (request.operation) {
        case 'getMap':
          return { map: await session.getMap() };
        case 'getTeam':
          return { team: await session.getTeam() };
        case 'setSwitchValue':
          await session.setSwitchValue(request.entityId, request.value);
          return {};
      }
    } catch (error) {
      if (error instanceof GameRequestError) {
        return { errorCode: error.code };
      }
      this.dependencies.logger.error({ error }, 'Game request failed');
      return { errorCode: 'unknown_error' };
    }
  }

  // `serverSideEmitWithAck` would wait for every process, even a crashed one.
  private forwardRequest(request: GameRequest): Promise<GameResult> {
    const requestId = randomUUID();
    return new Promise((resolve) => {
      const handleResult = (result: GameResult) => {
        clearTimeout(timer);
        this.resultCallbacks.delete(requestId);
        resolve(result);
      };
      const timer = setTimeout(
        () => handleResult({ errorCode: 'request_timeout' }),
        REMOTE_TIMEOUTS_MS[request.operation],
      );
      this.resultCallbacks.set(requestId, handleResult);
      this.dependencies.io.serverSideEmit('gameRequest', requestId, request);
    });
  }
}
