import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { saveServer } from '../support/player';
import { createSquadOfTwo, listRaids, sendResponse } from '../support/squad';

const backend = setUpBackend();

/** The teammate has no server, like a player without a game sign-in. */
async function createSquadWithSharedWebhook() {
  const members = await createSquadOfTwo(backend);
  for (const member of [members.owner, members.teammate]) {
    await member.sendRequest('PATCH', '/squad/members/me', {
      isWebhookShared: true,
    });
  }
  return members;
}

async function listRaidsAfterSharing(player) {
  await expect
    .poll(() => backend.database.query('select id from pending_shares'))
    .toEqual([]);
  return listRaids(player);
}

it.each([
  [undefined, 'name:unnamed server'],
  ['Plugin  Server', 'name:plugin server'],
])(
  'shares an alarm with the serverName %s, and takes a response',
  async (serverName, gameServerKey) => {
    const { owner, teammate } = await createSquadWithSharedWebhook();

    await teammate.postWebhook({ title: 'Raid', serverName });

    expect(await owner.phone.waitForAlarms(1)).toMatchObject([
      { title: 'Raid', senderName: 'Boris' },
    ]);
    expect((await sendResponse(owner, {}, { gameServerKey })).status).toBe(204);
  },
);

it("assigns the alarm to a teammate's shared server of that name", async () => {
  const { teammate, server } = await createSquadWithSharedWebhook();

  await teammate.postWebhook({ title: 'Raid', serverName: 'rustafied eu' });

  expect(await listRaidsAfterSharing(teammate)).toMatchObject([
    { gameServerKey: server.gameServerId },
  ]);
});

it("does not share an alarm that names the sender's private server", async () => {
  const { owner, server } = await createSquadWithSharedWebhook();
  await saveServer(owner, { ...server, isShared: false });

  await owner.postWebhook({ title: 'Raid', serverName: server.name });

  expect(await listRaidsAfterSharing(owner)).toEqual([]);
});

it('does not share a muted alarm without a server name', async () => {
  const { teammate } = await createSquadWithSharedWebhook();
  await teammate.sendRequest('PUT', `/title-alarms/${randomUUID()}`, {
    gameServer: {
      gameServerId: null,
      ip: null,
      port: null,
      name: 'Unnamed server',
    },
    alarmTitle: 'Raid',
    alertPriority: 'high',
    muted: true,
    mutedUntil: null,
  });

  await teammate.postWebhook({ title: 'Raid' });

  expect(await listRaidsAfterSharing(teammate)).toEqual([]);
});
