import { onTestFinished, vi } from 'vitest';
import { GameSession, timerScheduler } from '../../src';
import { FakeGameServer, WIPE_TIME } from './FakeGameServer';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60_000;

const EVENT_NAMES = ['state', 'info', 'team', 'markers', 'device', 'alarm'];

export function buildDevice(overrides) {
  return {
    entityId: '41',
    type: 'alarm',
    lastValue: false,
    pairedAt: WIPE_TIME + MINUTE_MS,
    ...overrides,
  };
}

export function buildDevices(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildDevice({ entityId: String(1000 + index), ...overrides }),
  );
}

export function advanceTime(durationMs) {
  return vi.advanceTimersByTimeAsync(durationMs);
}

export function getIntervals(times) {
  return times.slice(1).map((time, index) => time - times[index]);
}

/** Starts a session on fake timers and records its events by name. */
export async function startSession({
  devices = [buildDevice()],
  topics = [],
  handshake = 'accept',
  responders = {},
  ...options
} = {}) {
  vi.useFakeTimers({ now: WIPE_TIME + 60 * MINUTE_MS });
  const server = new FakeGameServer();
  server.handshake = handshake;
  Object.assign(server.responders, responders);
  const session = new GameSession({
    createSocket: server.createSocket,
    scheduler: timerScheduler,
    platformId: '76561198000000042',
    playerToken: 7,
    transport: 'direct',
    ...options,
  });
  onTestFinished(() => {
    session.stop();
    vi.useRealTimers();
  });

  const events = {};
  for (const name of EVENT_NAMES) {
    events[name] = [];
    session.on(name, (payload) => events[name].push(payload));
  }
  session.setDevices(devices);
  session.setPollingTopics(topics);
  session.start();
  await advanceTime(0);
  return { session, server, events };
}
