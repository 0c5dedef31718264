import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

const EVENT_NAMES = [
  'state',
  'info',
  'team',
  'markers',
  'device',
  'alarm',
  'pairing',
  'squad',
];

/** Opens a socket that records what it receives. Rejects if it is rejected. */
export async function connectPhone(
  backend,
  player,
  { shouldAcknowledge = true } = {},
) {
  const socket = io(backend.url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    auth: { token: player.sessionToken },
  });
  onTestFinished(() => socket.close());
  const received = Object.fromEntries(EVENT_NAMES.map((name) => [name, []]));
  socket.onAny((name, payload) => {
    received[name].push(payload);
    if (payload.eventId && shouldAcknowledge) {
      socket.emit('event:ack', { eventId: payload.eventId });
    }
  });
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  /** Drops repeated event IDs, as the app does. */
  function listAlarms() {
    return [
      ...new Map(
        received.alarm.map((alarm) => [alarm.eventId, alarm]),
      ).values(),
    ];
  }

  return {
    socket,
    received,
    listAlarms,
    emitEvent: (name, payload) => socket.emitWithAck(name, payload),
    async waitForEvent(name) {
      await expect.poll(() => received[name]).not.toHaveLength(0);
      return received[name][0];
    },
    async waitForAlarms(count) {
      await expect.poll(listAlarms).toHaveLength(count);
      return listAlarms();
    },
    async waitForState(state) {
      await expect.poll(() => received.state.at(-1)?.status.state).toBe(state);
    },
    /** Resolves after everything that the backend has already sent. */
    async flushSocket() {
      await socket.emitWithAck('event:ack', { eventId: crypto.randomUUID() });
    },
  };
}
