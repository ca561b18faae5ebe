import type { Notification } from '@/api/notifications';
import { clearTokens, loadTokens } from '@/api/tokens';
import { recordReceivedNotification } from '@/features/notifications/missedNotifications';
import { resetMemberData } from '@/features/session/memberData';
import { useSessionStore } from '@/features/session/sessionStore';
import type { Services } from '@/services/services';
import { apiMock } from '@/testing/apiMock';
import { createAccount } from '@/testing/createAccount';
import { createMockServices } from '@/testing/mockServices';
import { createNotification } from '@/testing/notificationFactory';

import { runBackgroundTask } from './runBackgroundTask';

const older = createNotification({ id: 'older', createdAt: '2027-01-05T09:00:00Z' });
const newer = createNotification({ id: 'newer', createdAt: '2027-01-05T10:00:00Z' });

let services: Services;

/** Leaves the session on the device and no token in memory, as at a background launch. */
beforeEach(async () => {
  services = createMockServices();
  await loadTokens(services.tokenStore);
  await Promise.all([clearTokens(), resetMemberData()]);
  await services.tokenStore.setTokens({ accessToken: 'access', refreshToken: 'refresh' });
  useSessionStore.setState({ account: createAccount() });
});

async function runWithNotifications(...items: Notification[]): Promise<string[]> {
  apiMock.onGet('/notifications').replyOnce(200, { items, nextCursor: null });
  const showNotification = jest.mocked(services.push.showNotification).mockClear();
  await runBackgroundTask(services);
  return showNotification.mock.calls.map(([{ id }]) => id);
}

it('restores the session and shows missed notifications, oldest first', async () => {
  expect(await runWithNotifications(newer, older)).toEqual(['older', 'newer']);
  expect(apiMock.history.get[0]?.headers?.Authorization).toBe('Bearer access');
});

it('shows a notification in one run only', async () => {
  await runWithNotifications(older);

  expect(await runWithNotifications(newer, older)).toEqual(['newer']);
});

it('shows a conversation again when it has a newer message', async () => {
  await runWithNotifications(older);

  expect(await runWithNotifications({ ...newer, id: 'older' })).toEqual(['older']);
});

it('skips what the socket delivered', async () => {
  await recordReceivedNotification(older);

  expect(await runWithNotifications(older)).toEqual([]);
});

it('skips read and suppressed notifications', async () => {
  const items = [
    { ...newer, read: true },
    { ...older, shouldAlert: false },
  ];

  expect(await runWithNotifications(...items)).toEqual([]);
});

it('makes no request for a guest', async () => {
  await services.tokenStore.clearTokens();
  useSessionStore.setState({ account: null });

  await runBackgroundTask(services);

  expect(apiMock.history.get).toEqual([]);
});
