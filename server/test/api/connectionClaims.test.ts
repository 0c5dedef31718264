import { expect, it, onTestFinished } from 'vitest';
import { claimConnections } from '../../src/connections/claimQueries';
import { createDatabase, createPool } from '../../src/db/database';
import { createLogger } from '../../src/logger';
import { createTestDatabase, startInProcessBackend } from '../support/backend';
import { createPairedPlayer } from '../support/game';

/** Returns two requested connections with an alarm each, and no running backend. */
async function createUnownedConnections() {
  const database = await createTestDatabase();
  const { url, stop } = await startInProcessBackend(database);
  const first = await createPairedPlayer({ url });
  const second = await createPairedPlayer({ url });
  await stop();
  await database.query('update connections set is_requested = true');
  const [{ id: leaseId }] = await database.query(
    'insert into leases (id, expires_at) values (gen_random_uuid(), now()) returning id',
  );
  const db = createDatabase(
    createPool(database.url, createLogger('silent'), {}),
  );
  onTestFinished(() => db.$client.end());

  async function claimNextAccountId() {
    const [id] = await claimConnections(db, leaseId, 1);
    const [row] = await database.query(
      'select account_id from connections where id = $1',
      id,
    );
    return row.account_id;
  }

  const accountIds = [first.player.accountId, second.player.accountId];
  return { database, accountIds, claimNextAccountId };
}

it.each([
  ['only a switch', "update devices set type = 'switch'"],
  [
    'only an alarm of an earlier wipe',
    "update connections set wipe_time = now() + interval '1 hour'",
  ],
  [
    'a standby',
    'update connections set standby_lease_id = (select id from leases)',
  ],
])(
  'claims an unwatched alarm before a connection with %s',
  async (_case, update) => {
    const { database, accountIds, claimNextAccountId } =
      await createUnownedConnections();
    const [otherAccountId, unwatchedAccountId] = accountIds;
    await database.query(`${update} where account_id = $1`, otherAccountId);
    // Moves the row to the end of the table, where a plain scan finds it last.
    await database.query(
      'update connections set version = 1 where account_id = $1',
      unwatchedAccountId,
    );

    expect(await claimNextAccountId()).toBe(unwatchedAccountId);
    expect(await claimNextAccountId()).toBe(otherAccountId);
  },
);
