import { describe, expect, it } from 'vitest';
import { AdjustableScheduler } from '../support/AdjustableScheduler';
import {
  createTestDatabase,
  listEvents,
  preventStandbys,
  startBackendProcess,
} from '../support/backend';
import {
  addPlayer,
  ALARM_ID,
  createLivePlayer,
  replacePlayerToken,
  SWITCH_ID,
  triggerAlarm,
  waitForRequestCount,
  waitForSocketCount,
  waitForStoredValue,
} from '../support/game';
import { connectPhone } from '../support/phone';
import { createClient, saveDevice } from '../support/player';
import {
  LONG_LEASE,
  startLocalBackend,
  startPair,
  startSubscribedPair,
} from '../support/standby';

describe('a standby delivers a short pulse', () => {
  it.each([
    ['crashed', 'SIGKILL'],
    ['frozen', 'SIGSTOP'],
  ])('when its owner has just %s', async (_fault, signal) => {
    const { owner, standby, game, player } =
      await startSubscribedPair(startBackendProcess);
    const phone = await connectPhone(standby, player);

    process.kill(owner.pid, signal);
    triggerAlarm(game);

    expect(await phone.waitForAlarms(1)).toMatchObject([
      { entityId: ALARM_ID, isPolled: false },
    ]);
  });

  it('even if it is stopped right after the pulse', async () => {
    const { database, owner, standby, game, player } =
      await startSubscribedPair(startBackendProcess);
    process.kill(owner.pid, 'SIGSTOP');
    triggerAlarm(game);
    await connectPhone(standby, player);

    await standby.stop();

    expect(await listEvents(database)).toHaveLength(1);
  });
});

it('a standby takes over from an owner that cannot reconnect', async () => {
  const scheduler = new AdjustableScheduler();
  const database = await createTestDatabase();
  const owner = await startLocalBackend(database, { scheduler });
  const { game, phone } = await createLivePlayer(owner);
  const listOwners = () => database.query('select lease_id from connections');
  const initialOwners = await listOwners();
  game.makeSocketsHalfOpen();
  await startLocalBackend(database);
  await expect.poll(() => game.getSubscriberCount(ALARM_ID)).toBe(1);
  game.isDirectRouteBlocked = true;

  await expect
    .poll(() => {
      scheduler.advanceTime(2_000);
      return listOwners();
    })
    .not.toEqual(initialOwners);
  triggerAlarm(game);

  expect(await phone.waitForAlarms(1)).toMatchObject([{ entityId: ALARM_ID }]);
  await phone.waitForState('live');
});

describe('a promoted standby', () => {
  it('keeps its socket, and reports to a phone on a third process', async () => {
    const { database, owner, game, player } =
      await startSubscribedPair(startLocalBackend);
    await preventStandbys(database);
    const phone = await connectPhone(await startLocalBackend(database), player);
    await phone.waitForEvent('device');
    phone.received.state.length = 0;

    await owner.stop();

    await phone.waitForState('live');
    expect(game.requestCounts.get('handshake')).toBe(2);
  });

  it('stores a value that changed without an owner, but not before its alarm', async () => {
    const { database, owner, standby, game, player } =
      await startSubscribedPair(startBackendProcess);
    process.kill(owner.pid, 'SIGSTOP');
    game.updateDevice(ALARM_ID, { value: true });

    await owner.stop('SIGKILL');

    await waitForStoredValue(createClient(standby, player), true);
    expect(await listEvents(database)).toHaveLength(1);
  });
});

describe('a standby', () => {
  it('subscribes an alarm that is paired later, and a switch only when promoted', async () => {
    const { owner, game, player, server } =
      await startSubscribedPair(startLocalBackend);
    game.world.addDevice({ entityId: '43', type: 'alarm' });

    await saveDevice(player, server, { entityId: SWITCH_ID, type: 'switch' });
    await saveDevice(player, server, { entityId: '43' });
    await expect.poll(() => game.getSubscriberCount('43')).toBe(2);
    expect(game.getSubscriberCount(SWITCH_ID)).toBe(1);
    game.requestCounts.clear();
    await owner.stop();

    await waitForRequestCount(game, 'getEntityInfo', 1);
    await expect.poll(() => game.getSubscriberCount(SWITCH_ID)).toBe(1);
  });

  it('reconnects with a replaced player token', async () => {
    const { game, player, server } =
      await startSubscribedPair(startLocalBackend);

    await replacePlayerToken({ game, player, server });

    await waitForRequestCount(game, 'getEntityInfo', 4);
    await expect.poll(() => game.getSubscriberCount(ALARM_ID)).toBe(2);
  });

  it('applies a change whose announcement was lost', async () => {
    const database = await createTestDatabase();
    const owner = await startLocalBackend(database, LONG_LEASE);
    const { game } = await createLivePlayer(owner);
    await startLocalBackend(database, { LEASE_DURATION_MS: '3000' });
    await expect.poll(() => game.getSubscriberCount(ALARM_ID)).toBe(2);
    game.world.addDevice({ entityId: '43', type: 'alarm' });

    await database.query("update devices set entity_id = '43'");
    await database.query('update connections set version = version + 1');

    await expect.poll(() => game.getSubscriberCount('43')).toBe(1);
  });

  it('does not subscribe an alarm that was paired before a wipe', async () => {
    const database = await createTestDatabase();
    const owner = await startLocalBackend(database, LONG_LEASE);
    const { game, player } = await createLivePlayer(owner);
    game.world.wipeTime = Date.now() + 1_000;
    const phone = await connectPhone(await startLocalBackend(database), player);
    await waitForRequestCount(game, 'getInfo', 2);

    await owner.stop();

    await expect
      .poll(() => phone.received.info.at(-1)?.info.wipeTime)
      .toBeCloseTo(game.world.wipeTime, -4);
    expect(game.requestCounts.get('getEntityInfo')).toBe(1);
  });

  it('closes on server:disconnect', async () => {
    const { game, phone, server } =
      await startSubscribedPair(startLocalBackend);

    await phone.emitEvent('server:disconnect', { serverId: server.id });

    await waitForSocketCount(game, 0);
  });

  it("closes for another player at the game's limit per address", async () => {
    const { owner, server } = await startSubscribedPair(startLocalBackend, {
      maxConnectionsPerIp: 2,
    });

    const phone = await addPlayer(owner, server);

    await phone.waitForState('live');
  });

  it('is postponed when the game rejects it, and the phone stays live', async () => {
    const { database, phone } = await startPair(startLocalBackend, {
      maxConnectionsPerIp: 1,
    });

    await expect
      .poll(() =>
        database.query(
          'select id from connections where standby_lease_id is null and standby_retry_at > now()',
        ),
      )
      .toHaveLength(1);

    expect(phone.received.state.at(-1).status).toEqual({ state: 'live' });
  });
});

it("two processes that are each other's standby stop at the same time", async () => {
  const { database, owner, standby, game, server } =
    await startSubscribedPair(startLocalBackend);
  await addPlayer(standby, server);
  await waitForSocketCount(game, 4);
  // Makes the deletions of the two leases overlap, as many rows would.
  await database.query(`
    create function delay_update() returns trigger language plpgsql
      as 'begin perform pg_sleep(0.05); return new; end';
    create trigger delay_update before update of lease_id on connections
      for each row execute function delay_update()`);

  const stops = Promise.all([owner.stop(), standby.stop()]);

  await expect(stops).resolves.toBeDefined();
});
