import { expect, it, onTestFinished } from 'vitest';
import { saveStatuses } from '../../src/connections/leaseQueries';
import { createDatabase, createPool } from '../../src/db/database';
import { createLogger } from '../../src/logger';
import { setUpBackend } from '../support/backend';
import { createPairedPlayer } from '../support/game';

const backend = setUpBackend({ LEASE_DURATION_MS: '300000' });

// A takeover replaces `live` with `connecting` without telling the squad.
it('reports a change from connecting to offline, but no further failure', async () => {
  const { database } = backend;
  const { player } = await createPairedPlayer(backend);
  const db = createDatabase(
    createPool(database.url, createLogger('silent'), {}),
  );
  onTestFinished(() => db.$client.end());
  const [{ id, lease_id: leaseId }] = await database.query(
    'update connections set lease_id = (select id from leases) returning *',
  );
  const saveFailure = (failedAttemptCount) =>
    saveStatuses(db, leaseId, [
      { id, status: { state: 'offline', failedAttemptCount }, wipeTime: null },
    ]);

  expect(await saveFailure(1)).toEqual([player.accountId]);
  expect(await saveFailure(2)).toEqual([]);
});
