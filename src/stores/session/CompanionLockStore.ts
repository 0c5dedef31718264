import { z } from 'zod';
import { Timer } from '../../services/time/Timer';
import { DAY_MS } from '../../utils/durations';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Scheduler } from '@breachbell/companion';

export const LOCK_RECORD_NAME = 'companionLockedUntil';
const LOCK_DURATION_MS = DAY_MS;

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
}

/**
 * The pause of all requests to Facepunch after status 423. It belongs to the
 * phone, not to a user, so that neither a sign-out nor a deletion ends it.
 */
export class CompanionLockStore {
  private readonly record;
  private readonly timer;

  constructor(private readonly dependencies: Dependencies) {
    const { storage, scheduler } = dependencies;
    this.record = storage.openRecord(
      LOCK_RECORD_NAME,
      z.number().nullable(),
      null,
    );
    this.timer = new Timer(scheduler);
  }

  get lockedUntil(): number | null {
    return this.record.value;
  }

  startLock(): void {
    this.record.set(this.dependencies.scheduler.getTime() + LOCK_DURATION_MS);
    this.scheduleUnlock();
  }

  scheduleUnlock(): void {
    const remainingMs =
      (this.lockedUntil ?? 0) - this.dependencies.scheduler.getTime();
    if (remainingMs > 0) {
      this.timer.start(remainingMs, () => this.clearLock());
    } else {
      this.clearLock();
    }
  }

  private clearLock(): void {
    this.timer.cancel();
    this.record.set(null);
  }
}
