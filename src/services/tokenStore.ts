export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Keeps the session's tokens across restarts. */
export interface TokenStore {
  getTokens(): Promise<Tokens | null>;
  setTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
