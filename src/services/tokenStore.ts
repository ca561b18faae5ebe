export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Keeps the session's tokens across restarts. */
export interface TokenStore {
  getTokens(): Promise<Tokens | null>;
  setTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
  /** The refresh token of a signed-out session that the server has not revoked yet. */
  getTokenToRevoke(): Promise<string | null>;
  setTokenToRevoke(refreshToken: string | null): Promise<void>;
}
