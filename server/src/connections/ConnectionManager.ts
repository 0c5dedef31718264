import { ApiError } from '../errors';
import { selectPhone } from '../realtime/phones';
import { requireServer } from '../servers/queries';
import { BatchQueue } from '../utils/BatchQueue';
import { requireDestination } from './addressPolicy';
import { markRequested } from './claimQueries';
import { incrementVersion } from './queries';
import { Reconciler } from './Reconciler';
import type { ConnectionClaimer } from './ConnectionClaimer';
import type { ConnectionIndex } from './ConnectionIndex';
import type { ConnectionOpener } from './ConnectionOpener';
import type { Lease } from './Lease';
import type { StatusChange } from './leaseQueries';
import type { CoreServices } from '../coreServices';
import type { EventWriter } from '../events/EventWriter';
import type { ServerKey } from '../servers/schemas';
import type { SquadStatusPublisher } from '../squads/SquadStatusPublisher';

const ALL_ACCOUNTS = '*';

interface Dependencies extends Pick<
  CoreServices,
  'db' | 'io' | 'logger' | 'isAddressAllowed'
> {
  lease: Lease;
  eventWriter: EventWriter;
  statusQueue: BatchQueue<StatusChange>;
  squadStatus: SquadStatusPublisher;
  heldConnections: ConnectionIndex;
  standbyConnections: ConnectionIndex;
  connectionOpener: ConnectionOpener;
  connectionClaimer: ConnectionClaimer;
}

/**
 * Keeps this process's game connections equal to the `connections` rows that
 * name its lease. Messages between processes only make that happen sooner.
 */
export class ConnectionManager {
  private readonly reconcileQueue: BatchQueue<string>;
  private readonly reconcilers: Reconciler[];
  private readonly shutdown = new AbortController();

  constructor(private readonly dependencies: Dependencies) {
    const {
      io,
      logger,
      lease,
      heldConnections,
      standbyConnections,
      connectionOpener,
    } = dependencies;
    // In this order, a standby whose row is now owned is promoted, not closed.
    this.reconcilers = [
      new Reconciler({
        ...dependencies,
        role: 'owner',
        index: heldConnections,
        openConnection: (settings) => {
          const connection = connectionOpener.openOwned(settings);
          connection?.forwarder.start();
          connection?.forwarder.sendSnapshot();
        },
      }),
      new Reconciler({
        ...dependencies,
        role: 'standby',
        index: standbyConnections,
        openConnection: (settings) => connectionOpener.openStandby(settings),
      }),
    ];
    this.reconcileQueue = new BatchQueue('connections', logger, (accountIds) =>
      this.reconcileBatch(accountIds),
    );
    io.on('connectionsChanged', (accountId) =>
      this.reconcileQueue.addItem(accountId),
    );
    io.on('connectionRequested', (key) => this.startRequestedConnection(key));
    io.on('leaseReleased', () => this.reconcileAll());
    lease.on('lost', () => {
      heldConnections.stopAllConnections();
      standbyConnections.stopAllConnections();
    });
    lease.on('connectionsReleased', () => {
      io.serverSideEmit('leaseReleased');
      void this.reconcileAll();
    });
  }

  async reconcileAll(): Promise<void> {
    await this.reconcileQueue.addItem(ALL_ACCOUNTS);
  }

  async reconcileAccounts(accountIds: string[]): Promise<void> {
    await Promise.all(accountIds.map((id) => this.reconcileQueue.addItem(id)));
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
    if (!(await markRequested(db, key, lease.id))) {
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
    const {
      io,
      lease,
      eventWriter,
      statusQueue,
      heldConnections,
      standbyConnections,
    } = this.dependencies;
    this.shutdown.abort();
    await this.reconcileQueue.waitUntilEmpty();
    standbyConnections.stopAllConnections();
    await eventWriter.waitForStandbyAlarms();
    heldConnections.stopAllConnections();
    await eventWriter.flushWrites();
    await statusQueue.waitUntilEmpty();
    await lease.close();
    io.serverSideEmit('leaseReleased');
  }

  private async startRequestedConnection(key: ServerKey): Promise<void> {
    const { heldConnections } = this.dependencies;
    const previousConnection = heldConnections.findByServer(key);
    await this.reconcileQueue.addItem(key.accountId);
    const connection = heldConnections.findByServer(key);
    // Starting it again would repeat a token that the game has just rejected.
    const hasJustStarted =
      connection !== previousConnection &&
      connection?.row.status.state !== 'rejected';
    if (connection && !hasJustStarted) {
      connection.session.start();
      connection.forwarder.sendSnapshot();
    }
  }

  private async reconcileBatch(accountIds: string[]): Promise<void> {
    const { signal } = this.shutdown;
    if (signal.aborted) {
      return;
    }
    const includesAll = accountIds.includes(ALL_ACCOUNTS);
    if (includesAll) {
      await this.dependencies.connectionClaimer.claimUnownedConnections(signal);
    }
    for (const reconciler of this.reconcilers) {
      await (includesAll
        ? reconciler.reconcileAll()
        : reconciler.reconcileAccounts(accountIds));
    }
  }
}
