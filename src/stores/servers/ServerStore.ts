import {
  findServerByIdentity,
  findServerForAlarm,
  getGameServerKey,
  MAX_SERVERS_PER_ACCOUNT,
  UNNAMED_SERVER_NAME,
} from '@breachbell/domain';
import { makeAutoObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import {
  hasCredentials,
  knownServerSchema,
  serverSchema,
} from '../../types/server';
import { removeById, updateById } from '../../utils/collections';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { ConnectionRoute } from '../../types/connectionRoute';
import type { PairingRequest } from '../../types/messages';
import type { KnownServer, PairedServer, Server } from '../../types/server';
import type { GameServer, RejectionReason } from '@breachbell/companion';

/** Bounds what a sender can create through the alert link. */
const MAX_UNPAIRED_SERVERS = 200;

const UNNAMED_SERVER: GameServer = {
  name: UNNAMED_SERVER_NAME,
  gameServerId: null,
  ip: null,
  port: null,
};

const NEW_SERVER_FIELDS = {
  platformId: null,
  playerToken: null,
  pairedAt: 0,
  mapSize: null,
  wipeTime: null,
  hasWipeNotice: false,
  isShared: false,
  isConnectionEnabled: false,
  rejectionReason: null,
  rejectionRoute: 'backend' as const,
};

interface Dependencies {
  storage: RecordStorage;
  syncQueue: SyncQueue;
}

export function openServerLists(storage: RecordStorage) {
  return {
    listedRecord: storage.openRecord('servers', z.array(serverSchema), []),
    unpairedRecord: storage.openRecord(
      'unpairedServers',
      z.array(knownServerSchema),
      [],
    ),
  };
}

export class ServerStore {
  private readonly listedRecord;
  private readonly unpairedRecord;

  constructor(private readonly dependencies: Dependencies) {
    const records = openServerLists(dependencies.storage);
    this.listedRecord = records.listedRecord;
    this.unpairedRecord = records.unpairedRecord;
    makeAutoObservable(this);
  }

  /** The paired servers, and those known only from the Rust+ app's alerts. */
  get listedServers(): readonly Server[] {
    return this.listedRecord.value;
  }

  get pairedServers(): readonly PairedServer[] {
    return this.listedServers.filter(hasCredentials);
  }

  get unpairedServers(): readonly KnownServer[] {
    return this.unpairedRecord.value;
  }

  get knownServers(): readonly KnownServer[] {
    return [...this.listedServers, ...this.unpairedServers];
  }

  /** The listed servers whose alarms are on. */
  get monitoredServers(): Server[] {
    return this.listedServers.filter(({ alarmsEnabled }) => alarmsEnabled);
  }

  get lastAlarmAt(): number | null {
    const times = this.knownServers.flatMap(
      ({ lastAlarmAt }) => lastAlarmAt ?? [],
    );
    return times.length > 0 ? Math.max(...times) : null;
  }

  get isFull(): boolean {
    return this.listedServers.length >= MAX_SERVERS_PER_ACCOUNT;
  }

  findServer(serverId: string): Server | undefined {
    return this.listedServers.find(({ id }) => id === serverId);
  }

  findKnownServer(serverId: string | null): KnownServer | undefined {
    return this.knownServers.find(({ id }) => id === serverId);
  }

  findPairedServer(gameServer: GameServer): PairedServer | undefined {
    return findServerByIdentity(this.pairedServers, gameServer);
  }

  /** Returns the server of an alarm, and records it if it is new. */
  resolveAlarmServer(gameServer: GameServer): KnownServer {
    const name = gameServer.name || UNNAMED_SERVER.name;
    const identity = { ...gameServer, name };
    const server = this.findAlarmServer(identity);
    if (server) {
      return server;
    }
    const isFull = this.unpairedServers.length >= MAX_UNPAIRED_SERVERS;
    return isFull && gameServer !== UNNAMED_SERVER
      ? this.resolveAlarmServer(UNNAMED_SERVER)
      : this.addUnpairedServer(identity);
  }

  /** Adds the server, or updates it unless `request` is outdated. */
  applyPairing(request: PairingRequest): Server {
    const { gameServer, platformId, playerToken, pairedAt } = request;
    const existingServer = findServerByIdentity(this.listedServers, gameServer);
    if (existingServer && pairedAt < existingServer.pairedAt) {
      return existingServer;
    }
    const knownServer =
      existingServer ?? this.findOrAddUnpairedServer(gameServer);
    const server: Server = {
      ...NEW_SERVER_FIELDS,
      ...knownServer,
      isConnectionEnabled: true,
      alarmsEnabled: existingServer?.alarmsEnabled ?? true,
      isDismissed: false,
      gameServerId: gameServer.gameServerId ?? knownServer.gameServerId,
      name: gameServer.name || knownServer.name,
      // A player token is only ever sent to the address that came with it.
      ip: gameServer.ip,
      port: gameServer.port,
      platformId,
      playerToken,
      pairedAt,
      rejectionReason: null,
    };
    this.saveListedServer(server);
    return server;
  }

  /** Gives an unpaired server its own screens, without a connection. */
  listServer(knownServer: KnownServer, isShared: boolean): void {
    this.saveListedServer({ ...NEW_SERVER_FIELDS, ...knownServer, isShared });
  }

  /** Makes the next pairing of `server` reuse its ID, and so its devices. */
  restoreServer(server: GameServer & { id: string }): void {
    const knownServer = knownServerSchema.parse({
      ...server,
      alarmsEnabled: true,
      lastAlarmAt: null,
    });
    this.unpairedRecord.update((servers) => [knownServer, ...servers]);
  }

  /** Keeps the server's identity with its alarms off, and so its History. */
  unpairServer(server: Server): void {
    this.listedRecord.update((servers) => removeById(servers, server.id));
    this.unpairedRecord.update((servers) => [
      ...servers,
      {
        ...knownServerSchema.parse(server),
        alarmsEnabled: false,
        isDismissed: true,
        lastAlarmAt: null,
      },
    ]);
    this.dependencies.syncQueue.enqueue({
      type: 'deleteServer',
      serverId: server.id,
    });
  }

  declineServer(gameServer: GameServer): void {
    const { id, alarmsEnabled } = this.findOrAddUnpairedServer(gameServer);
    if (alarmsEnabled) {
      this.updateKnownServer(id, { alarmsEnabled: false, isDismissed: true });
    }
  }

  setAlarmsEnabled(serverId: string, alarmsEnabled: boolean): void {
    this.updateKnownServer(serverId, { alarmsEnabled, isDismissed: false });
    this.uploadServer(serverId);
  }

  setConnectionEnabled(serverId: string, isConnectionEnabled: boolean): void {
    this.updateServerLocally(serverId, {
      isConnectionEnabled,
      rejectionReason: null,
    });
  }

  setRejection(
    serverId: string,
    rejectionReason: RejectionReason,
    rejectionRoute: ConnectionRoute,
  ): void {
    this.updateServerLocally(serverId, { rejectionReason, rejectionRoute });
  }

  clearRejection(serverId: string): void {
    this.updateServerLocally(serverId, { rejectionReason: null });
  }

  recordAlarmTime(server: KnownServer, occurredAt: number): void {
    const lastAlarmAt = Math.max(occurredAt, server.lastAlarmAt ?? 0);
    this.updateKnownServer(server.id, { lastAlarmAt });
  }

  /** Applies `changes` to a listed server, and sends it to the backend. */
  updateAndUploadServer(serverId: string, changes: Partial<Server>): void {
    this.updateServerLocally(serverId, changes);
    this.uploadServer(serverId);
  }

  /** Applies `changes` that the backend does not need. */
  updateKnownServer(serverId: string, changes: Partial<KnownServer>) {
    if (this.findServer(serverId)) {
      this.updateServerLocally(serverId, changes);
    } else {
      this.unpairedRecord.update((servers) =>
        updateById(servers, serverId, changes),
      );
    }
  }

  uploadServer(serverId: string): void {
    const server = this.findServer(serverId);
    if (server) {
      const { syncQueue } = this.dependencies;
      syncQueue.enqueue({ type: 'saveServer', serverId, server });
    }
  }

  private saveListedServer(server: Server): void {
    const isListed = this.findServer(server.id) !== undefined;
    this.unpairedRecord.update((servers) => removeById(servers, server.id));
    this.listedRecord.update((servers) =>
      isListed ? updateById(servers, server.id, server) : [...servers, server],
    );
    this.uploadServer(server.id);
  }

  private updateServerLocally(
    serverId: string,
    changes: Partial<Server>,
  ): void {
    this.listedRecord.update((servers) =>
      updateById(servers, serverId, changes),
    );
  }

  private findAlarmServer(gameServer: GameServer): KnownServer | undefined {
    const { listedServers, unpairedServers, knownServers } = this;
    if (gameServer.name !== UNNAMED_SERVER.name) {
      return (
        findServerForAlarm(listedServers, gameServer) ??
        findServerForAlarm(unpairedServers, gameServer)
      );
    }
    // Unrelated servers share the default name, and may have their alarms off.
    const serversWithoutKey = unpairedServers.filter(
      (server) => getGameServerKey(server) === null,
    );
    return (
      findServerByIdentity(knownServers, gameServer) ??
      findServerForAlarm(serversWithoutKey, gameServer)
    );
  }

  private findOrAddUnpairedServer(gameServer: GameServer): KnownServer {
    return (
      findServerForAlarm(this.unpairedServers, gameServer) ??
      this.addUnpairedServer(gameServer)
    );
  }

  private addUnpairedServer(gameServer: GameServer): KnownServer {
    const server = {
      ...gameServer,
      name: gameServer.name || UNNAMED_SERVER.name,
      id: createUuid(),
      alarmsEnabled: true,
      mutedUntil: null,
      isDismissed: false,
      isSnoozedUntilLogoff: false,
      lastAlarmAt: null,
    };
    this.unpairedRecord.update((servers) => [...servers, server]);
    return server;
  }
}
