import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { bundleEntryPoints } from '../scripts/bundle';
import type { Readable } from 'node:stream';

const BUNDLE_PATH = fileURLToPath(new URL('../build/main.js', import.meta.url));

// The same as in `npm start`.
const NODE_FLAGS = ['--heap-growing-percent=50'];

export interface ServerProcess {
  url: string;
  pid: number;
  /** The JSON lines that follow `Listening`. */
  log: Readable;
  /** Sends `signal`, and returns the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

async function readListeningEntry(
  log: Readable,
): Promise<{ pid: number; port: number }> {
  for await (const line of createInterface(log)) {
    const entry = JSON.parse(line);
    if (entry.msg === 'Listening') {
      return entry;
    }
  }
  throw new Error('The process exited before it logged its port');
}

/** Runs a script that logs `Listening` with its port, as the backend does. */
export async function spawnServer(
  scriptPath: string,
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...NODE_FLAGS, scriptPath], {
    env: { ...process.env, PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').finally(() =>
    process.off('exit', killChild),
  );
  const { pid, port } = await readListeningEntry(child.stdout);
  child.stdout.resume();
  return {
    url: `http://127.0.0.1:${port}`,
    pid,
    log: child.stdout,
    async stop(signal) {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}

/** Compiles dev/main.ts, so that a spawned backend runs without tsx. */
export function bundleBackend(): Promise<void> {
  return bundleEntryPoints(['dev/main.ts'], 'build');
}

export function spawnBackend(
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  return spawnServer(BUNDLE_PATH, environment);
}
