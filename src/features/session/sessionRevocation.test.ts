import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { getTokenToRevoke, setTokens, setTokenToRevoke } from '@/api/tokens';
import { apiMock } from '@/testing/apiMock';
import { renderHookWithProviders } from '@/testing/renderWithProviders';

import { signOut } from './session';
import { revokeSignedOutSession, useSessionRevocation } from './sessionRevocation';

beforeEach(() => {
  onlineManager.setOnline(false);
  renderHookWithProviders(useSessionRevocation);
});

it('revokes the session of an offline sign-out when the network returns', async () => {
  await setTokens({ accessToken: 'access', refreshToken: 'refresh' });
  apiMock.onPost('/auth/logout').networkErrorOnce();
  apiMock.onPost('/auth/logout').reply(204);
  await act(signOut);
  await waitFor(() => expect(apiMock.history.post).toHaveLength(1));

  act(() => onlineManager.setOnline(true));

  await waitFor(() =>
    expect(apiMock.history.post[1]).toMatchObject({ headers: { Authorization: 'Bearer refresh' } }),
  );
});

it.each([
  ['erases', 204, undefined, null],
  ['erases', 401, { code: 'unauthorized', message: 'The session has ended.' }, null],
  ['keeps', 401, '<html>Sign in to this network</html>', 'refresh'],
  ['keeps', 503, { code: 'service_unavailable', message: 'Try again.' }, 'refresh'],
])('%s the token after a %i with the body %j', async (_, status, body, expectedToken) => {
  await setTokenToRevoke('refresh');
  apiMock.onPost('/auth/logout').reply(status, body);

  await revokeSignedOutSession();

  expect(await getTokenToRevoke()).toBe(expectedToken);
});

it('keeps the token of a sign-out that happens during the request', async () => {
  await setTokenToRevoke('first');
  apiMock.onPost('/auth/logout').reply(async () => {
    await setTokenToRevoke('second');
    return [204];
  });

  await revokeSignedOutSession();

  expect(await getTokenToRevoke()).toBe('second');
});
