import { action, makeObservable, observableRef } from 'mobx';

type Update<Value> = (value: Value) => Value;

export interface ReadListener<Value> {
  onRead(value: Value): void;
  /** The read is retried, so `onRead` can still follow. */
  onFailure(): void;
}

interface RecordAccess<Value> {
  readValue(listener: ReadListener<Value>): Promise<void>;
  writeValue(value: Value): void;
  /** Reports a change that cannot be written before a read has succeeded. */
  deferWrite(): void;
}

/**
 * An immutable, observable value that is written whenever it is replaced.
 *
 * After a failed read it works on the default value, so that alarms still ring,
 * and writes nothing. Once a read succeeds, it repeats those updates on the
 * stored value.
 */
export class PersistedRecord<Value> {
  value: Value;
  isLoaded = false;
  /** Whether `value` lacks the stored data, because the read failed. */
  hasReadFailure = false;
  private loadPromise: Promise<void> | null = null;
  private pendingUpdates: Update<Value>[] = [];

  constructor(
    defaultValue: Value,
    private readonly access: RecordAccess<Value>,
  ) {
    this.value = defaultValue;
    makeObservable<this, 'finishLoading'>(this, {
      value: observableRef,
      isLoaded: observableRef,
      hasReadFailure: observableRef,
      update: action,
      finishLoading: action,
    });
  }

  load(): Promise<void> {
    this.loadPromise ??= this.access.readValue({
      onRead: (storedValue) => this.finishLoading(storedValue, false),
      onFailure: () => this.finishLoading(this.value, true),
    });
    return this.loadPromise;
  }

  /**
   * Loads the record first if necessary, and then applies `getNewValue`, which
   * must have no side effects.
   */
  update(getNewValue: Update<Value>): void {
    if (!this.isLoaded) {
      this.pendingUpdates.push(getNewValue);
      void this.load();
      return;
    }
    const newValue = getNewValue(this.value);
    if (newValue === this.value) {
      return;
    }
    this.value = newValue;
    if (this.hasReadFailure) {
      this.pendingUpdates.push(getNewValue);
      this.access.deferWrite();
    } else {
      this.access.writeValue(newValue);
    }
  }

  set(value: Value): void {
    this.update(() => value);
  }

  private finishLoading(value: Value, hasReadFailure: boolean): void {
    this.value = value;
    this.isLoaded = true;
    this.hasReadFailure = hasReadFailure;
    this.pendingUpdates.splice(0).forEach((update) => this.update(update));
  }
}
