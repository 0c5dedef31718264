import { decodeFrame } from './decodeFrame';
import {
  isProbeNeeded,
  LivenessMonitor,
  type FailureCause,
} from './LivenessMonitor';
import {
  createErrorResponse,
  RequestQueue,
  type Operation,
  type RequestPriority,
  type ResponseCallback,
} from './RequestQueue';
import { TimerGroup } from './TimerGroup';
import type { GameSocket, GameSocketFactory } from '../GameSocket';
import type { AppBroadcast, AppResponse } from '../generated/companion';
import type { CancelTimer, Scheduler } from '../Scheduler';
import type { TokenBucket } from '../TokenBucket';

const HANDSHAKE_TIMEOUT_MS = 10_000;

export interface ConnectionFailure {
  cause: FailureCause;
  /** Whether the handshake succeeded. */
  wasOpen: boolean;
  handshakeStatus: number | null;
  /** Null if getInfo never succeeded. */
  liveDurationMs: number | null;
}

interface GameConnectionOptions {
  platformId: string;
  playerToken: number;
  scheduler: Scheduler;
  tokenBucket: TokenBucket;
  /** Asks for a getInfo request, which verifies the socket and the token. */
  onProbeNeeded(): void;
  /** A request timed out and nothing else arrived meanwhile. A probe follows. */
  onSilence(): void;
  onBroadcast(broadcast: AppBroadcast): void;
  onFailure(failure: ConnectionFailure): void;
}

/** One socket. After it closes, its events and timers have no effect. */
export class GameConnection implements Scheduler {
  private readonly liveness = new LivenessMonitor();
  private readonly timers: TimerGroup;
  private readonly queue: RequestQueue;
  private socket: GameSocket | null = null;
  private wasOpen = false;
  private isClosed = false;

  constructor(private readonly options: GameConnectionOptions) {
    this.timers = new TimerGroup(options.scheduler);
    this.queue = new RequestQueue({
      platformId: options.platformId,
      playerToken: options.playerToken,
      scheduler: this.timers,
      tokenBucket: options.tokenBucket,
      sendFrame: (frame) => this.socket?.send(frame),
    });
  }

  get isLive(): boolean {
    return !this.isClosed && this.liveness.liveSince !== null;
  }

  get liveDurationMs(): number | null {
    const { liveSince } = this.liveness;
    return liveSince === null ? null : this.getTime() - liveSince;
  }

  open(createSocket: GameSocketFactory): void {
    const cancelTimeout = this.scheduleTimer(HANDSHAKE_TIMEOUT_MS, () =>
      this.reportFailure('unreachable'),
    );
    try {
      this.socket = createSocket({
        onOpen: () => {
          cancelTimeout();
          this.wasOpen = true;
          this.requestProbe();
        },
        onFrame: (frame) => this.handleFrame(frame),
        onClose: (status) => this.reportFailure('unreachable', status),
      });
    } catch {
      this.reportFailure('unreachable');
    }
  }

  close(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.timers.cancelTimers();
    this.queue.abortRequests();
    try {
      this.socket?.close();
    } catch {
      // A socket that cannot be closed must not prevent the next attempt.
    }
  }

  getTime(): number {
    return this.timers.getTime();
  }

  scheduleTimer(delayMs: number, callback: () => void): CancelTimer {
    return this.isClosed
      ? () => {}
      : this.timers.scheduleTimer(delayMs, callback);
  }

  requestProbe(): void {
    if (!this.isClosed) {
      this.options.onProbeNeeded();
    }
  }

  sendRequest(
    operation: Operation,
    priority: RequestPriority,
    onResponse: ResponseCallback,
  ): void {
    if (this.isClosed) {
      onResponse(createErrorResponse('not_connected'));
      return;
    }
    this.liveness.recordRequest(operation);
    const { frameCount } = this.liveness;
    this.queue.enqueueRequest(operation, priority, (response) => {
      const failureCause = this.findFailureCause(operation, response);
      if (failureCause) {
        this.reportFailure(failureCause);
      } else if (this.isSilentSince(frameCount, response)) {
        this.options.onSilence();
      }
      onResponse(response);
      if (response.error && isProbeNeeded(operation, response.error.error)) {
        this.requestProbe();
      }
    });
  }

  private isSilentSince(frameCount: number, response: AppResponse): boolean {
    return (
      response.error?.error === 'request_timeout' &&
      this.liveness.frameCount === frameCount &&
      !this.queue.isDownloadingMap
    );
  }

  private findFailureCause(
    operation: Operation,
    response: AppResponse,
  ): FailureCause | null {
    if (operation.getInfo) {
      return this.liveness.checkInfoResponse(
        response,
        this.getTime(),
        this.queue.isDownloadingMap,
      );
    }
    return operation.getEntityInfo
      ? this.liveness.checkSubscriptionResponse(response)
      : null;
  }

  private handleFrame(frame: Uint8Array): void {
    if (this.isClosed) {
      return;
    }
    this.liveness.recordFrame();
    const message = decodeFrame(frame);
    if (message?.response) {
      this.queue.handleResponse(message.response);
    }
    if (message?.broadcast && !this.isClosed) {
      this.options.onBroadcast(message.broadcast);
    }
  }

  private reportFailure(
    cause: FailureCause,
    handshakeStatus: number | null = null,
  ): void {
    if (this.isClosed) {
      return;
    }
    this.close();
    const { wasOpen, liveDurationMs } = this;
    this.options.onFailure({ cause, wasOpen, handshakeStatus, liveDurationMs });
  }
}
