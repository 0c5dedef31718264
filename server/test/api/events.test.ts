import { describe, expect, it } from 'vitest';
import { listPendingEvents, setUpBackend } from '../support/backend';
import {
  ALARM_ID,
  createLivePlayer,
  triggerAlarm,
  waitForRequestCount,
} from '../support/game';
import { connectPhone } from '../support/phone';
import { buildPairingPush, createPlayer, saveDevice } from '../support/player';

const backend = setUpBackend();

async function waitForPendingCount(player, expectedCount) {
  await expect
    .poll(() => listPendingEvents(backend.database, player))
    .toHaveLength(expectedCount);
}

it('sends a live alarm with its device and game server', async () => {
  const { game, server, phone } = await createLivePlayer(backend);

  triggerAlarm(game);

  const { gameServerId, ip, port, name } = server;
  expect(await phone.waitForEvent('alarm')).toEqual({
    eventId: expect.any(String),
    origin: 'connection',
    kind: 'live',
    gameServer: { gameServerId, ip, port, name },
    entityId: ALARM_ID,
    title: 'Roof',
    message: '',
    occurredAt: expect.any(Number),
    isTest: false,
    raidId: null,
    senderName: null,
    isResend: false,
    isPolled: false,
  });
});

it("sends an alarm before its device's new state", async () => {
  const { game, phone } = await createLivePlayer(backend);
  const eventNames = [];
  phone.socket.onAny((name) => eventNames.push(name));

  game.updateDevice(ALARM_ID, { value: true });

  await expect.poll(() => eventNames.slice(0, 2)).toEqual(['alarm', 'device']);
});

it("sends a muted device's alarm, which the phone needs for History", async () => {
  const { game, player, server, phone } = await createLivePlayer(backend);
  await saveDevice(player, server, { entityId: ALARM_ID, muted: true });
  await waitForRequestCount(game, 'getEntityInfo', 2);

  triggerAlarm(game);

  expect(await phone.waitForEvent('alarm')).toMatchObject({
    entityId: ALARM_ID,
  });
});

it('delivers an alarm raised while the phone was offline on its next connection only', async () => {
  const { game, player, phone } = await createLivePlayer(backend);
  phone.socket.close();
  triggerAlarm(game);
  await waitForPendingCount(player, 1);

  await (await connectPhone(backend, player)).waitForAlarms(1);
  await waitForPendingCount(player, 0);
  const laterPhone = await connectPhone(backend, player);
  await player.postWebhook({ title: 'Later' });

  expect(await laterPhone.waitForAlarms(1)).toMatchObject([{ title: 'Later' }]);
});

it('replays pending events oldest first', async () => {
  const player = await createPlayer(backend);
  const titles = ['First', 'Second', 'Third'];
  for (const title of titles) {
    await player.postWebhook({ title });
  }

  const alarms = await (await connectPhone(backend, player)).waitForAlarms(3);

  expect(alarms.map(({ title }) => title)).toEqual(titles);
});

it('replays a pairing with its player token', async () => {
  const player = await createPlayer(backend);
  await player.postWebhook(buildPairingPush());

  const phone = await connectPhone(backend, player);

  expect((await phone.waitForEvent('pairing')).pairing.playerToken).toBe(
    -1234567890,
  );
});

it('resends an unacknowledged event with the same ID', async () => {
  const player = await createPlayer(backend);
  const phone = await connectPhone(backend, player, {
    shouldAcknowledge: false,
  });

  await player.postWebhook({ title: 'Raid' });

  await expect.poll(() => phone.received.alarm.length).toBeGreaterThan(1);
  expect(phone.listAlarms()).toHaveLength(1);
});

it("ignores an acknowledgement of another account's event", async () => {
  const [player, otherPlayer] = [
    await createPlayer(backend),
    await createPlayer(backend),
  ];
  await player.postWebhook({ title: 'Raid' });
  const [event] = await listPendingEvents(backend.database, player);
  const otherPhone = await connectPhone(backend, otherPlayer);

  await otherPhone.emitEvent('event:ack', { eventId: event.id });
  // Acknowledgements are stored in order, so this one follows the one above.
  await otherPlayer.postWebhook({ title: 'Later' });
  await waitForPendingCount(otherPlayer, 0);

  expect(await listPendingEvents(backend.database, player)).toEqual([event]);
});

it('raises an alarm that was triggered while the game connection was down', async () => {
  const { game, phone } = await createLivePlayer(backend);

  game.terminateSockets();
  game.world.devices.get(ALARM_ID).value = true;

  expect(await phone.waitForEvent('alarm')).toMatchObject({
    entityId: ALARM_ID,
  });
});

it('limits the alarms of an oscillating device without suppressing another device', async () => {
  const { game, player, server, phone } = await createLivePlayer(backend);
  game.world.addDevice({ entityId: '43', type: 'alarm' });
  await saveDevice(player, server, { entityId: '43' });
  await waitForRequestCount(game, 'getEntityInfo', 2);

  Array.from({ length: 1_000 }, () => triggerAlarm(game));
  game.updateDevice('43', { value: true });

  await expect.poll(() => phone.listAlarms().at(-1)?.entityId).toBe('43');
  expect(phone.listAlarms().length).toBeLessThan(40);
});

describe('while the write of an alarm is blocked', () => {
  async function receiveBlockedAlarm() {
    const { game, player, phone } = await createLivePlayer(backend);
    await backend.database.query('begin; lock table pending_shares');
    triggerAlarm(game);
    const alarms = await phone.waitForAlarms(1);
    await phone.flushSocket();
    const storedEvents = await listPendingEvents(backend.database, player);
    await backend.database.query('commit');
    return { alarms, storedEvents, phone };
  }

  it('a phone on the same process gets it', async () => {
    const { alarms, storedEvents } = await receiveBlockedAlarm();

    expect(alarms).toMatchObject([{ entityId: ALARM_ID }]);
    expect(storedEvents).toEqual([]);
  });

  it('its acknowledgement is kept, so it is not sent again', async () => {
    const { alarms, phone } = await receiveBlockedAlarm();

    await expect
      .poll(() =>
        backend.database.query(
          'select id from events where id = $1 and acknowledged_at is not null',
          alarms[0].eventId,
        ),
      )
      .toHaveLength(1);
    expect(phone.received.alarm).toHaveLength(1);
  });
});
