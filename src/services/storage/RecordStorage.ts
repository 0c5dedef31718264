import { makeObservable, observableRef, runInAction } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { PersistedRecord } from './PersistedRecord';
import { parseRecord, serializeRecord } from './recordFormat';
import type { KeyValueStorage } from '../platform/storage';

export function getRecordKey(namespace: string, recordName: string): string {
  return `${namespace}/${recordName}`;
}

/**
 * The records of one namespace. Changes made in one tick are written in one
 * transaction, so that related records agree after a crash.
 */
export class RecordStorage {
  hasWriteFailure = false;
  /** Names of the records that could not be read, until the player is told. */
  readonly unreadableRecordNames: PersistedRecord<string[]>;
  private readonly pendingReads = new Set<Promise<void>>();
  private pendingWrites = new Map<string, () => string>();
  /** Keys whose read failed. A write would destroy data that has no copy. */
  private readonly readOnlyKeys = new Set<string>();
  private lastFlush = Promise.resolve(true);
  private isClosed = false;

  constructor(
    private readonly keyValueStorage: KeyValueStorage,
    private readonly namespace: string,
  ) {
    makeObservable(this, { hasWriteFailure: observableRef });
    this.unreadableRecordNames = this.openRecord(
      'unreadableRecordNames',
      z.array(z.string()),
      [],
    );
  }

  /** Creates a record and starts to load it. See `waitForReads`. */
  openRecord<Value>(
    name: string,
    schema: z.ZodType<Value>,
    defaultValue: NoInfer<Value>,
  ): PersistedRecord<Value> {
    const record = this.createRecord(name, schema, defaultValue);
    void record.load();
    return record;
  }

  /** Returns an accessor for one record per server, loaded on demand. */
  openServerRecords<Value>(
    name: string,
    schema: z.ZodType<Value>,
    defaultValue: NoInfer<Value>,
  ): (serverId: string) => PersistedRecord<Value> {
    const records = new Map<string, PersistedRecord<Value>>();
    return (serverId) => {
      const record =
        records.get(serverId) ??
        this.createRecord(`${name}/${serverId}`, schema, defaultValue);
      records.set(serverId, record);
      return record;
    };
  }

  async waitForReads(): Promise<void> {
    while (this.pendingReads.size > 0) {
      await Promise.all(this.pendingReads);
    }
  }

  /** Resolves to whether every change made so far is stored. */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.writeChanges());
    return this.lastFlush;
  }

  /** Writes the pending changes and ignores later ones. */
  async close(): Promise<void> {
    await this.waitForReads();
    this.isClosed = true;
    await this.flush();
    // A later retry of a failed write could undo "Delete my data".
    this.pendingWrites.clear();
  }

  /** Creates a record that is loaded on demand. */
  createRecord<Value>(
    name: string,
    schema: z.ZodType<Value>,
    defaultValue: NoInfer<Value>,
  ): PersistedRecord<Value> {
    return new PersistedRecord(defaultValue, {
      readValue: (onRead) =>
        this.trackRead(this.readValue(name, schema, defaultValue).then(onRead)),
      writeValue: (value) =>
        this.scheduleWrite(name, () => serializeRecord(value)),
    });
  }

  private trackRead(read: Promise<void>): Promise<void> {
    this.pendingReads.add(read);
    return read.finally(() => this.pendingReads.delete(read));
  }

  private async readValue<Value>(
    name: string,
    schema: z.ZodType<Value>,
    defaultValue: Value,
  ): Promise<Value> {
    const text = await this.readText(name);
    if (text === null) {
      return defaultValue;
    }
    try {
      return parseRecord(text, schema);
    } catch {
      this.scheduleWrite(`unreadable/${name}/${createUuid()}`, () => text);
      this.scheduleWrite(name, () => serializeRecord(defaultValue));
      this.reportUnreadableRecord(name);
      return defaultValue;
    }
  }

  private async readText(name: string): Promise<string | null> {
    const key = getRecordKey(this.namespace, name);
    try {
      return await this.keyValueStorage.getItem(key);
    } catch {
      this.readOnlyKeys.add(key);
      this.reportUnreadableRecord(name);
      return null;
    }
  }

  private reportUnreadableRecord(name: string): void {
    this.unreadableRecordNames.update((names) => [
      ...new Set([...names, name]),
    ]);
  }

  private scheduleWrite(name: string, getText: () => string): void {
    const key = getRecordKey(this.namespace, name);
    if (!this.isClosed && !this.readOnlyKeys.has(key)) {
      this.pendingWrites.set(key, getText);
      void this.flush();
    }
  }

  private async writeChanges(): Promise<boolean> {
    // An update of a record that is still loading belongs to this transaction.
    await this.waitForReads();
    const writes = [...this.pendingWrites];
    if (writes.length === 0) {
      return true;
    }
    this.pendingWrites.clear();
    const entries = writes.map(([key, getText]) => [key, getText()]);
    const isStored = await this.keyValueStorage
      .setMany(Object.fromEntries(entries))
      .then(
        () => true,
        () => false,
      );
    if (!isStored) {
      this.pendingWrites = new Map([...writes, ...this.pendingWrites]);
    }
    runInAction(() => {
      this.hasWriteFailure = !isStored;
    });
    return isStored;
  }
}
