import { expect, onTestFinished } from 'vitest';
import { createTestDatabase, startInProcessBackend } from './backend';
import { ALARM_ID, createLivePlayer } from './game';

// Neither expiry nor a periodic check happens within a test's timeout.
export const LONG_LEASE = { LEASE_DURATION_MS: '300000' };

/** Stops it after the test, unless the test has. */
export async function startLocalBackend(database, options) {
  const backend = await startInProcessBackend(database, options);
  let stopping;
  const stop = () => (stopping ??= backend.stop());
  onTestFinished(stop);
  return { url: backend.url, stop };
}

export async function startPair(startOwner, gameLimits) {
  const database = await createTestDatabase();
  const owner = await startOwner(database, LONG_LEASE);
  const livePlayer = await createLivePlayer(owner, gameLimits);
  const standby = await startLocalBackend(database, LONG_LEASE);
  return { ...livePlayer, database, owner, standby };
}

export async function startSubscribedPair(startOwner, gameLimits) {
  const pair = await startPair(startOwner, gameLimits);
  await expect.poll(() => pair.game.getSubscriberCount(ALARM_ID)).toBe(2);
  return pair;
}
