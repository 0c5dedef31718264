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

function parseSecret(secret: string): KeychainData {
  try {
    return parseRecord(secret, keychainDataSchema);
  } catch {
    // The message of a JSON syntax error can quote a token.
    logError('parseSecret', 'The keychain item is not a valid record');
    return EMPTY_KEYCHAIN_DATA;
  }
}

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
    const data = parseSecret(secret);
    if (installation !== null) {
      return data;
    }
    const remainingData = removeAllUsers(data);
    await this.writeData(remainingData);
    return remainingData;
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
    // Writing the key only once lets a sign-out succeed on a full disk.
    if (
      data.users.length > 0 &&
      (await keyValueStorage.getItem(INSTALLATION_KEY)) === null
    ) {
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
