import { setTimeout } from 'node:timers/promises';
import { createMiddleware } from 'hono/factory';
import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../errors';
import type { AppEnv } from './router';
import type { Next } from 'hono';

// Together these leave pool connections for alarms, whatever one account sends.
const MAX_CONCURRENT_READS = 3;
const MAX_CONCURRENT_READS_PER_ACCOUNT = 1;
const MAX_CONCURRENT_WRITES_PER_ACCOUNT = 3;
const MAX_WAITING_REQUESTS_PER_QUEUE = 200;
const MAX_READ_PAUSE_MS = 250;
const RETRY_AFTER_MS = 1_000;

type Task = (countWaitingTasks: () => number) => Promise<void>;

/** Returns a function that runs up to `concurrency` tasks of each account. */
function createAccountQueue(concurrency: number) {
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>();

  return async function runTask(accountId: string, task: Task): Promise<void> {
    const queue = queues.get(accountId) ?? {
      limit: pLimit(concurrency),
      taskCount: 0,
    };
    if (queue.limit.pendingCount >= MAX_WAITING_REQUESTS_PER_QUEUE) {
      throw new ApiError(
        'rateLimited',
        `The limit is ${MAX_WAITING_REQUESTS_PER_QUEUE} waiting requests per account`,
        { retryAfterMs: RETRY_AFTER_MS },
      );
    }
    queues.set(accountId, queue);
    queue.taskCount++;
    try {
      await queue.limit(task, () => queue.limit.pendingCount);
    } finally {
      if (--queue.taskCount === 0) {
        queues.delete(accountId);
      }
    }
  };
}

/**
 * Reads can return thousands of rows, so accounts take turns for a few
 * connections. Writes, which include alarms, never wait for a read.
 */
export function createRequestQueue() {
  const runRead = pLimit(MAX_CONCURRENT_READS);
  const runAccountRead = createAccountQueue(MAX_CONCURRENT_READS_PER_ACCOUNT);
  const runAccountWrite = createAccountQueue(MAX_CONCURRENT_WRITES_PER_ACCOUNT);

  // Encoding a large response blocks the event loop. A read that waits behind
  // it is delayed for as long again, so that other work can run.
  function queueRead(accountId: string, next: Next): Promise<void> {
    return new Promise((resolve, reject) => {
      runAccountRead(accountId, async (countWaitingTasks) => {
        const startTime = performance.now();
        await runRead(next);
        resolve();
        if (countWaitingTasks() > 0) {
          await setTimeout(
            Math.min(performance.now() - startTime, MAX_READ_PAUSE_MS),
          );
        }
      }).catch(reject);
    });
  }

  return createMiddleware<AppEnv>((c, next) =>
    ['GET', 'HEAD'].includes(c.req.method)
      ? queueRead(c.var.accountId, next)
      : runAccountWrite(c.var.accountId, () => next()),
  );
}
