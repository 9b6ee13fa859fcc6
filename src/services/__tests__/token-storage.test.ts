import * as SecureStore from 'expo-secure-store';

import { deviceStorage } from '@/stores/device-storage';

import { secureTokenStorage } from '../token-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(() => secureTokenStorage.writeToken('session-token'));

test('reads the token that was written', async () => {
  expect(await secureTokenStorage.readToken()).toBe('session-token');
});

test('ignores a keychain token that survived a reinstall', async () => {
  deviceStorage.removeItem('has-session-token');

  expect(await secureTokenStorage.readToken()).toBeNull();
});

test('removes a deleted token from the keychain', async () => {
  await secureTokenStorage.deleteToken();

  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
});
