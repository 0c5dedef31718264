import { expect, it } from 'vitest';
import { findTablesContaining, setUpBackend } from '../support/backend';
import { createPlayer, expectError, saveMarker } from '../support/player';
import {
  addMember,
  createSquad,
  createSquadOfTwo,
  getSquad,
  tryJoinSquad,
} from '../support/squad';

const WEEK_MS = 7 * 24 * 3_600_000;

const backend = setUpBackend();

async function expectCodeRejected(inviteCode) {
  const response = await tryJoinSquad(await createPlayer(backend), inviteCode);
  expectError(response, 404, {
    code: 'invalidInviteCode',
    field: 'inviteCode',
  });
}

it('shows members by display name, without their account IDs', async () => {
  const { owner, teammate } = await createSquadOfTwo(backend);

  const squad = await getSquad(teammate);

  expect(squad.members).toEqual([
    {
      memberId: owner.memberId,
      displayName: 'Ada',
      isSelf: false,
      joinedAt: expect.any(Number),
    },
    {
      memberId: teammate.memberId,
      displayName: 'Boris',
      isSelf: true,
      joinedAt: expect.any(Number),
    },
  ]);
  expect(JSON.stringify(squad)).not.toContain(owner.accountId);
});

it('notifies the members when one joins', async () => {
  const { squad, owner } = await createSquadOfTwo(backend);

  await addMember(backend, squad, 'Chen');

  await expect
    .poll(() => owner.phone.received.squad)
    .toContainEqual({ change: 'members' });
});

it('accepts a code in lower case with spaces and dashes', async () => {
  const squad = await createSquad(await createPlayer(backend));
  const typedCode = ` ${squad.inviteCode.toLowerCase().match(/.{4}/g).join(' - ')} `;

  const response = await tryJoinSquad(await createPlayer(backend), typedCode);

  expect(response).toMatchObject({ status: 200, body: { id: squad.id } });
});

it('treats a repeated join as the same membership', async () => {
  const { squad, teammate } = await createSquadOfTwo(backend);

  const response = await tryJoinSquad(teammate, squad.inviteCode);

  expect(response.body.members).toHaveLength(2);
});

it('allows one squad per account', async () => {
  const { owner } = await createSquadOfTwo(backend);
  const otherSquad = await createSquad(await createPlayer(backend));

  const responses = [
    await tryJoinSquad(owner, otherSquad.inviteCode),
    await owner.tryRequest('POST', '/squad', {
      name: 'Second',
      displayName: 'Ada',
    }),
  ];

  responses.forEach((response) =>
    expectError(response, 409, { code: 'alreadyInSquad' }),
  );
});

it('admits exactly 16 members when more join concurrently', async () => {
  const owner = await createPlayer(backend);
  const squad = await createSquad(owner);
  const players = await Promise.all(
    Array.from({ length: 20 }, () => createPlayer(backend)),
  );

  const responses = await Promise.all(
    players.map((player, index) =>
      tryJoinSquad(player, squad.inviteCode, `Player ${index}`),
    ),
  );

  expect((await getSquad(owner)).members).toHaveLength(16);
  expect(
    responses.filter(({ body }) => body.error?.code === 'squadFull'),
  ).toHaveLength(5);
});

it('issues a code for 7 days', async () => {
  const squad = await createSquad(await createPlayer(backend));

  expect(squad.inviteCodeExpiresAt - squad.members[0].joinedAt).toBe(WEEK_MS);
});

it('rejects an expired code', async () => {
  const squad = await createSquad(await createPlayer(backend));

  await backend.database.query(
    "update squads set invite_code_expires_at = now() - interval '1 second' where id = $1",
    squad.id,
  );

  await expectCodeRejected(squad.inviteCode);
});

it('lets any member replace the code', async () => {
  const { squad, teammate } = await createSquadOfTwo(backend);

  const { inviteCode } = await teammate.sendRequest(
    'POST',
    '/squad/invite-code',
  );

  await expectCodeRejected(squad.inviteCode);
  expect(
    (await tryJoinSquad(await createPlayer(backend), inviteCode, 'Chen'))
      .status,
  ).toBe(200);
});

it('lets any member remove another, which replaces the code', async () => {
  const { squad, owner, teammate } = await createSquadOfTwo(backend);

  await teammate.sendRequest('DELETE', `/squad/members/${owner.memberId}`);

  await expect
    .poll(() => owner.phone.received.squad)
    .toContainEqual({ change: 'members' });
  expect(await getSquad(owner)).toBeNull();
  await expectCodeRejected(squad.inviteCode);
});

it('deletes the squad when its last members leave concurrently', async () => {
  const { squad, owner, teammate } = await createSquadOfTwo(backend);

  await Promise.all(
    [owner, teammate].map((member) =>
      member.sendRequest('DELETE', `/squad/members/${member.memberId}`),
    ),
  );

  expect(await findTablesContaining(backend.database, squad.id)).toEqual([]);
});

it.each([
  ['leaves', ({ memberId }) => `/squad/members/${memberId}`],
  ['deletes their data', () => '/account'],
])('replaces the code when a member %s', async (_, getPath) => {
  const { squad, teammate } = await createSquadOfTwo(backend);

  await teammate.sendRequest('DELETE', getPath(teammate));

  await expectCodeRejected(squad.inviteCode);
});

async function listSharedMarkerRows({ accountId }) {
  return backend.database.query(
    'select id from markers where account_id = $1 and is_shared',
    accountId,
  );
}

it("unshares a removed member's markers", async () => {
  const { owner, teammate, server } = await createSquadOfTwo(backend);
  await saveMarker(owner, server, { isShared: true });

  await teammate.sendRequest('DELETE', `/squad/members/${owner.memberId}`);

  expect(await listSharedMarkerRows(owner)).toEqual([]);
});

it('unshares a marker that was uploaded between two squads', async () => {
  const { owner, server } = await createSquadOfTwo(backend);
  const nextSquad = await createSquad(await createPlayer(backend));
  await owner.sendRequest('DELETE', `/squad/members/${owner.memberId}`);
  await saveMarker(owner, server, { isShared: true });

  await tryJoinSquad(owner, nextSquad.inviteCode);

  expect(await listSharedMarkerRows(owner)).toEqual([]);
});

it('answers a repeated create with the same squad', async () => {
  const player = await createPlayer(backend);
  const squad = await createSquad(player);

  expect(await createSquad(player)).toEqual(squad);
});

it("rejects a join with another member's name", async () => {
  const squad = await createSquad(await createPlayer(backend));

  const response = await tryJoinSquad(
    await createPlayer(backend),
    squad.inviteCode,
    ' ADA ',
  );

  expectError(response, 409, {
    code: 'displayNameTaken',
    field: 'displayName',
  });
});

it.each(['Chen', 'BORIS'])('renames Boris to %s', async (displayName) => {
  const { owner, teammate } = await createSquadOfTwo(backend);

  await teammate.sendRequest('PATCH', '/squad/members/me', { displayName });

  expect((await getSquad(owner)).members[1]).toMatchObject({ displayName });
});

it.each([
  [{ displayName: 'ada' }, 409, 'displayNameTaken'],
  [{ accountId: 'another' }, 400, 'validationFailed'],
])('rejects the member changes %o', async (changes, status, code) => {
  const { teammate } = await createSquadOfTwo(backend);

  const response = await teammate.tryRequest(
    'PATCH',
    '/squad/members/me',
    changes,
  );

  expectError(response, status, { code });
});

it.each([
  ['moves a member to another squad', 'Boris', 1],
  ['keeps the membership when the move is rejected', 'Ada', 2],
])('%s', async (_, displayName, expectedMemberCount) => {
  const { owner, teammate } = await createSquadOfTwo(backend);
  const { inviteCode } = await createSquad(await createPlayer(backend));

  await teammate.tryRequest('POST', '/squad/members', {
    inviteCode,
    displayName,
    shouldLeaveSquad: true,
  });

  expect((await getSquad(owner)).members).toHaveLength(expectedMemberCount);
  expect((await getSquad(teammate)).members).toHaveLength(2);
});
