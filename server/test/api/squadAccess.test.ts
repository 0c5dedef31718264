import { beforeEach, describe, expect, it } from 'vitest';
import { listPendingEvents, setUpBackend } from '../support/backend';
import { connectPhone } from '../support/phone';
import { createPlayer, saveMarker, saveServer } from '../support/player';
import {
  addMember,
  createSquad,
  createSquadOfTwo,
  getSquad,
  listRaids,
  listSquadMarkers,
  sendResponse,
  uploadAlarm,
} from '../support/squad';

const backend = setUpBackend();

async function createNonMember() {
  const player = await createPlayer(backend);
  return { ...player, phone: await connectPhone(backend, player) };
}

async function createOtherSquadMember() {
  const player = await createNonMember();
  await createSquad(player);
  return player;
}

async function createRemovedMember({ squad, owner }) {
  const member = await addMember(backend, squad, 'Mallory');
  await owner.sendRequest('DELETE', `/squad/members/${member.memberId}`);
  return member;
}

describe.each([
  ['a non-member', createNonMember],
  ["another squad's member", createOtherSquadMember],
  ['a removed member whose socket stayed open', createRemovedMember],
])('%s on the same game server', (_description, createOutsider) => {
  let squad, server, owner, teammate, outsider, outsiderServer;

  beforeEach(async () => {
    ({ squad, server, owner, teammate } = await createSquadOfTwo(backend));
    outsider = await createOutsider({ squad, owner });
    outsiderServer = await saveServer(outsider, {
      gameServerId: server.gameServerId,
    });
  });

  async function readSquadData(player) {
    return {
      squad: await getSquad(player),
      raids: await listRaids(player),
      markers: await listSquadMarkers(player),
    };
  }

  it('receives nothing', async () => {
    await outsider.phone.flushSocket();
    outsider.phone.received.squad.length = 0;

    await uploadAlarm(owner, server);
    await sendResponse(owner, server);
    const [raid] = await listRaids(owner);
    await owner.sendRequest('POST', `/squad/raids/${raid.id}/resend`);
    await owner.sendRequest('POST', '/squad/invite-code');
    await saveMarker(owner, server, { isShared: true });
    await teammate.phone.waitForAlarms(2);
    await outsider.phone.flushSocket();

    // The status of the outsider's own squad is announced after a delay.
    const events = Object.values(outsider.phone.received).flat();
    expect(events.filter(({ change }) => change !== 'status')).toEqual([]);
  });

  it('reads nothing', async () => {
    await uploadAlarm(owner, server);
    await saveMarker(owner, server, { isShared: true });

    const squadData = await readSquadData(outsider);

    expect(squadData).toMatchObject({ raids: [], markers: [] });
    expect(squadData.squad?.id).not.toBe(squad.id);
  });

  it('changes nothing', async () => {
    teammate.phone.socket.close();
    await saveServer(teammate, { gameServerId: server.gameServerId });
    await uploadAlarm(owner, server);
    const marker = await saveMarker(owner, server, { isShared: true });
    const expectedData = await readSquadData(teammate);
    const expectedEvents = await listPendingEvents(backend.database, teammate);

    await outsider.phone.emitEvent('event:ack', {
      eventId: expectedEvents[0].id,
    });
    await sendResponse(outsider, server);
    await outsider.tryRequest(
      'POST',
      `/squad/raids/${expectedData.raids[0].id}/resend`,
    );
    await outsider.tryRequest('POST', '/squad/invite-code');
    await outsider.tryRequest('DELETE', `/squad/members/${owner.memberId}`);
    await outsider.tryRequest('DELETE', `/markers/${marker.id}`);
    await saveMarker(outsider, outsiderServer, { isShared: true });
    await uploadAlarm(outsider, outsiderServer, { entityId: '99' });

    expect(await readSquadData(teammate)).toEqual(expectedData);
    expect(await listPendingEvents(backend.database, teammate)).toEqual(
      expectedEvents,
    );
  });
});

it("drops a removed member's undelivered squad alarms but not their own", async () => {
  const { server, owner, teammate } = await createSquadOfTwo(backend);
  teammate.phone.socket.close();
  await uploadAlarm(owner, server);
  await teammate.postWebhook({ title: 'Own alarm' });

  await owner.sendRequest('DELETE', `/squad/members/${teammate.memberId}`);
  const phone = await connectPhone(backend, teammate);

  expect(await phone.waitForAlarms(1)).toMatchObject([{ title: 'Own alarm' }]);
});
