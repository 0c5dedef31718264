import type { Operation } from './RequestQueue';
import type { AppResponse } from '../generated/companion';

/**
 * `unresponsive` is a socket that opened and then answered nothing, or only
 * getInfo. Through the companion service, that is a restarting game server or
 * a restricted account.
 */
export type FailureCause =
  'unreachable' | 'unresponsive' | 'tokenRejected' | 'playerBanned';

const TOKEN_ERRORS = ['not_found', 'banned'];
const TRANSPORT_ERRORS = ['connection_error', 'timed_out', 'send_failed'];
const MAX_SUBSCRIPTION_TIMEOUTS = 3;

/** Returns whether only a getInfo can tell if the connection still works. */
export function isProbeNeeded(operation: Operation, code: string): boolean {
  return (
    code === 'request_timeout' ||
    TRANSPORT_ERRORS.includes(code) ||
    // DeviceSubscription probes by itself, after repeated not_found errors.
    (TOKEN_ERRORS.includes(code) && !operation.getEntityInfo)
  );
}

/** Decides from one socket's traffic whether the socket has failed. */
export class LivenessMonitor {
  /** Time of the first getInfo response. */
  liveSince: number | null = null;
  frameCount = 0;
  private hasRecentFrame = false;
  private hasSubscriptionResponse = false;
  private subscriptionTimeoutCount = 0;

  recordRequest(operation: Operation): void {
    if (operation.getInfo) {
      this.hasRecentFrame = false;
    }
  }

  recordFrame(): void {
    this.frameCount += 1;
    this.hasRecentFrame = true;
  }

  checkInfoResponse(
    response: AppResponse,
    currentTime: number,
    isDownloadingMap: boolean,
  ): FailureCause | null {
    if (response.info) {
      this.liveSince ??= currentTime;
      return null;
    }
    const code = response.error?.error ?? '';
    if (TOKEN_ERRORS.includes(code)) {
      return code === 'banned' ? 'playerBanned' : 'tokenRejected';
    }
    // On a slow link the map image delays every frame that follows it.
    const isSilent =
      code === 'request_timeout' && !this.hasRecentFrame && !isDownloadingMap;
    if (this.liveSince === null) {
      return isSilent ? 'unresponsive' : 'unreachable';
    }
    return isSilent || TRANSPORT_ERRORS.includes(code) ? 'unreachable' : null;
  }

  checkSubscriptionResponse(response: AppResponse): FailureCause | null {
    if (response.error?.error === 'request_timeout') {
      this.subscriptionTimeoutCount += 1;
    } else {
      this.hasSubscriptionResponse = true;
    }
    const isUnresponsive =
      !this.hasSubscriptionResponse &&
      this.subscriptionTimeoutCount >= MAX_SUBSCRIPTION_TIMEOUTS;
    return isUnresponsive ? 'unresponsive' : null;
  }
}
