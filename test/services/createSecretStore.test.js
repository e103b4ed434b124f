import {createSecretStore} from '../../src/services/createSecretStore';

const KEYCHAIN_CONSTANTS = {
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
};

test('returns null for an absent secret', async () => {
  const secretStore = createSecretStore({getGenericPassword: async () => false});

  expect(await secretStore.getSecret('token')).toBeNull();
});

test('stores a secret so that a locked phone can read it', async () => {
  const setGenericPassword = jest.fn(async () => ({service: 'token'}));

  await createSecretStore({...KEYCHAIN_CONSTANTS, setGenericPassword}).setSecret('token', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('cueline', 'secret', {
    service: 'token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  const keychain = {...KEYCHAIN_CONSTANTS, setGenericPassword: async () => false};

  await expect(createSecretStore(keychain).setSecret('token', 'secret')).rejects.toThrow('token');
});
