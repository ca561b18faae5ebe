import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secureTokenStore';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

it('returns the stored tokens', async () => {
  await secureTokenStore.setTokens(tokens);

  expect(await secureTokenStore.getTokens()).toEqual(tokens);
});

it('returns null after the tokens are cleared', async () => {
  await secureTokenStore.setTokens(tokens);

  await secureTokenStore.clearTokens();

  expect(await secureTokenStore.getTokens()).toBeNull();
});

it('keeps the tokens readable while the phone is locked', async () => {
  await secureTokenStore.setTokens(tokens);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('keeps the token to revoke when the tokens are cleared', async () => {
  await secureTokenStore.setTokenToRevoke('refresh');

  await secureTokenStore.clearTokens();

  expect(await secureTokenStore.getTokenToRevoke()).toBe('refresh');
});

it('erases the token to revoke when it is set to null', async () => {
  await secureTokenStore.setTokenToRevoke('refresh');

  await secureTokenStore.setTokenToRevoke(null);

  expect(await secureTokenStore.getTokenToRevoke()).toBeNull();
});
