import { test as base, expect } from '@playwright/test';
import getPort from 'get-port';
import { createTemporaryDatabase } from '../../server/dev/databases';
import {
  RELAXED_HISTORY_RATE_LIMIT,
  startSimulator,
} from '../../server/dev/simulator';
import { AppDriver } from './AppDriver';
import { Backend } from './Backend';
import { Database } from './Database';
import { PagePool } from './PagePool';
import { Simulator } from './Simulator';

/** Libraries cause the first two, and the `reducedMotion` option the third. */
const LIBRARY_WARNINGS =
  /props\.pointerEvents is deprecated|"shadow\*" style|Reduced motion setting is enabled/;

export { expect };

/**
 * Gives each test an empty database, a backend and a simulator. The last two run
 * in the worker's process, so that their modules are loaded only once.
 */
export const test = base.extend({
  /** Set it to `false` where a test changes what `PagePool` does not reset. */
  reusesPages: [true, { option: true }],

  pagePool: [
    ({ browser }, provide) => provide(new PagePool(browser)),
    { scope: 'worker' },
  ],

  migratedDatabase: [
    async ({}, provide) => {
      const { url, drop } = await createTemporaryDatabase();
      const database = new Database(url);
      await provide(database);
      await database.close();
      await drop();
    },
    { scope: 'worker' },
  ],

  database: async ({ migratedDatabase }, provide) => {
    await migratedDatabase.deleteAllRows();
    await provide(migratedDatabase);
  },

  backend: async ({ database }, provide) => {
    const backend = new Backend(database.url, await getPort());
    await backend.start();
    await provide(backend);
    await backend.stop();
  },

  simulator: async ({ backend }, provide) => {
    const { url, stop } = await startSimulator({
      backendUrl: backend.url,
      historyRateLimit: RELAXED_HISTORY_RATE_LIMIT,
    });
    await provide(new Simulator(url));
    await stop();
  },

  /** Installs and starts the app on another phone. */
  installApp: async (
    { pagePool, reusesPages, backend, simulator },
    provide,
  ) => {
    const apps = [];
    await provide(async () => {
      const page = await (reusesPages
        ? pagePool.acquirePage()
        : pagePool.openPage());
      const app = new AppDriver(page, { backend, simulator });
      apps.push(app);
      await app.launch();
      return app;
    });
    for (const { page } of apps) {
      await (reusesPages ? pagePool.releasePage(page) : page.context().close());
    }
    const problems = apps.flatMap(({ consoleProblems }) => consoleProblems);
    expect(problems.filter((text) => !LIBRARY_WARNINGS.test(text))).toEqual([]);
  },

  app: async ({ installApp }, provide) => provide(await installApp()),
});
