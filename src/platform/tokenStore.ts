import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { KeyValueStore, TokenStore } from '../services/platformServices';

const TOKEN_KEY = 'sessionToken';
const TOKEN_FLAG_KEY = 'hasSessionToken';
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * The iOS keychain survives a reinstall and ignores a failed deletion, so a token is valid only
 * while its flag exists in `flags`.
 */
export function createTokenStore(flags: KeyValueStore): TokenStore {
  return {
    async readToken() {
      if ((await flags.getItem(TOKEN_FLAG_KEY)) === null) {
        await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
        return null;
      }
      try {
        return await SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
      } catch (error) {
        // Android cannot decrypt a token that was restored from another phone's backup.
        if (Platform.OS === 'android') return null;
        throw error;
      }
    },

    async writeToken(token) {
      await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
      await flags.setItem(TOKEN_FLAG_KEY, 'true');
    },

    async deleteToken() {
      await flags.removeItem(TOKEN_FLAG_KEY);
      await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
    },
  };
}
