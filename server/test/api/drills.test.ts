import { expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { expectError } from '../support/player';
import { createSquadOfTwo, listRaids, uploadAlarm } from '../support/squad';

const backend = setUpBackend();

async function getDrill(player) {
  return (await player.sendRequest('GET', '/squad/drill')).drill;
}

async function startDrill() {
  const members = await createSquadOfTwo(backend);
  await members.owner.sendRequest('POST', '/squad/drill');
  return { ...members, drill: await getDrill(members.owner) };
}

function reportResponse(player, drill) {
  return player.sendRequest('PUT', `/squad/drills/${drill.id}/members/me`, {
    alertOutcome: 'rang',
    respondedAt: drill.startedAt,
  });
}

it('rings the other members with a test that is labelled as a drill', async () => {
  const { teammate, drill } = await startDrill();

  expect(await teammate.phone.waitForAlarms(1)).toMatchObject([
    {
      origin: 'squad',
      isTest: true,
      raidId: drill.id,
      title: 'Drill, not a raid',
      senderName: 'Ada',
    },
  ]);
});

it('shows who has responded', async () => {
  const { owner, teammate, drill } = await startDrill();

  await reportResponse(teammate, drill);

  expect((await getDrill(owner)).members).toMatchObject([
    {
      displayName: 'Boris',
      alertOutcome: 'rang',
      respondedAt: drill.startedAt,
    },
  ]);
});

it('ignores the report of a member of another squad', async () => {
  const { owner, drill } = await startDrill();
  const { teammate: outsider } = await createSquadOfTwo(backend);

  await reportResponse(outsider, drill);

  expect(await getDrill(owner)).toEqual(drill);
  expect(await getDrill(outsider)).toBeNull();
});

it('rejects a second drill within a minute, and keeps the first', async () => {
  const { teammate, owner, drill } = await startDrill();

  const response = await teammate.tryRequest('POST', '/squad/drill');

  expectError(response, 429, { code: 'rateLimited' });
  expect(await getDrill(owner)).toEqual(drill);
});

it('leaves a raid that follows it unanswered', async () => {
  const { owner, teammate, server, drill } = await startDrill();
  const { occurredAt } = await uploadAlarm(owner, server);

  await reportResponse(teammate, drill);

  expect(await listRaids(owner)).toMatchObject([
    {
      startedAt: occurredAt,
      members: [{}, { response: null, alertOutcome: null }],
    },
  ]);
});
