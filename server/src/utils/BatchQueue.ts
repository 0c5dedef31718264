import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

const MAX_BATCH_SIZE = 5_000;
const MAX_QUEUE_LENGTH = 100_000;
const RETRY_DELAY_MS = 1_000;

/**
 * Processes items in order, one batch at a time. Items that arrive during a
 * batch form the next one. A failed batch is retried until it succeeds.
 */
export class BatchQueue<Item> {
  private readonly entries: {
    item: Item;
    resolve: (isProcessed: boolean) => void;
  }[] = [];
  private processing: Promise<void> | null = null;

  constructor(
    private readonly name: string,
    private readonly logger: Logger,
    private readonly processBatch: (items: Item[]) => Promise<void>,
  ) {}

  /** Resolves to true when `item` is processed, or false if the queue is full. */
  addItem(item: Item): Promise<boolean> {
    if (this.entries.length >= MAX_QUEUE_LENGTH) {
      this.logger.error({ queue: this.name }, 'Queue is full; item dropped');
      return Promise.resolve(false);
    }
    return new Promise((resolve) => {
      this.entries.push({ item, resolve });
      this.processing ??= this.processEntries();
    });
  }

  listItems(): Item[] {
    return this.entries.map(({ item }) => item);
  }

  async waitUntilEmpty(): Promise<void> {
    await this.processing;
  }

  private async processEntries(): Promise<void> {
    // Items from one event loop iteration belong in one batch.
    await setImmediate();
    while (this.entries.length > 0) {
      const batch = this.entries.slice(0, MAX_BATCH_SIZE);
      try {
        await this.processBatch(batch.map(({ item }) => item));
        this.entries.splice(0, batch.length);
        batch.forEach(({ resolve }) => resolve(true));
      } catch (error) {
        this.logger.error(
          { error, queue: this.name },
          'Batch failed; retrying',
        );
        await setTimeout(RETRY_DELAY_MS);
      }
    }
    this.processing = null;
  }
}
