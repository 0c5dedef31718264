import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { ALARM_ID, createLivePlayer, triggerAlarm } from '../support/game';
import { createPlayer, expectError } from '../support/player';
import { addMember, createSquad, listRaids } from '../support/squad';

const BODY = { alarmKeys: [`entity:${ALARM_ID}`] };

const backend = setUpBackend();

let game, player, phone, testPath;

beforeEach(async () => {
  let server;
  ({ game, player, phone, server } = await createLivePlayer(backend));
  await addMember(backend, await createSquad(player), 'Boris');
  testPath = `/servers/${server.id}/alarm-tests/${randomUUID()}`;
  await player.sendRequest('PUT', testPath, BODY);
});

/** Resolves to the number of raids once the outbox has processed the trip. */
async function triggerAndCountRaids() {
  const expectedCount = phone.listAlarms().length + 1;
  triggerAlarm(game);
  await expect.poll(() => phone.listAlarms()).toHaveLength(expectedCount);
  await expect
    .poll(() =>
      backend.database.query(
        'select from events where account_id = $1',
        player.accountId,
      ),
    )
    .toHaveLength(expectedCount);
  await expect
    .poll(() => backend.database.query('select from pending_shares'))
    .toEqual([]);
  return (await listRaids(player)).length;
}

function moveTimeBack(column, interval) {
  return backend.database.query(
    `update alarm_tests set ${column} = ${column} - $1::interval`,
    interval,
  );
}

it('delivers the first trip to its owner only', async () => {
  expect(await triggerAndCountRaids()).toBe(0);
});

it('shares the second trip, also after a renewal', async () => {
  await triggerAndCountRaids();

  await player.sendRequest('PUT', testPath, BODY);

  expect(await triggerAndCountRaids()).toBe(1);
});

it('withholds the first trip again in a new test', async () => {
  await triggerAndCountRaids();

  await player.sendRequest(
    'PUT',
    testPath.replace(/[^/]+$/, randomUUID()),
    BODY,
  );

  expect(await triggerAndCountRaids()).toBe(0);
});

it.each([
  ['has ended', () => player.sendRequest('DELETE', testPath)],
  ['was not renewed for 30 s', () => moveTimeBack('expires_at', '30 s')],
  ['started 10 minutes ago', () => moveTimeBack('started_at', '10 min')],
  [
    'does not list the alarm',
    () => player.sendRequest('PUT', testPath, { alarmKeys: ['title:Roof'] }),
  ],
])('shares a first trip if the test %s', async (_, changeTest) => {
  await changeTest();

  expect(await triggerAndCountRaids()).toBe(1);
});

it("rejects a test of another account's server", async () => {
  const otherPlayer = await createPlayer(backend);

  const response = await otherPlayer.tryRequest('PUT', testPath, BODY);

  expectError(response, 404, { code: 'notFound' });
});
