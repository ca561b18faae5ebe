import type { Tokens, TokenStore } from '@/services/tokenStore';

import { TOKENS_STORAGE_KEY } from '../browser/storageKeys';

const TOKEN_TO_REVOKE_KEY = 'basta.dev.tokenToRevoke';

export const browserTokenStore: TokenStore = {
  getTokens: async () =>
    JSON.parse(localStorage.getItem(TOKENS_STORAGE_KEY) ?? 'null') as Tokens | null,
  setTokens: async (tokens) => localStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_STORAGE_KEY),
  getTokenToRevoke: async () => localStorage.getItem(TOKEN_TO_REVOKE_KEY),
  setTokenToRevoke: async (refreshToken) =>
    refreshToken === null
      ? localStorage.removeItem(TOKEN_TO_REVOKE_KEY)
      : localStorage.setItem(TOKEN_TO_REVOKE_KEY, refreshToken),
};
