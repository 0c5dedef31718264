import { getUnixSeconds } from '../game/messages';
import { encodeAuthToken } from './authToken';
import type { TestPlayer } from '../sampleData';
import type { WebSocket } from 'ws';

const TOKEN_LIFETIME_SECONDS = 14 * 24 * 3_600;
// A client reads the rejection of a token under 30 minutes old as a restriction,
// so tokens are backdated for "expire token" to appear as an expiry.
const INITIAL_TOKEN_AGE_SECONDS = 3_600;
const MAX_HISTORY_LENGTH = 200;
export const CHANNEL_NUMBERS = {
  pairing: 1001,
  team: 1002,
  player: 1003,
  alarm: 1004,
};

export interface Notification {
  channel: keyof typeof CHANNEL_NUMBERS;
  sentAt: number;
  title: string;
  message: string;
  data: Record<string, string>;
}

interface HistoryEntry {
  notificationId: number;
  date: string;
  steamId: string;
  serverId: string | undefined;
  title: string;
  body: string;
  data: string;
  channel: number;
}

// The app remembers processed IDs, so a restarted simulator must not reuse any.
let nextNotificationId = Date.now();

/** A player's account at the companion service. */
export class CompanionAccount {
  /** Newest first. */
  readonly history: HistoryEntry[] = [];
  readonly pushDeviceIds = new Set<string>();
  isSignedIn = false;
  isLocked = false;
  tokenVersion = 0;
  private readonly sockets = new Set<WebSocket>();

  constructor(readonly player: TestPlayer) {}

  issueToken(): string {
    const issuedAt = getUnixSeconds(Date.now()) - INITIAL_TOKEN_AGE_SECONDS;
    return encodeAuthToken({
      steamId: this.player.steamId,
      version: this.tokenVersion,
      iss: issuedAt,
      exp: issuedAt + TOKEN_LIFETIME_SECONDS,
    });
  }

  expireTokens(): void {
    this.tokenVersion += 1;
    this.isSignedIn = false;
    this.terminateSockets();
  }

  lock(): void {
    this.isLocked = true;
    this.terminateSockets();
  }

  unlock(): void {
    this.isLocked = false;
  }

  addSocket(socket: WebSocket): void {
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
  }

  addNotification({
    channel,
    sentAt,
    title,
    message,
    data,
  }: Notification): void {
    this.history.unshift({
      notificationId: nextNotificationId++,
      // The service writes 7 fractional digits and a numeric offset.
      date: new Date(sentAt).toISOString().replace('Z', '0000+00:00'),
      steamId: this.player.steamId,
      serverId: data.id,
      title,
      body: message,
      data: JSON.stringify(data),
      channel: CHANNEL_NUMBERS[channel],
    });
    this.history.splice(MAX_HISTORY_LENGTH);
  }

  private terminateSockets(): void {
    this.sockets.forEach((socket) => socket.terminate());
  }
}
