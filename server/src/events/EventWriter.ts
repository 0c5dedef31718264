import { createPool } from '../db/database';
import { BatchQueue } from '../utils/BatchQueue';
import { serializeEvent, type StoredEvent } from './storedEvent';
import { writeBatch, type DeviceValue } from './writeBatch';
import type { EventDelivery } from './EventDelivery';
import type { ShareWorker } from '../raids/ShareWorker';
import type { CoreServices } from '../services';
import type { Pool } from 'pg';

/** Stores events and device values in batches, then starts their delivery. */
export class EventWriter {
  private readonly pool: Pool;
  /** A null item requests a batch for `unsavedValues` alone. */
  private readonly queue: BatchQueue<StoredEvent | null>;
  private unsavedValues = new Map<string, DeviceValue>();
  private readonly eventsSentUnsaved = new WeakSet<StoredEvent>();

  constructor(
    private readonly services: CoreServices,
    private readonly eventDelivery: EventDelivery,
    private readonly shareWorker: ShareWorker,
  ) {
    const { config, logger } = services;
    // A connection of its own, so that alarms never wait behind requests.
    this.pool = createPool(config.DATABASE_URL, 1, logger);
    this.queue = new BatchQueue('events', logger, (items) =>
      this.storeBatch(items.filter((item) => item !== null)),
    );
  }

  /** Resolves when `event` is stored, which can be after a database outage. */
  writeEvent(event: StoredEvent): Promise<void> {
    return this.queue.addItem(event);
  }

  /** Keeps only the latest value, so a fast-changing device cannot fill the queue. */
  writeValue(change: DeviceValue): void {
    const key = `${change.accountId}/${change.serverId}/${change.entityId}`;
    if (this.unsavedValues.size === 0) {
      void this.queue.addItem(null);
    }
    this.unsavedValues.set(key, change);
  }

  flushWrites(): Promise<void> {
    return this.queue.waitUntilEmpty();
  }

  async close(): Promise<void> {
    await this.flushWrites();
    await this.pool.end();
  }

  private async storeBatch(events: StoredEvent[]): Promise<void> {
    const rows = events.map((event) =>
      serializeEvent(event, this.services.cipher),
    );
    const values = this.unsavedValues;
    this.unsavedValues = new Map();
    try {
      const shareCount = await writeBatch(this.pool, rows, [
        ...values.values(),
      ]);
      this.eventDelivery.sendNewEvents(events);
      if (shareCount > 0) {
        void this.shareWorker.processOutbox();
      }
    } catch (error) {
      this.unsavedValues = new Map([...values, ...this.unsavedValues]);
      this.sendUnsavedEvents(events);
      throw error;
    }
  }

  /** A phone on this process need not wait for the database to return. */
  private sendUnsavedEvents(events: StoredEvent[]): void {
    for (const event of events) {
      if (!this.eventsSentUnsaved.has(event)) {
        this.eventsSentUnsaved.add(event);
        this.eventDelivery.emitLocally(event);
      }
    }
  }
}
