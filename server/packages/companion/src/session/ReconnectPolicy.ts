import {
  BACKOFF_DELAYS_MS,
  COMPANION_BACKOFF_DELAYS_MS,
  getBackoffDelay,
} from '../backoff';
import type { ConnectionFailure } from './GameConnection';
import type { ConnectionStatus, RejectionReason } from '../connectionStatus';

export type GameTransport = 'direct' | 'companion';

// A connection that drops sooner continues the backoff instead of resetting it.
const STABLE_CONNECTION_MS = 60_000;
// Sockets are also silent while a game server restarts, and a rejection ends
// all automatic retries.
const MAX_UNRESPONSIVE_MS = 60 * 60_000;
/** The companion service's handshake status for a game server that is down. */
const BAD_GATEWAY_STATUS = 502;

const REJECTIONS_BY_HANDSHAKE_STATUS = new Map<number | null, RejectionReason>([
  [401, 'companionTokenExpired'],
  [403, 'companionTokenExpired'],
  [404, 'playerTokenRefused'],
  [418, 'companionRefused'],
  [423, 'accountLocked'],
  [429, 'companionRefused'],
]);

/** Decides whether and when a failed connection is attempted again. */
export class ReconnectPolicy {
  private backoffFailureCount = 0;
  private failedAttemptCount = 0;
  private unresponsiveSince: number | null = null;

  constructor(private readonly transport: GameTransport) {}

  /** Returns the status that results from `failure`. */
  recordFailure(
    failure: ConnectionFailure,
    currentTime: number,
  ): ConnectionStatus {
    const { cause, liveDurationMs } = failure;
    const wasStable = (liveDurationMs ?? 0) >= STABLE_CONNECTION_MS;
    this.backoffFailureCount = wasStable ? 1 : this.backoffFailureCount + 1;
    this.failedAttemptCount =
      liveDurationMs === null ? this.failedAttemptCount + 1 : 0;
    this.unresponsiveSince =
      cause === 'unresponsive' ? (this.unresponsiveSince ?? currentTime) : null;

    const reason = this.findRejectionReason(failure, currentTime);
    if (reason) {
      return { state: 'rejected', reason };
    }
    return {
      state: 'offline',
      reason: this.isCompanionFailure(failure)
        ? 'companionUnreachable'
        : 'gameServerUnreachable',
      failedAttemptCount: this.failedAttemptCount,
    };
  }

  getRetryDelayMs(): number {
    return getBackoffDelay(
      this.transport === 'direct'
        ? BACKOFF_DELAYS_MS
        : COMPANION_BACKOFF_DELAYS_MS,
      this.backoffFailureCount,
    );
  }

  private isCompanionFailure(failure: ConnectionFailure): boolean {
    return (
      this.transport === 'companion' &&
      !failure.wasOpen &&
      failure.handshakeStatus !== BAD_GATEWAY_STATUS
    );
  }

  private findRejectionReason(
    { cause, handshakeStatus }: ConnectionFailure,
    currentTime: number,
  ): RejectionReason | undefined {
    if (cause === 'playerBanned') {
      return cause;
    }
    if (cause === 'tokenRejected') {
      return 'playerTokenRefused';
    }
    if (this.transport === 'direct') {
      return undefined;
    }
    const unresponsiveMs =
      currentTime - (this.unresponsiveSince ?? currentTime);
    return unresponsiveMs >= MAX_UNRESPONSIVE_MS
      ? 'companionRefused'
      : REJECTIONS_BY_HANDSHAKE_STATUS.get(handshakeStatus);
  }
}
