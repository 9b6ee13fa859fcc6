import * as SecureStore from 'expo-secure-store';

import { deviceStorage } from '@/stores/device-storage';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = 'session-token';
// The iOS keychain survives a reinstall and MMKV does not. A token is valid only with this marker.
const MARKER_KEY = 'has-session-token';

export const secureTokenStorage: TokenStorage = {
  async readToken() {
    if (deviceStorage.getItem(MARKER_KEY) === null) return null;
    return SecureStore.getItemAsync(TOKEN_KEY);
  },

  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    deviceStorage.setItem(MARKER_KEY, 'true');
  },

  async deleteToken() {
    deviceStorage.removeItem(MARKER_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
