import axios from 'axios';
import { PREVIEW_CONFIG } from './previewConfig';
import type { CompanionSocketFactory } from '../../src/services/platform/system';

const SWITCHING_PROTOCOLS_STATUS = 101;

/** A browser hides the status of a rejected handshake, so ask the simulator. */
async function fetchHandshakeStatus(url: string, protocols: string[]) {
  try {
    const { data } = await axios.post<{ status: number }>(
      `${PREVIEW_CONFIG.companionUrl}/control/handshake-status`,
      { url, protocols },
    );
    return data.status === SWITCHING_PROTOCOLS_STATUS ? null : data.status;
  } catch {
    return null;
  }
}

export const createBrowserSocket: CompanionSocketFactory = (
  url,
  protocols,
  handlers,
) => {
  const socket = new WebSocket(url, protocols);
  let hasOpened = false;
  socket.binaryType = 'arraybuffer';
  socket.onopen = () => {
    hasOpened = true;
    handlers.onOpen();
  };
  socket.onmessage = ({ data }) => {
    if (data instanceof ArrayBuffer) {
      handlers.onFrame(new Uint8Array(data));
    }
  };
  socket.onclose = async () =>
    handlers.onClose(
      hasOpened ? null : await fetchHandshakeStatus(url, protocols),
    );
  return socket;
};
