import { getRecordKey } from '../../services/storage/RecordCodec';
import type { KeyValueStorage } from '../../services/platform/storage';

export async function eraseNamespace(
  storage: KeyValueStorage,
  namespace: string,
): Promise<void> {
  const keyPrefix = getRecordKey(namespace, '');
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter((key) => key.startsWith(keyPrefix)));
}

/**
 * This also removes the installation key. If the process ends right after, the
 * next start therefore deletes the keychain's users, as after a reinstall.
 */
export async function eraseAllRecords(
  storage: KeyValueStorage,
  retainedKeys: string[],
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter((key) => !retainedKeys.includes(key)));
}
