import { createCompanionSocket } from '../../src/native/companionSocket';

const SOCKET_URL = 'wss://companion.test/socket/1';
const PROTOCOLS = ['rustplus.auth.v1', 'dG9rZW4'];

function createSocket() {
  const webSocket = { send: jest.fn(), close: jest.fn() };
  global.WebSocket = jest.fn(() => webSocket);
  const handlers = {
    onOpen: jest.fn(),
    onFrame: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = createCompanionSocket(SOCKET_URL, PROTOCOLS, handlers);
  return { webSocket, handlers, socket };
}

it('connects with the protocols and without custom headers', () => {
  createSocket();

  expect(WebSocket.mock.calls).toEqual([[SOCKET_URL, PROTOCOLS]]);
});

it('reports a completed handshake', () => {
  const { webSocket, handlers } = createSocket();

  webSocket.onopen();

  expect(handlers.onOpen).toHaveBeenCalled();
});

it('sends a frame', () => {
  const { webSocket, socket } = createSocket();

  socket.send(Uint8Array.of(1, 2));

  expect(webSocket.send).toHaveBeenCalledWith(Uint8Array.of(1, 2));
});

it('delivers only binary frames', () => {
  const { webSocket, handlers } = createSocket();

  webSocket.onmessage({ data: 'text' });
  webSocket.onmessage({ data: Uint8Array.of(1, 2).buffer });

  expect(handlers.onFrame.mock.calls).toEqual([[Uint8Array.of(1, 2)]]);
});

it.each([
  ["Expected HTTP 101 response but was '403 Forbidden'", 403],
  ['Received bad response code from server: 423.', 423],
  ['Failed to connect to companion.test/192.0.2.1:443', null],
  [undefined, null],
])('maps the close reason %j to the status %j', (reason, expected) => {
  const { webSocket, handlers } = createSocket();

  webSocket.onclose({ code: 1006, reason });

  expect(handlers.onClose).toHaveBeenCalledWith(expected);
});

it('closes a socket again if it opens after being closed', () => {
  const { webSocket, handlers, socket } = createSocket();

  socket.close();
  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
  expect(handlers.onOpen).not.toHaveBeenCalled();
});
