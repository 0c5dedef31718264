import { test as base, expect } from '@playwright/test';
import getPort from 'get-port';
import { createTemporaryDatabase } from '../../server/dev/databases';
import { AppDriver } from './AppDriver';
import { ServerProcess } from './ServerProcess';
import { Simulator } from './Simulator';

/** react-native-web logs these for properties that libraries pass to it. */
const LIBRARY_WARNINGS = /props\.pointerEvents is deprecated|"shadow\*" style/;

export { expect };

/** Gives each test its own database, backend and simulator. */
export const test = base.extend({
  database: async ({}, provide) => {
    const database = await createTemporaryDatabase();
    await provide(database);
    await database.drop();
  },

  backend: async ({ database }, provide) => {
    const port = await getPort();
    const backend = new ServerProcess({
      entryPoint: 'dev/main.ts',
      port,
      healthPath: '/health',
      environment: { DATABASE_URL: database.url, PORT: port },
    });
    await backend.start();
    await provide(backend);
    await backend.stop('SIGKILL');
  },

  simulator: async ({ backend }, provide) => {
    const port = await getPort();
    const simulator = new Simulator({
      entryPoint: 'dev/simulator/main.ts',
      port,
      healthPath: '/control/state',
      environment: { SIMULATOR_PORT: port, BACKEND_URL: backend.url },
    });
    await simulator.start();
    await provide(simulator);
    await simulator.stop('SIGKILL');
  },

  /** Installs and starts the app on another phone. */
  installApp: async ({ browser, backend, simulator }, provide) => {
    const apps = [];
    await provide(async () => {
      const context = await browser.newContext();
      const app = new AppDriver(await context.newPage(), {
        backend,
        simulator,
      });
      apps.push(app);
      await app.launch();
      return app;
    });
    await Promise.all(apps.map(({ page }) => page.context().close()));
    const problems = apps.flatMap(({ consoleProblems }) => consoleProblems);
    expect(problems.filter((text) => !LIBRARY_WARNINGS.test(text))).toEqual([]);
  },

  app: async ({ installApp }, provide) => provide(await installApp()),
});
