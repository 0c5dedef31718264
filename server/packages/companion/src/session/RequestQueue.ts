import { AppRequest, AppResponse } from '../generated/companion';
import type { CancelTimer, Scheduler } from '../Scheduler';
import type { RateLimit, TokenBucket } from '../TokenBucket';

// The game allows 25 and 3 per second for all of a player's clients together.
export const REQUEST_RATE_LIMIT: RateLimit = {
  capacity: 20,
  refillPerSecond: 2.5,
};

const MAP_REQUEST_COST = 5;
// Below the app's 8 s, so that the backend can answer with the cause.
const REQUEST_TIMEOUT_MS = 7_000;
const MAP_REQUEST_TIMEOUT_MS = 45_000;
const MAX_RATE_LIMIT_RETRIES = 5;
// A switch must not change long after the tap, and taps must not starve alarms.
const MAX_QUEUED_USER_REQUESTS = 8;

const PRIORITY_ORDER = { liveness: 0, user: 1, alarm: 2, background: 3 };

export type RequestPriority = keyof typeof PRIORITY_ORDER;

export type Operation = Partial<
  Omit<AppRequest, 'seq' | 'playerId' | 'playerToken'>
>;

/**
 * Called exactly once; a local failure is a response with `error` set. It is
 * not a promise, because a continuation would run after a broadcast that
 * followed the response and overwrite the newer value.
 */
export type ResponseCallback = (response: AppResponse) => void;

interface QueuedRequest {
  operation: Operation;
  priority: RequestPriority;
  onResponse: ResponseCallback;
  retryCount: number;
  cancelTimeout?: CancelTimer;
}

interface RequestQueueOptions {
  platformId: string;
  playerToken: number;
  scheduler: Scheduler;
  tokenBucket: TokenBucket;
  sendFrame(frame: Uint8Array): void;
}

export function createErrorResponse(code: string, seq = 0): AppResponse {
  return AppResponse.create({ seq, error: { error: code } });
}

/** Sequences, rate-limits and times out the requests of one socket. */
export class RequestQueue {
  private readonly queuedRequests: QueuedRequest[] = [];
  private readonly sentRequests = new Map<number, QueuedRequest>();
  private nextSeq = 1;
  private cancelFlushTimer?: CancelTimer;

  constructor(private readonly options: RequestQueueOptions) {}

  get isDownloadingMap(): boolean {
    return [...this.sentRequests.values()].some(
      ({ operation }) => operation.getMap,
    );
  }

  enqueueRequest(
    operation: Operation,
    priority: RequestPriority,
    onResponse: ResponseCallback,
  ): void {
    if (priority === 'user' && this.isUserQueueFull()) {
      onResponse(createErrorResponse('rate_limit'));
      return;
    }
    this.queuedRequests.push({
      operation,
      priority,
      onResponse,
      retryCount: 0,
    });
    this.flushQueue();
  }

  handleResponse(response: AppResponse): void {
    const request = this.sentRequests.get(response.seq);
    if (!request) {
      return;
    }
    this.sentRequests.delete(response.seq);
    request.cancelTimeout?.();
    if (response.error?.error === 'rate_limit') {
      this.options.tokenBucket.drain();
      // A repeated write could overtake a later one for the same switch.
      const isRetryable = !request.operation.setEntityValue;
      if (isRetryable && request.retryCount < MAX_RATE_LIMIT_RETRIES) {
        request.retryCount += 1;
        this.queuedRequests.unshift(request);
        this.flushQueue();
        return;
      }
    }
    request.onResponse(response);
  }

  abortRequests(): void {
    const requests = [
      ...this.sentRequests.values(),
      ...this.queuedRequests.splice(0),
    ];
    this.sentRequests.clear();
    for (const request of requests) {
      request.onResponse(createErrorResponse('not_connected'));
    }
  }

  private isUserQueueFull(): boolean {
    const userRequests = this.queuedRequests.filter(
      ({ priority }) => priority === 'user',
    );
    return userRequests.length >= MAX_QUEUED_USER_REQUESTS;
  }

  private flushQueue(): void {
    const { scheduler, tokenBucket } = this.options;
    this.queuedRequests.sort(
      (first, second) =>
        PRIORITY_ORDER[first.priority] - PRIORITY_ORDER[second.priority],
    );
    while (this.queuedRequests[0]) {
      const request = this.queuedRequests[0];
      const cost = request.operation.getMap ? MAP_REQUEST_COST : 1;
      if (!tokenBucket.tryConsume(cost)) {
        this.cancelFlushTimer?.();
        this.cancelFlushTimer = scheduler.scheduleTimer(
          tokenBucket.getDelayMs(cost),
          () => this.flushQueue(),
        );
        return;
      }
      this.queuedRequests.shift();
      this.sendRequest(request);
    }
  }

  private sendRequest(request: QueuedRequest): void {
    const { platformId, playerToken, scheduler, sendFrame } = this.options;
    const seq = this.nextSeq++;
    this.sentRequests.set(seq, request);
    request.cancelTimeout = scheduler.scheduleTimer(
      request.operation.getMap ? MAP_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      () => this.handleResponse(createErrorResponse('request_timeout', seq)),
    );
    const message = AppRequest.create({
      seq,
      playerId: platformId,
      playerToken,
      ...request.operation,
    });
    try {
      sendFrame(AppRequest.encode(message).finish());
    } catch {
      this.handleResponse(createErrorResponse('send_failed', seq));
    }
  }
}
