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
