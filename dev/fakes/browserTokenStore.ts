import type { Tokens, TokenStore } from '@/services/tokenStore';

import { TOKENS_STORAGE_KEY } from '../browser/storageKeys';

export const browserTokenStore: TokenStore = {
  getTokens: async () =>
    JSON.parse(localStorage.getItem(TOKENS_STORAGE_KEY) ?? 'null') as Tokens | null,
  setTokens: async (tokens) => localStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_STORAGE_KEY),
};
