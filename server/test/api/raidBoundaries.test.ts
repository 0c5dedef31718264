import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { saveDevice, saveServer } from '../support/player';
import {
  createSquadOfTwo,
  listRaids,
  sendResponse,
  uploadAlarm,
} from '../support/squad';

const MINUTE_MS = 60_000;

const backend = setUpBackend();
let server, owner, teammate;

beforeEach(async () => {
  ({ server, owner, teammate } = await createSquadOfTwo(backend));
});

const getTimeAgo = (minutes) => Date.now() - minutes * MINUTE_MS;

/** The alarm 41 tripped 9 minutes ago, and Boris responded a minute later. */
async function respondToEarlierAlarm(response) {
  const { occurredAt } = await uploadAlarm(owner, server, {
    occurredAt: getTimeAgo(9),
  });
  await sendResponse(teammate, server, {
    response,
    alarmOccurredAt: occurredAt,
    respondedAt: occurredAt + MINUTE_MS,
  });
}

async function listTeammateResponses() {
  return (await listRaids(teammate)).map(
    ({ members }) => members.find(({ isSelf }) => isSelf).response,
  );
}

async function expectSharedAlarms(expectedAlarms) {
  await expect
    .poll(() => teammate.phone.listAlarms())
    .toMatchObject(expectedAlarms);
}

describe('an alarm after "False alarm"', () => {
  beforeEach(async () => {
    await respondToEarlierAlarm('falseAlarm');
    await uploadAlarm(owner, server);
  });

  it('starts a raid without that response', async () => {
    expect(await listTeammateResponses()).toEqual([null, 'falseAlarm']);
  });

  it('can be resent to the member who gave it', async () => {
    const [raid] = await listRaids(owner);

    await owner.sendRequest('POST', `/squad/raids/${raid.id}/resend`);

    await expectSharedAlarms([{}, {}, { isResend: true }]);
  });
});

it('ignores a "False alarm" that is uploaded after a later alarm', async () => {
  await uploadAlarm(owner, server, { occurredAt: getTimeAgo(5) });
  await uploadAlarm(owner, server);

  await sendResponse(teammate, server, {
    response: 'falseAlarm',
    respondedAt: getTimeAgo(4),
  });

  expect(await listTeammateResponses()).toEqual([null]);
});

it.each([
  ['unavailable', 'the same alarm', '41', 0, 'unavailable'],
  ['unavailable', 'another alarm', '42', 7, null],
  ['confirmed', 'another alarm within 5 minutes', '42', 7, 'confirmed'],
  ['confirmed', 'another alarm after 5 minutes', '42', 0, null],
])(
  'the response %s followed by %s',
  async (response, _, entityId, ageMinutes, expectedResponse) => {
    await respondToEarlierAlarm(response);

    const occurredAt = getTimeAgo(ageMinutes);
    await uploadAlarm(owner, server, { entityId, occurredAt });

    expect(await listTeammateResponses()).toEqual([expectedResponse]);
  },
);

describe('the squad receives', () => {
  it("an alarm of a server whose alarms are off on its owner's phone", async () => {
    await saveServer(owner, { ...server, alarmsEnabled: false });

    await uploadAlarm(owner, server);

    await expectSharedAlarms([{ entityId: '41' }]);
  });

  it("late text with the owner's name for the device", async () => {
    await saveDevice(owner, server, { name: 'Front door' });
    await uploadAlarm(owner, server);

    await uploadAlarm(owner, server, { kind: 'smartAlarm', title: 'Boom' });

    await expectSharedAlarms([
      { kind: 'live' },
      { entityId: '41', title: 'Boom', deviceName: 'Front door' },
    ]);
  });

  it('a death under the name of its member', async () => {
    await uploadAlarm(owner, server, { kind: 'death', entityId: null });

    await expectSharedAlarms([
      { kind: 'plugin', cause: 'death', title: 'Ada was killed while asleep' },
    ]);
  });

  it('a destroyed alarm once, although it is noticed minutes apart', async () => {
    const kind = 'destroyed';
    await uploadAlarm(owner, server, { kind, occurredAt: getTimeAgo(4) });
    await uploadAlarm(owner, server, { kind });

    await uploadAlarm(owner, server);

    await expectSharedAlarms([{ cause: kind }, { kind: 'live' }]);
  });

  it('no alarm whose title the sender has muted', async () => {
    await owner.sendRequest('PUT', `/title-alarms/${randomUUID()}`, {
      gameServer: server,
      alarmTitle: 'Cargo',
      muted: true,
      mutedUntil: null,
      alertPriority: 'high',
    });

    for (const title of ['Cargo', 'Raid']) {
      await uploadAlarm(owner, server, {
        kind: 'plugin',
        entityId: null,
        title,
      });
    }

    await expectSharedAlarms([{ title: 'Raid' }]);
  });
});
