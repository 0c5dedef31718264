import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../server');

/** One of the server's development entry points, as a child process. */
export class ServerProcess {
  constructor({ entryPoint, port, healthPath, environment }) {
    this.entryPoint = entryPoint;
    this.url = `http://127.0.0.1:${port}`;
    this.healthPath = healthPath;
    this.environment = environment;
  }

  async start() {
    this.child = spawn(process.execPath, ['--import', 'tsx', this.entryPoint], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...this.environment },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    this.exit = once(this.child, 'exit');
    await expect(async () => {
      expect((await fetch(this.url + this.healthPath)).status).toBe(200);
    }).toPass({ intervals: [100], timeout: 30_000 });
  }

  async stop(signal = 'SIGTERM') {
    this.child.kill(signal);
    await this.exit;
  }
}
