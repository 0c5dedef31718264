import * as Keychain from 'react-native-keychain';
import { secureStorage } from '../../src/native/secureStorage';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {
    getConstants: () => ({}),
  };
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(async () => ({})),
    resetGenericPassword: jest.fn(),
  };
});

const service = 'app.breachbell';

it('stores the secret on this device, readable while it is locked', async () => {
  await secureStorage.writeSecret('secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    expect.any(String),
    'secret',
    {
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

it('rejects if the keychain does not store the secret', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.writeSecret('secret')).rejects.toThrow(service);
});

it.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('reads the keychain result %j as %j', async (result, expected) => {
  Keychain.getGenericPassword.mockResolvedValueOnce(result);

  expect(await secureStorage.readSecret()).toBe(expected);
  expect(Keychain.getGenericPassword).toHaveBeenLastCalledWith({ service });
});

it('does not report a locked keychain as empty', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(secureStorage.readSecret()).rejects.toThrow('locked');
});

it('deletes the secret', async () => {
  await secureStorage.deleteSecret();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
