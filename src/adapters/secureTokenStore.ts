import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStore } from '@/services/tokenStore';

/** Both tokens are one value, so an interrupted write cannot leave a mismatched pair. */
const TOKENS_KEY = 'basta.tokens';
const TOKEN_TO_REVOKE_KEY = 'basta.tokenToRevoke';

/** The background task reads the tokens while the phone is locked. Backups exclude them. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async getTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },
  setTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),

  getTokenToRevoke: () => SecureStore.getItemAsync(TOKEN_TO_REVOKE_KEY, OPTIONS),
  setTokenToRevoke: (refreshToken) =>
    refreshToken === null
      ? SecureStore.deleteItemAsync(TOKEN_TO_REVOKE_KEY, OPTIONS)
      : SecureStore.setItemAsync(TOKEN_TO_REVOKE_KEY, refreshToken, OPTIONS),
};
