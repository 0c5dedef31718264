import { randomUUID } from 'node:crypto';
import { GameSession } from '@breachbell/companion';

/** One account of `ScriptedBackend`, with the connections that it holds. */
export class ScriptedAccount {
  appAccountId = randomUUID();
  sessionToken = `session-${randomUUID()}`;
  webhookToken = null;
  servers = new Map();
  /** Event ID to the arguments of `emit`, until it is acknowledged. */
  pendingEvents = new Map();
  sockets = new Set();
  emittedEventCount = 0;

  constructor(scheduler, getGame) {
    this.scheduler = scheduler;
    this.getGame = getGame;
  }

  emit(name, payload) {
    this.emittedEventCount += 1;
    this.sockets.forEach((socket) => socket.emit(name, payload));
  }

  storeEvent(name, fields) {
    const occurredAt = this.scheduler.getTime();
    const payload = { eventId: randomUUID(), occurredAt, ...fields };
    this.pendingEvents.set(payload.eventId, [name, payload]);
    this.emit(name, payload);
    return payload;
  }

  storeAlarm(fields) {
    return this.storeEvent('alarm', {
      entityId: null,
      message: '',
      isTest: false,
      isResend: false,
      raidId: null,
      senderName: null,
      ...fields,
    });
  }

  replayEvents() {
    this.servers.forEach((_, serverId) => this.sendSnapshot(serverId));
    this.pendingEvents.forEach((event) => this.emit(...event));
  }

  saveServer(serverId, input) {
    const server = this.servers.get(serverId) ?? {
      devices: new Map(),
      topics: [],
      snapshot: new Map(),
    };
    this.servers.set(serverId, Object.assign(server, { input }));
  }

  /** A `device` of `null` deletes it. */
  saveDevice(serverId, entityId, device) {
    const { devices, session } = this.servers.get(serverId);
    if (device) {
      devices.set(entityId, { ...device, entityId });
    } else {
      devices.delete(entityId);
    }
    session?.setDevices([...devices.values()]);
  }

  saveCredentials(serverId, credentials) {
    const server = this.servers.get(serverId);
    if (server.credentials?.playerToken !== credentials.playerToken) {
      this.stopConnection(serverId);
      server.credentials = credentials;
    }
  }

  startConnection(serverId) {
    const server = this.servers.get(serverId);
    if (server?.credentials) {
      server.session ??= this.createSession(serverId, server);
      server.session.start();
      this.sendSnapshot(serverId);
    }
  }

  stopConnection(serverId) {
    const server = this.servers.get(serverId);
    if (server) {
      server.session?.stop();
      server.snapshot.clear();
      Object.assign(server, { session: null, credentials: null });
    }
  }

  watchServer(serverId, topics) {
    const server = this.servers.get(serverId);
    if (server) {
      server.topics = topics;
      server.session?.setPollingTopics(topics);
    }
  }

  deleteWebhook() {
    this.webhookToken = null;
    this.pendingEvents.clear();
    this.servers.forEach((_, serverId) => this.stopConnection(serverId));
  }

  sendSnapshot(serverId) {
    this.servers.get(serverId).snapshot.forEach((event) => this.emit(...event));
  }

  createSession(serverId, server) {
    const { gameServerId, ip, port, name } = server.input;
    const gameServer = { gameServerId, ip, port, name };
    const game = this.getGame(gameServer);
    const session = new GameSession({
      ...server.credentials,
      transport: 'direct',
      scheduler: this.scheduler,
      createSocket: (handlers) => game.createSocket(handlers),
    });
    for (const eventName of ['state', 'info', 'team', 'markers', 'device']) {
      session.on(eventName, (data) => {
        const field = eventName === 'state' ? 'status' : eventName;
        const event = [eventName, { serverId, [field]: data }];
        server.snapshot.set(`${eventName}/${data.entityId}`, event);
        this.emit(...event);
      });
    }
    session.on('alarm', (alarm) =>
      this.storeAlarm({
        ...alarm,
        origin: 'connection',
        kind: 'live',
        gameServer,
        title: server.devices.get(alarm.entityId).name,
      }),
    );
    session.setDevices([...server.devices.values()]);
    session.setPollingTopics(server.topics);
    return session;
  }
}
