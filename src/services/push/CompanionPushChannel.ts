import { z } from 'zod';
import { DAY_MS } from '../../utils/durations';
import { logError } from '../../utils/logError';
import { getTokenRefusalReason } from '../companion/companionToken';
import { parseHistory } from '../companion/parseHistory';
import { HttpError } from '../http/HttpClient';
import { Timer } from '../time/Timer';
import { HistoryReadLimiter } from './HistoryReadLimiter';
import { MAX_PROCESSED_MESSAGE_IDS } from './PushChannel';
import type { PushChannel, PushMessageHandler } from './PushChannel';
import type { CompanionAccess } from '../companion/CompanionAccess';
import type { CompanionApi } from '../companion/CompanionApi';
import type { HistoryPollingConfig } from '../platform/AppServices';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '@breachbell/companion';

const channelStateSchema = z.object({
  /** `null` if the current token is not registered. */
  registeredAt: z.number().nullable(),
  /** Stored, so that restarts cannot exceed the history's rate limit. */
  earliestReadAt: z.number(),
  /** Entries before this time are backlog. It is 0 after the first read. */
  backlogEndTime: z.number(),
});

export type HistoryReadResult =
  | { type: 'completed' | 'failed' | 'refused' }
  | { type: 'deferred'; delayMs: number };

interface Dependencies {
  api: CompanionApi;
  access: CompanionAccess;
  config: HistoryPollingConfig;
  scheduler: Scheduler;
  storage: RecordStorage;
}

/** Polls the companion service's notification history. */
export class CompanionPushChannel implements PushChannel {
  private readonly state;
  private readonly timer;
  private readonly limiter;
  private handler: PushMessageHandler | null = null;
  private nextReadAt = Infinity;

  constructor(private readonly dependencies: Dependencies) {
    const { storage, scheduler, config } = dependencies;
    this.state = storage.openRecord('companionChannel', channelStateSchema, {
      registeredAt: null,
      earliestReadAt: 0,
      backlogEndTime: scheduler.getTime(),
    });
    this.timer = new Timer(scheduler);
    this.limiter = new HistoryReadLimiter(config);
  }

  register(): void {
    void this.requestRead();
  }

  onMessage(handler: PushMessageHandler): void {
    this.handler = handler;
  }

  close(): void {
    this.handler = null;
    this.timer.cancel();
  }

  async unregister(): Promise<void> {
    const { api, access } = this.dependencies;
    this.close();
    this.state.update((state) => ({ ...state, registeredAt: null }));
    if (access.token !== null && access.refusal !== 'accountLocked') {
      // It cannot be retried, because the token is about to be erased.
      await api
        .unregisterDevice(access.token)
        .catch((error: unknown) => logError('unregisterDevice', error));
    }
  }

  /** Reads the history now, or as soon as the rate limits allow. */
  async requestRead(): Promise<HistoryReadResult> {
    const currentTime = this.dependencies.scheduler.getTime();
    const delayMs = this.limiter.getRemainingDelay(
      currentTime,
      this.state.value.earliestReadAt,
    );
    if (delayMs === 0) {
      this.limiter.recordOnDemandRead(currentTime);
      return this.readHistory();
    }
    if (currentTime + delayMs < this.nextReadAt) {
      this.limiter.recordOnDemandRead(currentTime + delayMs);
      this.scheduleRead(delayMs);
    }
    return { type: 'deferred', delayMs: this.nextReadAt - currentTime };
  }

  private scheduleRead(delayMs: number): void {
    if (this.handler) {
      this.nextReadAt = this.dependencies.scheduler.getTime() + delayMs;
      this.timer.start(delayMs, () => this.readHistory());
    }
  }

  private deferReads(minDelayMs: number): void {
    const { scheduler, config } = this.dependencies;
    const earliestReadAt = scheduler.getTime() + minDelayMs;
    this.state.update((state) => ({ ...state, earliestReadAt }));
    this.scheduleRead(Math.max(minDelayMs, config.intervalMs));
  }

  private async readHistory(): Promise<HistoryReadResult> {
    const { api, access, config } = this.dependencies;
    this.deferReads(config.minIntervalMs);
    try {
      await this.renewRegistration();
      if (!this.handler || access.token === null || access.refusal !== null) {
        return { type: 'refused' };
      }
      const entries = await api.readHistory(access.token);
      const { backlogEndTime } = this.state.value;
      const messages = parseHistory(entries, api.clock, backlogEndTime);
      this.state.update((state) => ({ ...state, backlogEndTime: 0 }));
      // The IDs of older messages are forgotten, so they would count as new.
      await Promise.all(
        messages
          .slice(-MAX_PROCESSED_MESSAGE_IDS)
          .map((message) => this.handler?.(message)),
      );
      return { type: 'completed' };
    } catch (error) {
      this.handleRequestError(error);
      return { type: access.refusal === null ? 'failed' : 'refused' };
    }
  }

  private async renewRegistration(): Promise<void> {
    const { api, access, scheduler } = this.dependencies;
    const { registeredAt } = this.state.value;
    const currentTime = scheduler.getTime();
    const isDue = registeredAt === null || currentTime - registeredAt >= DAY_MS;
    if (!isDue || access.token === null || access.refusal !== null) {
      return;
    }
    // An attempt counts whatever its result, unless the service was not reached.
    this.state.update((state) => ({ ...state, registeredAt: currentTime }));
    try {
      const renewedToken = await api.registerDevice(access.token);
      if (this.handler) {
        await access.adoptToken(renewedToken);
      }
    } catch (error) {
      if (error instanceof HttpError && error.status === null) {
        this.state.update((state) => ({ ...state, registeredAt }));
      }
      throw error;
    }
  }

  private handleRequestError(error: unknown): void {
    const { access, scheduler, config } = this.dependencies;
    if (!(error instanceof HttpError)) {
      logError('readHistory', error);
      return;
    }
    switch (error.status) {
      case 401:
      case 403:
        access.reportRefusal(
          getTokenRefusalReason(access.token ?? '', scheduler.getTime()),
        );
        break;
      case 404:
      case 410:
        access.reportRefusal('companionRefused');
        break;
      case 423:
        access.reportRefusal('accountLocked');
        break;
      case 429:
        this.deferReads(error.retryAfterMs ?? config.intervalMs);
        break;
    }
  }
}
