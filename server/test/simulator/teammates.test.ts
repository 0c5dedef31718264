import { describe, expect, it } from 'vitest';
import { SERVER_DEFINITIONS } from '../../dev/simulator/sampleData';
import { setUpBackend } from '../support/backend';
import { connectPhone } from '../support/phone';
import { createPlayer, saveServer } from '../support/player';
import {
  createSquad,
  getSquad,
  listRaids,
  listSquadMarkers,
  uploadAlarm,
} from '../support/squad';
import { startTestSimulator } from './support';

const [{ gameServerId }] = SERVER_DEFINITIONS;
const backend = setUpBackend();

async function createSquadWithTeammate() {
  const simulator = await startTestSimulator({ backendUrl: backend.url });
  const player = await createPlayer(backend);
  const server = await saveServer(player, { gameServerId });
  const { inviteCode } = await createSquad(player);
  await simulator.post('/control/teammates', {
    inviteCode,
    response: 'unavailable',
    responseDelayMs: 0,
  });
  return { simulator, player, server };
}

describe('a simulated teammate', () => {
  it('acknowledges and answers a shared raid', async () => {
    const { player, server } = await createSquadWithTeammate();

    await uploadAlarm(player, server);

    await expect
      .poll(async () => {
        const [raid] = await listRaids(player);
        return raid?.members.find(({ isSelf }) => !isSelf);
      })
      .toMatchObject({
        deliveredAt: expect.any(Number),
        response: 'unavailable',
      });
  });

  it('raises a shared alarm', async () => {
    const { simulator, player } = await createSquadWithTeammate();
    const phone = await connectPhone(backend, player);

    await simulator.post('/control/teammates/Moss/alarm');

    expect(await phone.waitForEvent('alarm')).toMatchObject({
      origin: 'squad',
      senderName: 'Moss',
    });
  });

  it('shares a marker', async () => {
    const { simulator, player } = await createSquadWithTeammate();

    await simulator.post('/control/teammates/Moss/marker');

    const markers = await listSquadMarkers(player);
    expect(markers).toMatchObject([{ authorName: 'Moss' }]);
  });

  it('leaves the squad when the simulator is reset', async () => {
    const { simulator, player } = await createSquadWithTeammate();

    await simulator.post('/control/reset');

    expect((await getSquad(player)).members).toHaveLength(1);
  });

  it('is not added with an unknown invite code', async () => {
    const simulator = await startTestSimulator({ backendUrl: backend.url });

    const response = await simulator.post('/control/teammates', {
      inviteCode: 'AAAA-AAAA-AAAA',
    });

    expect(response.status).toBe(400);
    expect((await simulator.getJson('/control/state')).teammates).toEqual([]);
  });
});
