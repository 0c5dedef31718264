import { makeObservable, observableRef, runInAction } from 'mobx';
import type { PreparedWrite } from './RecordCodec';
import type { KeyValueStorage } from '../platform/storage';

/** Collects the latest write of each record, and stores them in one transaction. */
export class RecordWriter {
  hasFailure = false;
  private pendingWrites = new Map<string, () => PreparedWrite>();

  constructor(private readonly storage: KeyValueStorage) {
    makeObservable(this, { hasFailure: observableRef });
  }

  addWrite(name: string, prepareWrite: () => PreparedWrite): void {
    this.pendingWrites.set(name, prepareWrite);
  }

  discardWrites(): void {
    this.pendingWrites.clear();
  }

  /** Keeps the writes if it fails. Calls must not overlap. */
  async storeWrites(): Promise<void> {
    const pendingWrites = [...this.pendingWrites];
    if (pendingWrites.length === 0) {
      return;
    }
    this.pendingWrites.clear();
    const writes = pendingWrites.map(([, prepareWrite]) => prepareWrite());
    const entries = writes.flatMap((write) => Object.entries(write.entries));
    const isStored = await this.storage
      .setMany(Object.fromEntries(entries))
      .then(
        () => true,
        () => false,
      );
    if (isStored) {
      writes.forEach((write) => write.confirmWrite());
    } else {
      this.pendingWrites = new Map([...pendingWrites, ...this.pendingWrites]);
    }
    runInAction(() => {
      this.hasFailure = !isStored;
    });
  }
}
