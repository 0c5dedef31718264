import { setImmediate } from 'node:timers/promises';
import { getGameServerKey } from '@breachbell/domain';
import { onReactionError } from 'mobx';
import { CountingXmlHttpRequest } from './CountingXmlHttpRequest';
import { START_TIME } from './factories';
import { ManualScheduler } from './ManualScheduler';
import {
  MemoryImageCache,
  MemoryKeyValueStorage,
  MemorySecureStorage,
} from './memoryStorage';
import { ScriptedBackend } from './ScriptedBackend';
import { ScriptedCompanion } from './ScriptedCompanion';
import { ScriptedGameServer } from './ScriptedGameServer';

// The app's reply to a message arrives in the round after that message.
const REQUIRED_IDLE_ROUND_COUNT = 2;

const environments = [];
const reactionErrors = [];

onReactionError((error) => reactionErrors.push(error));

/** Creates everything that outlasts a restart of the app. */
export async function createTestEnvironment() {
  const scheduler = new ManualScheduler(START_TIME);
  const games = new Map();

  function getGame(gameServer) {
    const key = getGameServerKey(gameServer);
    if (!games.has(key)) {
      games.set(key, new ScriptedGameServer(gameServer.name));
    }
    return games.get(key);
  }

  const environment = {
    scheduler,
    getGame,
    /** How far the phone's clock is ahead of every other clock. */
    phoneClock: { offsetMs: 0 },
    storage: new MemoryKeyValueStorage(),
    keychain: new MemorySecureStorage(),
    imageCache: new MemoryImageCache(),
    backend: new ScriptedBackend(scheduler, getGame),
    companion: new ScriptedCompanion(scheduler, getGame),
    warningSpy: jest.spyOn(console, 'warn').mockImplementation(() => {}),
    processes: [],
  };
  await environment.backend.listen();
  await environment.companion.listen();
  environment.defaultBackendUrl = environment.backend.url;
  environments.push(environment);
  return environment;
}

function hasPendingTraffic({ backend, companion, processes }) {
  const heldCount = backend.heldRequestCount + companion.heldRequestCount;
  const socket = processes.at(-1)?.app.account?.backend.socket;
  const isSocketChanging = socket?.active && !backend.hasSocket(socket.id);
  return CountingXmlHttpRequest.pendingCount > heldCount || isSocketChanging;
}

/** Resolves when every request and event has been delivered and handled. */
export async function waitUntilIdle(environment) {
  const { backend, companion } = environment;
  const countMessages = () => backend.messageCount + companion.requests.length;
  let idleRoundCount = 0;
  while (idleRoundCount < REQUIRED_IDLE_ROUND_COUNT) {
    const messageCount = countMessages();
    await backend.pingSockets();
    await setImmediate();
    const isIdle =
      messageCount === countMessages() && !hasPendingTraffic(environment);
    idleRoundCount = isIdle ? idleRoundCount + 1 : 0;
  }
}

afterEach(async () => {
  const warnings = [];
  for (const environment of environments.splice(0)) {
    const { processes, backend, companion, warningSpy } = environment;
    processes.forEach((appProcess) => appProcess.kill());
    await waitUntilIdle(environment);
    await Promise.all([backend.close(), companion.close()]);
    while (CountingXmlHttpRequest.pendingCount > 0) {
      await setImmediate();
    }
    warnings.push(...warningSpy.mock.calls.map(String));
    warningSpy.mockRestore();
  }
  // Only `logError` may warn. MobX reports a misuse as another warning.
  expect(warnings.filter((text) => !/^[\w.]+ failed: /.test(text))).toEqual([]);
  expect(reactionErrors.splice(0)).toEqual([]);
});
