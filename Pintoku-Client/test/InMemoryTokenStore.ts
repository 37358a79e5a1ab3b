import type {SecureTokenStore} from '../services/tokenStore/SecureTokenStore';

export class InMemoryTokenStore implements SecureTokenStore {
  private token: string | null = null;

  async getToken() {
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async clearToken() {
    this.token = null;
  }
}
