import { expect, it, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { BatchQueue } from '../../src/utils/BatchQueue';

const logger = createLogger('silent');

it('collects the items that arrive during a batch into the next one', async () => {
  const processBatch = vi.fn().mockImplementationOnce(async () => {
    queue.addItem(2);
    queue.addItem(3);
  });
  const queue = new BatchQueue('numbers', logger, processBatch);

  queue.addItem(1);
  await queue.waitUntilEmpty();

  expect(processBatch.mock.calls).toEqual([[[1]], [[2, 3]]]);
});

it('retries a failed batch ahead of newer items', async () => {
  const processBatch = vi.fn().mockImplementationOnce(async () => {
    queue.addItem(2);
    throw new Error('Connection terminated');
  });
  const queue = new BatchQueue('numbers', logger, processBatch);

  await queue.addItem(1);

  expect(processBatch.mock.calls).toEqual([[[1]], [[1, 2]]]);
});
