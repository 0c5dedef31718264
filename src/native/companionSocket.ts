import type { CompanionSocketFactory } from '../services/platform/system';

/** React Native reports a rejected handshake only in the close reason's text. */
const HANDSHAKE_STATUS_PATTERN =
  /(?:Expected HTTP 101 response but was '|Received bad response code from server:? )(\d{3})/i;

function parseHandshakeStatus(closeReason: string): number | null {
  const match = HANDSHAKE_STATUS_PATTERN.exec(closeReason);
  return match ? Number(match[1]) : null;
}

export const createCompanionSocket: CompanionSocketFactory = (
  url,
  protocols,
  handlers,
) => {
  const socket = new WebSocket(url, protocols);
  let isClosed = false;

  socket.onopen = () => {
    // Android ignores `close` during the handshake and opens the socket anyway.
    if (isClosed) {
      socket.close();
    } else {
      handlers.onOpen();
    }
  };
  socket.onmessage = ({ data }) => {
    if (data instanceof ArrayBuffer) {
      handlers.onFrame(new Uint8Array(data));
    }
  };
  socket.onclose = ({ reason }) => {
    handlers.onClose(parseHandshakeStatus(reason ?? ''));
  };

  return {
    send: (frame) => socket.send(frame),
    close() {
      isClosed = true;
      socket.close();
    },
  };
};
