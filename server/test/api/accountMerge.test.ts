import { expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { createPlayer } from '../support/player';
import { createSquad, getSquad, tryJoinSquad } from '../support/squad';

const backend = setUpBackend();

async function createAccounts() {
  const source = await createPlayer(backend);
  const target = await createPlayer(backend);
  return { source, target, squad: await createSquad(source) };
}

function mergeAccount(source, target) {
  return source.sendRequest('POST', '/account/merge', {
    targetSessionToken: target.sessionToken,
  });
}

it("gives the target the source's squad membership", async () => {
  const { source, target } = await createAccounts();

  await mergeAccount(source, target);

  expect((await getSquad(target)).members).toMatchObject([
    { displayName: 'Ada', isSelf: true },
  ]);
});

it('erases the source', async () => {
  const { source, target } = await createAccounts();

  await mergeAccount(source, target);

  expect((await source.tryRequest('GET', '/squad')).status).toBe(401);
});

it('erases the source if the target no longer exists', async () => {
  const { source, target } = await createAccounts();
  await target.sendRequest('DELETE', '/account');

  await mergeAccount(source, target);

  expect((await source.tryRequest('GET', '/squad')).status).toBe(401);
});

it("names the source's squad if the target is in another", async () => {
  const { source, target, squad } = await createAccounts();
  await createSquad(target);

  expect(await mergeAccount(source, target)).toEqual({
    leftSquadName: squad.name,
  });
});

it('names no squad if both are in the same one', async () => {
  const { source, target, squad } = await createAccounts();
  await tryJoinSquad(target, squad.inviteCode);

  expect(await mergeAccount(source, target)).toEqual({ leftSquadName: null });
});

it('rejects the own session token as the target', async () => {
  const { source } = await createAccounts();

  const response = await source.tryRequest('POST', '/account/merge', {
    targetSessionToken: source.sessionToken,
  });

  expect(response.status).toBe(400);
});
