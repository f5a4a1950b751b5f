import * as library from 'react-native-keychain';
import { createFakeStorage } from '@testing/fakeServices';
import { createKeychain } from './keychain';

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
    STORAGE_TYPE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: jest.fn(async (username, password) => {
      credentials = { username, password };
      return { service: 'session' };
    }),
    resetGenericPassword: async () => {
      credentials = false;
    },
  };
});

async function storeSecret() {
  const storage = createFakeStorage();
  await createKeychain(storage).setSecret('token');
  return storage;
}

it('returns the secret after a restart', async () => {
  const storage = await storeSecret();

  expect(await createKeychain(storage).getSecret()).toBe('token');
});

it('erases the secret of an earlier installation', async () => {
  await storeSecret();

  const secret = await createKeychain(createFakeStorage()).getSecret();

  expect(secret).toBeNull();
  expect(await library.getGenericPassword()).toBe(false);
});

it('returns null after clearSecret', async () => {
  const keychain = createKeychain(await storeSecret());

  await keychain.clearSecret();

  expect(await keychain.getSecret()).toBeNull();
});

it('restricts the secret to this device', async () => {
  await storeSecret();

  expect(library.setGenericPassword.mock.lastCall[2].accessible).toBe(
    'this-device-only',
  );
});

it('rejects when the write fails', async () => {
  library.setGenericPassword.mockResolvedValueOnce(false);

  await expect(storeSecret()).rejects.toThrow('setGenericPassword failed');
});
