import fc from 'fast-check';
import { z } from 'zod';
import { MAX_PAGE_BYTES } from '../../../src/services/storage/paginateList';
import { RecordCodec } from '../../../src/services/storage/RecordCodec';
import { MemoryKeyValueStorage } from '../../../test/memoryStorage';

const listSchema = z.array(z.object({ text: z.string() }));

const createCodec = () => new RecordCodec('user', 'list', listSchema);
const createItem = (index, length = 240) => ({
  text: String(index).padEnd(length, '.'),
});
const createItems = (length) =>
  Array.from({ length }, (_, index) => createItem(index));

async function storeList(items) {
  const storage = new MemoryKeyValueStorage();
  const codec = createCodec();
  /** Resolves to the number of bytes written. */
  const writeList = async (list) => {
    const { entries, confirmWrite } = codec.prepareWrite(list);
    storage.writtenByteCount = 0;
    await storage.setMany(entries);
    confirmWrite();
    return storage.writtenByteCount;
  };
  await writeList(items);
  return { storage, writeList };
}

it('reads back the list after any sequence of edits', () => {
  const editArbitrary = fc.record({
    index: fc.nat(60),
    deleteCount: fc.nat(20),
    itemLengths: fc.array(fc.nat(3_000), { maxLength: 20 }),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(editArbitrary), async (edits) => {
      let list = createItems(40);
      const { storage, writeList } = await storeList(list);
      for (const { index, deleteCount, itemLengths } of edits) {
        const items = itemLengths.map((length) => createItem(length, length));
        list = list.toSpliced(index, deleteCount, ...items);
        await writeList(list);
      }

      expect((await createCodec().readValue(storage)).value).toEqual(list);
    }),
  );
});

it.each([
  ['prepending and trimming', (list) => [createItem(-1), ...list.slice(0, -1)]],
  ['appending', (list) => [...list, createItem(-1)]],
  ['replacing', (list) => list.with(250, createItem(-1))],
  ['deleting', (list) => list.toSpliced(250, 1)],
])('writes a few pages of a long list when %s an item', async (_, edit) => {
  const list = createItems(500);
  const { writeList } = await storeList(list);

  expect(await writeList(edit(list))).toBeLessThan(3 * MAX_PAGE_BYTES);
});

it('keeps the pages full while items are appended one at a time', async () => {
  const list = createItems(120);
  const { storage, writeList } = await storeList([]);

  for (const index of list.keys()) {
    await writeList(list.slice(0, index + 1));
  }

  expect(storage.items.size).toBe(1 + 120 / 6);
});

it('erases the text of deleted items', async () => {
  const { storage, writeList } = await storeList(createItems(50));

  await writeList([]);

  expect([...storage.items.values()].join()).not.toContain('...');
});

it('loses only the items of a damaged page', async () => {
  const list = createItems(18);
  const { storage } = await storeList(list);
  storage.items.set('user/list#1', '{"formatVer');

  expect(await createCodec().readValue(storage)).toMatchObject({
    value: list.toSpliced(6, 6),
    damagedTexts: ['{"formatVer'],
  });
});

it('reports the pages of a damaged index, so that they are copied', async () => {
  const { storage } = await storeList(createItems(18));
  storage.items.set('user/list', '{"formatVer');

  const { damagedTexts } = await createCodec().readValue(storage);

  expect(damagedTexts).toEqual(
    expect.arrayContaining([...storage.items.values()]),
  );
});
