import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpBackend } from '../support/backend';
import { connectPhone } from '../support/phone';
import { buildMarker, createPlayer, saveServer } from '../support/player';
import { addMember, createSquadOfTwo, uploadAlarm } from '../support/squad';

const backend = setUpBackend();

/** Blocks every query of `markers` until the returned function is called. */
async function lockMarkers() {
  const client = new pg.Client(backend.database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; lock table markers');
  return () => client.query('rollback');
}

async function waitForBlockedQuery() {
  await expect
    .poll(() =>
      backend.database.query(
        "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      ),
    )
    .not.toHaveLength(0);
}

function sendInParallel(count, sendRequest) {
  return Array.from({ length: count }, sendRequest);
}

describe('while slow requests are pending', () => {
  it.each([
    ['reads', (player) => player.sendRequest('GET', '/markers')],
    [
      'writes',
      (player, server) =>
        player.sendRequest('POST', '/markers', buildMarker(server)),
    ],
  ])(
    "one account's %s do not delay another's webhook",
    async (_kind, sendRequest) => {
      const busyPlayer = await createPlayer(backend);
      const server = await saveServer(busyPlayer);
      const player = await createPlayer(backend);
      const phone = await connectPhone(backend, player);
      const unlockMarkers = await lockMarkers();
      const requests = sendInParallel(30, () =>
        sendRequest(busyPlayer, server),
      );
      await waitForBlockedQuery();

      await player.postWebhook({ title: 'Raid' });

      await phone.waitForAlarms(1);
      await unlockMarkers();
      await Promise.all(requests);
    },
  );

  it("the reads of many accounts do not delay a reader's own alarm", async () => {
    const { owner, teammate, server } = await createSquadOfTwo(backend);
    const readers = [
      owner,
      ...(await Promise.all(sendInParallel(12, () => createPlayer(backend)))),
    ];
    const unlockMarkers = await lockMarkers();
    const requests = readers.map((reader) =>
      reader.sendRequest('GET', '/markers'),
    );
    await waitForBlockedQuery();

    await uploadAlarm(owner, server);

    await teammate.phone.waitForAlarms(1);
    await unlockMarkers();
    await Promise.all(requests);
  });

  it("an account's 201st waiting read is rejected", async () => {
    const player = await createPlayer(backend);
    const unlockMarkers = await lockMarkers();

    const requests = sendInParallel(202, () =>
      player.tryRequest('GET', '/markers'),
    );

    expect((await Promise.race(requests)).status).toBe(429);
    await unlockMarkers();
    await Promise.all(requests);
  });
});

describe('a member who floods the squad', () => {
  async function uploadAlarms(player, server, count) {
    for (let index = 0; index < count; index++) {
      await uploadAlarm(player, server, { entityId: String(index + 1) });
    }
  }

  it('shares 20 alarms of one game server a minute', async () => {
    const { owner, teammate, server } = await createSquadOfTwo(backend);

    await uploadAlarms(owner, server, 21);
    await teammate.phone.flushSocket();

    expect(teammate.phone.listAlarms()).toHaveLength(20);
  });

  it('shares 60 alarms a minute in all', async () => {
    const { owner, teammate } = await createSquadOfTwo(backend);

    for (const count of [20, 20, 19, 2]) {
      await uploadAlarms(owner, await saveServer(owner), count);
    }
    await teammate.phone.flushSocket();

    expect(teammate.phone.listAlarms()).toHaveLength(60);
  });

  it("displaces neither a teammate's own pending alarm nor another member's", async () => {
    const { squad, owner, teammate } = await createSquadOfTwo(backend);
    const otherMember = await addMember(backend, squad, 'Cleo');
    teammate.phone.socket.close();
    await teammate.postWebhook({ title: 'Own alarm' });
    await uploadAlarm(otherMember, await saveServer(otherMember), {
      title: 'Other alarm',
    });
    await backend.database.query(
      `insert into events (id, account_id, name, payload, member_id, sender_id)
       select id, $1, 'alarm', json_build_object('eventId', id), $2, $3
       from (select gen_random_uuid() as id from generate_series(1, 1100)) as flood`,
      teammate.accountId,
      teammate.memberId,
      owner.memberId,
    );

    const alarms = await (
      await connectPhone(backend, teammate)
    ).waitForAlarms(52);

    expect(alarms.slice(0, 2)).toMatchObject([
      { title: 'Own alarm' },
      { title: 'Other alarm' },
    ]);
  });
});
