import { z } from 'zod';
import { mergeNamespaces } from '../../../src/services/storage/mergeNamespaces';
import { RecordCodec } from '../../../src/services/storage/RecordCodec';
import { MemoryKeyValueStorage } from '../../../test/memoryStorage';

const createCodec = (namespace) =>
  new RecordCodec(namespace, 'list', z.unknown());
const createList = (prefix) =>
  Array.from({ length: 1_000 }, (_, index) => `${prefix}${index}`);

const FORMATS = {
  'version 1': (namespace, data) => ({
    [`${namespace}/list`]: JSON.stringify({ formatVersion: 1, data }),
  }),
  paged: (namespace, data) => createCodec(namespace).prepareWrite(data).entries,
};

async function mergeEntries(entries) {
  const storage = new MemoryKeyValueStorage(entries);
  await mergeNamespaces(storage, 'source', 'target');
  const { value } = await createCodec('target').readValue(storage);
  return { storage, value };
}

it.each([
  ['version 1', 'version 1'],
  ['version 1', 'paged'],
  ['paged', 'version 1'],
  ['paged', 'paged'],
])('appends a %s list to a %s list', async (sourceFormat, targetFormat) => {
  const { value } = await mergeEntries({
    ...FORMATS[sourceFormat]('source', createList('source')),
    ...FORMATS[targetFormat]('target', createList('target')),
  });

  expect(value).toEqual([...createList('target'), ...createList('source')]);
});

it('moves a paged list that the target lacks, and leaves no key behind', async () => {
  const list = createList('source');

  const { storage, value } = await mergeEntries(FORMATS.paged('source', list));

  expect(value).toEqual(list);
  expect([...storage.items.keys()].join()).not.toContain('source');
});

it("keeps the target's value if it is not a list", async () => {
  const { value } = await mergeEntries({
    ...FORMATS.paged('source', 'dark'),
    ...FORMATS.paged('target', 'light'),
  });

  expect(value).toBe('light');
});

it('migrates the items of a version 1 list that it appends', async () => {
  const oldRaid = { id: 'old', answer: { response: 'confirmed' } };
  const storage = new MemoryKeyValueStorage({
    'source/raids': JSON.stringify({ formatVersion: 1, data: [oldRaid] }),
    'target/raids': JSON.stringify({ formatVersion: 2, data: [{ id: 'new' }] }),
  });

  await mergeNamespaces(storage, 'source', 'target');

  expect(JSON.parse(storage.items.get('target/raids'))).toEqual({
    formatVersion: 2,
    data: [{ id: 'new' }, { id: 'old', response: 'confirmed' }],
  });
});
