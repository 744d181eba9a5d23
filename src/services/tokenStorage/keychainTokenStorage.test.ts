import { getGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import { keychainTokenStorage } from './keychainTokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const credentials = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };

test('loads the credentials that it saved', async () => {
  jest.mocked(setGenericPassword).mockImplementation((username, password) => {
    const entry = { username, password, service: 'service', storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
    jest.mocked(getGenericPassword).mockResolvedValue(entry);
    return Promise.resolve(entry);
  });

  await keychainTokenStorage.save(credentials);

  expect(await keychainTokenStorage.load()).toEqual(credentials);
});

test('loads null from an empty keychain', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychainTokenStorage.load()).toBeNull();
});

test('rejects when the keychain reports that it stored nothing', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychainTokenStorage.save(credentials)).rejects.toThrow('did not store');
});
