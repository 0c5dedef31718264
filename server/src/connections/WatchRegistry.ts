import { MAX_SERVERS_PER_ACCOUNT } from '@breachbell/domain';
import { ApiError } from '../errors';
import type { Watch } from './clusterMessages';
import type { ConnectionIndex } from './ConnectionIndex';
import type { CoreServices } from '../coreServices';
import type { PhoneSocket, SocketServer } from '../realtime/types';
import type { ServerKey } from '../servers/schemas';
import type { PollingTopic } from '@breachbell/companion';

interface Dependencies extends Pick<CoreServices, 'config' | 'io'> {
  heldConnections: ConnectionIndex;
}

/**
 * The watches of all processes. Each process repeats its own periodically, so
 * a lost message is corrected and those of a crashed process expire.
 */
export class WatchRegistry {
  private readonly io: SocketServer;
  private readonly heldConnections: ConnectionIndex;
  private readonly lifetimeMs: number;
  private readonly localWatches = new Map<PhoneSocket, Watch>();
  private readonly watchesByAccountId = new Map<
    string,
    (Watch & { expiresAt: number })[]
  >();
  private nextVersion = 0;

  constructor({ config, io, heldConnections }: Dependencies) {
    this.heldConnections = heldConnections;
    this.io = io;
    this.lifetimeMs = config.LEASE_DURATION_MS;
    io.on('watchesChanged', (watches) =>
      watches.forEach((watch) => this.storeWatch(watch)),
    );
  }

  listTopics({ accountId, serverId }: ServerKey): PollingTopic[] {
    const watches = this.watchesByAccountId.get(accountId) ?? [];
    return [
      ...new Set(
        watches.flatMap(
          ({ topicsByServerId }) => topicsByServerId[serverId] ?? [],
        ),
      ),
    ];
  }

  setTopics(
    socket: PhoneSocket,
    serverId: string,
    topics: PollingTopic[],
  ): void {
    // A queued `server:watch` can be handled after the socket has closed.
    if (!socket.connected) {
      return;
    }
    const topicsByServerId = {
      ...this.localWatches.get(socket)?.topicsByServerId,
      [serverId]: topics,
    };
    if (topics.length === 0) {
      delete topicsByServerId[serverId];
    }
    if (Object.keys(topicsByServerId).length > MAX_SERVERS_PER_ACCOUNT) {
      throw new ApiError(
        'limitExceeded',
        `The limit is ${MAX_SERVERS_PER_ACCOUNT} watched servers per socket`,
      );
    }
    const watch = this.createWatch(socket, topicsByServerId);
    this.localWatches.set(socket, watch);
    if (Object.keys(topicsByServerId).length === 0) {
      this.localWatches.delete(socket);
    }
    this.publishWatches([watch]);
  }

  removeSocket(socket: PhoneSocket): void {
    if (this.localWatches.delete(socket)) {
      this.publishWatches([this.createWatch(socket, {})]);
    }
  }

  refreshWatches(): void {
    if (this.localWatches.size > 0) {
      this.publishWatches([...this.localWatches.values()]);
    }
    for (const [accountId, watches] of this.watchesByAccountId) {
      const currentWatches = watches.filter(
        ({ expiresAt }) => performance.now() < expiresAt,
      );
      if (currentWatches.length > 0) {
        this.watchesByAccountId.set(accountId, currentWatches);
      } else {
        this.watchesByAccountId.delete(accountId);
      }
      this.applyTopics(accountId);
    }
  }

  private createWatch(
    socket: PhoneSocket,
    topicsByServerId: Watch['topicsByServerId'],
  ): Watch {
    return {
      accountId: socket.data.accountId,
      socketId: socket.id,
      version: this.nextVersion++,
      topicsByServerId,
    };
  }

  private publishWatches(watches: Watch[]): void {
    this.io.serverSideEmit('watchesChanged', watches);
    watches.forEach((watch) => this.storeWatch(watch));
  }

  private storeWatch(watch: Watch): void {
    const watches = this.watchesByAccountId.get(watch.accountId) ?? [];
    const previous = watches.find(
      ({ socketId }) => socketId === watch.socketId,
    );
    if (previous && previous.version > watch.version) {
      return;
    }
    this.watchesByAccountId.set(watch.accountId, [
      ...watches.filter((other) => other !== previous),
      { ...watch, expiresAt: performance.now() + this.lifetimeMs },
    ]);
    this.applyTopics(watch.accountId);
  }

  private applyTopics(accountId: string): void {
    for (const connection of this.heldConnections.listByAccount(accountId)) {
      connection.setTopics(this.listTopics(connection.row));
    }
  }
}
