import type { AxiosRequestConfig } from 'axios';

import type { TokenStore } from '@/services/tokenStore';
import { apiMock } from '@/testing/apiMock';
import { createDeferred } from '@/testing/createDeferred';
import { createMockServices } from '@/testing/mockServices';

import { apiClient, configureApiClient, refreshTokens } from './client';
import { clearTokens, getTokens, loadTokens, setTokens } from './tokens';

const EXPIRED_TOKENS = { accessToken: 'expired-access', refreshToken: 'first-refresh' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'second-refresh' };
const UNAUTHORIZED = { code: 'unauthorized', message: 'The token is not valid.' };

const onRefreshRefused = jest.fn(clearTokens);
let tokenStore: TokenStore;

function replyByToken({ headers }: AxiosRequestConfig): [number, unknown] {
  return headers?.Authorization === 'Bearer new-access' ? [200, 'content'] : [401, UNAUTHORIZED];
}

function getRefreshRequests(): AxiosRequestConfig[] {
  return apiMock.history.post.filter(({ url }) => url === '/auth/refresh');
}

beforeEach(async () => {
  tokenStore = createMockServices().tokenStore;
  configureApiClient({ apiUrl: 'https://api.basta.test', onRefreshRefused });
  await loadTokens(tokenStore);
  await setTokens(EXPIRED_TOKENS);
  apiMock.onGet('/resource').reply(replyByToken);
});

it('refreshes once and replays all five requests that get 401 together', async () => {
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  const responses = await Promise.all(Array.from({ length: 5 }, () => apiClient.get('/resource')));

  expect(responses.map(({ data }) => data)).toEqual(Array(5).fill('content'));
  expect(getRefreshRequests()).toHaveLength(1);
  expect(onRefreshRefused).not.toHaveBeenCalled();
});

it('stores the rotated tokens', async () => {
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await refreshTokens();

  expect(await tokenStore.getTokens()).toEqual(NEW_TOKENS);
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  const slowReply = createDeferred<[number, unknown]>();
  apiMock.onGet('/slow').replyOnce(() => slowReply.promise);
  apiMock.onGet('/slow').reply(replyByToken);
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);
  const slowRequest = apiClient.get('/slow');
  await apiClient.get('/resource');

  slowReply.resolve([401, UNAUTHORIZED]);

  expect((await slowRequest).data).toBe('content');
  expect(getRefreshRequests()).toHaveLength(1);
});

it('repeats the same refresh token after the refresh response is lost', async () => {
  apiMock.onPost('/auth/refresh').timeoutOnce();
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);
  await expect(apiClient.get('/resource')).rejects.toMatchObject({ code: 'timeout' });

  const { data } = await apiClient.get('/resource');

  expect(data).toBe('content');
  expect(getRefreshRequests().map(({ headers }) => headers?.Authorization)).toEqual([
    'Bearer first-refresh',
    'Bearer first-refresh',
  ]);
});

it('reports a refused refresh once', async () => {
  apiMock.onPost('/auth/refresh').reply(401, UNAUTHORIZED);

  await Promise.allSettled([apiClient.get('/resource'), apiClient.get('/resource')]);

  expect(onRefreshRefused).toHaveBeenCalledTimes(1);
});

it.each([
  [503, { code: 'service_unavailable', message: '' }],
  [429, { code: 'rate_limited', message: '' }],
  [401, '<html>Sign in to this Wi-Fi network</html>'],
])('keeps the tokens when the refresh answers %i with %j', async (status, body) => {
  apiMock.onPost('/auth/refresh').reply(status, body);

  await expect(apiClient.get('/resource')).rejects.toMatchObject({ status });

  expect(getTokens()).toEqual(EXPIRED_TOKENS);
});

it('replays a request only once', async () => {
  apiMock.onGet('/resource').reply(401, UNAUTHORIZED);
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await expect(apiClient.get('/resource')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(apiMock.history.get).toHaveLength(2);
});

it("passes a guest's 401 to the caller without a refresh", async () => {
  await clearTokens();
  apiMock.onPost('/auth/login').reply(401, { code: 'invalid_credentials', message: '' });

  await expect(apiClient.post('/auth/login')).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
  expect(getRefreshRequests()).toEqual([]);
});

it('discards tokens that arrive after sign-out', async () => {
  apiMock.onPost('/auth/refresh').reply(async () => {
    await clearTokens();
    return [200, NEW_TOKENS];
  });

  await refreshTokens();

  expect(await tokenStore.getTokens()).toBeNull();
});

it("does not replay one member's request in the next member's session", async () => {
  apiMock.onGet('/resource').reply(async () => {
    await setTokens(NEW_TOKENS);
    return [401, UNAUTHORIZED];
  });

  await expect(apiClient.get('/resource')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(apiMock.history.get).toHaveLength(1);
});
