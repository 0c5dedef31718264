/** The largest legitimate frame is the map image, at a few MiB. */
export const MAX_FRAME_BYTES = 8 * 1024 * 1024;

export interface GameSocket {
  send(frame: Uint8Array): void;
  close(): void;
}

export interface GameSocketHandlers {
  onOpen(): void;
  /** Receives binary frames only. */
  onFrame(frame: Uint8Array): void;
  /** `handshakeStatus` is the HTTP status of a rejected handshake, or null. */
  onClose(handshakeStatus: number | null): void;
}

/** As with a WebSocket, `onOpen` must not be called before this returns. */
export type GameSocketFactory = (handlers: GameSocketHandlers) => GameSocket;
