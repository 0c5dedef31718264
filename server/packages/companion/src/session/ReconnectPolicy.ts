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
// One silent socket can also be a phone that lost its network after the
// handshake, and a rejection ends all automatic retries.
const MAX_UNRESPONSIVE_SOCKETS = 3;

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
  private unresponsiveSocketCount = 0;

  constructor(private readonly transport: GameTransport) {}

  /** Returns the status that results from `failure`. */
  recordFailure(failure: ConnectionFailure): ConnectionStatus {
    const { cause, liveDurationMs } = failure;
    const wasStable = (liveDurationMs ?? 0) >= STABLE_CONNECTION_MS;
    this.backoffFailureCount = wasStable ? 1 : this.backoffFailureCount + 1;
    this.failedAttemptCount =
      liveDurationMs === null ? this.failedAttemptCount + 1 : 0;
    this.unresponsiveSocketCount =
      cause === 'unresponsive' ? this.unresponsiveSocketCount + 1 : 0;

    const reason = this.findRejectionReason(failure);
    if (reason) {
      return { state: 'rejected', reason };
    }
    return {
      state: 'offline',
      reason: 'gameServerUnreachable',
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

  private findRejectionReason({
    cause,
    handshakeStatus,
  }: ConnectionFailure): RejectionReason | undefined {
    if (cause === 'tokenRejected') {
      return 'playerTokenRefused';
    }
    if (this.transport === 'direct') {
      return undefined;
    }
    return this.unresponsiveSocketCount >= MAX_UNRESPONSIVE_SOCKETS
      ? 'companionRefused'
      : REJECTIONS_BY_HANDSHAKE_STATUS.get(handshakeStatus);
  }
}
