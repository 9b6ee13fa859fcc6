import type { TokenStorage } from '@/services/token-storage';

const TOKEN_KEY = 'dev.session-token';

/** Browsers have no keychain. */
export const webTokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
