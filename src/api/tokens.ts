import { create } from 'zustand';

import type { TokenStore } from '@/services/tokenStore';

import type { Schemas } from './types';

export type TokenPair = Schemas['TokenPair'];

interface TokenState {
  tokens: TokenPair | null;
  /** Increases at each sign-in and sign-out, and stays constant across token refreshes. */
  sessionNumber: number;
}

const useTokenState = create<TokenState>(() => ({ tokens: null, sessionNumber: 0 }));

let tokenStore: TokenStore;

/** Reads the stored tokens into memory, and makes `store` the target of later writes. */
export async function loadTokens(store: TokenStore): Promise<void> {
  tokenStore = store;
  useTokenState.setState({ tokens: await store.getTokens() });
}

export function getTokens(): TokenPair | null {
  return useTokenState.getState().tokens;
}

export function getSessionNumber(): number {
  return useTokenState.getState().sessionNumber;
}

export function useAccessToken(): string | undefined {
  return useTokenState((state) => state.tokens?.accessToken);
}

/** Stores the tokens of a new session. */
export async function setTokens(tokens: TokenPair): Promise<void> {
  useTokenState.setState({ tokens, sessionNumber: getSessionNumber() + 1 });
  await tokenStore.setTokens(tokens);
}

/** Stores the successors of the current session's tokens. */
export async function rotateTokens(tokens: TokenPair): Promise<void> {
  useTokenState.setState({ tokens });
  await tokenStore.setTokens(tokens);
}

export async function clearTokens(): Promise<void> {
  useTokenState.setState({ tokens: null, sessionNumber: getSessionNumber() + 1 });
  await tokenStore.clearTokens();
}

export function getTokenToRevoke(): Promise<string | null> {
  return tokenStore.getTokenToRevoke();
}

export function setTokenToRevoke(refreshToken: string | null): Promise<void> {
  return tokenStore.setTokenToRevoke(refreshToken);
}
