import { AppMessage, AppRequest } from '@breachbell/companion';
import { SECOND_MS } from '../src/utils/durations';
import { MAP_SIZE, WIPE_TIME } from './factories';

const NOT_FOUND = { error: { error: 'not_found' } };

function encodeMessage(message) {
  return AppMessage.encode(AppMessage.create(message)).finish();
}

/** A game server behind in-memory sockets that carry real protobuf frames. */
export class ScriptedGameServer {
  isRunning = true;
  wipeTime = WIPE_TIME;
  rejectedPlayerTokens = new Set();
  /** Entity ID to `AppEntityPayload`. Any other entity exists and is off. */
  payloads = new Map();
  destroyedEntityIds = new Set();
  requests = [];
  sockets = new Set();
  /** A responder returns an `AppResponse`, or `null` to send none. */
  responders = {
    getInfo: () => ({
      info: {
        name: this.name,
        mapSize: MAP_SIZE,
        wipeTime: Math.floor(this.wipeTime / SECOND_MS),
        players: 142,
        maxPlayers: 200,
      },
    }),
    getTime: () => ({
      time: { dayLengthMinutes: 60, sunrise: 7, sunset: 20, time: 12 },
    }),
    getTeamInfo: () => ({ error: { error: 'no_team' } }),
    getMapMarkers: () => ({ mapMarkers: {} }),
    getMap: () => ({
      map: {
        width: 2875,
        height: 2875,
        oceanMargin: 500,
        jpgImage: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
      },
    }),
    getEntityInfo: ({ entityId }) =>
      this.destroyedEntityIds.has(entityId)
        ? NOT_FOUND
        : { entityInfo: { payload: this.payloads.get(entityId) ?? {} } },
    setEntityValue: ({ entityId, setEntityValue }) => {
      this.updateEntity(entityId, setEntityValue);
      return { success: {} };
    },
  };

  constructor(name) {
    this.name = name;
  }

  createSocket(handlers) {
    this.sockets.add(handlers);
    queueMicrotask(() =>
      this.isRunning ? handlers.onOpen() : this.closeSockets(),
    );
    return {
      send: (frame) => queueMicrotask(() => this.handleFrame(frame, handlers)),
      close: () => this.sockets.delete(handlers),
    };
  }

  getRequests(operation) {
    return this.requests.filter((request) => request[operation]);
  }

  updateEntity(entityId, payload) {
    this.payloads.set(entityId, payload);
    this.sendBroadcast({ entityChanged: { entityId, payload } });
  }

  sendBroadcast(broadcast) {
    for (const handlers of [...this.sockets]) {
      handlers.onFrame(encodeMessage({ broadcast }));
    }
  }

  /** Broadcasts one pulse. It adds no entry to the notification history. */
  triggerAlarm(entityId) {
    this.updateEntity(entityId, { value: true });
    this.updateEntity(entityId, { value: false });
  }

  closeSockets() {
    const sockets = [...this.sockets];
    this.sockets.clear();
    sockets.forEach((handlers) => handlers.onClose(null));
  }

  rejectPlayerToken(playerToken) {
    this.rejectedPlayerTokens.add(playerToken);
    this.closeSockets();
  }

  stop() {
    this.isRunning = false;
    this.closeSockets();
  }

  start() {
    this.isRunning = true;
  }

  handleFrame(frame, handlers) {
    const request = AppRequest.decode(frame);
    this.requests.push(request);
    const operation = Object.keys(this.responders).find((key) => request[key]);
    const response = this.rejectedPlayerTokens.has(request.playerToken)
      ? NOT_FOUND
      : this.responders[operation](request);
    if (response) {
      const { seq } = request;
      handlers.onFrame(encodeMessage({ response: { ...response, seq } }));
    }
  }
}
