import { z } from 'zod';
import { scheduleSignInReminders } from '../../services/alerts/signInReminders';
import {
  isTokenExpired,
  parseTokenLifetime,
} from '../../services/companion/companionToken';
import { describeProblem } from '../../services/connections/describeStatus';
import { formatDayAndTime, formatDuration } from '../../utils/formatTime';
import { runDetached } from '../../utils/logError';
import type { CompanionLockStore } from './CompanionLockStore';
import type { SessionStore } from './SessionStore';
import type {
  CompanionAccess,
  CompanionRejection,
} from '../../services/companion/CompanionAccess';
import type { AppServices } from '../../services/platform/AppServices';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Clock } from '../../utils/formatTime';

const rejectionSchema = z
  .enum(['companionRefused', 'companionTokenExpired'])
  .nullable();

interface Dependencies {
  services: AppServices;
  storage: RecordStorage;
  session: SessionStore;
  companionLock: CompanionLockStore;
}

/** The active user's game sign-in. */
export class CompanionStore implements CompanionAccess {
  private readonly storedRejection;

  constructor(private readonly dependencies: Dependencies) {
    this.storedRejection = dependencies.storage.openRecord(
      'companionRefusal',
      rejectionSchema,
      null,
    );
  }

  get token(): string | null {
    return this.dependencies.session.user?.companionToken ?? null;
  }

  get expiresAt(): number | null {
    return parseTokenLifetime(this.token ?? '')?.expiresAt ?? null;
  }

  get lockedUntil(): number | null {
    const { companionLock } = this.dependencies;
    return this.token === null ? null : companionLock.lockedUntil;
  }

  get rejection(): CompanionRejection | null {
    return this.lockedUntil !== null
      ? 'accountLocked'
      : this.storedRejection.value;
  }

  /** Unlike `rejection`, it reports an expired token before any request fails. */
  getSignInProblem(currentTime: number): CompanionRejection | null {
    const isExpired = isTokenExpired(this.token ?? '', currentTime);
    return this.rejection ?? (isExpired ? 'companionTokenExpired' : null);
  }

  describeSignIn(clock: Clock): string {
    const { currentTime } = clock;
    const problem = this.getSignInProblem(currentTime);
    if (this.token === null) {
      return 'Needed to pair your own servers';
    }
    if (this.lockedUntil !== null) {
      return `Rust+ is locked until ${formatDayAndTime(this.lockedUntil, clock)}`;
    }
    if (problem) {
      return describeProblem(problem, null, clock).title;
    }
    return this.expiresAt === null
      ? 'Accepted by Facepunch'
      : `Valid for ${formatDuration(this.expiresAt - currentTime)}`;
  }

  async adoptToken(token: string): Promise<void> {
    const { session } = this.dependencies;
    if (session.user) {
      await session.setCompanionToken(session.user.id, token);
      this.scheduleReminders();
    }
  }

  reportRejection(rejection: CompanionRejection): void {
    if (rejection === 'accountLocked') {
      this.dependencies.companionLock.startLock();
    } else {
      this.storedRejection.set(rejection);
    }
  }

  clearRejection(): void {
    this.storedRejection.set(null);
  }

  scheduleReminders(): void {
    const { notifier, scheduler } = this.dependencies.services;
    if (this.expiresAt !== null) {
      runDetached(
        'scheduleSignInReminders',
        scheduleSignInReminders(notifier, this.expiresAt, scheduler.getTime()),
      );
    }
  }
}
