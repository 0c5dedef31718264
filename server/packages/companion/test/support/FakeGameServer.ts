import { AppMessage, AppRequest } from '../../src';

export const WIPE_TIME = 1_799_000_000_000;

export const INFO = {
  name: 'Ironwood EU Main',
  mapSize: 3750,
  wipeTime: WIPE_TIME / 1000,
};

export function buildError(code) {
  return { error: { error: code } };
}

export function encodeMessage(message) {
  return AppMessage.encode(AppMessage.create(message)).finish();
}

/**
 * An in-memory game server. A responder returns a response, a raw frame, or
 * null to leave the request unanswered. `handshake` is 'accept', 'hang', or
 * the value for `onClose`.
 */
export class FakeGameServer {
  handshake = 'accept';
  sockets = [];
  requests = [];
  responders = {
    getInfo: () => ({ info: INFO }),
    getTime: () => ({
      time: { dayLengthMinutes: 60, sunrise: 7, sunset: 20, time: 12 },
    }),
    getTeamInfo: () => ({ teamInfo: {} }),
    getMapMarkers: () => ({ mapMarkers: {} }),
    getMap: () => ({ map: { width: 2875, height: 2875, oceanMargin: 500 } }),
    getEntityInfo: () => ({ entityInfo: { payload: {} } }),
    setEntityValue: () => ({ success: {} }),
  };

  createSocket = (handlers) => {
    const socket = {
      handlers,
      createdAt: Date.now(),
      isClosed: false,
      send: (frame) => this.answerRequest(socket, AppRequest.decode(frame)),
      close: () => {
        socket.isClosed = true;
      },
    };
    this.sockets.push(socket);
    queueMicrotask(() => {
      if (this.handshake === 'accept') {
        handlers.onOpen();
      } else if (this.handshake !== 'hang') {
        handlers.onClose(this.handshake);
      }
    });
    return socket;
  };

  getRequests(operation) {
    return this.requests.filter((request) => request.operation === operation);
  }

  sendFrame(frame, socket = this.sockets.at(-1)) {
    socket.handlers.onFrame(frame);
  }

  broadcastEntity(entityId, payload, socket) {
    const broadcast = { entityChanged: { entityId, payload } };
    this.sendFrame(encodeMessage({ broadcast }), socket);
  }

  closeSocket() {
    this.sockets.at(-1).handlers.onClose(null);
  }

  answerRequest(socket, request) {
    const operation = Object.keys(this.responders).find((key) => request[key]);
    this.requests.push({ ...request, operation, receivedAt: Date.now() });
    const response = this.responders[operation](request);
    if (response) {
      const frame =
        response instanceof Uint8Array
          ? response
          : encodeMessage({ response: { ...response, seq: request.seq } });
      queueMicrotask(() => this.sendFrame(frame, socket));
    }
  }
}
