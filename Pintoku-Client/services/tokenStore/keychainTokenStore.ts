import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureTokenStore} from './SecureTokenStore';

const service = 'jp.pintoku.app.session';

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so a token without this key is stale. */
const INSTALLATION_KEY = 'pintoku/hasStoredToken';

export const keychainTokenStore: SecureTokenStore = {
  async getToken() {
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) {
      await resetGenericPassword({service});
      return null;
    }
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('bearer', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${service}`);
    }
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },

  async clearToken() {
    await resetGenericPassword({service});
  },
};
