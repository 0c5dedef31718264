import { ApiError } from '../errors';
import { selectPhone } from '../realtime/phones';
import { requireServer } from '../servers/queries';
import { BatchQueue } from '../utils/BatchQueue';
import { requireDestination } from './addressPolicy';
import { HeldConnection } from './HeldConnection';
import * as leaseQueries from './leaseQueries';
import { incrementVersion } from './queries';
import { createStatusQueue, type StatusDependencies } from './statusQueue';
import type { ConnectionSettings, StatusChange } from './leaseQueries';
import type { WatchRegistry } from './WatchRegistry';
import type { CoreServices } from '../coreServices';
import type { EventWriter } from '../events/EventWriter';
import type { ServerKey } from '../servers/schemas';

// Several processes share a takeover when each claims a part at a time.
const CLAIM_BATCH_SIZE = 250;
const ALL_ACCOUNTS = '*';

interface Dependencies
  extends Omit<CoreServices, 'config' | 'rateLimiters'>, StatusDependencies {
  eventWriter: EventWriter;
  watches: WatchRegistry;
}

/**
 * Keeps this process's game connections equal to the `connections` rows that
 * its lease owns. Messages between processes only make that happen sooner.
 */
export class ConnectionManager {
  private readonly statusQueue: BatchQueue<StatusChange>;
  private readonly reconcileQueue: BatchQueue<string>;
  private isStopped = false;

  constructor(private readonly dependencies: Dependencies) {
    const { io, logger, lease, heldConnections } = dependencies;
    this.statusQueue = createStatusQueue(dependencies);
    this.reconcileQueue = new BatchQueue('connections', logger, (accountIds) =>
      accountIds.includes(ALL_ACCOUNTS)
        ? this.claimAndReconcile()
        : this.reconcileAccounts(accountIds),
    );
    io.on('connectionsChanged', (accountId) =>
      this.reconcileQueue.addItem(accountId),
    );
    io.on('connectionRequested', (key) => this.startRequestedConnection(key));
    io.on('leaseReleased', () => this.reconcileAll());
    lease.on('lost', () => heldConnections.stopAllConnections());
    lease.on('connectionsReleased', () => {
      io.serverSideEmit('leaseReleased');
      void this.reconcileAll();
    });
  }

  async reconcileAll(): Promise<void> {
    await this.reconcileQueue.addItem(ALL_ACCOUNTS);
  }

  /** Makes every process read the account's `connections` rows again. */
  announceChange(accountId: string): void {
    this.dependencies.io.serverSideEmit('connectionsChanged', accountId);
    this.dependencies.squadStatus.announceChange(accountId);
    void this.reconcileQueue.addItem(accountId);
  }

  /** Reports the state last, so that a session's own state cannot follow it. */
  async announceDisconnection({
    accountId,
    serverId,
  }: ServerKey): Promise<void> {
    const { io, squadStatus } = this.dependencies;
    squadStatus.announceChange(accountId);
    io.serverSideEmit('connectionsChanged', accountId);
    await this.reconcileQueue.addItem(accountId);
    selectPhone(io, accountId).emit('state', {
      serverId,
      status: { state: 'disconnected' },
    });
  }

  /** Makes the connection's owner read the server and its devices again. */
  async reloadSettings(key: ServerKey): Promise<void> {
    this.dependencies.squadStatus.announceChange(key.accountId);
    if (await incrementVersion(this.dependencies.db, key)) {
      this.announceChange(key.accountId);
    }
  }

  /** A connection without an owner starts here, next to the phone's socket. */
  async requestConnection(key: ServerKey): Promise<void> {
    const { db, io, lease, isAddressAllowed } = this.dependencies;
    requireDestination(await requireServer(db, key), isAddressAllowed);
    if (!(await leaseQueries.markRequested(db, key, lease.id))) {
      throw new ApiError(
        'credentialsMissing',
        `Server ${key.serverId} has no credentials`,
      );
    }
    io.serverSideEmit('connectionRequested', key);
    void this.startRequestedConnection(key);
  }

  /** Stops all connections, stores what they reported, and hands them over. */
  async releaseConnections(): Promise<void> {
    const { io, lease, eventWriter, heldConnections } = this.dependencies;
    this.isStopped = true;
    await this.reconcileQueue.waitUntilEmpty();
    heldConnections.stopAllConnections();
    await eventWriter.flushWrites();
    await this.statusQueue.waitUntilEmpty();
    await lease.close();
    io.serverSideEmit('leaseReleased');
  }

  private async startRequestedConnection(key: ServerKey): Promise<void> {
    await this.reconcileQueue.addItem(key.accountId);
    const connection = this.dependencies.heldConnections.findByServer(key);
    connection?.session.start();
    connection?.forwarder.sendSnapshot();
  }

  private async claimAndReconcile(): Promise<void> {
    const { db, lease } = this.dependencies;
    if (await this.hasMissedChange()) {
      await this.reconcileAccounts(null);
    }
    while (!this.isStopped) {
      const accountIds = await leaseQueries.claimConnections(
        db,
        lease.id,
        CLAIM_BATCH_SIZE,
      );
      if (accountIds.length === 0) {
        return;
      }
      await this.reconcileAccounts(accountIds);
    }
  }

  /** Comparing thousands of rows on every check would delay alarms. */
  private async hasMissedChange(): Promise<boolean> {
    const heldChecksum = this.dependencies.heldConnections
      .listAll()
      .reduce((sum, { row }) => sum + row.version + 1, 0);
    const { db, lease } = this.dependencies;
    return heldChecksum !== (await leaseQueries.getOwnedChecksum(db, lease.id));
  }

  /** `accountIds` null selects every account. */
  private async reconcileAccounts(accountIds: string[] | null): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const { db, lease, heldConnections } = this.dependencies;
    const ownedRows = await leaseQueries.listOwnedVersions(
      db,
      lease.id,
      accountIds,
    );
    const ownedIds = new Set(ownedRows.map(({ id }) => id));
    const connections =
      accountIds?.flatMap((accountId) =>
        heldConnections.listByAccount(accountId),
      ) ?? heldConnections.listAll();
    connections
      .filter(({ row }) => !ownedIds.has(row.id))
      .forEach((connection) => heldConnections.stopConnection(connection));

    const changedIds = ownedRows
      .filter(
        ({ id, version }) =>
          heldConnections.findById(id)?.row.version !== version,
      )
      .map(({ id }) => id);
    for (const settings of await leaseQueries.loadSettings(db, changedIds)) {
      this.applySettings(settings);
    }
  }

  private applySettings(settings: ConnectionSettings): void {
    const { cipher, logger } = this.dependencies;
    const { id, encryptedPlayerToken } = settings.connection;
    const runningConnection = this.dependencies.heldConnections.findById(id);
    if (runningConnection) {
      runningConnection.applySettings(settings);
      return;
    }
    const playerToken = cipher.decryptText(encryptedPlayerToken);
    if (playerToken === null) {
      logger.error(
        { connectionId: id },
        'TOKEN_ENCRYPTION_KEY does not decrypt the player token',
      );
      return;
    }
    const connection = new HeldConnection(
      { ...this.dependencies, statusQueue: this.statusQueue },
      settings,
      Number(playerToken),
    );
    connection.setTopics(this.dependencies.watches.listTopics(connection.row));
    this.dependencies.heldConnections.addConnection(connection);
  }
}
