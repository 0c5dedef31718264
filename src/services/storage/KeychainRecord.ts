import { z } from 'zod';
import {
  cleanupRequestSchema,
  UNKNOWN_BACKEND_URL,
  userSchema,
} from '../../types/user';
import { logError, runDetached } from '../../utils/logError';
import { parseRecord, serializeRecord } from './recordFormat';
import type { BackendSession, CleanupRequest } from '../../types/user';
import type { AppServices } from '../platform/AppServices';

// iOS keeps keychain items after an uninstall, but not this key.
const INSTALLATION_KEY = 'installation';

const keychainDataSchema = z.object({
  users: z.array(userSchema),
  activeUserId: z.string().nullable(),
  cleanupRequests: z.array(cleanupRequestSchema),
});

export type KeychainData = z.infer<typeof keychainDataSchema>;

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
      'config' | 'secureStorage' | 'keyValueStorage'
    >,
  ) {}

  /** Rejects while the keychain is locked. */
  async readData(): Promise<KeychainData> {
    const { config, secureStorage, keyValueStorage } = this.services;
    const [secret, installation] = await Promise.all([
      secureStorage.readSecret(),
      keyValueStorage.getItem(INSTALLATION_KEY),
    ]);
    if (secret === null) {
      return EMPTY_KEYCHAIN_DATA;
    }
    const storedData = parseSecret(secret);
    const data = assignBackendUrl(storedData, config.defaultBackendUrl);
    if (installation === null) {
      const remainingData = removeAllUsers(data);
      await this.writeData(remainingData);
      return remainingData;
    }
    if (data !== storedData) {
      runDetached('writeData', this.writeData(data));
    }
    return data;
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

/** Format version 1 stored no origin: its tokens came from the build's backend. */
function assignBackendUrl(
  data: KeychainData,
  backendUrl: string | null,
): KeychainData {
  const { users, cleanupRequests } = data;
  const lacksOrigin = (session: BackendSession) =>
    session.backendUrl === UNKNOWN_BACKEND_URL;
  if (!backendUrl || ![...users, ...cleanupRequests].some(lacksOrigin)) {
    return data;
  }
  const addOrigin = <Session extends BackendSession>(session: Session) =>
    lacksOrigin(session) ? { ...session, backendUrl } : session;
  return {
    ...data,
    users: users.map(addOrigin),
    cleanupRequests: cleanupRequests.map(addOrigin),
  };
}

/** Keeps only what is needed to delete the users' backend accounts. */
function removeAllUsers(data: KeychainData): KeychainData {
  const deletions = data.users.map(
    ({ backendUrl, sessionToken }): CleanupRequest => ({
      operation: 'deleteAccount',
      backendUrl,
      sessionToken,
    }),
  );
  return {
    ...EMPTY_KEYCHAIN_DATA,
    cleanupRequests: [...deletions, ...data.cleanupRequests].filter(
      ({ operation }) => operation !== 'deletePushRoute',
    ),
  };
}
