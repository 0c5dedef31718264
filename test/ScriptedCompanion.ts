import { buildCompanionToken } from './factories';
import { ScriptedHttpServer } from './ScriptedHttpServer';

export const HISTORY_ROUTE = 'POST /api/history/read';
export const REGISTER_ROUTE = 'POST /api/push/register';
export const UNREGISTER_ROUTE = 'DELETE /api/push/unregister';

/** The game's companion service: its REST endpoints and its game socket. */
export class ScriptedCompanion extends ScriptedHttpServer {
  historyEntries = [];
  handshakes = [];
  /** The HTTP status with which handshakes are rejected, or `null`. */
  handshakeStatus = null;
  routes = {
    [HISTORY_ROUTE]: () =>
      this.historyEntries.length > 0 ? this.historyEntries : undefined,
    [REGISTER_ROUTE]: () => ({
      token: buildCompanionToken(this.scheduler.getTime(), 'renewed'),
    }),
    [UNREGISTER_ROUTE]: () => {},
  };

  constructor(scheduler, getGame) {
    super(scheduler);
    this.getGame = getGame;
  }

  /** `entry` comes from `buildAlarmEntry` or `buildPairingEntry`. */
  addHistoryEntry(entry, occurredAt = this.scheduler.getTime()) {
    this.historyEntries.unshift({
      notificationId: this.historyEntries.length + 1,
      date: new Date(occurredAt).toISOString().replace('Z', '0000+00:00'),
      ...entry,
    });
  }

  createSocket = (url, protocols, handlers) => {
    const receivedAt = this.scheduler.getTime();
    this.handshakes.push({ url, protocols, receivedAt });
    const game = this.getGame({ gameServerId: url.split('/').at(-1) });
    const status = this.handshakeStatus ?? (game.isRunning ? null : 502);
    if (status === null) {
      return game.createSocket(handlers);
    }
    queueMicrotask(() => handlers.onClose(status));
    return { send() {}, close() {} };
  };
}
