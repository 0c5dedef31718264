import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabase, type Database } from '../db/database';
import { BatchQueue } from '../utils/BatchQueue';
import {
  canBeSuperseded,
  dropSupersededAlarms,
  STANDBY_DELAY_MS,
} from './dropSupersededAlarms';
import {
  serializeEvent,
  type StoredAlarm,
  type StoredEvent,
} from './storedEvent';
import { createWriterPool, writeBatch, type DeviceValue } from './writeBatch';
import type { EventDelivery } from './EventDelivery';
import type { CoreServices } from '../coreServices';
import type { ShareWorker } from '../raids/ShareWorker';

// A value waits this long to share a batch with an event, because an event that
// arrives during a value's own batch is delayed by it.
const MAX_VALUE_DELAY_MS = 100;

interface Dependencies extends Pick<
  CoreServices,
  'config' | 'logger' | 'cipher'
> {
  eventDelivery: EventDelivery;
  shareWorker: ShareWorker;
}

/** Stores events and device values in batches, and starts their delivery. */
export class EventWriter {
  private readonly db: Database;
  /** A null item requests a batch for `unsavedValues` alone. */
  private readonly queue: BatchQueue<StoredEvent | null>;
  private unsavedValues = new Map<string, DeviceValue>();
  private lastStandbyWrite: Promise<unknown> = Promise.resolve();
  private valueTimer: NodeJS.Timeout | undefined;

  constructor(private readonly dependencies: Dependencies) {
    const { config, logger } = dependencies;
    this.db = createDatabase(createWriterPool(config.DATABASE_URL, logger));
    this.queue = new BatchQueue('events', logger, (items) =>
      this.storeBatch(items.filter((item) => item !== null)),
    );
  }

  /**
   * Resolves to true when `event` is stored, which can be after a database
   * outage, or to false if the queue is full.
   */
  writeEvent(event: StoredEvent): Promise<boolean> {
    const write = this.queue.addItem(event);
    if (!canBeSuperseded(event)) {
      this.dependencies.eventDelivery.sendUnsavedEvent(event, write);
    }
    return write;
  }

  /** Stores `alarm` only if its connection's owner fails to store it. */
  writeStandbyAlarm(alarm: StoredAlarm): Promise<unknown> {
    this.lastStandbyWrite = sleep(STANDBY_DELAY_MS).then(() =>
      this.writeEvent(alarm),
    );
    return this.lastStandbyWrite;
  }

  async waitForStandbyAlarms(): Promise<void> {
    await this.lastStandbyWrite;
  }

  /**
   * Keeps only the latest value, so a fast-changing device cannot fill the
   * queue.
   */
  writeValue(change: DeviceValue): void {
    const key = `${change.accountId}/${change.serverId}/${change.entityId}`;
    this.unsavedValues.set(key, change);
    this.valueTimer ??= setTimeout(
      () => this.flushWrites(),
      MAX_VALUE_DELAY_MS,
    );
  }

  countUnsavedEvents(): number {
    return this.queue.listItems().filter((item) => item !== null).length;
  }

  async flushWrites(): Promise<void> {
    await this.queue.addItem(null);
  }

  async close(): Promise<void> {
    await this.flushWrites();
    await this.db.$client.end();
  }

  private takeUnsavedValues(): Map<string, DeviceValue> {
    const values = this.unsavedValues;
    this.unsavedValues = new Map();
    clearTimeout(this.valueTimer);
    this.valueTimer = undefined;
    return values;
  }

  private async storeBatch(batch: StoredEvent[]): Promise<void> {
    const { cipher, eventDelivery } = this.dependencies;
    const values = this.takeUnsavedValues();
    try {
      const events = await dropSupersededAlarms(this.db, batch);
      const rows = events.map((event) => serializeEvent(event, cipher));
      const shareCount = await writeBatch(this.db.$client, rows, [
        ...values.values(),
      ]);
      eventDelivery.sendNewEvents(events);
      if (shareCount > 0) {
        void this.dependencies.shareWorker.processOutbox();
      }
    } catch (error) {
      this.unsavedValues = new Map([...values, ...this.unsavedValues]);
      // Without the database, a possible copy is sent rather than withheld.
      const retry = this.queue.waitUntilEmpty();
      batch.forEach((event) => eventDelivery.sendUnsavedEvent(event, retry));
      throw error;
    }
  }
}
