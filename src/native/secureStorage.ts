import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../services/platform/storage';

const SERVICE = 'app.breachbell';
const USERNAME = 'secrets';

export const secureStorage: SecureStorage = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    // Both options let the app reconnect while the phone is locked.
    const result = await setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain write failed for service ${SERVICE}`);
    }
  },
  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
