import { z } from 'zod';
import { userSchema } from '../../types/user';
import { logError } from '../../utils/logError';
import { parseRecord, serializeRecord } from './recordFormat';
import type { AppServices } from '../platform/AppServices';

// iOS keeps keychain items after an uninstall, but not this key.
const INSTALLATION_KEY = 'installation';

const keychainDataSchema = z.object({
  users: z.array(userSchema),
  activeUserId: z.string().nullable(),
  /** Backend requests that must complete after a sign-out or a deletion. */
  cleanupRequests: z.array(
    z.object({
      operation: z.enum(['deleteAccount', 'deletePushRoute']),
      sessionToken: z.string(),
    }),
  ),
});

export type KeychainData = z.infer<typeof keychainDataSchema>;
export type CleanupRequest = KeychainData['cleanupRequests'][number];

export const EMPTY_KEYCHAIN_DATA: KeychainData = {
  users: [],
  activeUserId: null,
  cleanupRequests: [],
};

/** The app's one keychain item. */
export class KeychainRecord {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Pick<
      AppServices,
      'secureStorage' | 'keyValueStorage'
    >,
  ) {}

  /** Rejects while the keychain is locked. */
  async readData(): Promise<KeychainData> {
    const { secureStorage, keyValueStorage } = this.services;
    const [secret, installation] = await Promise.all([
      secureStorage.readSecret(),
      keyValueStorage.getItem(INSTALLATION_KEY),
    ]);
    if (secret === null) {
      return EMPTY_KEYCHAIN_DATA;
    }
    try {
      const data = parseRecord(secret, keychainDataSchema);
      return installation === null ? removeAllUsers(data) : data;
    } catch (error) {
      logError('parseRecord', error);
      return EMPTY_KEYCHAIN_DATA;
    }
  }

  /** Writes in call order. */
  writeData(data: KeychainData): Promise<void> {
    const write = this.lastWrite.then(() => this.replaceSecret(data));
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }

  private async replaceSecret(data: KeychainData): Promise<void> {
    const { secureStorage, keyValueStorage } = this.services;
    if (data.users.length === 0 && data.cleanupRequests.length === 0) {
      return secureStorage.deleteSecret();
    }
    if (data.users.length > 0) {
      await keyValueStorage.setMany({
        [INSTALLATION_KEY]: serializeRecord(true),
      });
    }
    return secureStorage.writeSecret(serializeRecord(data));
  }
}

/** Keeps only what is needed to delete the users' backend accounts. */
export function removeAllUsers(data: KeychainData): KeychainData {
  const deletions = data.users.map(({ sessionToken }): CleanupRequest => ({
    operation: 'deleteAccount',
    sessionToken,
  }));
  return {
    ...EMPTY_KEYCHAIN_DATA,
    cleanupRequests: [...deletions, ...data.cleanupRequests].filter(
      ({ operation }) => operation === 'deleteAccount',
    ),
  };
}
