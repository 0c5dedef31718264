import { describe, expect, it } from 'vitest';
import {
  createTestDatabase,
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
    return { database, owner, game, phone };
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
    const { database, owner, game, phone } = await freezeOwner((frozenGame) =>
      frozenGame.updateDevice(ALARM_ID, { value: true }),
    );
    await phone.waitForAlarms(1);

    process.kill(owner.pid, 'SIGCONT');
    await waitForSocketCount(game, 1);
    await owner.stop('SIGTERM');

    expect(await database.query('select id from events')).toHaveLength(1);
  });

  it('raises a pulse that ended before the takeover', async () => {
    const { owner, phone } = await freezeOwner(triggerAlarm);

    process.kill(owner.pid, 'SIGCONT');

    expect(await phone.waitForAlarms(1)).toMatchObject([
      { entityId: ALARM_ID },
    ]);
  });
});
