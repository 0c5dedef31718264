import { z } from 'zod';
import { getRecordKey, PAGE_SEPARATOR, RecordCodec } from './RecordCodec';
import type { KeyValueStorage } from '../platform/storage';

async function readRecord(
  storage: KeyValueStorage,
  namespace: string,
  name: string,
) {
  const codec = new RecordCodec(namespace, name, z.unknown());
  const { value } = await codec.readValue(storage);
  return { codec, value };
}

/**
 * Moves every record of `sourceNamespace` to `targetNamespace`. Where both have
 * a record, the target takes precedence: a list is extended at its end, and
 * any other value is kept.
 */
export async function mergeNamespaces(
  storage: KeyValueStorage,
  sourceNamespace: string,
  targetNamespace: string,
): Promise<void> {
  const sourcePrefix = getRecordKey(sourceNamespace, '');
  const allKeys = new Set(await storage.getAllKeys());
  const sourceKeys = [...allKeys].filter((key) => key.startsWith(sourcePrefix));
  const entries: Record<string, string> = {};
  for (const sourceKey of sourceKeys) {
    const relativeKey = sourceKey.slice(sourcePrefix.length);
    const [name = relativeKey] = relativeKey.split(PAGE_SEPARATOR);
    if (!allKeys.has(getRecordKey(targetNamespace, name))) {
      entries[getRecordKey(targetNamespace, relativeKey)] =
        (await storage.getItem(sourceKey)) ?? '';
    } else if (name === relativeKey) {
      const source = await readRecord(storage, sourceNamespace, name);
      const target = await readRecord(storage, targetNamespace, name);
      if (Array.isArray(source.value) && Array.isArray(target.value)) {
        const items: unknown[] = [...target.value, ...source.value];
        Object.assign(entries, target.codec.prepareWrite(items).entries);
      }
    }
  }
  await storage.setMany(entries);
  await storage.removeMany(sourceKeys);
}

/** Replaces `oldId` in every key and value of `namespace`. */
export async function replaceUuid(
  storage: KeyValueStorage,
  namespace: string,
  oldId: string,
  newId: string,
): Promise<void> {
  const prefix = getRecordKey(namespace, '');
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(prefix));
  const entries: Record<string, string> = {};
  for (const key of keys) {
    const text = (await storage.getItem(key)) ?? '';
    entries[key.replace(oldId, newId)] = text.replaceAll(oldId, newId);
  }
  await storage.setMany(entries);
  await storage.removeMany(keys.filter((key) => !(key in entries)));
}
