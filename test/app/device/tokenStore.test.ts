import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {installationStorage, storage} from '../../../src/device/storage';
import {tokenStore} from '../../../src/device/tokenStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

let keychainItem;

beforeEach(async () => {
  keychainItem = false;
  getGenericPassword.mockImplementation(async () => keychainItem);
  setGenericPassword.mockImplementation(async (username, password) => {
    keychainItem = {username, password};
    return keychainItem;
  });
  resetGenericPassword.mockImplementation(async () => {
    keychainItem = false;
  });
  await installationStorage.clear();
});

test('reads the token that was written', async () => {
  await tokenStore.writeToken('secret');
  expect(await tokenStore.readToken()).toBe('secret');
});

test('stores the token for this device only, without a biometric prompt', async () => {
  await tokenStore.writeToken('secret');
  expect(setGenericPassword).toHaveBeenCalledWith(
    expect.any(String),
    'secret',
    expect.objectContaining({accessible: 'ThisDeviceOnly', storage: 'NoAuth'}),
  );
});

test('deletes the token of an earlier installation', async () => {
  keychainItem = {password: 'stale'};
  expect(await tokenStore.readToken()).toBeNull();
  expect(keychainItem).toBe(false);
});

test('keeps the token when the app clears its own storage', async () => {
  await tokenStore.writeToken('secret');
  await storage.clear();
  expect(await tokenStore.readToken()).toBe('secret');
});

test('reads null after clearToken', async () => {
  await tokenStore.writeToken('secret');
  await tokenStore.clearToken();
  expect(await tokenStore.readToken()).toBeNull();
});

test('reads null when the item cannot be decrypted', async () => {
  await tokenStore.writeToken('secret');
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));
  expect(await tokenStore.readToken()).toBeNull();
});

test('rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(tokenStore.writeToken('secret')).rejects.toThrow(
    'did not store',
  );
});
