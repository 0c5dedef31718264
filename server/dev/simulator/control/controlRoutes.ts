import { Hono } from 'hono';
import { z } from 'zod';
import { evaluateHandshake } from '../companion/companionSocket';
import { parseBody } from '../parseBody';
import {
  createAction,
  emptyBodySchema,
  playerBodySchema,
} from './createAction';
import { createDeviceRoutes } from './deviceRoutes';
import { createOfficialAppRoutes } from './officialAppRoutes';
import { createServerRoutes } from './serverRoutes';
import { getState } from './state';
import { createTeammateRoutes } from './teammateRoutes';
import type { CompanionAccount } from '../companion/CompanionAccount';
import type { Simulation } from '../Simulation';

const handshakeSchema = z.object({
  url: z.string(),
  protocols: z.array(z.string()),
});
const signInSchema = z.strictObject({ steamId: z.string() });
const pairingSchema = z.strictObject({
  serverKey: z.string(),
  deviceKey: z.string().optional(),
});

export function createControlRoutes(simulation: Simulation) {
  const { requestLog } = simulation;

  function createAccountAction(action: (account: CompanionAccount) => void) {
    return createAction(playerBodySchema, ({ steamId }) =>
      action(simulation.accountRegistry.getAccount(steamId)),
    );
  }

  return new Hono()
    .get('/state', (context) => context.json(getState(simulation)))
    .post(
      '/reset',
      createAction(emptyBodySchema, () => simulation.reset()),
    )
    .get('/requests', (context) => context.json(requestLog.getReport()))
    .delete(
      '/requests',
      createAction(emptyBodySchema, () => requestLog.clear()),
    )
    .post('/handshake-status', async (context) => {
      const { url, protocols } = await parseBody(context.req, handshakeSchema);
      const { status } = evaluateHandshake(simulation, url, protocols);
      return context.json({ status });
    })
    .post('/pairings', async (context) => {
      const { serverKey, deviceKey } = await parseBody(
        context.req,
        pairingSchema,
      );
      const account = simulation.accountRegistry.getAccount();
      const device = deviceKey
        ? simulation.getDevice(serverKey, deviceKey)
        : null;
      return context.json({
        ...simulation.getServer(serverKey).registerPairing(account),
        device: device?.registerPairing(account) ?? null,
      });
    })
    .post('/account/sign-in', async (context) => {
      const { steamId } = await parseBody(context.req, signInSchema);
      const token = simulation.accountRegistry.signIn(steamId);
      return context.json({ token });
    })
    .post(
      '/account/expire-token',
      createAccountAction((account) => account.expireTokens()),
    )
    .post(
      '/account/lock',
      createAccountAction((account) => account.lock()),
    )
    .post(
      '/account/unlock',
      createAccountAction((account) => account.unlock()),
    )
    .route('/servers', createServerRoutes(simulation))
    .route('/servers', createDeviceRoutes(simulation))
    .route('/official-app', createOfficialAppRoutes(simulation))
    .route('/teammates', createTeammateRoutes(simulation));
}
