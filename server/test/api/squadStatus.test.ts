import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpBackend, startInProcessBackend } from '../support/backend';
import { ALARM_ID, createLivePlayer } from '../support/game';
import { connectPhone } from '../support/phone';
import { createPlayer, saveDevice, saveServer } from '../support/player';
import {
  addMember,
  createSquad,
  createSquadOfTwo,
  getSquadStatus,
  reportPhone,
} from '../support/squad';

const backend = setUpBackend();

async function getOwnerStatus(teammate) {
  return (await getSquadStatus(teammate)).members[0];
}

async function getAlarmSource(player) {
  return (await getSquadStatus(player)).alarmSources[0];
}

async function getWatchers(player) {
  return (await getAlarmSource(player)).members.map(
    ({ watchedBy }) => watchedBy,
  );
}

async function expectStatusAnnounced({ phone }) {
  await expect
    .poll(() => phone.received.squad)
    .toContainEqual({ change: 'status' });
}

/** An announcement can be that of an earlier change, so each one is followed. */
async function expectAnnouncedOwnerStatus(teammate, expectedStatus) {
  let status;
  await expect
    .poll(async () => {
      if (teammate.phone.received.squad.splice(0).length > 0) {
        status = await getOwnerStatus(teammate);
      }
      return status;
    })
    .toMatchObject(expectedStatus);
}

describe('a member', () => {
  it('has the readiness code that the phone reported', async () => {
    const { owner, teammate } = await createSquadOfTwo(backend);

    await reportPhone(owner, null, { readinessCode: 'notificationsOff' });

    await expectStatusAnnounced(teammate);
    expect(await getOwnerStatus(teammate)).toMatchObject({
      isConnected: true,
      readinessCode: 'notificationsOff',
    });
  });

  it('is disconnected, with a last contact, when the socket closes', async () => {
    const { owner, teammate } = await createSquadOfTwo(backend);

    owner.phone.socket.close();

    await expectAnnouncedOwnerStatus(teammate, {
      isConnected: false,
      lastContactAt: expect.any(Number),
    });
  });

  it('stays connected when an older socket closes', async () => {
    const { owner, teammate } = await createSquadOfTwo(backend);
    await connectPhone(backend, owner);

    owner.phone.socket.close();
    await reportPhone(owner);

    await expectStatusAnnounced(teammate);
    expect((await getOwnerStatus(teammate)).isConnected).toBe(true);
  });

  it('is disconnected when no process has renewed the contact', async () => {
    const owner = await createPlayer(backend);
    await createSquad(owner);
    await backend.database.query(
      "update squad_members set last_contact_at = now() - interval '2 minutes' where account_id = $1",
      owner.accountId,
    );

    await (await startInProcessBackend(backend.database)).stop();

    expect((await getOwnerStatus(owner)).isConnected).toBe(false);
  });
});

describe('a member with two backend processes', () => {
  async function startOtherBackend(environment) {
    const otherBackend = await startInProcessBackend(
      backend.database,
      environment,
    );
    onTestFinished(otherBackend.stop);
    return otherBackend;
  }

  function markDisconnected({ accountId }) {
    return backend.database.query(
      'update squad_members set is_connected = false where account_id = $1',
      accountId,
    );
  }

  /** Resolves to a new phone, once `targetBackend` has stored its connection. */
  async function moveOwner(owner, targetBackend) {
    await markDisconnected(owner);
    const phone = await connectPhone(targetBackend, owner);
    await expect
      .poll(() => getOwnerStatus(owner))
      .toMatchObject({ isConnected: true });
    return phone;
  }

  it('stays connected when the socket on the previous process closes', async () => {
    const { owner, teammate } = await createSquadOfTwo(backend);
    await moveOwner(owner, await startOtherBackend());

    owner.phone.socket.close();
    await reportPhone(owner);

    await expectAnnouncedOwnerStatus(teammate, {
      isConnected: true,
      readinessCode: 'ready',
    });
  });

  it('is connected while a superseded socket answers pings', async () => {
    const owner = await createPlayer(backend);
    await createSquad(owner);
    const otherBackend = await startOtherBackend({ PING_INTERVAL_MS: '200' });
    await moveOwner(owner, otherBackend);
    const supersedingPhone = await moveOwner(owner, backend);

    supersedingPhone.socket.close();
    await markDisconnected(owner);

    await expect
      .poll(() => getOwnerStatus(owner))
      .toMatchObject({ isConnected: true });
  });
});

describe('a shared alert link', () => {
  it('is listed for its owner', async () => {
    const { owner, teammate } = await createSquadOfTwo(backend);

    await reportPhone(owner, null, { hasSharedWebhook: true });

    expect((await getOwnerStatus(teammate)).hasSharedWebhook).toBe(true);
  });

  it('is not listed after sign-out has deleted it', async () => {
    const { owner, teammate } = await createSquadOfTwo(backend);
    await reportPhone(owner, null, { hasSharedWebhook: true });

    await owner.sendRequest('DELETE', '/push-route');

    expect((await getOwnerStatus(teammate)).hasSharedWebhook).toBe(false);
  });
});

describe('a shared server', () => {
  it('is watched by a phone only while that is connected', async () => {
    const { owner, teammate, server } = await createSquadOfTwo(backend);
    await reportPhone(owner, server);
    expect(await getWatchers(teammate)).toEqual(['phone']);

    owner.phone.socket.close();

    await expect.poll(() => getWatchers(teammate)).toEqual([null]);
  });

  it('is watched by the service until the game server stops', async () => {
    const { player, game } = await createLivePlayer(backend);
    const teammate = await addMember(backend, await createSquad(player), 'Bo');
    await expect.poll(() => getWatchers(teammate)).toEqual(['service']);

    await game.close();

    await expectStatusAnnounced(teammate);
    await expect.poll(() => getWatchers(teammate)).toEqual([null]);
  });

  it('omits an alarm from before a wipe that only the service has seen', async () => {
    const { player, server } = await createLivePlayer(backend);
    await createSquad(player);

    await saveDevice(player, server, { entityId: '7', pairedAt: 1 });

    await expect
      .poll(
        async () => (await getAlarmSource(player)).members[0].alarmEntityIds,
      )
      .toEqual([ALARM_ID]);
  });

  it('can detect a wipe while the service is live', async () => {
    const { player } = await createLivePlayer(backend);

    await createSquad(player);

    await expect
      .poll(() => getAlarmSource(player))
      .toMatchObject({ canDetectWipe: true });
  });

  it.each([true, false])(
    "can detect a wipe if its watcher's phone is live: %s",
    async (isLive) => {
      const { owner, teammate, server } = await createSquadOfTwo(backend);

      await reportPhone(owner, server, { isLive, wipeTime: 2 });

      await expect
        .poll(() => getAlarmSource(teammate))
        .toMatchObject({ canDetectWipe: isLive, wipeTime: 2 });
    },
  );

  it('is listed once, with the distinct alarms of all its watchers', async () => {
    const { owner, teammate, server } = await createSquadOfTwo(backend);
    const copy = await saveServer(teammate, {
      gameServerId: server.gameServerId,
    });
    for (const [player, ownServer, entityIds] of [
      [owner, server, ['1', '2']],
      [teammate, copy, ['2', '3']],
    ]) {
      await reportPhone(player, ownServer);
      for (const entityId of entityIds) {
        await saveDevice(player, ownServer, { entityId });
      }
    }

    expect((await getSquadStatus(owner)).alarmSources).toMatchObject([
      { alarmCount: 3 },
    ]);
  });

  it.each([
    ['a paired alarm', {}, {}, 1],
    ['an alarm known by its title', {}, { titleAlarmCount: 1 }, 2],
    ['a muted alarm', { muted: true }, {}, 0],
    ['an alarm whose mute has ended', { muted: true, mutedUntil: 1 }, {}, 1],
    ['an alarm that only notifies', { alertPriority: 'normal' }, {}, 0],
    ['a switch', { type: 'switch' }, {}, 0],
    ['a missing alarm', {}, { missingEntityIds: ['41'] }, 0],
    ['an alarm of the last wipe', { pairedAt: 1 }, { wipeTime: 2 }, 0],
  ])('counts correctly with %s', async (_, device, report, expectedCount) => {
    const { owner, teammate, server } = await createSquadOfTwo(backend);
    await saveDevice(owner, server, device);

    await reportPhone(owner, server, report);

    expect((await getAlarmSource(teammate)).alarmCount).toBe(expectedCount);
  });
});

it('lists neither a private server nor another squad', async () => {
  const { owner, teammate, server } = await createSquadOfTwo(backend);
  await createSquadOfTwo(backend);

  await saveServer(owner, { ...server, isShared: false });

  expect((await getSquadStatus(teammate)).alarmSources).toEqual([]);
});
