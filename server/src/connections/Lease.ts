import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { and, eq, lt, ne, or, sql } from 'drizzle-orm';
import { createDatabase, createPool, type Database } from '../db/database';
import { getDatabaseTime, NOW } from '../db/expressions';
import { leases } from '../db/schema';
import type { CoreServices } from '../coreServices';
import type { ClientBase } from 'pg';
import type { Logger } from 'pino';

export const LEASE_CHECK_INTERVAL_MS = 250;
// A database restart drops every lock; running processes take theirs again
// within this time.
const LOCK_GRACE_PERIOD_MS = 2_000;

interface LeaseEvents {
  /** Another process deleted this lease and released its connections. */
  lost: [];
  /** Connections have lost their owner, and this lease can claim them. */
  connectionsReleased: [];
}

/**
 * This process's row in `leases`, and the session lock that belongs to it.
 * PostgreSQL drops the lock as soon as the process dies. A frozen or
 * unreachable process keeps its lock, so the row also expires.
 */
export class Lease extends EventEmitter<LeaseEvents> {
  readonly id = randomUUID();
  /** The last time at which no other process can have had its connections. */
  confirmedAt = Date.now();
  private readonly db: Database;
  private readonly logger: Logger;
  private readonly durationMs: number;
  private hasConnected = false;
  private reconnectedAt = -Infinity;

  constructor({ config, logger }: Pick<CoreServices, 'config' | 'logger'>) {
    super();
    this.logger = logger;
    this.durationMs = config.LEASE_DURATION_MS;
    this.db = createDatabase(
      createPool(config.DATABASE_URL, logger, {
        max: 1,
        // A renewal need not survive a database crash.
        options: '-c synchronous_commit=off',
        onConnect: (client) => this.acquireLock(client),
      }),
    );
  }

  async insertRow(): Promise<void> {
    const expiresAt = getDatabaseTime(this.durationMs);
    await this.db.insert(leases).values({ id: this.id, expiresAt });
  }

  /** Renews this lease, and deletes those of crashed and frozen processes. */
  async checkLeases(): Promise<void> {
    const startTime = Date.now();
    const isLost = !(await this.renewRow());
    if (isLost) {
      this.emit('lost');
      await this.insertRow();
    }
    this.confirmedAt = startTime;
    if ((await this.deleteAbandonedRows()) || isLost) {
      this.emit('connectionsReleased');
    }
  }

  async close(): Promise<void> {
    // The deletion can deadlock with that of a standby's lease. The row is then
    // left unlocked, so the next check of any process deletes it.
    await this.db
      .delete(leases)
      .where(eq(leases.id, this.id))
      .catch((error) =>
        this.logger.warn({ error }, 'Deleting the lease failed'),
      );
    await this.db.$client.end();
  }

  // Shared, so that this process's own half-open session cannot block it.
  private async acquireLock(client: ClientBase): Promise<void> {
    await client.query(
      'select pg_advisory_lock_shared(hashtextextended($1, 0))',
      [this.id],
    );
    if (this.hasConnected) {
      this.reconnectedAt = performance.now();
    }
    this.hasConnected = true;
  }

  private async renewRow(): Promise<boolean> {
    const rows = await this.db
      .update(leases)
      .set({ expiresAt: getDatabaseTime(this.durationMs) })
      .where(eq(leases.id, this.id))
      .returning({ id: leases.id });
    return rows.length > 0;
  }

  private async deleteAbandonedRows(): Promise<boolean> {
    // The outage that ended this process's session also unlocked and expired
    // the leases of running processes.
    const connectedMs = performance.now() - this.reconnectedAt;
    if (connectedMs < LOCK_GRACE_PERIOD_MS) {
      return false;
    }
    const isUnlocked = sql`pg_try_advisory_xact_lock(hashtextextended(${leases.id}::text, 0))`;
    const isExpired =
      connectedMs > this.durationMs ? lt(leases.expiresAt, NOW) : undefined;
    const rows = await this.db
      .delete(leases)
      .where(and(ne(leases.id, this.id), or(isUnlocked, isExpired)))
      .returning({ id: leases.id });
    return rows.length > 0;
  }
}
