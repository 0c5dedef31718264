import { lt, or, sql } from 'drizzle-orm';
import { eraseAccount } from './accounts/eraseAccount';
import { recordContact } from './accounts/queries';
import { getDatabaseTime } from './db/expressions';
import {
  accounts,
  alarmTests,
  events,
  markerTombstones,
  raids,
  rateLimits,
} from './db/schema';
import { deleteEventsOverQuota } from './events/queries';
import { listLocalAccountIds } from './realtime/phones';
import type { Queryable } from './db/database';
import type { Services } from './services';

const DAY_MS = 24 * 3_600_000;
// Longer than raids are listed, because these rows supply their delivery times.
const DELIVERED_EVENT_RETENTION_MS = 2 * DAY_MS;
const PENDING_EVENT_RETENTION_MS = 30 * DAY_MS;
const RAID_RETENTION_MS = 2 * DAY_MS;
const ACCOUNT_RETENTION_MS = 180 * DAY_MS;
const MAX_TOMBSTONES_PER_ACCOUNT = 20_000;
const MAX_ERASED_ACCOUNTS_PER_RUN = 200;

async function deleteExcessTombstones(db: Queryable): Promise<void> {
  await db.delete(markerTombstones).where(sql`(account_id, id) in (
    select account_id, id from (
      select account_id, id,
        row_number() over (partition by account_id order by created_at desc)
      from ${markerTombstones}
    ) as numbered
    where row_number > ${MAX_TOMBSTONES_PER_ACCOUNT}
  )`);
}

async function deleteExpiredRows(db: Queryable): Promise<void> {
  await db
    .delete(events)
    .where(
      or(
        lt(
          events.acknowledgedAt,
          getDatabaseTime(-DELIVERED_EVENT_RETENTION_MS),
        ),
        lt(events.createdAt, getDatabaseTime(-PENDING_EVENT_RETENTION_MS)),
      ),
    );
  await db
    .delete(raids)
    .where(lt(raids.lastAlarmAt, getDatabaseTime(-RAID_RETENTION_MS)));
  await db
    .delete(alarmTests)
    .where(lt(alarmTests.expiresAt, getDatabaseTime(-DAY_MS)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await deleteEventsOverQuota(db);
  await deleteExcessTombstones(db);
}

async function eraseInactiveAccounts(services: Services): Promise<void> {
  const { db, io } = services;
  await recordContact(db, listLocalAccountIds(io));
  const inactiveAccounts = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(lt(accounts.lastContactAt, getDatabaseTime(-ACCOUNT_RETENTION_MS)))
    .limit(MAX_ERASED_ACCOUNTS_PER_RUN);
  for (const { id } of inactiveAccounts) {
    await eraseAccount(services, id);
  }
}

export async function applyRetention(services: Services): Promise<void> {
  await deleteExpiredRows(services.db);
  await eraseInactiveAccounts(services);
}
