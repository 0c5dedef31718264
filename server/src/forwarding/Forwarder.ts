import { runTransaction } from '../db/database';
import { pendingForwards } from '../db/schema';
import { ApiError } from '../errors';
import { consumeRateLimit } from '../limits/rateLimiters';
import { hashToken } from '../utils/tokens';
import { assignNextAlarms } from './assignAlarms';
import { createRaidBody, createTestBody, type PostBody } from './postBody';
import {
  claimDuePosts,
  finishPost,
  listUnsentAlarms,
  scheduleRetry,
} from './postQueries';
import {
  decryptUrl,
  deleteExpiredForwards,
  saveResult,
  type ForwardingRow,
} from './queries';
import type { PostResponse } from './schemas';
import type { CoreServices } from '../coreServices';
import type { PeriodicTask } from '../utils/periodicTask';

const POLL_INTERVAL_MS = 500;
const RETENTION_INTERVAL_MS = 60_000;
const MAX_CONCURRENT_POSTS = 100;
const RETRY_DELAYS_MS = [10_000, 60_000, 120_000, 300_000];

type Dependencies = Pick<
  CoreServices,
  'db' | 'logger' | 'cipher' | 'rateLimiters' | 'forwardingClient'
>;

function isTemporaryFailure({ outcome, httpStatus }: PostResponse): boolean {
  if (httpStatus !== null) {
    return httpStatus === 408 || httpStatus === 429 || httpStatus >= 500;
  }
  return outcome !== 'addressNotAllowed';
}

/** The limiter stores its keys, and the host is part of a secret. */
function getHostKey(url: URL): string {
  return hashToken(url.hostname.replace(/\.$/, ''));
}

/** Posts the alarms in the `pending_forwards` outbox, apart from their delivery. */
export class Forwarder {
  readonly tasks: PeriodicTask[] = [
    {
      name: 'forwardRaids',
      intervalMs: POLL_INTERVAL_MS,
      run: () => this.processOutbox(),
    },
    {
      name: 'deleteExpiredForwards',
      intervalMs: RETENTION_INTERVAL_MS,
      run: () => deleteExpiredForwards(this.dependencies.db),
    },
  ];
  private readonly activePosts = new Set<Promise<void>>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Tests have limits of their own, so that they cannot hold back a raid. */
  async postTest(forwarding: ForwardingRow, url: URL): Promise<void> {
    const { db, rateLimiters, forwardingClient } = this.dependencies;
    await consumeRateLimit(rateLimiters.accountTestPosts, forwarding.accountId);
    await consumeRateLimit(rateLimiters.hostTestPosts, getHostKey(url));
    const attemptedAt = Date.now();
    await saveResult(db, forwarding, {
      ...(await forwardingClient.postBody(url, createTestBody(attemptedAt))),
      attemptedAt,
      isTest: true,
      willRetry: false,
    });
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.activePosts);
  }

  private async processOutbox(): Promise<void> {
    const { db } = this.dependencies;
    let hasAlarms = (await db.$count(pendingForwards)) > 0;
    while (hasAlarms) {
      hasAlarms = await runTransaction(db, assignNextAlarms);
      await this.startDuePosts();
    }
  }

  /** Awaits no post, so that a slow receiver delays no other. */
  private async startDuePosts(): Promise<void> {
    const { db, logger } = this.dependencies;
    const freeCount = MAX_CONCURRENT_POSTS - this.activePosts.size;
    for (const forwarding of await claimDuePosts(db, freeCount)) {
      const post = this.postRaid(forwarding)
        .catch((error) => logger.error({ error }, 'Forwarding failed'))
        .finally(() => this.activePosts.delete(post));
      this.activePosts.add(post);
    }
  }

  private async postRaid(forwarding: ForwardingRow): Promise<void> {
    const { db, cipher } = this.dependencies;
    const { accountId, attemptCount } = forwarding;
    const rows = await listUnsentAlarms(db, accountId);
    const alarmIds = rows.map(({ id }) => id);
    const [firstAlarm, ...laterAlarms] = rows.map(({ alarm }) => alarm);
    const url = decryptUrl(forwarding, cipher);
    if (!firstAlarm || !url) {
      return finishPost(db, accountId, alarmIds);
    }
    const attemptedAt = Date.now();
    const body = createRaidBody(firstAlarm, laterAlarms);
    const response = await this.postWithinLimits(accountId, url, body);
    const retryDelayMs = isTemporaryFailure(response)
      ? RETRY_DELAYS_MS[attemptCount - 1]
      : undefined;
    await (retryDelayMs === undefined
      ? finishPost(db, accountId, alarmIds)
      : scheduleRetry(db, accountId, retryDelayMs));
    await saveResult(db, forwarding, {
      ...response,
      attemptedAt,
      isTest: false,
      willRetry: retryDelayMs !== undefined,
    });
  }

  private async postWithinLimits(
    accountId: string,
    url: URL,
    body: PostBody,
  ): Promise<PostResponse> {
    const { rateLimiters, forwardingClient } = this.dependencies;
    try {
      await consumeRateLimit(rateLimiters.accountRaidPosts, accountId);
      await consumeRateLimit(rateLimiters.hostRaidPosts, getHostKey(url));
    } catch (error) {
      if (error instanceof ApiError) {
        return { outcome: 'rateLimited', httpStatus: null };
      }
      throw error;
    }
    return forwardingClient.postBody(url, body);
  }
}
