import { act, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { getAccount, setAccount } from '@/features/session/sessionStore';
import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { renderHookWithProviders } from '@/testing/renderWithProviders';

import { useAccountRefresh } from './useAccountRefresh';

beforeEach(() => {
  apiMock.onGet('/account').reply(200, createAccount({ displayName: 'From the server' }));
});

test("the server's account replaces the cached one", async () => {
  renderHookWithProviders(useAccountRefresh);

  await waitFor(() => expect(getAccount()?.displayName).toBe('From the server'));
});

test('a change saved during the request is kept', async () => {
  renderHookWithProviders(useAccountRefresh);

  act(() => setAccount(createAccount({ displayName: 'Just saved' })));

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(getAccount()?.displayName).toBe('Just saved');
});
