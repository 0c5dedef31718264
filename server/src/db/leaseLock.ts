// A running process holds a session advisory lock for its row in `leases`.
import { sql } from 'drizzle-orm';
import { leases } from './schema';
import type { ClientBase } from 'pg';

const LOCK_KEY = sql`hashtextextended(${leases.id}::text, 0)`;

export const IS_LEASE_UNLOCKED = sql`pg_try_advisory_xact_lock(${LOCK_KEY})`;

/** Takes no lock, so a concurrent `IS_LEASE_UNLOCKED` cannot change the result. */
export const LOCKED_LEASE_IDS = sql`array(
  select ${leases.id} from ${leases}
  where ${LOCK_KEY} in (
    select (classid::bigint << 32) | objid::bigint from pg_locks
    where locktype = 'advisory' and mode = 'ShareLock'
  )
)`;

/** Shared, so that the process's own half-open session cannot block it. */
export async function acquireLeaseLock(
  client: ClientBase,
  leaseId: string,
): Promise<void> {
  await client.query(
    'select pg_advisory_lock_shared(hashtextextended($1, 0))',
    [leaseId],
  );
}
