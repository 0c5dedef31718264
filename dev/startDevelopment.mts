import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

if (!existsSync('server/node_modules')) {
  exitWithMessage(
    'server/node_modules is missing. Run: npm ci --prefix server',
  );
}

const { BACKEND_URL, DEVELOPMENT_CONFIG, PREVIEW_URL } =
  await import('./config');
const { companionUrl } = DEVELOPMENT_CONFIG;

// Done first, so that a failure is not buried in the other processes' output.
const databases = await import('../server/dev/databases');
await databases
  .prepareDatabase(databases.DEVELOPMENT_DATABASE_URL)
  .catch((error: Error) => exitWithMessage(error.message));

console.log(`
  Preview    ${PREVIEW_URL}  (open this one)
  Simulator  ${companionUrl}
  Backend    ${BACKEND_URL}
  Metro      http://127.0.0.1:8081

  Ctrl-C stops them all.
`);

const { result } = concurrently(
  [
    {
      name: 'backend',
      command: 'node --import tsx server/dev/main.ts',
      env: {
        PORT: new URL(BACKEND_URL).port,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      },
    },
    {
      name: 'simulator',
      command: 'node --import tsx server/dev/simulator/main.ts',
      env: {
        SIMULATOR_PORT: new URL(companionUrl).port,
        BACKEND_URL,
      },
    },
    {
      name: 'metro',
      command: 'react-native start --host 127.0.0.1 --no-interactive',
    },
    {
      name: 'preview',
      command: `vite dev/preview --port ${new URL(PREVIEW_URL).port}`,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

await result.catch(() => process.exit(1));
