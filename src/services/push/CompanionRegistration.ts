import { z } from 'zod';
import { DAY_MS } from '../../utils/durations';
import { parseTokenLifetime } from '../companion/companionToken';
import { HttpError } from '../http/HttpClient';
import type { CompanionApi } from '../companion/CompanionApi';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '@breachbell/companion';

/** Registering renews the token. The first expiry reminder is at 3 days. */
const RENEWAL_LEAD_TIME_MS = 4 * DAY_MS;
const MIN_ATTEMPT_INTERVAL_MS = DAY_MS;
/** Assumed for a token in an unknown format. */
const DEFAULT_TOKEN_LIFETIME_MS = 14 * DAY_MS;

const REJECTION_STATUSES = new Set<number | null>([
  401, 403, 404, 410, 423, 429,
]);

const attemptSchema = z.object({
  attemptedAt: z.number(),
  /** Identifies the sign-in without storing its token. */
  tokenIssuedAt: z.number().nullable(),
  /** The service answered with an error that is not a rejection. */
  hasFailed: z.boolean(),
});

type Attempt = z.infer<typeof attemptSchema>;

interface Dependencies {
  api: CompanionApi;
  scheduler: Scheduler;
  storage: RecordStorage;
}

function getIssueTime(token: string): number | null {
  return parseTokenLifetime(token)?.issuedAt ?? null;
}

function isRegistrationDue(
  lastAttempt: Attempt | null,
  token: string,
  currentTime: number,
): boolean {
  if (!lastAttempt || lastAttempt.tokenIssuedAt !== getIssueTime(token)) {
    return true;
  }
  const { attemptedAt, hasFailed } = lastAttempt;
  const expiresAt =
    parseTokenLifetime(token)?.expiresAt ??
    attemptedAt + DEFAULT_TOKEN_LIFETIME_MS;
  const isNeeded = hasFailed || expiresAt - currentTime < RENEWAL_LEAD_TIME_MS;
  // The difference is negative after the phone's clock was set back.
  const elapsedMs = Math.abs(currentTime - attemptedAt);
  return isNeeded && elapsedMs >= MIN_ATTEMPT_INTERVAL_MS;
}

/**
 * The push registration. Other clients were locked on this request, so it is
 * sent only after a sign-in and shortly before the token expires.
 */
export class CompanionRegistration {
  private readonly lastAttempt;

  constructor(private readonly dependencies: Dependencies) {
    this.lastAttempt = dependencies.storage.openRecord(
      'companionRegistration',
      attemptSchema.nullable(),
      null,
    );
  }

  /**
   * Passes a renewed token to `adoptToken`. Throws only for a rejection,
   * because no other failure may cancel the history read that follows.
   */
  async registerIfDue(
    token: string,
    adoptToken: (token: string) => Promise<void>,
  ): Promise<void> {
    const { api, scheduler } = this.dependencies;
    const previousAttempt = this.lastAttempt.value;
    const attemptedAt = scheduler.getTime();
    if (!isRegistrationDue(previousAttempt, token, attemptedAt)) {
      return;
    }
    const tokenIssuedAt = getIssueTime(token);
    const attempt = { attemptedAt, tokenIssuedAt, hasFailed: false };
    this.lastAttempt.set(attempt);
    try {
      const renewedToken = await api.registerDevice(token);
      await adoptToken(renewedToken);
      this.lastAttempt.set({
        ...attempt,
        tokenIssuedAt: getIssueTime(renewedToken),
      });
    } catch (error) {
      if (error instanceof HttpError && REJECTION_STATUSES.has(error.status)) {
        throw error;
      }
      const isUnreachable = error instanceof HttpError && error.status === null;
      this.lastAttempt.set(
        isUnreachable ? previousAttempt : { ...attempt, hasFailed: true },
      );
    }
  }

  clearRegistration(): void {
    this.lastAttempt.set(null);
  }
}
