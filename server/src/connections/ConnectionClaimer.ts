import { setTimeout } from 'node:timers/promises';
import { isPhoneLocal } from '../realtime/phones';
import { claimConnections } from './claimQueries';
import { loadSettings } from './leaseQueries';
import type { ConnectionIndex } from './ConnectionIndex';
import type { ConnectionOpener } from './ConnectionOpener';
import type { HandshakeGate } from './HandshakeGate';
import type { HeldConnection } from './HeldConnection';
import type { Lease } from './Lease';
import type { CoreServices } from '../coreServices';

// Several processes share a takeover when each claims a part at a time.
const CLAIM_BATCH_SIZE = 250;
// An unreachable game server does not fail before its handshake timeout.
const MAX_OPENING_WAIT_MS = 1_000;

interface Dependencies extends Pick<CoreServices, 'db' | 'io'> {
  lease: Lease;
  heldConnections: ConnectionIndex;
  connectionOpener: ConnectionOpener;
  handshakeGate: HandshakeGate;
}

/**
 * Takes over the connections that have no owner. Until they are open, it sends
 * phones nothing but alarms, because each message prolongs the takeover.
 */
export class ConnectionClaimer {
  constructor(private readonly dependencies: Dependencies) {}

  async claimUnownedConnections(signal: AbortSignal): Promise<void> {
    const firstIds = await this.claimBatch(signal);
    if (firstIds.length > 0) {
      const takeover = this.runTakeover(firstIds, signal);
      this.dependencies.handshakeGate.closeDuring(takeover);
      await takeover;
    }
  }

  private async claimBatch(signal: AbortSignal): Promise<string[]> {
    const { db, lease } = this.dependencies;
    return signal.aborted
      ? []
      : claimConnections(db, lease.id, CLAIM_BATCH_SIZE);
  }

  private async runTakeover(
    firstIds: string[],
    signal: AbortSignal,
  ): Promise<void> {
    const connections: HeldConnection[] = [];
    try {
      let ids = firstIds;
      while (ids.length > 0) {
        connections.push(...(await this.openConnections(ids)));
        ids = await this.claimBatch(signal);
      }
      await Promise.race([
        Promise.all(
          connections.map((connection) => connection.waitForFirstAttempt()),
        ),
        setTimeout(MAX_OPENING_WAIT_MS),
      ]);
    } finally {
      this.startForwarders(connections);
    }
  }

  private async openConnections(ids: string[]): Promise<HeldConnection[]> {
    const { db, connectionOpener, heldConnections } = this.dependencies;
    return (await loadSettings(db, ids))
      .filter(({ connection }) => !heldConnections.findById(connection.id))
      .flatMap((settings) => connectionOpener.openOwned(settings) ?? []);
  }

  /** A phone without a socket gets its snapshot when it connects. */
  private startForwarders(connections: HeldConnection[]): void {
    const { io } = this.dependencies;
    for (const { forwarder, row } of connections) {
      forwarder.start();
      if (isPhoneLocal(io, row.accountId)) {
        forwarder.sendSnapshot();
      }
    }
    io.serverSideEmit(
      'connectionsClaimed',
      connections.map(({ row }) => row.accountId),
    );
  }
}
