import { expect, it, onTestFinished } from 'vitest';
import { saveStatuses } from '../../src/connections/leaseQueries';
import { createDatabase, createPool } from '../../src/db/database';
import { createLogger } from '../../src/logger';
import { setUpBackend } from '../support/backend';
import { createPairedPlayer } from '../support/game';

const backend = setUpBackend({ LEASE_DURATION_MS: '300000' });

async function createOwnedConnection() {
  const { database } = backend;
  const { player } = await createPairedPlayer(backend);
  const db = createDatabase(
    createPool(database.url, createLogger('silent'), {}),
  );
  onTestFinished(() => db.$client.end());
  const [{ id, lease_id: ownerLeaseId }] = await database.query(
    'update connections set lease_id = (select id from leases) returning *',
  );
  const saveFailure = (failedAttemptCount, leaseId = ownerLeaseId) =>
    saveStatuses(db, leaseId, [
      { id, status: { state: 'offline', failedAttemptCount }, wipeTime: null },
    ]);
  return { player, saveFailure };
}

// A takeover replaces `live` with `connecting` without telling the squad.
it('reports a change from connecting to offline, but no further failure', async () => {
  const { player, saveFailure } = await createOwnedConnection();

  expect(await saveFailure(1)).toEqual([player.accountId]);
  expect(await saveFailure(2)).toEqual([]);
});

it('ignores the status from a lease that does not own the connection', async () => {
  const { saveFailure } = await createOwnedConnection();

  await saveFailure(1, crypto.randomUUID());

  expect(
    await backend.database.query('select status from connections'),
  ).toEqual([{ status: { state: 'connecting' } }]);
});
