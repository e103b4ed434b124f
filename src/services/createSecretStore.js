const ACCOUNT_NAME = 'cueline';

/** Keeps each secret as a Keychain item on iOS, and encrypted with a Keystore key on Android. */
export function createSecretStore(keychain) {
  return {
    async getSecret(key) {
      const credentials = await keychain.getGenericPassword({service: key});
      return credentials ? credentials.password : null;
    },

    async setSecret(key, text) {
      // A stream and its session outlast the screen lock, so reading must not need an unlock.
      const result = await keychain.setGenericPassword(ACCOUNT_NAME, text, {
        service: key,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store key ${key}`);
      }
    },

    async deleteSecret(key) {
      await keychain.resetGenericPassword({service: key});
    },

    listKeys: () => keychain.getAllGenericPasswordServices(),
  };
}
