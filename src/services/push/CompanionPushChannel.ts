import { isStaleAlarm } from '@breachbell/domain';
import { action, makeObservable, observableRef } from 'mobx';
import { z } from 'zod';
import { logError } from '../../utils/logError';
import { getTokenRejectionReason } from '../companion/companionToken';
import { parseHistory } from '../companion/parseHistory';
import { HttpError } from '../http/HttpClient';
import { Timer } from '../time/Timer';
import { CompanionRegistration } from './CompanionRegistration';
import { HistoryReadLimiter } from './HistoryReadLimiter';
import { MAX_PROCESSED_MESSAGE_IDS } from './PushChannel';
import type { PushChannel, PushMessageHandler } from './PushChannel';
import type { PushMessage } from '../../types/messages';
import type { CompanionAccess } from '../companion/CompanionAccess';
import type { CompanionApi } from '../companion/CompanionApi';
import type { HistoryPollingConfig } from '../platform/AppServices';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '@breachbell/companion';

const channelStateSchema = z.object({
  /** Stored, so that restarts cannot exceed the history's rate limit. */
  readDelay: z.object({ startedAt: z.number(), durationMs: z.number() }),
  /** Entries before this time are backlog. It is 0 after the first read. */
  backlogEndTime: z.number(),
  /** Version 1.0 ignored deaths, so its first successor finds old ones. */
  hasReadDeaths: z.boolean().default(false),
});

export interface HistoryRead {
  type: 'completed' | 'failed' | 'rejected';
  endedAt: number;
}

export type HistoryReadResult =
  HistoryRead | { type: 'deferred'; readAt: number };

interface Dependencies {
  api: CompanionApi;
  access: CompanionAccess;
  config: HistoryPollingConfig;
  scheduler: Scheduler;
  storage: RecordStorage;
}

function isStaleDeath({ type, payload }: PushMessage, time: number): boolean {
  return (
    type === 'alarm' &&
    payload.kind === 'death' &&
    isStaleAlarm(payload.occurredAt, time)
  );
}

/** Polls the companion service's notification history. */
export class CompanionPushChannel implements PushChannel {
  /** `null` until the first read of this process ends. */
  lastRead: HistoryRead | null = null;
  private readonly state;
  private readonly registration;
  private readonly timer;
  private readonly limiter;
  private handler: PushMessageHandler | null = null;
  private nextReadAt = Infinity;

  constructor(private readonly dependencies: Dependencies) {
    const { storage, scheduler, config } = dependencies;
    this.state = storage.openRecord('companionChannel', channelStateSchema, {
      readDelay: { startedAt: 0, durationMs: 0 },
      backlogEndTime: scheduler.getTime(),
      hasReadDeaths: false,
    });
    this.registration = new CompanionRegistration(dependencies);
    this.timer = new Timer(scheduler);
    this.limiter = new HistoryReadLimiter(config);
    makeObservable<this, 'recordRead'>(this, {
      lastRead: observableRef,
      recordRead: action,
    });
  }

  get isReceiving(): boolean {
    const { rejection } = this.dependencies.access;
    return this.lastRead?.type === 'completed' && rejection === null;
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
    this.registration.clearRegistration();
    if (access.token !== null && access.rejection !== 'accountLocked') {
      // It cannot be retried, because the token is about to be erased.
      await api
        .unregisterDevice(access.token)
        .catch((error: unknown) => this.handleRequestError(error));
    }
  }

  /** Reads the history now, or as soon as the rate limits allow. */
  async requestRead(): Promise<HistoryReadResult> {
    if (this.usableToken === null) {
      return this.skipRead();
    }
    const currentTime = this.dependencies.scheduler.getTime();
    const delayMs = this.limiter.getRemainingDelay(
      currentTime,
      this.state.value.readDelay,
    );
    if (delayMs === 0) {
      this.limiter.recordOnDemandRead(currentTime);
      return this.readHistory();
    }
    if (currentTime + delayMs < this.nextReadAt) {
      this.limiter.recordOnDemandRead(currentTime + delayMs);
      this.scheduleRead(delayMs);
    }
    return { type: 'deferred', readAt: this.nextReadAt };
  }

  /** `null` while no request may be sent. */
  private get usableToken(): string | null {
    const { token, rejection } = this.dependencies.access;
    return this.handler && rejection === null ? token : null;
  }

  private scheduleRead(delayMs: number): void {
    if (this.handler) {
      this.nextReadAt = this.dependencies.scheduler.getTime() + delayMs;
      this.timer.start(delayMs, () => this.readHistory());
    }
  }

  private deferReads(minDelayMs: number): void {
    const { scheduler, config } = this.dependencies;
    const readDelay = {
      startedAt: scheduler.getTime(),
      durationMs: minDelayMs,
    };
    this.state.update((state) => ({ ...state, readDelay }));
    this.scheduleRead(Math.max(minDelayMs, config.intervalMs));
  }

  /** The timer continues, because a lock ends by itself. */
  private skipRead(): HistoryReadResult {
    this.scheduleRead(this.dependencies.config.intervalMs);
    return this.recordRead('rejected');
  }

  private async readHistory(): Promise<HistoryReadResult> {
    const { api, config } = this.dependencies;
    if (this.usableToken === null) {
      return this.skipRead();
    }
    this.deferReads(config.minIntervalMs);
    try {
      await this.registration.registerIfDue(this.usableToken, (token) =>
        this.adoptToken(token),
      );
      if (this.usableToken !== null) {
        await this.deliverEntries(await api.readHistory(this.usableToken));
        return this.recordRead('completed');
      }
    } catch (error) {
      this.handleRequestError(error);
    }
    return this.recordRead(this.usableToken === null ? 'rejected' : 'failed');
  }

  private async deliverEntries(entries: unknown[]): Promise<void> {
    const { handler } = this;
    if (!handler) {
      return;
    }
    const { clock } = this.dependencies.api;
    const { backlogEndTime, hasReadDeaths } = this.state.value;
    const currentTime = this.dependencies.scheduler.getTime();
    const messages = parseHistory(entries, clock, backlogEndTime).map(
      (message) =>
        !hasReadDeaths && isStaleDeath(message, currentTime)
          ? { ...message, isBacklog: true }
          : message,
    );
    this.state.update((state) => ({
      ...state,
      backlogEndTime: 0,
      hasReadDeaths: true,
    }));
    // The IDs of older messages are forgotten, so they would count as new.
    await Promise.all(messages.slice(-MAX_PROCESSED_MESSAGE_IDS).map(handler));
  }

  private async adoptToken(token: string): Promise<void> {
    // The user may have signed out while the request was pending.
    if (this.handler) {
      await this.dependencies.access.adoptToken(token);
    }
  }

  private recordRead(type: HistoryRead['type']): HistoryRead {
    this.lastRead = { type, endedAt: this.dependencies.scheduler.getTime() };
    return this.lastRead;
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
        access.reportRejection(
          getTokenRejectionReason(access.token ?? '', scheduler.getTime()),
        );
        break;
      case 404:
      case 410:
        access.reportRejection('companionRefused');
        break;
      case 423:
        access.reportRejection('accountLocked');
        break;
      case 429:
        this.deferReads(error.retryAfterMs ?? config.intervalMs);
        break;
    }
  }
}
