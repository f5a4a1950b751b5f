import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain, KeyValueStorage } from '../types';

const service = 'uk.nowtleft.vendor.session';

// An iOS keychain entry outlives an uninstall and `storage` does not, so an
// entry without this key belongs to an earlier installation.
const SECRET_WRITTEN_KEY = 'native.keychainSecretWritten.v1';

export function createKeychain(storage: KeyValueStorage): Keychain {
  async function clearSecret(): Promise<void> {
    storage.removeItem(SECRET_WRITTEN_KEY);
    await resetGenericPassword({ service });
  }

  async function getSecret(): Promise<string | null> {
    if (storage.getItem(SECRET_WRITTEN_KEY) === null) {
      await clearSecret();
      return null;
    }
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  }

  async function setSecret(secret: string): Promise<void> {
    const result = await setGenericPassword('vendor', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service=${service}`);
    }
    storage.setItem(SECRET_WRITTEN_KEY, 'true');
  }

  return { getSecret, setSecret, clearSecret };
}
