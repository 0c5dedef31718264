import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { spawnBackend } from '../../dev/backendProcess';
import { preventStandbys, setUpBackend } from '../support/backend';
import {
  ALARM_ID,
  createLivePlayer,
  CREDENTIALS,
  SWITCH_ID,
  triggerAlarm,
  waitForSocketCount,
} from '../support/game';
import { connectPhone } from '../support/phone';
import { buildPairingPush, createClient, saveDevice } from '../support/player';
import { addMember, createSquad } from '../support/squad';

const ownerBackend = setUpBackend();
let otherBackend;
let game, server, ownerClient, otherClient, phone;

beforeAll(async () => {
  await preventStandbys(ownerBackend.database);
  otherBackend = await spawnBackend({
    DATABASE_URL: ownerBackend.database.url,
  });
});

afterAll(() => otherBackend.stop('SIGKILL'));

beforeEach(async () => {
  const livePlayer = await createLivePlayer(ownerBackend);
  ({ game, server, player: ownerClient } = livePlayer);
  // The first socket stays open but unresponsive, as after a network change.
  livePlayer.phone.socket.offAny();
  otherClient = createClient(otherBackend, ownerClient);
  phone = await connectPhone(otherBackend, ownerClient);
  await phone.waitForState('live');
});

it('keeps one game connection when server:connect reaches another process', async () => {
  phone.received.state.length = 0;

  await phone.emitEvent('server:connect', { serverId: server.id });

  await phone.waitForState('live');
  expect(game.requestCounts.get('handshake')).toBe(1);
});

it('delivers an alarm to a phone on another process', async () => {
  triggerAlarm(game);

  expect(await phone.waitForEvent('alarm')).toMatchObject({
    entityId: ALARM_ID,
  });
});

it('delivers device changes to a phone on another process in order', async () => {
  const listValues = () =>
    phone.received.device
      .filter(({ device }) => device.entityId === SWITCH_ID)
      .map(({ device }) => device.value);
  await saveDevice(ownerClient, server, {
    entityId: SWITCH_ID,
    type: 'switch',
  });
  await expect.poll(listValues).toEqual([false]);

  for (const value of [true, false, true]) {
    game.updateDevice(SWITCH_ID, { value });
  }

  await expect.poll(listValues).toEqual([false, true, false, true]);
});

it('delivers a pairing to a phone on another process', async () => {
  await ownerClient.postWebhook(buildPairingPush());

  expect((await phone.waitForEvent('pairing')).pairing.playerToken).toBe(
    -1234567890,
  );
});

it('delivers a shared alarm to a teammate on another process', async () => {
  const teammate = await addMember(
    otherBackend,
    await createSquad(ownerClient),
    'Boris',
  );

  triggerAlarm(game);

  expect(await teammate.phone.waitForEvent('alarm')).toMatchObject({
    origin: 'squad',
  });
});

it('polls the topics that a phone watches on another process', async () => {
  await phone.emitEvent('server:watch', {
    serverId: server.id,
    topics: ['team'],
  });

  expect((await phone.waitForEvent('team')).team.members).toHaveLength(1);
});

it('returns the map through another process', async () => {
  const path = `/servers/${server.id}/map`;

  expect(await otherClient.sendRequest('GET', path)).toEqual(
    await ownerClient.sendRequest('GET', path),
  );
});

it('subscribes and sets a switch that is paired through another process', async () => {
  await saveDevice(otherClient, server, {
    entityId: SWITCH_ID,
    type: 'switch',
  });

  await otherClient.sendRequest(
    'PUT',
    `/servers/${server.id}/devices/${SWITCH_ID}/value`,
    { value: true },
  );

  await expect
    .poll(() => phone.received.device.at(-1).device)
    .toMatchObject({ entityId: SWITCH_ID, value: true });
});

it('retries a rejected connection through another process', async () => {
  await otherClient.sendRequest('PUT', `/servers/${server.id}/credentials`, {
    ...CREDENTIALS,
    playerToken: 1,
  });
  await phone.waitForState('rejected');
  game.world.playerTokens.set(CREDENTIALS.platformId, 1);

  await phone.emitEvent('server:connect', { serverId: server.id });

  await phone.waitForState('live');
  expect(game.requestCounts.get('handshake')).toBe(3);
});

it('stops the connection on server:disconnect to another process', async () => {
  await phone.emitEvent('server:disconnect', { serverId: server.id });

  await waitForSocketCount(game, 0);
  expect(phone.received.state.at(-1).status).toEqual({ state: 'disconnected' });
});

it('closes a socket on another process when the account is deleted', async () => {
  await ownerClient.sendRequest('DELETE', '/account');

  await expect.poll(() => phone.socket.connected).toBe(false);
});
