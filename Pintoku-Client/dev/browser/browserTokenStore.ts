import type {SecureTokenStore} from '../../services/tokenStore/SecureTokenStore';
import {TOKEN_STORAGE_KEY} from './tokenStorageKey';

/** A browser has no keychain, which is one reason that it is for development only. */
export const browserTokenStore: SecureTokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
