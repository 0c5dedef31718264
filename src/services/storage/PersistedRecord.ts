import { action, makeObservable, observableRef } from 'mobx';

type Update<Value> = (value: Value) => Value;

interface RecordAccess<Value> {
  readValue(onRead: (value: Value) => void): Promise<void>;
  writeValue(value: Value): void;
}

/** An immutable, observable value that is written whenever it is replaced. */
export class PersistedRecord<Value> {
  value: Value;
  isLoaded = false;
  private loadPromise: Promise<void> | null = null;
  private pendingUpdates: Update<Value>[] = [];

  constructor(
    defaultValue: Value,
    private readonly access: RecordAccess<Value>,
  ) {
    this.value = defaultValue;
    makeObservable<this, 'applyStoredValue'>(this, {
      value: observableRef,
      isLoaded: observableRef,
      update: action,
      applyStoredValue: action,
    });
  }

  load(): Promise<void> {
    this.loadPromise ??= this.access.readValue((storedValue) =>
      this.applyStoredValue(storedValue),
    );
    return this.loadPromise;
  }

  /** Loads the record first if necessary, and then applies `getNewValue`. */
  update(getNewValue: Update<Value>): void {
    if (!this.isLoaded) {
      this.pendingUpdates.push(getNewValue);
      void this.load();
      return;
    }
    const newValue = getNewValue(this.value);
    if (newValue !== this.value) {
      this.value = newValue;
      this.access.writeValue(newValue);
    }
  }

  set(value: Value): void {
    this.update(() => value);
  }

  private applyStoredValue(storedValue: Value): void {
    this.value = storedValue;
    this.isLoaded = true;
    this.pendingUpdates.splice(0).forEach((update) => this.update(update));
  }
}
