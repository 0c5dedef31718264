import { beforeEach, describe, expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { connectPhone } from '../support/phone';
import { expectError } from '../support/player';
import {
  addMember,
  createSquadOfTwo,
  listRaids,
  sendResponse,
  uploadAlarm,
} from '../support/squad';

const MINUTE_MS = 60_000;

const backend = setUpBackend();
let squad, server, owner, teammate, offlineMember, raid;

beforeEach(async () => {
  ({ squad, server, owner, teammate } = await createSquadOfTwo(backend));
  offlineMember = await addMember(backend, squad, 'Chen');
  offlineMember.phone.socket.close();
  await uploadAlarm(owner, server);
  [raid] = await listRaids(owner);
});

async function getMemberStatus({ memberId }) {
  const [{ members }] = await listRaids(owner);
  return members.find((member) => member.memberId === memberId);
}

function resendAlert(member) {
  return member.tryRequest('POST', `/squad/raids/${raid.id}/resend`);
}

describe('a raid', () => {
  it('counts the uploader as delivered', async () => {
    expect(await getMemberStatus(owner)).toMatchObject({
      deliveredAt: expect.any(Number),
      response: null,
    });
  });

  it('counts a member as delivered once their phone acknowledges', async () => {
    expect((await getMemberStatus(offlineMember)).deliveredAt).toBeNull();

    const phone = await connectPhone(backend, offlineMember);

    await expect
      .poll(() => phone.received.squad)
      .toContainEqual({ change: 'raids' });
    await expect
      .poll(() => getMemberStatus(offlineMember))
      .toMatchObject({ deliveredAt: expect.any(Number) });
  });

  it('is hidden from a member who joined after it closed', async () => {
    await backend.database.query(
      "update raids set last_alarm_at = now() - interval '11 minutes' where id = $1",
      raid.id,
    );

    expect(await listRaids(await addMember(backend, squad, 'Dara'))).toEqual(
      [],
    );
  });
});

describe('a response', () => {
  it.each(['confirmed', 'unavailable', 'falseAlarm'])(
    'of %s is shown to the squad',
    async (response) => {
      const respondedAt = Date.now();

      await sendResponse(teammate, server, { response, respondedAt });

      expect(await getMemberStatus(teammate)).toMatchObject({
        response,
        respondedAt,
      });
    },
  );

  it('is announced to the squad', async () => {
    const countNotices = () =>
      owner.phone.received.squad.filter(({ change }) => change === 'raids')
        .length;
    // One notice for the alarm and one for its delivery to the teammate.
    await expect.poll(countNotices).toBe(2);

    await sendResponse(teammate, server);

    await expect.poll(countNotices).toBe(3);
  });

  it('is replaced by a newer one but not by an older one', async () => {
    const time = Date.now();

    await sendResponse(teammate, server, {
      response: 'unavailable',
      respondedAt: time - 2,
    });
    await sendResponse(teammate, server, {
      response: 'confirmed',
      respondedAt: time,
    });
    await sendResponse(teammate, server, {
      response: 'falseAlarm',
      respondedAt: time - 1,
    });

    expect((await getMemberStatus(teammate)).response).toBe('confirmed');
  });

  it('is rejected when no raid covers its alarm', async () => {
    const response = await sendResponse(teammate, server, {
      alarmOccurredAt: raid.startedAt - 10 * MINUTE_MS,
    });

    expectError(response, 404, { code: 'notFound', field: 'alarmOccurredAt' });
  });
});

describe('a resend', () => {
  it('alerts only the other members who have not responded', async () => {
    await sendResponse(teammate, server, { response: 'falseAlarm' });

    await resendAlert(owner);

    const phone = await connectPhone(backend, offlineMember);
    expect(await phone.waitForAlarms(2)).toMatchObject([
      { isResend: false },
      { isResend: true, raidId: raid.id, senderName: 'Ada', title: 'Roof' },
    ]);
    await Promise.all([
      owner.phone.flushSocket(),
      teammate.phone.flushSocket(),
    ]);
    expect(owner.phone.listAlarms()).toEqual([]);
    expect(teammate.phone.listAlarms()).toMatchObject([{ isResend: false }]);
  });

  it('is allowed once a minute for the whole squad', async () => {
    const responses = await Promise.all([
      resendAlert(owner),
      resendAlert(teammate),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 429]);
  });

  it('is allowed again after a minute', async () => {
    await resendAlert(owner);
    await backend.database.query(
      "update raids set last_resend_at = last_resend_at - interval '1 minute' where id = $1",
      raid.id,
    );

    expect((await resendAlert(owner)).status).toBe(204);
  });

  it("can be answered long after the raid's last alarm", async () => {
    await backend.database.query(
      "update squad_members set joined_at = now() - interval '1 day' where squad_id = $1",
      squad.id,
    );
    await backend.database.query(
      "update raids set started_at = now() - interval '30 minutes', last_alarm_at = now() - interval '30 minutes' where id = $1",
      raid.id,
    );
    await resendAlert(owner);

    await sendResponse(teammate, server);

    expect((await getMemberStatus(teammate)).response).toBe('confirmed');
  });
});
