import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '../context/deviceTypes';
import {installationStorage} from './storage';

const KEYCHAIN_SERVICE = 'foyer.session';
const KEYCHAIN_ACCOUNT = 'token';
const INITIALISED_KEY = 'isKeychainInitialised';

async function clearToken(): Promise<void> {
  await resetGenericPassword({service: KEYCHAIN_SERVICE});
}

/** iOS keeps keychain items after an uninstall, but deletes `installationStorage`. */
async function clearTokenOnFirstRun(): Promise<void> {
  if ((await installationStorage.getItem(INITIALISED_KEY)) === null) {
    await clearToken();
    await installationStorage.setItem(INITIALISED_KEY, 'true');
  }
}

async function readToken(): Promise<string | null> {
  await clearTokenOnFirstRun();
  // Android rejects every read once its Keystore key is lost. A new sign-in replaces the item.
  const credentials = await getGenericPassword({
    service: KEYCHAIN_SERVICE,
  }).catch(() => null);
  return credentials ? credentials.password : null;
}

async function writeToken(token: string): Promise<void> {
  await clearTokenOnFirstRun();
  const result = await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error('The keychain did not store the token');
  }
}

export const tokenStore: TokenStore = {readToken, writeToken, clearToken};
