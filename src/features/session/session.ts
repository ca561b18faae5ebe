import { Image } from 'expo-image';

import { configureApiClient } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { persistOptions } from '@/api/queryPersistence';
import { clearTokens, getTokens, loadTokens, setTokens, setTokenToRevoke } from '@/api/tokens';
import type { Schemas } from '@/api/types';
import type { TokenStore } from '@/services/tokenStore';

import { resetMemberData } from './memberData';
import { revokeSignedOutSession } from './sessionRevocation';
import { getAccount, useSessionStore } from './sessionStore';

interface SessionServices {
  apiUrl: string;
  tokenStore: TokenStore;
}

/** Configures the API client and restores the stored session. It makes no network request. */
export async function restoreSession({ apiUrl, tokenStore }: SessionServices): Promise<void> {
  configureApiClient({ apiUrl, onRefreshRefused: expireSession });
  await Promise.all([loadTokens(tokenStore), useSessionStore.persist.rehydrate()]);

  // The iOS keychain survives a reinstall, and a restored backup has the account but no tokens.
  if (getTokens() && !getAccount()) await clearTokens();
  if (getAccount() && !getTokens()) await expireSession();
}

export async function startSession(response: Schemas['AuthResponse']): Promise<void> {
  const { accessToken, refreshToken, user } = response;
  const { dataOwnerId } = useSessionStore.getState();

  if (dataOwnerId !== null && dataOwnerId !== user.id) await resetMemberData();
  // A mutation that settled after the previous session ended may have written to the cache.
  queryClient.clear();
  await setTokens({ accessToken, refreshToken });
  useSessionStore.setState({ account: user, isExpired: false, dataOwnerId: user.id });
}

/** Ends the session and erases the member's data from the device. It works offline. */
export async function signOut(): Promise<void> {
  const tokens = getTokens();
  if (tokens) void setTokenToRevoke(tokens.refreshToken).then(revokeSignedOutSession);
  await eraseSession();
}

/** Erases the session and the member's data from the device, without telling the server. */
export async function eraseSession(): Promise<void> {
  useSessionStore.setState({ account: null, isExpired: false });
  await Promise.all([clearTokens(), clearCaches(), resetMemberData()]);
  useSessionStore.setState({ dataOwnerId: null });
}

/** Ends a session that the server refused. The draft and unsent messages stay for the member. */
export async function expireSession(): Promise<void> {
  useSessionStore.setState({ account: null, isExpired: true });
  await Promise.all([clearTokens(), clearCaches()]);
}

async function clearCaches(): Promise<void> {
  queryClient.clear();
  await Promise.all([
    persistOptions.persister.removeClient(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
