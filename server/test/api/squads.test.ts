import { expect, it } from 'vitest';
import { findTablesContaining, setUpBackend } from '../support/backend';
import { createPlayer, expectError } from '../support/player';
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

  expect(await owner.phone.waitForEvent('squad')).toEqual({
    change: 'members',
  });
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
    players.map((player) => tryJoinSquad(player, squad.inviteCode)),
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
    (await tryJoinSquad(await createPlayer(backend), inviteCode)).status,
  ).toBe(200);
});

it('lets any member remove another, which replaces the code', async () => {
  const { squad, owner, teammate } = await createSquadOfTwo(backend);

  await teammate.sendRequest('DELETE', `/squad/members/${owner.memberId}`);

  expect(await owner.phone.waitForEvent('squad')).toEqual({
    change: 'members',
  });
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
