import { z } from 'zod';
import { RecordStorage } from '../../../src/services/storage/RecordStorage';
import { MemoryKeyValueStorage } from '../../../test/memoryStorage';

const listSchema = z.array(z.number());
const STORED_LIST = '{"formatVersion":1,"data":[1]}';

function createStorage(storedText = STORED_LIST) {
  const keyValueStorage = new MemoryKeyValueStorage({
    'user/list': storedText,
  });
  const storage = new RecordStorage(keyValueStorage, 'user');
  return {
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
  ['of another format version', '{"formatVersion":2,"data":[1]}'],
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

it('never overwrites a record whose read failed', async () => {
  const { keyValueStorage, storage, record } = createStorage();
  jest
    .spyOn(keyValueStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Disk I/O error'));

  record.update((list) => [...list, 2]);
  await storage.flush();

  expect(keyValueStorage.items.get('user/list')).toBe(STORED_LIST);
  expect(storage.unreadableRecordNames.value).toEqual(['list']);
});
