import type { Keychain, SecretName } from '@holdall/services';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';

// `cloudSync` is part of an item's identity on iOS, so every call passes the same options.
const ITEM_OPTIONS = {
  sessionToken: {
    service: 'app.holdall.sessionToken',
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    cloudSync: false,
  },
  // iCloud Keychain, which is end-to-end encrypted, carries the key to the user's next iPhone.
  recoveryKey: {
    service: 'app.holdall.recoveryKey',
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    cloudSync: true,
  },
} satisfies Record<SecretName, SetOptions>;

// When Android loses a Keystore key, the library generates another, and every later read of the
// item fails with this message. The error has no code of its own.
const LOST_KEYSTORE_KEY_MESSAGE = 'Authentication tag verification failed';

export const deviceKeychain: Keychain = {
  async getSecret(name) {
    try {
      const credentials = await getGenericPassword(ITEM_OPTIONS[name]);
      return credentials ? credentials.password : undefined;
    } catch (error) {
      if (String(error).includes(LOST_KEYSTORE_KEY_MESSAGE)) {
        return undefined;
      }
      throw error;
    }
  },
  async setSecret(name, value) {
    const options = { ...ITEM_OPTIONS[name], storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
    if (!(await setGenericPassword(name, value, options))) {
      throw new Error(`The keychain did not store "${name}"`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword(ITEM_OPTIONS[name]);
  },
};
