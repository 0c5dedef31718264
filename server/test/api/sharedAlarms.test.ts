import { beforeEach, describe, expect, it } from 'vitest';
import { listPendingEvents, setUpBackend } from '../support/backend';
import { ALARM_ID, createLivePlayer, triggerAlarm } from '../support/game';
import { connectPhone } from '../support/phone';
import { createPlayer, saveDevice, saveServer } from '../support/player';
import {
  addMember,
  createSquad,
  createSquadOfTwo,
  listRaids,
  tryJoinSquad,
  uploadAlarm,
} from '../support/squad';

const MINUTE_MS = 60_000;

const backend = setUpBackend();

describe('an alarm on a backend-held connection', () => {
  let player, teammate;

  beforeEach(async () => {
    const livePlayer = await createLivePlayer(backend);
    player = livePlayer.player;
    teammate = await addMember(backend, await createSquad(player), 'Boris');
    livePlayer.phone.socket.close();
    triggerAlarm(livePlayer.game);
  });

  it("reaches a teammate while its owner's phone is off", async () => {
    expect(await teammate.phone.waitForEvent('alarm')).toMatchObject({
      origin: 'squad',
      kind: 'live',
      entityId: ALARM_ID,
      senderName: 'Ada',
    });
  });

  it('counts as delivered to its owner only after their phone acknowledges it', async () => {
    const getDeliveryTime = async () =>
      (await listRaids(teammate))[0].members[0].deliveredAt;
    await teammate.phone.waitForEvent('alarm');
    expect(await getDeliveryTime()).toBeNull();

    await connectPhone(backend, player);

    await expect.poll(getDeliveryTime).toEqual(expect.any(Number));
  });
});

describe('an alarm from the phone or the webhook', () => {
  let squad, server, owner, teammate;

  beforeEach(async () => {
    ({ squad, server, owner, teammate } = await createSquadOfTwo(backend));
  });

  async function listSharedAlarms() {
    await teammate.phone.flushSocket();
    return teammate.phone.listAlarms();
  }

  it('keeps its content and gets the ID of its raid', async () => {
    const { kind, entityId, title, occurredAt } = await uploadAlarm(
      owner,
      server,
    );

    const [raid] = await listRaids(teammate);

    expect(await listSharedAlarms()).toMatchObject([
      {
        kind,
        entityId,
        title,
        occurredAt,
        raidId: raid.id,
        gameServer: { gameServerId: server.gameServerId },
      },
    ]);
  });

  it('does not echo to its sender', async () => {
    await uploadAlarm(owner, server);
    await owner.phone.flushSocket();

    expect(owner.phone.listAlarms()).toEqual([]);
  });

  it.each([
    ['the server is not shared', { serverChanges: { isShared: false } }],
    ['the device is muted', { device: { muted: true } }],
    ['the device only notifies', { device: { alertPriority: 'normal' } }],
    [
      'its title belongs to a muted device',
      {
        device: { muted: true, alarmTitle: 'G' },
        alarm: { kind: 'smartAlarm', entityId: null, title: 'G' },
      },
    ],
    ['it is stale', { alarm: { occurredAt: Date.now() - 11 * MINUTE_MS } }],
  ])(
    'is not shared when %s',
    async (_condition, { serverChanges, device, alarm }) => {
      await saveServer(owner, { ...server, ...serverChanges });
      await saveDevice(owner, server, device);

      await uploadAlarm(owner, server, alarm);

      expect(await listSharedAlarms()).toEqual([]);
    },
  );

  it('is shared after a timed mute has ended', async () => {
    await saveDevice(owner, server, {
      muted: true,
      mutedUntil: Date.now() - MINUTE_MS,
    });

    await uploadAlarm(owner, server);

    expect(await listSharedAlarms()).toHaveLength(1);
  });

  it('is stored for a member who joined before creating a webhook', async () => {
    const newcomer = await createPlayer(backend);
    await newcomer.sendRequest('DELETE', '/push-route');
    await tryJoinSquad(newcomer, squad.inviteCode, 'Chen');

    await uploadAlarm(owner, server);

    expect(await listPendingEvents(backend.database, newcomer)).toHaveLength(1);
  });

  it('is not stored for a member who has signed out', async () => {
    teammate.phone.socket.close();
    await teammate.sendRequest('DELETE', '/push-route');

    await uploadAlarm(owner, server);

    expect(await listPendingEvents(backend.database, teammate)).toEqual([]);
  });

  it('is shared once when several members report it concurrently', async () => {
    const reporter = await addMember(backend, squad, 'Chen');
    const reporterServer = await saveServer(reporter, {
      gameServerId: server.gameServerId,
    });

    await Promise.all(
      Array.from({ length: 5 }).flatMap(() => [
        uploadAlarm(owner, server),
        uploadAlarm(reporter, reporterServer, { title: 'Renamed device' }),
      ]),
    );

    expect(await listSharedAlarms()).toHaveLength(1);
  });

  it.each([
    ['another device', { entityId: '42' }],
    [
      'its push copy, which supplies the title',
      { kind: 'smartAlarm', entityId: null },
    ],
    [
      'the same device more than 10 s apart',
      { occurredAt: Date.now() - 11_000 },
    ],
  ])('shares one raid with the alarm of %s', async (_source, overrides) => {
    await uploadAlarm(owner, server);

    await uploadAlarm(owner, server, overrides);

    expect(await listSharedAlarms()).toHaveLength(2);
    expect(await listRaids(teammate)).toHaveLength(1);
  });

  it('starts a new raid 10 minutes after the last alarm', async () => {
    await uploadAlarm(owner, server);
    await backend.database.query(
      "update raids set last_alarm_at = last_alarm_at - interval '10 minutes' where squad_id = $1",
      squad.id,
    );

    await uploadAlarm(owner, server, { entityId: '42' });

    const [first, second] = await listSharedAlarms();
    expect(second.raidId).not.toBe(first.raidId);
  });

  it('has a future time clamped to the present', async () => {
    await uploadAlarm(owner, server, {
      occurredAt: Date.now() + 60 * MINUTE_MS,
    });

    const [alarm] = await listSharedAlarms();

    expect(alarm.occurredAt).toBeLessThanOrEqual(Date.now());
  });

  it("is shared when the webhook names one of the account's servers", async () => {
    await owner.postWebhook({ title: 'Raid', serverName: ' rustafied eu ' });

    expect(await teammate.phone.waitForEvent('alarm')).toMatchObject({
      kind: 'plugin',
      title: 'Raid',
      gameServer: { gameServerId: server.gameServerId },
    });
  });

  it.each([
    ['a test', { serverName: 'Rustafied EU', isTest: true }],
    ['an unknown server name', { serverName: 'Other' }],
    ['no server name', {}],
  ])('is not shared when the webhook sends %s', async (_content, fields) => {
    await owner.postWebhook({ title: 'Raid', ...fields });

    await expect
      .poll(() => backend.database.query('select id from pending_shares'))
      .toEqual([]);
    expect(await listRaids(teammate)).toEqual([]);
  });
});
