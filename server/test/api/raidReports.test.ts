import { expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { expectError } from '../support/player';
import {
  addMember,
  createSquadOfTwo,
  listRaids,
  uploadAlarm,
} from '../support/squad';

const backend = setUpBackend();

async function startRaid() {
  const members = await createSquadOfTwo(backend);
  await uploadAlarm(members.owner, members.server);
  const [{ id }] = await listRaids(members.owner);
  return { ...members, raidPath: `/squad/raids/${id}` };
}

it("shows a member's alert outcome and note, which are saved apart", async () => {
  const { owner, teammate, raidPath } = await startRaid();

  await teammate.sendRequest('PATCH', `${raidPath}/members/me`, {
    note: ' North side,  4 of them ',
  });
  await teammate.sendRequest('PATCH', `${raidPath}/members/me`, {
    alertOutcome: 'silent',
  });

  expect((await listRaids(owner))[0].members[1]).toMatchObject({
    alertOutcome: 'silent',
    note: 'North side, 4 of them',
    response: null,
  });
});

it('rejects a note of 81 characters', async () => {
  const { teammate, raidPath } = await startRaid();

  const response = await teammate.tryRequest(
    'PATCH',
    `${raidPath}/members/me`,
    { note: '🔥'.repeat(81) },
  );

  expectError(response, 400, { code: 'validationFailed', field: 'note' });
});

it("rejects a report for another squad's raid", async () => {
  const { raidPath } = await startRaid();
  const { owner: outsider } = await createSquadOfTwo(backend);

  const response = await outsider.tryRequest(
    'PATCH',
    `${raidPath}/members/me`,
    { note: 'Hello' },
  );

  expectError(response, 404, { field: 'raidId' });
});

it('resends the alert to one member only', async () => {
  const { squad, owner, teammate, raidPath } = await startRaid();
  const other = await addMember(backend, squad, 'Chen');

  await owner.sendRequest(
    'POST',
    `${raidPath}/members/${teammate.memberId}/resend`,
  );

  expect((await teammate.phone.waitForAlarms(2))[1].isResend).toBe(true);
  await other.phone.flushSocket();
  expect(other.phone.listAlarms()).toEqual([]);
});

it("counts a resend to one member against the raid's limit", async () => {
  const { owner, teammate, raidPath } = await startRaid();
  await owner.sendRequest(
    'POST',
    `${raidPath}/members/${teammate.memberId}/resend`,
  );

  const response = await owner.tryRequest('POST', `${raidPath}/resend`);

  expectError(response, 429, { code: 'rateLimited' });
});
