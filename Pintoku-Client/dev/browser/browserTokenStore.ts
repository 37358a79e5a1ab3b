import type {SecureTokenStore} from '../../services/tokenStore/SecureTokenStore';

export const TOKEN_STORAGE_KEY = 'pintoku-dev-token';

/** A browser has no keychain, which is one reason that it is for development only. */
export const browserTokenStore: SecureTokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
