import { beforeEach, describe, expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { saveMarker, saveServer } from '../support/player';
import { createSquadOfTwo, listSquadMarkers } from '../support/squad';

const backend = setUpBackend();
let server, owner, teammate, teammateServer, marker;

beforeEach(async () => {
  ({ server, owner, teammate } = await createSquadOfTwo(backend));
  teammateServer = await saveServer(teammate, {
    gameServerId: server.gameServerId,
  });
  marker = await saveMarker(owner, server, { isShared: true });
  await teammate.phone.flushSocket();
  teammate.phone.received.squad.length = 0;
});

it('shows a shared marker with its author to the other members', async () => {
  expect(await listSquadMarkers(teammate)).toEqual([
    {
      ...marker,
      serverId: undefined,
      isShared: undefined,
      gameServerKey: server.gameServerId,
      authorName: 'Ada',
    },
  ]);
  expect(await listSquadMarkers(owner)).toEqual([]);
});

it('hides a shared marker on a game server that the member has not paired', async () => {
  await saveMarker(owner, await saveServer(owner), { isShared: true });

  expect(await listSquadMarkers(teammate)).toMatchObject([{ id: marker.id }]);
});

it('neither shows nor announces a private marker', async () => {
  await saveMarker(owner, server);
  await teammate.phone.flushSocket();

  expect(await listSquadMarkers(teammate)).toMatchObject([{ id: marker.id }]);
  expect(teammate.phone.received.squad).not.toContainEqual({
    change: 'markers',
  });
});

it("matches a game server by address, under the member's own key", async () => {
  const address = { ip: '192.0.2.1', port: 28082 };
  await saveServer(owner, { ...server, ...address });

  await saveServer(teammate, {
    ...teammateServer,
    ...address,
    gameServerId: null,
  });

  expect(await listSquadMarkers(teammate)).toMatchObject([
    { gameServerKey: '192.0.2.1:28082' },
  ]);
});

it('lets only the author edit a shared marker', async () => {
  await saveMarker(teammate, teammateServer, {
    id: marker.id,
    label: 'Mine',
    updatedAt: marker.updatedAt + 1,
  });

  expect(await listSquadMarkers(teammate)).toMatchObject([
    { id: marker.id, label: 'Loot' },
  ]);
});

it.each([
  [
    'stops sharing it',
    () => saveMarker(owner, server, { ...marker, isShared: false }),
  ],
  ['deletes it', () => owner.sendRequest('DELETE', `/markers/${marker.id}`)],
  [
    'removes its server',
    () => owner.sendRequest('DELETE', `/servers/${server.id}`),
  ],
  [
    'leaves',
    () => owner.sendRequest('DELETE', `/squad/members/${owner.memberId}`),
  ],
  ['deletes the account', () => owner.sendRequest('DELETE', '/account')],
])(
  'withdraws a marker, with a notice, when its author %s',
  async (_cause, withdrawMarker) => {
    await withdrawMarker();

    await expect
      .poll(() => teammate.phone.received.squad)
      .toContainEqual({ change: expect.stringMatching(/markers|members/) });
    expect(await listSquadMarkers(teammate)).toEqual([]);
  },
);

it('accepts a marker without a wipe time, as an older app sends it', async () => {
  await saveMarker(owner, server, { ...marker, wipeTime: undefined });

  expect(await listSquadMarkers(teammate)).toMatchObject([{ wipeTime: null }]);
});

describe('with the versions of an earlier response', () => {
  let otherMarker, listChanges;

  beforeEach(async () => {
    const prefix = marker.id.startsWith('00') ? '11' : '00';
    const id = prefix + marker.id.slice(2);
    otherMarker = await saveMarker(owner, server, { id, isShared: true });
    const { versions } = await teammate.sendRequest('GET', '/squad/markers');
    listChanges = () =>
      teammate.sendRequest('GET', `/squad/markers?versions=${versions}`);
  });

  it('returns no marker while nothing has changed', async () => {
    expect(await listChanges()).toEqual({
      markers: [],
      versions: [expect.any(String), expect.any(String)],
    });
  });

  it('returns only the group of an edited marker', async () => {
    await saveMarker(owner, server, { ...marker, label: 'Stash' });

    expect((await listChanges()).markers).toMatchObject([{ label: 'Stash' }]);
  });

  it('omits the version of a group whose last marker is deleted', async () => {
    await owner.sendRequest('DELETE', `/markers/${marker.id}`);

    expect(await listChanges()).toEqual({
      markers: [],
      versions: [expect.stringMatching(`^${otherMarker.id.slice(0, 2)}`)],
    });
  });
});
