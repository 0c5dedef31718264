import { z } from 'zod';
import { parseRecord, serializeRecord } from './recordFormat';
import { getRecordKey } from './RecordStorage';
import type { KeyValueStorage } from '../platform/storage';

const listSchema = z.array(z.unknown());

function mergeRecords(sourceText: string, targetText: string): string {
  try {
    return serializeRecord([
      ...parseRecord(targetText, listSchema),
      ...parseRecord(sourceText, listSchema),
    ]);
  } catch {
    return targetText;
  }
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
  const allKeys = await storage.getAllKeys();
  const sourceKeys = allKeys.filter((key) => key.startsWith(sourcePrefix));
  const entries: Record<string, string> = {};
  for (const sourceKey of sourceKeys) {
    const recordName = sourceKey.slice(sourcePrefix.length);
    const targetKey = getRecordKey(targetNamespace, recordName);
    const sourceText = await storage.getItem(sourceKey);
    const targetText = await storage.getItem(targetKey);
    if (sourceText !== null) {
      entries[targetKey] =
        targetText === null ? sourceText : mergeRecords(sourceText, targetText);
    }
  }
  await storage.setMany(entries);
  await storage.removeMany(sourceKeys);
}
