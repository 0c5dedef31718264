import { ALARM_TEST_LEASE_MS } from '@breachbell/domain';
import { makeAutoObservable } from 'mobx';
import { z } from 'zod';
import { REQUEST_TIMEOUT_MS } from '../../services/http/HttpClient';
import { Timer } from '../../services/time/Timer';
import { runDetached } from '../../utils/logError';
import type { BackendApi } from '../../services/api/BackendApi';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Scheduler } from '@breachbell/companion';

const RENEWAL_INTERVAL_MS = ALARM_TEST_LEASE_MS / 3;

const leaseSchema = z
  .object({ serverId: z.string(), expiresAt: z.number() })
  .nullable();

interface TestIdentity {
  id: string;
  serverId: string;
}

interface Dependencies {
  api: BackendApi;
  storage: RecordStorage;
  scheduler: Scheduler;
}

/** Tells the backend of a test, so that it does not share the test's trips. */
export class AlarmTestLease {
  hasRenewalFailed = false;
  /** Stored, because the backend's lease outlasts a process that is killed. */
  private readonly record;
  private readonly timer;
  private lastRequest: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {
    const { storage, scheduler } = dependencies;
    this.record = storage.openRecord('alarmTestLease', leaseSchema, null);
    this.timer = new Timer(scheduler);
    makeAutoObservable<this, 'lastRequest'>(this, { lastRequest: false });
  }

  /** Whether the backend may have taken an alarm for a trip of the test. */
  coversAlarm(serverId: string, occurredAt: number): boolean {
    const lease = this.record.value;
    return lease?.serverId === serverId && occurredAt <= lease.expiresAt;
  }

  /** Repeats the request until `release` is called. */
  renew(test: TestIdentity, alarmKeys: string[]): void {
    const { api, scheduler } = this.dependencies;
    const { id, serverId } = test;
    const expiresAt =
      scheduler.getTime() + REQUEST_TIMEOUT_MS + ALARM_TEST_LEASE_MS;
    this.record.set({ serverId, expiresAt });
    this.timer.start(RENEWAL_INTERVAL_MS, () => this.renew(test, alarmKeys));
    this.lastRequest = api.saveAlarmTest(serverId, id, alarmKeys).then(
      () => this.setRenewalFailed(false),
      () => this.setRenewalFailed(true),
    );
  }

  release({ id, serverId }: TestIdentity): void {
    const { api } = this.dependencies;
    this.timer.cancel();
    // A renewal that arrived after this request would extend the test again.
    runDetached(
      'endAlarmTest',
      this.lastRequest.then(() => api.endAlarmTest(serverId, id)),
    );
  }

  private setRenewalFailed(hasRenewalFailed: boolean): void {
    this.hasRenewalFailed = hasRenewalFailed;
  }
}
