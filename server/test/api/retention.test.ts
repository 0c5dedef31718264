import { expect, it } from 'vitest';
import {
  findTablesContaining,
  setUpBackend,
  startInProcessBackend,
} from '../support/backend';
import { createPlayer, listServers } from '../support/player';
import { createSquadOfTwo, uploadAlarm } from '../support/squad';

const backend = setUpBackend();

/**
 * A backend applies retention when it starts, and waits for it when it stops.
 */
async function applyRetention() {
  await (await startInProcessBackend(backend.database)).stop();
}

async function createPlayerLastSeen(age) {
  const player = await createPlayer(backend);
  await backend.database.query(
    'update accounts set last_contact_at = now() - $2::interval where id = $1',
    player.accountId,
    age,
  );
  return player;
}

async function insertEvents(player, { age, isDelivered, count = 1 }) {
  await backend.database.query(
    `insert into events (id, account_id, name, payload, created_at, acknowledged_at)
     select gen_random_uuid(), $1, 'alarm', '{}', now() - $2::interval, case when $3 then now() - $2::interval end
     from generate_series(1, $4)`,
    player.accountId,
    age,
    isDelivered,
    count,
  );
}

async function listEventAgesInDays(player) {
  const rows = await backend.database.query(
    "select date_part('day', now() - created_at) as days from events where account_id = $1",
    player.accountId,
  );
  return rows.map(({ days }) => days);
}

it('erases an account after 180 days without contact', async () => {
  const inactivePlayer = await createPlayerLastSeen('181 days');
  const activePlayer = await createPlayerLastSeen('179 days');

  await applyRetention();

  expect(
    await findTablesContaining(backend.database, inactivePlayer.accountId),
  ).toEqual([]);
  expect(
    await findTablesContaining(backend.database, activePlayer.accountId),
  ).toContain('accounts');
});

it('counts a request as contact', async () => {
  const player = await createPlayerLastSeen('181 days');
  await listServers(player);

  await applyRetention();

  expect(
    await findTablesContaining(backend.database, player.accountId),
  ).toContain('accounts');
});

it.each([
  { state: 'delivered', retentionDays: 2 },
  { state: 'pending', retentionDays: 30 },
])(
  'deletes $state events after $retentionDays days',
  async ({ state, retentionDays }) => {
    const player = await createPlayer(backend);
    const isDelivered = state === 'delivered';
    await insertEvents(player, {
      age: `${retentionDays * 24 - 1} hours`,
      isDelivered,
    });
    await insertEvents(player, {
      age: `${retentionDays * 24 + 1} hours`,
      isDelivered,
    });

    await applyRetention();

    expect(await listEventAgesInDays(player)).toEqual([retentionDays - 1]);
  },
);

it("keeps an account's newest 1,000 pending events", async () => {
  const player = await createPlayer(backend);
  await insertEvents(player, { age: '5 days', isDelivered: false });
  await insertEvents(player, {
    age: '1 hour',
    isDelivered: false,
    count: 1_000,
  });

  await applyRetention();

  expect(await listEventAgesInDays(player)).toEqual(Array(1_000).fill(0));
});

it('deletes a raid 2 days after its last alarm', async () => {
  const { squad, server, owner } = await createSquadOfTwo(backend);
  await uploadAlarm(owner, server);
  await backend.database.query(
    "update raids set last_alarm_at = now() - interval '49 hours'",
  );

  await applyRetention();

  expect(await findTablesContaining(backend.database, squad.id)).not.toContain(
    'raids',
  );
});
