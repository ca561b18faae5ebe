import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { apiClient } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { enqueueMessage, getOutboxMessages } from '@/features/chat/outbox/outboxStore';
import type { Services } from '@/services/services';
import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { createMockServices } from '@/testing/mockServices';

import { getMemberStorageKey, onMemberDataReset } from './memberData';
import { expireSession, restoreSession, signOut, startSession } from './session';
import { type Account, getAccount, setAccount, useSessionStore } from './sessionStore';

const firstMember = createAccount({ id: 'first-member' });
const secondMember = createAccount({ id: 'second-member' });
const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
let services: Services;

function signIn(user: Account): Promise<void> {
  return startSession({ accessToken: 'access', refreshToken: 'refresh', user });
}

beforeEach(async () => {
  services = createMockServices();
  await restoreSession(services);
  await signOut();
  await signIn(firstMember);
  enqueueMessage('conversation', { kind: 'text', text: 'Unsent' });
  jest.clearAllMocks();
});

describe('restoreSession', () => {
  it('restores the member without a request', async () => {
    await restoreSession(services);

    expect(getAccount()).toEqual(firstMember);
    expect(apiMock.history).toHaveLength(0);
  });

  it('discards tokens that outlived an uninstall', async () => {
    useSessionStore.setState(useSessionStore.getInitialState());

    await restoreSession(services);

    expect(await services.tokenStore.getTokens()).toBeNull();
  });

  it('expires an account that was restored from a backup without its tokens', async () => {
    await services.tokenStore.clearTokens();

    await restoreSession(services);

    expect(useSessionStore.getState()).toMatchObject({ account: null, isExpired: true });
  });
});

describe('signOut', () => {
  it('revokes the session with the refresh token', async () => {
    await signOut();

    await waitFor(() =>
      expect(apiMock.history.post).toMatchObject([
        { url: '/auth/logout', headers: { Authorization: 'Bearer refresh' } },
      ]),
    );
  });

  it('ends the session while the server is unreachable', async () => {
    apiMock.onPost('/auth/logout').networkError();

    await signOut();

    expect(getAccount()).toBeNull();
    expect(await services.tokenStore.getTokens()).toBeNull();
  });

  it("leaves nothing of the member's for the next member", async () => {
    queryClient.setQueryData(['listings'], ['cached']);
    await AsyncStorage.multiSet([
      ['basta.queryCache', '{}'],
      [getMemberStorageKey('draft'), '{}'],
    ]);

    await signOut();
    await signIn(secondMember);

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(getOutboxMessages()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual(['basta.session']);
  });

  it('clears cached images', async () => {
    await signOut();

    expect(clearDiskCache).toHaveBeenCalled();
    expect(clearMemoryCache).toHaveBeenCalled();
  });

  it('runs the remaining reset callbacks when one fails', async () => {
    const dismissAlerts = jest.fn();
    const unsubscribers = [
      onMemberDataReset(() => Promise.reject(new Error('The file is locked.'))),
      onMemberDataReset(dismissAlerts),
    ];

    await signOut();

    unsubscribers.forEach((unsubscribe) => unsubscribe());
    expect(dismissAlerts).toHaveBeenCalledTimes(1);
  });

  it("ignores a late response with the previous member's account", async () => {
    await signOut();
    await signIn(secondMember);

    setAccount(firstMember);

    expect(getAccount()).toEqual(secondMember);
  });
});

describe('an expired session', () => {
  it('starts when the refresh is refused', async () => {
    apiMock.onAny().reply(401, { code: 'unauthorized', message: 'The session was revoked.' });

    await expect(apiClient.get('/account')).rejects.toMatchObject({ code: 'unauthorized' });

    expect(useSessionStore.getState()).toMatchObject({ account: null, isExpired: true });
  });

  it('keeps unsent messages for the same member', async () => {
    await expireSession();

    await signIn(firstMember);

    expect(getOutboxMessages()).toHaveLength(1);
  });

  it('erases unsent messages when a different member signs in', async () => {
    await expireSession();

    await signIn(secondMember);

    expect(getOutboxMessages()).toEqual([]);
  });
});
