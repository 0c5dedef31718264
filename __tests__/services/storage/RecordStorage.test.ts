import { z } from 'zod';
import { RecordStorage } from '../../../src/services/storage/RecordStorage';
import { ManualScheduler } from '../../../test/ManualScheduler';
import { MemoryKeyValueStorage } from '../../../test/memoryStorage';

const listSchema = z.array(z.number());
const STORED_LIST = '{"formatVersion":2,"data":[1]}';

function createStorage(storedText = STORED_LIST) {
  const keyValueStorage = new MemoryKeyValueStorage({
    'user/list': storedText,
  });
  const scheduler = new ManualScheduler(0);
  const storage = new RecordStorage({ keyValueStorage, scheduler }, 'user');
  return {
    advanceTime: (durationMs) =>
      scheduler.advanceTime(durationMs, () => new Promise(setImmediate)),
    keyValueStorage,
    storage,
    record: storage.createRecord('list', listSchema, []),
  };
}

it('applies an update made before loading to the stored value', async () => {
  const { storage, record } = createStorage();

  record.update((list) => [...list, 2]);
  await storage.flush();

  expect(record.value).toEqual([1, 2]);
});

it("writes one tick's changes together, even if a record has to load first", async () => {
  const { keyValueStorage, storage, record } = createStorage();
  const loadedRecord = storage.openRecord('other', listSchema, []);
  await storage.waitForReads();
  const setMany = jest.spyOn(keyValueStorage, 'setMany');

  loadedRecord.set([3]);
  record.set([2]);
  await storage.flush();

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['user/other', 'user/list'],
  ]);
});

it('retries a failed write with the newest value', async () => {
  const { keyValueStorage, storage, record } = createStorage();
  keyValueStorage.isFull = true;
  for (const value of [[2], [3]]) {
    record.set(value);
    await storage.flush();
  }
  keyValueStorage.isFull = false;

  await storage.flush();

  expect(keyValueStorage.items.get('user/list')).toContain('[3]');
  expect(storage.hasWriteFailure).toBe(false);
});

it('writes nothing after closing, not even a write that failed before', async () => {
  const { keyValueStorage, storage, record } = createStorage();
  keyValueStorage.isFull = true;
  record.set([2]);
  await storage.close();
  keyValueStorage.isFull = false;

  record.set([3]);
  await storage.flush();

  expect(keyValueStorage.items.get('user/list')).toBe(STORED_LIST);
});

it.each([
  ['of another format version', '{"formatVersion":3,"data":[1]}'],
  ['that does not fit its schema', '{"formatVersion":1,"data":["one"]}'],
])('keeps a copy of a record %s and uses the default', async (_, text) => {
  const { keyValueStorage, storage, record } = createStorage(text);

  await record.load();
  await storage.flush();

  expect(record.value).toEqual([]);
  expect([...keyValueStorage.items]).toContainEqual([
    expect.stringMatching(/^user\/unreadable\/list\//),
    text,
  ]);
});

it('repeats a failed write without a further change', async () => {
  const { keyValueStorage, storage, record, advanceTime } = createStorage();
  keyValueStorage.isFull = true;
  record.set([2]);
  await storage.flush();
  keyValueStorage.isFull = false;

  await advanceTime(2_000);

  expect(keyValueStorage.items.get('user/list')).toContain('[2]');
});

it('loads a record whose first read failed', async () => {
  const { keyValueStorage, storage, record } = createStorage();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(keyValueStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Disk I/O error'));

  await record.load();

  expect(record.value).toEqual([1]);
  expect(storage.hasReadFailure).toBe(false);
});

describe('a change to a record whose reads keep failing', () => {
  async function changeUnreadRecord() {
    const context = createStorage();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const getItem = jest
      .spyOn(context.keyValueStorage, 'getItem')
      .mockRejectedValue(new Error('Disk I/O error'));
    context.record.update((list) => [...list, 2]);
    const isStored = await context.storage.flush();
    const getStoredText = () => context.keyValueStorage.items.get('user/list');
    return { ...context, getItem, isStored, getStoredText };
  }

  it('applies in memory and leaves the stored value alone', async () => {
    const { record, getStoredText } = await changeUnreadRecord();

    expect(record.value).toEqual([2]);
    expect(getStoredText()).toBe(STORED_LIST);
  });

  it('is reported as unsaved, and not as a damaged record', async () => {
    const { storage, isStored } = await changeUnreadRecord();

    expect(isStored).toBe(false);
    expect(storage.hasUnsavedChanges).toBe(true);
    expect(storage.unreadableRecordNames.value).toEqual([]);
  });

  it('is added to the stored value once a read succeeds', async () => {
    const { storage, getItem, advanceTime, getStoredText } =
      await changeUnreadRecord();
    await advanceTime(10_000);
    getItem.mockRestore();

    await advanceTime(30_000);

    expect(getStoredText()).toContain('[1,2]');
    expect(storage.hasUnsavedChanges).toBe(false);
    expect(storage.hasReadFailure).toBe(false);
  });

  it('replaces the stored value when the player discards it', async () => {
    const { storage, getStoredText } = await changeUnreadRecord();

    await storage.discardUnreadRecords();

    expect(await storage.flush()).toBe(true);
    expect(getStoredText()).toContain('[2]');
  });
});
