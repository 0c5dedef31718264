import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { allowBrowserPreview } from './allowBrowserPreview';
import { attachCompanionSocket } from './companion/companionSocket';
import { createLoginRoutes } from './companion/loginRoutes';
import { createRestRoutes } from './companion/restRoutes';
import { createControlRoutes } from './control/controlRoutes';
import { MAX_REQUEST_BYTES } from './game/SimulatedGameServer';
import {
  closeHttpServer,
  listenOnLoopback,
  LOOPBACK_ADDRESS,
} from './httpServer';
import { createPageRoutes } from './page/pageRoutes';
import { Simulation } from './Simulation';
import { TeammateRegistry } from './teammates/TeammateRegistry';
import type { SimulationSettings } from './SampleServer';
import type { RateLimit } from '@breachbell/companion';

/** Lets development builds and tests read the history every second. */
export const RELAXED_HISTORY_RATE_LIMIT: RateLimit = {
  capacity: 100,
  refillPerSecond: 20,
};

interface SimulatorOptions extends Partial<SimulationSettings> {
  /** Default 0, a free port. Game servers always use free ports. */
  port?: number;
  /** Defaults to the real service's limit. */
  historyRateLimit?: RateLimit;
  /** The backend on which simulated teammates create their accounts. */
  backendUrl?: string;
}

export async function startSimulator(options: SimulatorOptions = {}) {
  const simulation = new Simulation(
    { alarmCooldownMs: 0, followsRealTime: false, ...options },
    new TeammateRegistry(options.backendUrl),
  );
  const app = new Hono()
    .use(allowBrowserPreview)
    .use(bodyLimit({ maxSize: MAX_REQUEST_BYTES }))
    .route('/', createPageRoutes(simulation))
    .route('/', createLoginRoutes(simulation))
    .route('/api', createRestRoutes(simulation, options.historyRateLimit))
    .route('/control', createControlRoutes(simulation));

  const httpServer = createServer(getRequestListener(app.fetch));
  attachCompanionSocket(httpServer, simulation);
  const port = await listenOnLoopback(httpServer, options.port ?? 0);
  await simulation.reset();

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    async stop(): Promise<void> {
      await simulation.close();
      await closeHttpServer(httpServer);
    },
  };
}
