import { Server } from 'socket.io';
import { SECOND_MS } from '../src/utils/durations';
import { createBackendRoutes } from './backendRoutes';
import { buildErrorResponse, GAME_SERVERS } from './factories';
import { ScriptedAccount } from './ScriptedAccount';
import { ScriptedHttpServer } from './ScriptedHttpServer';

const PING_INTERVAL_MS = 45 * SECOND_MS;
const PUBLIC_ROUTES = ['GET /health', 'POST /auth/session'];

/** Resolves once the client has received everything sent before this call. */
function sendPing({ conn: connection }) {
  return new Promise((resolve) => {
    const finishPing = () => {
      connection.off('heartbeat', finishPing).off('close', finishPing);
      resolve();
    };
    connection.on('heartbeat', finishPing).on('close', finishPing);
    // Engine.IO's own pings follow real time instead of the test's scheduler.
    connection.sendPacket('ping');
  });
}

/** The backend's REST and Socket.IO interface on loopback, under test control. */
export class ScriptedBackend extends ScriptedHttpServer {
  accounts = [];
  /** `{name, payload}` of each Socket.IO event from the app. */
  clientEvents = [];
  handshakes = [];
  squad = null;
  squadStatus = { members: [], alarmSources: [] };
  squadRaids = [];
  drill = null;
  squadMarkers = [];
  sentSquadMarkerCount = 0;
  routes = createBackendRoutes(this);

  constructor(scheduler, getGame) {
    super(scheduler);
    this.getGame = getGame;
    this.io = new Server(this.httpServer, {
      transports: ['websocket'],
      serveClient: false,
      pingInterval: PING_INTERVAL_MS,
      pingTimeout: 20 * SECOND_MS,
      allowRequest: (_, callback) => {
        this.handshakes.push({ receivedAt: scheduler.getTime() });
        callback(null, this.isReachable);
      },
    });
    this.io.use((socket, next) => {
      socket.data.account = this.findAccount(socket.handshake.auth.token);
      const data = { code: 'unauthorized' };
      const error = Object.assign(new Error('Unknown session'), { data });
      next(socket.data.account ? undefined : error);
    });
    this.io.on('connection', (socket) => this.handleConnection(socket));
    this.schedulePing();
  }

  /** The account that was created last. */
  get account() {
    return this.accounts.at(-1);
  }

  /** Changes whenever a message is received or sent. */
  get messageCount() {
    return this.accounts.reduce(
      (count, { emittedEventCount }) => count + emittedEventCount,
      this.requests.length + this.clientEvents.length + this.handshakes.length,
    );
  }

  /** Stores and emits an alarm, by default one from the alert link. */
  emitAlarm(fields) {
    return this.account.storeAlarm({
      origin: 'webhook',
      kind: 'plugin',
      gameServer: GAME_SERVERS.backend,
      title: "You're getting raided!",
      ...fields,
    });
  }

  emitPairing(pairing) {
    return this.account.storeEvent('pairing', { pairing });
  }

  /** Sets `squad`, `squadRaids` or `squadMarkers`, and announces the change. */
  updateSquad(changes) {
    Object.assign(this, changes);
    this.account.emit('squad', { change: 'members' });
  }

  createAccount() {
    this.accounts.push(new ScriptedAccount(this.scheduler, this.getGame));
    return this.account;
  }

  /** Afterwards its session token is rejected. */
  deleteAccount(account = this.account) {
    this.accounts = this.accounts.filter((other) => other !== account);
    account.deleteWebhook();
    account.sockets.forEach((socket) => socket.disconnect(true));
  }

  /** While it is unreachable, its game connections continue. */
  setReachable(isReachable) {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.io.disconnectSockets(true);
    }
  }

  /** The open sockets stay open, and carry nothing in either direction. */
  makeSocketsHalfOpen() {
    this.account.sockets.forEach((socket) => socket.offAny());
    this.account.sockets.clear();
  }

  hasSocket(socketId) {
    return this.io.sockets.sockets.has(socketId);
  }

  async pingSockets() {
    const sockets = this.accounts.flatMap((account) => [...account.sockets]);
    await Promise.all(sockets.map(sendPing));
  }

  async close() {
    this.io.engine.close();
    await super.close();
  }

  findAccount(token) {
    return this.accounts.find(({ sessionToken }) => sessionToken === token);
  }

  async createResponse(route, request) {
    const token = request.headers.authorization?.replace('Bearer ', '');
    const account = this.findAccount(token);
    if (!account && !PUBLIC_ROUTES.includes(route)) {
      return buildErrorResponse(401, 'unauthorized');
    }
    const serverId = /^\/servers\/([^/]+)\//.exec(request.path)?.[1];
    if (serverId && !account.servers.has(serverId)) {
      return buildErrorResponse(404, 'notFound');
    }
    return super
      .createResponse(route, { ...request, account })
      .catch(() => buildErrorResponse(503, 'gameServerUnavailable'));
  }

  schedulePing() {
    this.scheduler.scheduleTimer(PING_INTERVAL_MS, () => {
      void this.pingSockets();
      this.schedulePing();
    });
  }

  handleConnection(socket) {
    const { account } = socket.data;
    account.sockets.add(socket);
    socket.on('disconnect', () => account.sockets.delete(socket));
    socket.onAny((name, payload, acknowledge) => {
      this.clientEvents.push({ name, payload });
      acknowledge?.({ error: null });
      void this.handleClientEvent(socket, name, payload);
    });
    account.replayEvents();
  }

  async handleClientEvent(socket, name, { serverId, eventId, topics }) {
    const { account } = socket.data;
    switch (name) {
      case 'server:connect':
        // The real backend's states also follow its acknowledgement by a delay.
        await sendPing(socket);
        return account.startConnection(serverId);
      case 'server:disconnect':
        account.stopConnection(serverId);
        return account.emit('state', {
          serverId,
          status: { state: 'disconnected' },
        });
      case 'server:watch':
        return account.watchServer(serverId, topics);
      case 'event:ack':
        return account.pendingEvents.delete(eventId);
    }
  }
}
