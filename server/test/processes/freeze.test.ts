import { describe, expect, it } from 'vitest';
import {
  createTestDatabase,
  listEvents,
  preventStandbys,
  startBackendProcess,
} from '../support/backend';
import {
  ALARM_ID,
  createLivePlayer,
  triggerAlarm,
  waitForRequestCount,
  waitForSocketCount,
} from '../support/game';
import { connectPhone } from '../support/phone';

const SHORT_LEASE = { LEASE_DURATION_MS: '2000' };

/** A freeze longer than one period of `EventIdSequence` gives a copy another ID. */
function changeEventIds(database) {
  return database.query('update events set id = gen_random_uuid()');
}

/** A process reads its buffered broadcasts before it takes a new lease. */
async function resumeAndStop(database, owner) {
  const listLeaseIds = async () =>
    (await database.query('select id from leases')).map(({ id }) => id);
  const previousIds = await listLeaseIds();
  process.kill(owner.pid, 'SIGCONT');
  await expect
    .poll(async () =>
      (await listLeaseIds()).filter((id) => !previousIds.includes(id)),
    )
    .toHaveLength(1);
  await owner.stop('SIGTERM');
}

function closeSuccessorSocket({ game }) {
  game.isDirectRouteBlocked = true;
  game.getSockets().at(-1).terminate();
}

describe('a process that resumes after losing its lease', () => {
  /** Calls `changeGame` between the freeze and the takeover. */
  async function freezeOwner(changeGame) {
    const database = await createTestDatabase();
    await preventStandbys(database);
    const owner = await startBackendProcess(database, SHORT_LEASE);
    const { game, player, phone: firstPhone } = await createLivePlayer(owner);
    firstPhone.socket.close();
    const successor = await startBackendProcess(database, SHORT_LEASE);
    const phone = await connectPhone(successor, player);
    process.kill(owner.pid, 'SIGSTOP');
    changeGame(game);
    await waitForRequestCount(game, 'getEntityInfo', 2);
    return { database, owner, successor, game, phone };
  }

  it('closes its connection and takes a new lease', async () => {
    const { database, owner, game } = await freezeOwner(() => {});

    process.kill(owner.pid, 'SIGCONT');

    await waitForSocketCount(game, 1);
    await expect
      .poll(() => database.query('select id from leases'))
      .toHaveLength(2);
  });

  it("does not repeat its successor's alarm", async () => {
    const { database, owner, phone } = await freezeOwner((frozenGame) =>
      frozenGame.updateDevice(ALARM_ID, { value: true }),
    );
    await phone.waitForAlarms(1);

    await resumeAndStop(database, owner);

    expect(await listEvents(database)).toHaveLength(1);
  });

  it.each([
    ['crashed', ({ successor }) => successor.stop('SIGKILL')],
    ['lost its game socket', closeSuccessorSocket],
  ])(
    'raises only the trip after its successor %s',
    async (_fault, injectFault) => {
      const takeover = await freezeOwner(() => {});
      const { database, owner, game } = takeover;
      triggerAlarm(game);
      await expect.poll(() => listEvents(database)).toHaveLength(1);
      await changeEventIds(database);
      await injectFault(takeover);
      triggerAlarm(game);

      await resumeAndStop(database, owner);

      expect(await listEvents(database)).toHaveLength(2);
    },
  );

  it('raises a pulse that ended before the takeover', async () => {
    const { owner, phone } = await freezeOwner(triggerAlarm);

    process.kill(owner.pid, 'SIGCONT');

    expect(await phone.waitForAlarms(1)).toMatchObject([
      { entityId: ALARM_ID },
    ]);
  });
});
