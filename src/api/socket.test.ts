import { apiMock } from '@/testing/apiMock';
import { createMockServices } from '@/testing/mockServices';
import { socketMock } from '@/testing/socketMock';

import { configureApiClient } from './client';
import { connectSocket, disconnectSocket, emitClientEvent } from './socket';
import { clearTokens, loadTokens, setTokens } from './tokens';

const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

/** Closes the socket from the server's side, and returns the time until the next attempt. */
async function measureReconnectDelay(): Promise<number> {
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);
  const startTime = Date.now();
  socketMock.closeConnection('io server disconnect');
  while (!socketMock.active) await jest.advanceTimersByTimeAsync(100);
  socketMock.acceptConnection();
  return Date.now() - startTime;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { apiUrl, tokenStore } = createMockServices();
  configureApiClient({ apiUrl, onRefreshRefused: clearTokens });
  await loadTokens(tokenStore);
  await setTokens({ accessToken: 'first-access', refreshToken: 'first-refresh' });
  connectSocket();
  socketMock.acceptConnection();
});

afterEach(disconnectSocket);

it('authenticates with the access token', () => {
  expect(socketMock.credentials).toEqual({ token: 'first-access' });
});

it('reconnects with a refreshed token after the server closes the socket', async () => {
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  socketMock.closeConnection('io server disconnect');
  await jest.runOnlyPendingTimersAsync();

  expect(socketMock).toMatchObject({ active: true, credentials: { token: 'new-access' } });
});

it('reconnects with a refreshed token after the server refuses the connection', async () => {
  apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);
  socketMock.closeConnection('transport close');

  socketMock.refuseConnection();
  await jest.runOnlyPendingTimersAsync();

  expect(socketMock).toMatchObject({ active: true, credentials: { token: 'new-access' } });
});

it('increases the delay after each failed refresh', async () => {
  const startTime = Date.now();
  const requestTimes: number[] = [];
  apiMock.onPost('/auth/refresh').reply(() => {
    requestTimes.push(Date.now() - startTime);
    return [503];
  });

  socketMock.closeConnection('io server disconnect');
  await jest.advanceTimersByTimeAsync(25_000);

  expect(requestTimes).toEqual([1_500, 4_000, 8_500, 16_500, 24_500]);
});

it.each([
  [0, 500],
  [0.9, 2_300],
])('with the random value %d, reconnects %d ms after a close', async (value, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(value);

  expect(await measureReconnectDelay()).toBe(expectedDelayMs);
});

it('increases the delay while the server closes each connection that it accepts', async () => {
  const delays = [
    await measureReconnectDelay(),
    await measureReconnectDelay(),
    await measureReconnectDelay(),
  ];

  expect(delays).toEqual([1_500, 2_500, 4_500]);
});

it('resets the delay after a stable connection', async () => {
  await measureReconnectDelay();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await measureReconnectDelay()).toBe(1_500);
});

it('does not refresh the token after a transport failure', async () => {
  socketMock.closeConnection('transport close');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(apiMock.history.post).toEqual([]);
});

it('stays closed when it is disconnected during a refresh', async () => {
  apiMock.onPost('/auth/refresh').reply(() => {
    disconnectSocket();
    return [200, NEW_TOKENS];
  });

  socketMock.closeConnection('io server disconnect');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(socketMock.active).toBe(false);
});

it('drops an event while disconnected', () => {
  socketMock.closeConnection('transport close');

  emitClientEvent('typing:start', { conversationId: 'conversation-1' });

  expect(socketMock.emit).not.toHaveBeenCalled();
});
