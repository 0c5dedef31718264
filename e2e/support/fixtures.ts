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
import { Simulator } from './Simulator';

/** react-native-web logs these for properties that libraries pass to it. */
const LIBRARY_WARNINGS = /props\.pointerEvents is deprecated|"shadow\*" style/;

export { expect };

/**
 * Gives each test its own database, backend and simulator. The last two run in
 * the worker's process, so that their modules are loaded only once.
 */
export const test = base.extend({
  database: async ({}, provide) => {
    const { url, drop } = await createTemporaryDatabase();
    const database = new Database(url);
    await provide(database);
    await database.close();
    await drop();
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
