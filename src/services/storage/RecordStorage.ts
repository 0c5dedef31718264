import { BACKOFF_DELAYS_MS, getBackoffDelay } from '@breachbell/companion';
import { action, makeObservable, observableShallow } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { logError } from '../../utils/logError';
import { Timer } from '../time/Timer';
import { PersistedRecord } from './PersistedRecord';
import { getRecordKey, RecordCodec } from './RecordCodec';
import { getBaseName } from './recordFormat';
import { RecordWriter } from './RecordWriter';
import type { PreparedWrite, ReadResult } from './RecordCodec';
import type { AppServices } from '../platform/AppServices';

/** The attempts that a caller waits for. Later ones follow with a backoff. */
const INITIAL_READ_ATTEMPT_COUNT = 3;

interface RecordRead {
  /** Resolves to whether the record was read. */
  attemptRead(): Promise<boolean>;
  discardStoredValue(): void;
}

/**
 * The records of one namespace. Changes made in one tick are written in one
 * transaction, so that related records agree after a crash.
 */
export class RecordStorage {
  /** Names of the damaged records that were copied, until the player is told. */
  readonly unreadableRecordNames: PersistedRecord<string[]>;
  private readonly pendingReads = new Set<Promise<void>>();
  private readonly failedReads = new Map<string, RecordRead>();
  /** Names of the records that have changed since their read failed. */
  private readonly deferredWrites = new Set<string>();
  private readonly writer;
  private lastFlush = Promise.resolve(true);
  private readonly retryTimer;
  private retryCount = 0;
  private isClosed = false;

  constructor(
    private readonly services: Pick<
      AppServices,
      'keyValueStorage' | 'scheduler'
    >,
    private readonly namespace: string,
  ) {
    this.writer = new RecordWriter(services.keyValueStorage);
    this.retryTimer = new Timer(services.scheduler);
    makeObservable<this, 'failedReads' | 'deferredWrites' | 'setFailedRead'>(
      this,
      {
        failedReads: observableShallow,
        deferredWrites: observableShallow,
        setFailedRead: action,
      },
    );
    this.unreadableRecordNames = this.openRecord(
      'unreadableRecordNames',
      z.array(z.string()),
      [],
    );
  }

  get hasWriteFailure(): boolean {
    return this.writer.hasFailure;
  }

  /** Names of the records whose read is being retried, without server IDs. */
  get failedReadNames(): string[] {
    return [...this.failedReads.keys()].map(getBaseName);
  }

  /** While it is true, a record can lack data that the phone still stores. */
  get hasReadFailure(): boolean {
    return this.failedReads.size > 0;
  }

  /** Whether a change would be lost if the process ended now. */
  get hasUnsavedChanges(): boolean {
    return this.hasWriteFailure || this.deferredWrites.size > 0;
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

  /** Creates a record that is loaded on demand. */
  createRecord<Value>(
    name: string,
    schema: z.ZodType<Value>,
    defaultValue: NoInfer<Value>,
  ): PersistedRecord<Value> {
    const codec = new RecordCodec(this.namespace, name, schema);
    const writeValue = (value: Value) =>
      this.scheduleWrite(name, () => codec.prepareWrite(value));
    return new PersistedRecord(defaultValue, {
      writeValue,
      deferWrite: () => this.deferredWrites.add(name),
      readValue: ({ onRead, onFailure }) => {
        const applyResult = action((result: ReadResult<Value>) => {
          const { value = defaultValue, damagedTexts, isOldFormat } = result;
          this.setFailedRead(name, null);
          if (isOldFormat || damagedTexts.length > 0) {
            writeValue(value);
          }
          this.copyDamagedTexts(name, damagedTexts);
          onRead(value);
        });
        const read: RecordRead = {
          attemptRead: async () => {
            const result = await codec
              .readValue(this.services.keyValueStorage)
              .catch((error: unknown) => logError('readRecord', error));
            if (result) {
              applyResult(result);
            }
            return Boolean(result);
          },
          discardStoredValue: action(() => {
            this.setFailedRead(name, null);
            writeValue(defaultValue);
            onRead(defaultValue);
          }),
        };
        return this.trackRead(this.startRead(name, read, onFailure));
      },
    });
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

  /** Repeats the failed reads and writes. */
  async retryFailures(): Promise<void> {
    // A second read of one record could replace a newer value.
    await this.waitForReads();
    if (this.pendingReads.size === 0) {
      for (const read of [...this.failedReads.values()]) {
        void this.trackRead(read.attemptRead().then(() => {}));
      }
    }
    await this.flush();
  }

  /** Replaces each record that cannot be read, so that it can be saved again. */
  async discardUnreadRecords(): Promise<void> {
    await this.retryFailures();
    [...this.failedReads.values()].forEach((read) => read.discardStoredValue());
  }

  /** Writes the pending changes and ignores later ones. */
  async close(): Promise<void> {
    await this.retryFailures();
    this.isClosed = true;
    await this.flush();
    // A later retry of a failed write could undo "Delete my data".
    this.writer.discardWrites();
    this.retryTimer.cancel();
  }

  private trackRead(read: Promise<void>): Promise<void> {
    this.pendingReads.add(read);
    return read.finally(() => this.pendingReads.delete(read));
  }

  private async startRead(
    name: string,
    read: RecordRead,
    onFailure: () => void,
  ): Promise<void> {
    for (let count = 0; count < INITIAL_READ_ATTEMPT_COUNT; count += 1) {
      if (await read.attemptRead()) {
        return;
      }
    }
    this.setFailedRead(name, read);
    onFailure();
    this.updateRetryTimer();
  }

  private setFailedRead(name: string, read: RecordRead | null): void {
    if (read) {
      this.failedReads.set(name, read);
    } else {
      this.failedReads.delete(name);
      this.deferredWrites.delete(name);
    }
  }

  private updateRetryTimer(): void {
    if (this.isClosed || !(this.hasReadFailure || this.hasWriteFailure)) {
      this.retryCount = 0;
      this.retryTimer.cancel();
    } else if (!this.retryTimer.isRunning) {
      this.retryCount += 1;
      this.retryTimer.start(
        getBackoffDelay(BACKOFF_DELAYS_MS, this.retryCount),
        () => this.retryFailures(),
      );
    }
  }

  private copyDamagedTexts(name: string, texts: readonly string[]): void {
    for (const text of texts) {
      const copyName = `unreadable/${name}/${createUuid()}`;
      this.scheduleWrite(copyName, () => ({
        entries: { [getRecordKey(this.namespace, copyName)]: text },
        confirmWrite: () => {},
      }));
    }
    if (texts.length > 0) {
      this.unreadableRecordNames.update((names) => [
        ...new Set([...names, name]),
      ]);
    }
  }

  private scheduleWrite(name: string, prepareWrite: () => PreparedWrite): void {
    if (!this.isClosed) {
      this.writer.addWrite(name, prepareWrite);
      void this.flush();
    }
  }

  private async writeChanges(): Promise<boolean> {
    // An update of a record that is still loading belongs to this transaction.
    await this.waitForReads();
    await this.writer.storeWrites();
    this.updateRetryTimer();
    return !this.hasUnsavedChanges;
  }
}
