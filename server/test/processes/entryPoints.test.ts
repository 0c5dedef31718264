import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { spawnServer } from '../../dev/backendProcess';
import { createTestDatabase } from '../support/backend';
import { CREDENTIALS } from '../support/game';
import {
  createPlayer,
  expectError,
  saveServer,
  sendRequest,
} from '../support/player';
import { startTcpProxy } from '../support/tcpProxy';

const TOKEN_ENCRYPTION_KEY = 'ab'.repeat(32);

beforeAll(async () => {
  await import('../../scripts/build');
});

function getScriptPath(script) {
  return fileURLToPath(new URL(`../../${script}`, import.meta.url));
}

function runScript(script, env) {
  return promisify(execFile)(process.execPath, [getScriptPath(script)], {
    env,
  });
}

async function startProductionBackend(database) {
  const backend = await spawnServer(getScriptPath('dist/main.js'), {
    DATABASE_URL: database.url,
    TOKEN_ENCRYPTION_KEY,
  });
  onTestFinished(() => backend.stop('SIGKILL'));
  return backend;
}

it('migrates an empty database and serves from it', async () => {
  const database = await createTestDatabase();
  await database.query('drop schema public, drizzle cascade');
  await database.query('create schema public');

  await runScript('dist/migrate.js', { DATABASE_URL: database.url });
  const backend = await startProductionBackend(database);

  expect(await sendRequest(backend, 'GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

it('rejects a loopback game server in production', async () => {
  const backend = await startProductionBackend(await createTestDatabase());
  const player = await createPlayer(backend);
  const server = await saveServer(player, {
    ip: '127.0.0.1',
    port: Number(new URL(backend.url).port),
  });

  const response = await player.tryRequest(
    'PUT',
    `/servers/${server.id}/credentials`,
    CREDENTIALS,
  );

  expectError(response, 422, { code: 'addressNotAllowed' });
});

it('exits with one line that names the missing configuration', async () => {
  await expect(
    runScript('dist/main.js', { TOKEN_ENCRYPTION_KEY }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: 'Invalid configuration. DATABASE_URL: is required\n',
  });
});

it.each(['dist/main.js', 'dist/migrate.js', 'build/main.js'])(
  '%s exits with one line that names an unreachable DATABASE_URL',
  async (script) => {
    const proxy = await startTcpProxy((await createTestDatabase()).url);
    proxy.cutConnections();

    await expect(
      runScript(script, { DATABASE_URL: proxy.url, TOKEN_ENCRYPTION_KEY }),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(
        /^Cannot use the database at DATABASE_URL: .*\n$/,
      ),
    });
  },
);
